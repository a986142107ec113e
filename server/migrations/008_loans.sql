create table loans (
  id uuid primary key default gen_random_uuid(),
  item_id uuid references items on delete set null,
  owner_id uuid not null references users,
  borrower_id uuid not null default me() references users,
  -- No foreign key, since a loan outlives its Fold.
  fold_id uuid not null,
  from_date date not null,
  until_date date not null,
  message text,
  state text not null default 'requested' check (state in (
    'requested', 'accepted', 'declined', 'cancelled', 'handed_off', 'returning', 'returned')),
  owner_confirmed boolean not null default false,
  borrower_confirmed boolean not null default false,
  -- A later until-date that the borrower has asked for.
  extension_date date,
  asked_back_at timestamptz,
  -- The owner has asked for it back, and has agreed to no later date since.
  wanted_back boolean not null default false,
  created_at timestamptz not null default app_now(),
  -- The time of the last step, and so for a returned loan the time of its return.
  updated_at timestamptz not null default app_now(),

  -- Copies, so that the loan still reads properly once the item or the Fold is out of sight.
  item_name text not null,
  item_photo_path text collate "C" references media,
  care_note text,
  fold_name text,

  -- Kept by `schedule_loan`, in the borrower's zone. The first two are the midnights after
  -- `until_date` and `extension_date`.
  ends_at timestamptz not null,
  extension_ends_at timestamptz,
  remind_at timestamptz,
  reminded_on date,
  overdue_reminders int not null default 0,

  is_open boolean generated always as (state not in ('declined', 'cancelled', 'returned')) stored,
  is_active boolean generated always as (state in ('accepted', 'handed_off', 'returning')) stored,

  check (until_date >= from_date),
  check (extension_date > until_date),
  check (owner_id <> borrower_id)
);
create unique index one_active_loan on loans (item_id) where is_active;
create unique index one_request_each on loans (item_id, borrower_id) where state = 'requested';
create index on loans (item_id, created_at desc, id desc);
create index on loans (owner_id, borrower_id);
create index on loans (owner_id) where is_open;
create index on loans (borrower_id) where is_open;
create index on loans (owner_id, updated_at desc, id desc) where not is_open;
create index on loans (borrower_id, updated_at desc, id desc) where not is_open;
create index on loans (item_photo_path);
create index on loans (ends_at) where state = 'requested';
create index on loans (remind_at) where remind_at is not null;

-- The timeline. Members can add to it and never change it.
create table loan_events (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  loan_id uuid not null references loans,
  -- Null when the server or its host acted.
  actor_id uuid default me() references users,
  kind text not null check (kind in (
    'requested', 'accepted', 'declined', 'cancelled', 'expired', 'out_of_sight',
    'handoff_confirmed', 'handed_off', 'returning', 'returned',
    'extension_asked', 'extension_accepted', 'extension_declined', 'asked_back',
    'closed_back', 'closed_lost', 'closed_by_host')),
  note text,
  until_date date,
  at timestamptz not null default app_now()
);
create index on loan_events (loan_id, seq);

-- Which party may take which step is decided by the table of steps in the server.
alter table loans enable row level security;
grant
  select,
  insert (item_id, fold_id, from_date, until_date, message),
  update (state, owner_confirmed, borrower_confirmed, until_date, extension_date, asked_back_at,
    wanted_back, updated_at)
on loans to folds_member;
create policy parties_see on loans for select
using (owner_id = (select me()) or borrower_id = (select me()));
create policy parties_step on loans for update
using (is_open and (select me()) in (owner_id, borrower_id)) with check (true);
create policy viewers_ask on loans for insert with check (
  borrower_id = (select me())
  and exists (select from item_visibility v where (v.item_id, v.fold_id) = (loans.item_id, loans.fold_id))
);

alter table loan_events enable row level security;
grant select, insert (loan_id, kind, note, until_date) on loan_events to folds_member;
create policy parties_only on loan_events using (exists (select from loans where id = loan_id));

create policy loan_partners_see on users for select using (
  exists (select from loans where owner_id = users.id and borrower_id = (select me()))
  or exists (select from loans where owner_id = (select me()) and borrower_id = users.id)
);

create trigger track_photo after update of item_photo_path on loans
for each row execute function track_photo('item_photo_path', 'copy');
create policy seen_on_loan on media for select
using (exists (select from loans where item_photo_path = media.path));

-- Every step starts here. A borrower may no longer see the item, so `lock_item` will not do.
create function lock_loan(loan uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform hold_my_folds();
  perform from items
  where id = (select item_id from loans where id = loan and me() in (owner_id, borrower_id))
  for no key update;
  perform from loans where id = loan and me() in (owner_id, borrower_id) for no key update;
end $$;
grant execute on function lock_loan to folds_member;

create function copy_into_loan() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  select owner_id, name, photo_path, care_note
  into new.owner_id, new.item_name, new.item_photo_path, new.care_note
  from items where id = new.item_id;
  select name into new.fold_name from folds where id = new.fold_id;
  return new;
end $$;
create trigger copy_into_loan before insert on loans for each row execute function copy_into_loan();

-- Works out when the loan ends and its next reminder: the day before it is due, then three overdue.
create function schedule_loan() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  zone text := (select time_zone from users where id = new.borrower_id);
  -- The first day whose 09:00 is still to come and that has had no reminder.
  free_day date := greatest((app_now() at time zone zone - interval '9 hours')::date, new.reminded_on) + 1;
  reminder_day date := case
    when new.state <> 'handed_off' then null
    when free_day < new.until_date then new.until_date - 1
    when new.overdue_reminders < 3 then greatest(free_day, new.until_date + 1)
  end;
begin
  new.ends_at := (new.until_date + 1)::timestamp at time zone zone;
  new.extension_ends_at := (new.extension_date + 1)::timestamp at time zone zone;
  -- A reminder that has fallen due waits for the job, which clears it.
  if new.remind_at is null or new.remind_at > app_now() or new.state <> 'handed_off' then
    new.remind_at := (reminder_day + time '09:00') at time zone zone;
  end if;
  return new;
end $$;
create trigger schedule_loan
before insert or update of state, until_date, extension_date, reminded_on on loans
for each row execute function schedule_loan();

create function reschedule_loans() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- Naming the column is enough to run `schedule_loan` again.
  update loans set reminded_on = reminded_on where borrower_id = new.id and is_open;
  return null;
end $$;
create trigger reschedule_loans after update of time_zone on users
for each row when (old.time_zone <> new.time_zone) execute function reschedule_loans();

-- Lets other members see that an item is out, and until when, without seeing the loan.
create function mark_item_lent() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update items set
    lending = case when new.state = 'accepted' then 'reserved' when new.is_active then 'on_loan' end,
    due_date = case when new.is_active then new.until_date end
  where id = new.item_id;
  return null;
end $$;
create trigger mark_item_lent after update of state, until_date on loans
for each row when (old.is_active or new.is_active) execute function mark_item_lent();

create function announce_loan_event() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  loan loans;
begin
  select * into loan from loans where id = new.loan_id;
  -- Closing a loan passes through `returning`, and the closing event carries the one alert.
  if new.kind = 'returning' and new.actor_id is distinct from loan.borrower_id then
    return null;
  end if;
  perform raise_alert(party, 'loan_' || new.kind, new.actor_id,
    loan => loan.id, fold => loan.fold_id, item => loan.item_id)
  from unnest(array[loan.owner_id, loan.borrower_id]) party
  -- A borrower is told that their request was dropped even when their own leaving dropped it.
  where party is distinct from me() or (new.actor_id is null and party = loan.borrower_id);
  return null;
end $$;
create trigger announce_loan_event after insert on loan_events
for each row execute function announce_loan_event();

-- A request stays pending only while the person who made it can see the item.
create function drop_unseen_requests(item uuid, seen_in uuid[]) returns void language plpgsql as $$
begin
  with dropped as (
    update loans set state = 'cancelled', updated_at = app_now()
    where item_id = item and state = 'requested'
      and not exists (select from memberships m where m.user_id = borrower_id and m.fold_id = any (seen_in))
    returning id
  )
  insert into loan_events (loan_id, actor_id, kind) select id, null, 'out_of_sight' from dropped;
end $$;

create function follow_audience() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- On a deletion `new` is null, so nobody sees it.
  perform drop_unseen_requests(old.id, new.fold_ids);
  return old;
end $$;
create trigger follow_audience after update of fold_ids on items
for each row when (not old.fold_ids <@ new.fold_ids) execute function follow_audience();
create trigger follow_deletion before delete on items for each row execute function follow_audience();

-- Left to the keys, people's going would lock their listings before their items, and those before
-- the items that they have asked for.
create function lock_leavers_items(fold uuid, leavers uuid[]) returns void language plpgsql as $$
begin
  perform from items where id = any (array(
    select item_id from item_visibility where owner_id = any (leavers) and fold_id = fold
    union all
    select item_id from loans where borrower_id = any (leavers) and is_open and state = 'requested'
  )) order by id for no key update;
end $$;

create function await_member() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform lock_leavers_items(old.fold_id, array[old.user_id]);
  return old;
end $$;
create trigger await_member before delete on memberships for each row execute function await_member();

-- Triggers run in order of name, and this one must come before any that changes an item.
create function await_members() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform lock_leavers_items(old.id,
    array(select user_id from memberships where fold_id = old.id order by user_id for update));
  return old;
end $$;
create trigger await_members before delete on folds for each row execute function await_members();

create function follow_member() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  item record;
begin
  for item in
    select id, fold_ids from items
    where id = any (array(
      select item_id from loans where borrower_id = old.user_id and is_open and state = 'requested'))
  loop
    perform drop_unseen_requests(item.id, item.fold_ids);
  end loop;
  return null;
end $$;
create trigger follow_member after delete on memberships for each row execute function follow_member();
