-- Who has named each Fold, so that deleting an account can find the copies of names that it typed.
-- No foreign key to the Fold, since those copies outlive it.
create table fold_namers (
  user_id uuid not null references users,
  fold_id uuid not null,
  primary key (user_id, fold_id)
);
alter table fold_namers enable row level security;

create function note_namer() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.name is distinct from old.name then
    insert into fold_namers (user_id, fold_id) values (new.admin_id, new.id) on conflict do nothing;
  end if;
  return null;
end $$;
create trigger note_namer after insert or update of name on folds
for each row execute function note_namer();

-- These two serve `erase_copies` alone.
create index on loans (fold_id);
create index on notifications (fold_id) where subject is not null;

-- The strings in a JSON answer that are as long as an id, so that finding the answers that mention
-- someone never reads everyone else's.
create function ids_in(answer text) returns text[] language plpgsql immutable strict cost 1000 as $$
begin
  return array(select part from unnest(string_to_array(answer, '"')) part where octet_length(part) = 36);
end $$;
grant execute on function ids_in to folds_member;
create index on idempotency_keys using gin (ids_in(answer)) with (gin_pending_list_limit = 256)
where answer is not null;

-- The borrower's side is asked in two halves because each has its own index.
create function my_loans() returns uuid[] language plpgsql stable as $$
begin
  return array(
    select id from loans where owner_id = me()
    union all select id from loans where borrower_id = me() and is_open
    union all select id from loans where borrower_id = me() and not is_open
  );
end $$;

-- Waits for every change under way that involves the caller, and keeps out new ones. Each lock is
-- a statement of its own, so that it sees whatever the last one waited for.
create function lock_account() returns void language plpgsql as $$
begin
  perform pg_advisory_xact_lock(account_lock_key(me()));
  perform from folds where id = any (my_folds()) order by id for no key update;
  perform from items where id = any (array(
    select id from items where owner_id = me()
    union select item_id from loans where id = any (my_loans())
    union select item_id from pass_claims where claimant_id = me()
  )) order by id for no key update;
  perform from loans where id = any (my_loans()) order by id for no key update;
  perform from incidents
  where state <> 'closed' and (owner_id = me() or borrower_id = me()) order by id for no key update;
end $$;

-- Ends all that the caller has going on with other people. The usual triggers tell them.
create function wind_up_account() returns void language plpgsql as $$
begin
  with cancelled as (
    update loans set state = 'cancelled', extension_date = null, updated_at = app_now()
    where id = any (my_loans()) and is_open
    returning id
  )
  insert into loan_events (loan_id, kind) select id, 'cancelled' from cancelled;

  update incidents
  set member_left = true, state = 'open', closes_at = null, owner_accepted = false, borrower_accepted = false
  where state <> 'closed' and (owner_id = me() or borrower_id = me()) and is_live(incidents);

  delete from trips where user_id = me();
  delete from items where owner_id = me();
  delete from memberships where user_id = me();
end $$;

-- Blanks what the caller typed or uploaded in records that other people keep. Of the Folds in
-- `named`, only a name that is still in use survives.
create function erase_copies(named uuid[]) returns void language plpgsql as $$
declare
  mine uuid[] := my_loans();
begin
  update loans set item_id = null, item_name = 'Removed item', item_photo_path = null, care_note = null
  where owner_id = me();
  update loans set message = null where id = any (mine) and borrower_id = me() and message is not null;
  update loan_events set note = null where loan_id = any (mine) and actor_id = me() and note is not null;
  delete from incident_photos
  where incident_id in (select id from incidents where loan_id = any (mine) and opened_by = me());

  update loans set fold_name = null
  where fold_id = any (named) and fold_name is not null
    and not exists (select from folds where id = fold_id and name = fold_name);
  update notifications set subject = null
  where fold_id = any (named) and subject is not null and starts_with(kind, 'fold_')
    and not exists (select from folds where id = fold_id and name = subject);
  update notifications set subject = null
  where actor_id = me() and subject is not null and kind in ('pass_chosen', 'pass_handed_off', 'pass_ended')
    and not exists (select from items where id = item_id and name = subject);

  update idempotency_keys set answer = null
  where answer is not null and ids_in(answer) && (named || me())::text[];
end $$;

-- False, with nothing changed, while an item is out with the caller or from them.
create function delete_account() returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  named uuid[];
begin
  perform lock_account();
  if exists (select from loans where id = any (my_loans()) and state in ('handed_off', 'returning')) then
    return false;
  end if;

  named := array(select fold_id from fold_namers where user_id = me());
  perform wind_up_account();
  perform erase_copies(named);

  delete from credentials where user_id = me();
  delete from fold_namers where user_id = me();
  delete from idempotency_keys where user_id = me();
  delete from notification_prefs where user_id = me();
  delete from notifications where user_id = me();
  update users set display_name = null, avatar_path = null, time_zone = default, deleted_at = app_now()
  where id = me();
  return true;
end $$;
grant execute on function delete_account to folds_member;
