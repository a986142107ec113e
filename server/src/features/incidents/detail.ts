import { sql } from 'kysely';

import type { Incident } from '@folds/contract';

import type { Caller } from '../../platform/database/gateway';
import { personIn } from '../../platform/database/person';
import { found } from '../../platform/errors';
import { incidentState, myRole } from '../loans/detail';

import { actionsOn } from './rules';

const photoPaths = sql<string[]>`array(
  select path from incident_photos where incident_id = incidents.id order by position)`;

const comments = sql<Incident['comments']>`(
  select coalesce(json_agg(json_build_object(
    'id', id, 'incidentId', incident_id, 'authorId', author_id,
    'author', ${personIn('comment.authorId')}, 'body', body, 'at', at
  ) order by seq), '[]')
  from incident_comments comment where incident_id = incidents.id)`;

export async function getIncident({ db }: Caller, id: string): Promise<Incident> {
  const row = found(
    await db
      .selectFrom('incidents')
      .select(['id', 'loanId', 'openedBy', 'type', 'description', 'memberLeft', 'createdAt'])
      .select(['proposal', 'proposedBy', 'proposalVersion', 'ownerAccepted', 'borrowerAccepted'])
      .select([
        'closesAt',
        incidentState.$castTo<Incident['state']>().as('state'),
        sql<string>`(select item_name from loans where id = loan_id)`.as('itemName'),
        personIn('incidents.ownerId').as('owner'),
        personIn('incidents.borrowerId').as('borrower'),
        myRole.as('role'),
        photoPaths.as('photoPaths'),
        comments.as('comments'),
      ])
      .where('id', '=', id)
      .executeTakeFirst()
  );
  const closesAt = row.state === 'agreed' ? row.closesAt : null;
  return { ...row, closesAt, actions: actionsOn(row) };
}

/**
 * The incident as it stands once nobody else can change it. The update policy lets either party
 * lock a live one, and one that is no longer live cannot change.
 */
export async function lockIncident(caller: Caller, id: string): Promise<Incident> {
  await caller.db
    .selectFrom('incidents')
    .select('id')
    .where('id', '=', id)
    .forNoKeyUpdate()
    .execute();
  return getIncident(caller, id);
}
