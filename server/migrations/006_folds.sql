create table folds (
  id uuid primary key,
  name text not null,
  kind text not null check (kind in ('household', 'neighbors', 'friends', 'family', 'other')),
  admin_id uuid not null default me(),
  created_at timestamptz not null default app_now()
);

create table memberships (
  fold_id uuid not null references folds on delete cascade,
  user_id uuid not null references users,
  joined_at timestamptz not null default app_now(),
  -- Orders people who joined in the same millisecond.
  seq bigint generated always as identity,
  primary key (fold_id, user_id)
);
create index on memberships (user_id, fold_id);

-- Exactly one admin, who is a member. A member's role is read from this column alone.
alter table folds add foreign key (id, admin_id) references memberships deferrable initially deferred;

-- Old codes are kept, so that they read as expired and not as unknown.
create table invites (
  code text primary key check (code ~ '^[A-Z0-9]{8}$'),
  fold_id uuid not null references folds on delete cascade,
  created_by uuid not null default me() references users,
  expires_at timestamptz not null,
  revoked boolean not null default false
);
create index on invites (fold_id);
create unique index one_live_invite on invites (fold_id) where not revoked;

-- Passes the policies, or the one on `memberships` would call itself.
create function my_folds() returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return array(select fold_id from memberships where user_id = me());
end $$;

create function i_administer(fold uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from folds where id = fold and admin_id = me());
end $$;

alter table folds enable row level security;
grant select, insert (id, name, kind), update (name, kind, admin_id), delete on folds to folds_member;
create policy members_see on folds for select using (id = any ((select my_folds())::uuid[]));
create policy anyone_founds on folds for insert with check (admin_id = (select me()));
create policy admin_changes on folds for update using (admin_id = (select me())) with check (true);
create policy admin_deletes on folds for delete using (admin_id = (select me()));

alter table memberships enable row level security;
grant select, delete on memberships to folds_member;
create policy members_see on memberships for select using (fold_id = any ((select my_folds())::uuid[]));
create policy leave_or_remove on memberships for delete
using (user_id = (select me()) or i_administer(fold_id));

alter table invites enable row level security;
grant select, insert (code, fold_id, expires_at), update (revoked) on invites to folds_member;
create policy admin_only on invites using (i_administer(fold_id));

create policy fold_mates_see on users for select
using (exists (select from memberships where user_id = users.id));

-- Every change to a Fold, its members or its invite starts here. `for update` will not do, since
-- it applies the update policy and so locks nothing for a plain member.
create function lock_fold(fold uuid) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from folds where id = fold and id = any (my_folds()) for no key update;
end $$;

-- Keeps the caller in their Folds, and in no others, until the transaction ends.
create function hold_my_folds() returns void
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- Founding and joining count towards a limit, and so lock this row first.
  perform from users where id = me() for share;
  perform from memberships where user_id = me() order by fold_id for key share;
end $$;

-- The only way in but founding. The Fold's lock holds the cap when people join at once.
create function join_fold(entered text) returns uuid
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  fold folds;
begin
  select * into fold from folds
  where id = (select fold_id from invites where code = entered) for no key update;
  if not found then
    perform refuse('invite_unknown', 'We don’t know that code. Check it and try again.');
  end if;
  if exists (select from invites where code = entered and (revoked or expires_at <= app_now())) then
    perform refuse('invite_expired', 'That code has expired. Ask for a new one.');
  end if;
  if fold.id = any (my_folds()) then
    return fold.id;
  end if;
  if (select count(*) from memberships where fold_id = fold.id) >= 50 then
    perform refuse('fold_full', 'That Fold is full: it already has 50 members.');
  end if;

  insert into memberships (fold_id, user_id) values (fold.id, me());
  perform raise_alert(fold.admin_id, 'fold_joined', subject => fold.name, fold => fold.id);
  return fold.id;
end $$;

grant execute on function my_folds, i_administer, lock_fold, hold_my_folds, join_fold to folds_member;

create function admit_founder() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into memberships (fold_id, user_id) values (new.id, new.admin_id);
  return null;
end $$;
create trigger admit_founder after insert on folds for each row execute function admit_founder();

create function install_admin() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update invites set revoked = true where fold_id = new.id and not revoked;
  perform raise_alert(new.admin_id, 'fold_admin', subject => new.name, fold => new.id);
  return null;
end $$;
create trigger install_admin after update of admin_id on folds
for each row when (old.admin_id <> new.admin_id) execute function install_admin();

-- Runs before the deletion, while there are still members to tell.
create function announce_fold_deletion() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform raise_alert(user_id, 'fold_deleted', subject => old.name, fold => old.id)
  from memberships where fold_id = old.id and user_id is distinct from me();
  return old;
end $$;
create trigger announce_fold_deletion before delete on folds
for each row execute function announce_fold_deletion();

-- A removal revokes the invite. An admin's going passes the role on, or ends an empty Fold.
create function see_member_out() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  fold folds;
  successor uuid;
begin
  select * into fold from folds where id = old.fold_id for no key update;
  -- The Fold itself is being deleted.
  if not found then
    return null;
  end if;

  if old.user_id is distinct from me() then
    update invites set revoked = true where fold_id = fold.id and not revoked;
    perform raise_alert(old.user_id, 'fold_removed', subject => fold.name, fold => fold.id);
  end if;

  if old.user_id = fold.admin_id then
    select user_id into successor from memberships where fold_id = fold.id order by joined_at, seq limit 1;
    if found then
      update folds set admin_id = successor where id = fold.id;
    else
      delete from folds where id = fold.id;
    end if;
  end if;
  return null;
end $$;
create trigger see_member_out after delete on memberships
for each row execute function see_member_out();
