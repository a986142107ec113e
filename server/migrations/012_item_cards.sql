-- How an item reads to the caller, and what they may do with it. This part of items comes late
-- because it draws on loans and offers. All of it runs with the caller's own rights. The first two
-- functions keep the rare case of an offer out of the grid's plan.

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

-- In SQL, so that the planner folds it into the query that calls it.
create function card_state(item uuid, owner uuid, archived boolean, lending text, passing boolean, shared boolean)
returns table (status text, availability text, actions text[]) language sql stable
begin atomic
  select
    case
      when archived then 'archived'
      when lending = 'on_loan' then 'on_loan'
      -- Only the Fold that it is offered in may learn of an offer.
      when passing and offered_to_me(item) then 'passing_along'
      else 'available'
    end,
    case
      when archived then 'archived'
      when not passing then coalesce(lending, 'available')
      when offered_to_me(item) then 'passing_along'
      else 'unavailable'
    end,
    case
      when owner = (select me()) then case
        when archived then '{edit,restore,delete}'
        when lending is not null then '{edit}'
        when passing then '{edit,archive,delete}' || offer_actions(item, true)
        when shared then '{edit,archive,delete,pass-along}'
        else '{edit,archive,delete}'
      end
      when passing then offer_actions(item, false)
      when item = any (array(
        select item_id from loans where borrower_id = (select me()) and is_open and state = 'requested'
      )) then '{}'
      else '{ask}'
    end;
end;

create view item_cards with (security_invoker) as
select id, owner_id, name, search_name, photo_path, care_note, due_date, created_at, updated_at, state.*
from items, card_state(id, owner_id, archived, lending, passing, shared) state;

-- The same cards as a Fold shows them, from its listings alone and under their policy.
create view fold_cards with (security_invoker) as
select fold_id, listed_at, item_id as id, owner_id, name, search_name, photo_path, due_date, state.*
from item_visibility, card_state(item_id, owner_id, false, lending, passing, true) state
where not hidden;

grant execute on function offered_to_me, offer_actions, card_state to folds_member;
grant select on item_cards, fold_cards to folds_member;
