-- How an item reads to the caller, and what they may do with it. All of it runs with the caller's
-- own rights. The two functions keep the rare case of an offer out of the grid's plan.

create function offered_to_me(item uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from pass_offers where item_id = item);
end $$;

create function offer_actions(item uuid, mine boolean) returns text[] language plpgsql stable as $$
declare
  claims record;
begin
  select count(*) > 0 as made, bool_or(chosen) as chosen, bool_or(handed_over) as handed_over
  into claims from pass_claims where item_id = item;
  return array_remove(array[
    case when mine then 'end-pass-along' end,
    case when mine and claims.made and not claims.handed_over then 'choose' end,
    case when mine and claims.chosen and not claims.handed_over then 'confirm-handoff' end,
    case when not mine and not claims.made and offered_to_me(item) then 'claims' end,
    case when not mine and claims.made then 'withdraw-claim' end,
    case when not mine and claims.handed_over then 'confirm-handoff' end
  ], null);
end $$;

create view item_cards with (security_invoker) as
select
  id, owner_id, name, search_name, photo_path, care_note, due_date, created_at, updated_at,
  -- Only the Fold that it is offered in may learn of an offer.
  case when passing and not offered_to_me(id) then 'available' else status end as status,
  case
    when passing and not offered_to_me(id) then 'unavailable'
    else coalesce(lending, status)
  end as availability,
  case
    when owner_id = (select me()) then case
      when archived then '{edit,restore,delete}'
      when lending is not null then '{edit}'
      when passing then '{edit,archive,delete}' || offer_actions(id, true)
      when shared then '{edit,archive,delete,pass-along}'
      else '{edit,archive,delete}'
    end
    when passing then offer_actions(id, false)
    when id = any (array(
      select item_id from loans where borrower_id = (select me()) and is_open and state = 'requested'
    )) then '{}'
    else '{ask}'
  end as actions
from items;

grant execute on function offered_to_me, offer_actions to folds_member;
grant select on item_cards to folds_member;
