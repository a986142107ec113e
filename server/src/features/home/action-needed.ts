import { sql } from 'kysely';

import type { NeededAction } from '@folds/contract';

import { optionalPersonIn } from '../../platform/database/person';
import { isOverdue, myRole, pendingExtension } from '../loans/detail';

const partner = sql`case when owner_id = (select me()) then borrower_id else owner_id end`;

const onLoans = sql`
  select
    case
      when state = 'requested' and ${myRole} = 'owner' then 'request'
      when state = 'returning' and ${myRole} = 'owner' then 'return'
      when ${pendingExtension} is not null and ${myRole} = 'owner' then 'extension'
      when ${isOverdue} then 'overdue'
      when wanted_back and ${myRole} = 'borrower' and ${pendingExtension} is null then 'wanted_back'
      when state = 'accepted'
        and not case ${myRole} when 'owner' then owner_confirmed else borrower_confirmed end then 'handoff'
    end as kind,
    ${myRole} as role, id as loan_id, null::uuid as incident_id, item_id,
    item_name, item_photo_path as photo_path, ${partner} as person_id, updated_at as since
  from loans where is_open`;

const onIncidents = sql`
  select 'incident', ${myRole}, loan_id, id, loan.item_id, item_name, item_photo_path, ${partner}, created_at
  from incidents, lateral (select item_id, item_name, item_photo_path from loans where id = loan_id) loan
  where state = 'open' and not member_left`;

const onMyOffers = sql`
  select
    case when chosen.claimant_id is null then 'pass_choose' when not handed_over then 'pass_handoff' end,
    'owner', null, null, items.id, name, photo_path, chosen.claimant_id, items.updated_at
  from pass_offers offer
  join items on items.id = offer.item_id
  left join pass_claims chosen on chosen.item_id = offer.item_id and chosen.chosen
  where offer.owner_id = (select me()) and exists (select from pass_claims where item_id = offer.item_id)`;

const onMyClaims = sql`
  select 'pass_receive', 'borrower', null, null, items.id, name, photo_path, owner_id, at
  from pass_claims join items on items.id = item_id
  where claimant_id = (select me()) and handed_over`;

/** Everything that waits for the caller: overdue loans first, then the latest. */
export const actionNeeded = sql<NeededAction[]>`(
  select coalesce(json_agg(json_build_object(
    'kind', kind, 'role', role, 'loanId', loan_id, 'incidentId', incident_id, 'itemId', item_id,
    'itemName', item_name, 'photoPath', photo_path, 'person', ${optionalPersonIn('needed.personId')}
  ) order by kind <> 'overdue', since desc), '[]')
  from (${sql.join([onLoans, onIncidents, onMyOffers, onMyClaims], sql` union all `)}) needed
  where kind is not null)`;
