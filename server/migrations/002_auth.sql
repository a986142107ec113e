-- Made at first start, and shared by every server on this database.
create table signing_keys (
  purpose text primary key,
  secret text not null
);
alter table signing_keys enable row level security;

-- Deleting this row frees the username, and takes every sign-in, code and reset link with it.
create table credentials (
  user_id uuid primary key references users,
  -- As it is compared: without case or outer spaces.
  username text not null unique,
  password_hash text not null,
  -- New with each password, so that a sign-in begun with the old one cannot be finished.
  password_id uuid not null default gen_random_uuid()
);
alter table credentials enable row level security;
grant select (user_id, username) on credentials to folds_member;
create policy own on credentials for select using (user_id = (select me()));

-- The one-time code that carries a sign-in from the server's page back to the app.
create table sign_in_codes (
  code_hash text primary key,
  user_id uuid not null references credentials on delete cascade,
  password_id uuid not null,
  challenge text not null,
  redirect_uri text not null,
  expires_at timestamptz not null
);
alter table sign_in_codes enable row level security;

-- The host's one-time link. A new one replaces the last.
create table password_resets (
  user_id uuid primary key references credentials on delete cascade,
  token_hash text not null unique,
  expires_at timestamptz not null
);
alter table password_resets enable row level security;

-- One sign-in on one device. Deleting the row stops its tokens at once.
create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references credentials on delete cascade,
  -- The hash of the secret that all of its refresh tokens share, and the latest of them to be used.
  refresh_hash text not null unique,
  refresh_turn int not null default 0,
  created_at timestamptz not null default app_now(),
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);
alter table sessions enable row level security;
grant select (id, user_id), delete on sessions to folds_member;
create policy own on sessions using (user_id = (select me()));

-- Every change shares this advisory lock, and deleting the account takes it alone.
create function account_lock_key(user_id uuid) returns bigint language sql immutable
return hashtextextended(user_id::text, 0);

-- The gateway's first statement: the rest of the transaction runs as this session's user.
-- Unless it is `changing`, it can neither write nor lock a row.
create function act_as(session uuid, at timestamptz, changing boolean) returns void
language plpgsql as $$
begin
  if changing then
    perform pg_advisory_xact_lock_shared(account_lock_key(user_id)) from sessions where id = session;
  end if;
  perform
    set_config('folds.user_id', user_id::text, true),
    set_config('folds.now', at::text, true),
    set_config('role', 'folds_member', true),
    set_config('transaction_read_only', (not changing)::text, true)
  from sessions where id = session;
  if not found then
    perform refuse('signed_out', 'Please sign in again.');
  end if;
end $$;
