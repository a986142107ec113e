create table credentials (
  user_id uuid primary key references users,
  username text not null unique,
  password_hash text not null
);
alter table credentials enable row level security;
grant select (user_id, username) on credentials to folds_member;
create policy own on credentials for select using (user_id = (select me()));

-- One sign-in on one device. Deleting the row stops its tokens at once.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users,
  created_at timestamptz not null default app_now()
);
create index on sessions (user_id);
alter table sessions enable row level security;
grant select (id, user_id), delete on sessions to folds_member;
create policy own on sessions using (user_id = (select me()));

-- Every change shares this advisory lock, and deleting the account takes it alone.
create function account_lock(user_id uuid) returns bigint language sql immutable
return hashtextextended(user_id::text, 0);

-- The gateway's first statement: the rest of the transaction runs as this session's user.
create function act_as(session uuid, at timestamptz, changing boolean) returns void
language plpgsql as $$
begin
  if changing then
    perform pg_advisory_xact_lock_shared(account_lock(user_id)) from sessions where id = session;
  end if;
  perform
    set_config('folds.user_id', user_id::text, true),
    set_config('folds.now', at::text, true),
    set_config('role', 'folds_member', true)
  from sessions where id = session;
  if not found then
    perform refuse('signed_out', 'Please sign in again.');
  end if;
end $$;
