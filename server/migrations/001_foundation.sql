-- Every request runs as `folds_member`, which starts with no rights at all. Each later file grants
-- it the columns that it needs, and row policies decide which rows. The account that runs these
-- migrations owns the tables and so passes the policies, as do `security definer` functions.
--
-- A function that reads a table is in PL/pgSQL, which keeps its plans. One in SQL plans each time,
-- unless the planner can fold it into its caller.
--
-- Each file is one feature: its tables, then who may read and write them, then the triggers for
-- what follows from a change. A function is `security definer` only to reach rows or columns that
-- its caller cannot. Policies write `(select me())`, which runs once a statement and not once a row.
-- The lengths of text are checked by the contract alone, as SQL cannot count what people see.
--
-- Locks are taken in this order: the caller's account, Folds, memberships, items, then an item's
-- listings, its loans or their incidents. Several of one kind are taken in order of id.

-- The role is shared by every database on the server, so it may be there already, or be made or
-- granted by another at this very moment.
do $$
begin
  if not exists (select from pg_roles where rolname = 'folds_member') then
    begin
      create role folds_member nologin;
    exception when duplicate_object or unique_violation then
      -- This connection remembers the role as missing until it next opens a table.
      perform from pg_auth_members;
    end;
  end if;
  begin
    set local role folds_member;
    reset role;
  exception when insufficient_privilege then
    begin
      grant folds_member to current_user;
    exception when unique_violation then null;
    end;
  end;
end $$;

-- Members can call only the functions that are granted to them by name.
alter default privileges revoke execute on functions from public;
grant usage on schema public to folds_member;

-- The migrator makes these two before this file runs.
alter table schema_migrations enable row level security;
alter table schema_migrations_lock enable row level security;

-- The signed-in user, or null.
create function me() returns uuid language sql stable
return nullif(current_setting('folds.user_id', true), '')::uuid;

-- The server's clock, so that the database and the server never disagree about the time.
create function app_now() returns timestamptz language sql stable
return coalesce(nullif(current_setting('folds.now', true), '')::timestamptz, now())::timestamptz(3);

-- Ends the request with one of the API's error codes.
create function refuse(code text, reason text) returns void language plpgsql as $$
begin
  raise sqlstate 'FOLDS' using message = reason, hint = code;
end $$;

grant execute on function me, app_now, refuse to folds_member;

-- A deleted account keeps only its id, so that other people's history still has someone to point at.
create table users (
  id uuid primary key default gen_random_uuid(),
  display_name text,
  avatar_path text collate "C",
  time_zone text not null default 'UTC',
  created_at timestamptz not null default app_now(),
  deleted_at timestamptz
);
alter table users enable row level security;
grant select, update (display_name, avatar_path, time_zone) on users to folds_member;
create policy own on users using (id = (select me()));

-- The first answer to a change, kept for a day so that a retry can be given the same one.
create table idempotency_keys (
  user_id uuid not null default me() references users,
  key text not null,
  fingerprint text not null,
  -- Null once it is erased, with the account of someone whom it mentions.
  answer text,
  created_at timestamptz not null default app_now(),
  primary key (user_id, key)
);
create index on idempotency_keys (created_at);
alter table idempotency_keys enable row level security;
grant select, insert (key, fingerprint), update (answer) on idempotency_keys to folds_member;
create policy own on idempotency_keys using (user_id = (select me()));

-- Failed attempts, counted in the database so that several servers share one count.
create table throttles (
  key text primary key,
  attempts int not null,
  resets_at timestamptz not null
);
create index on throttles (resets_at);
alter table throttles enable row level security;
