-- A photo is visible to whoever can see a record that uses it. Each table that holds photos adds
-- its own policy here, a foreign key, and the `track_photo` trigger.
create table media (
  path text collate "C" primary key check (path ~ '^/media/[0-9a-f-]{36}$'),
  uploader_id uuid not null default me() references users,
  bytes int not null,
  attached boolean not null default false,
  -- When the sweep should next ask whether anything still uses this photo.
  check_at timestamptz default app_now() + interval '24 hours'
);
create index on media (uploader_id) include (bytes);
create index on media (check_at) where check_at is not null;
alter table media enable row level security;
grant select (path), insert (path, bytes) on media to folds_member;
create policy uploader_adds on media for insert with check (uploader_id = (select me()));
create policy uploader_sees on media for select
using (uploader_id = (select me()) and not attached);

-- Lets people attach only their own uploads, and has the sweep look at a photo that is let go.
-- Arguments: the column that holds the photo, then 'copy' where it is copied from another record
-- and so need not be the caller's own upload.
create function track_photo() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  dropped text := to_jsonb(old) ->> tg_argv[0];
  added text := to_jsonb(new) ->> tg_argv[0];
begin
  if dropped is not distinct from added then
    return coalesce(new, old);
  end if;
  if added is not null and tg_nargs = 1 then
    update media set attached = true, check_at = null where path = added and uploader_id = me();
    if not found then
      perform refuse('invalid_input', 'That photo is not one of your uploads. Add it again.');
    end if;
  end if;
  update media set check_at = app_now() where path = dropped;
  return coalesce(new, old);
end $$;

-- Users and photos refer to each other, so this key has to wait for both tables.
alter table users add foreign key (avatar_path) references media;
create index on users (avatar_path) where avatar_path is not null;
create trigger track_photo before update of avatar_path on users
for each row execute function track_photo('avatar_path');
create policy seen_as_avatar on media for select
using (exists (select from users where avatar_path = media.path));

-- How much the caller has stored, counting the uploads that they can no longer see.
create function my_photo_bytes() returns bigint
language plpgsql stable security definer set search_path = public, pg_temp as $$
begin
  return (select coalesce(sum(bytes), 0) from media where uploader_id = me());
end $$;
grant execute on function my_photo_bytes to folds_member;

-- A deleted account's uploads are all due at once. Those that others still use will stay.
create function release_uploads() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update media set check_at = app_now() where uploader_id = new.id;
  return null;
end $$;
create trigger release_uploads after update of deleted_at on users
for each row when (new.deleted_at is not null) execute function release_uploads();

-- Photos whose rows are gone and whose files may not be yet.
create table discarded_media (
  path text collate "C" primary key,
  discarded_at timestamptz not null default app_now(),
  remove_at timestamptz not null default app_now()
);
create index on discarded_media (remove_at);
alter table discarded_media enable row level security;

-- No file is removed while a hold is live, so a backup finds every photo that its rows name.
create unlogged table sweep_holds (
  id uuid primary key,
  expires_at timestamptz not null
);
alter table sweep_holds enable row level security;

-- Tries to delete each photo that is due, and lets the foreign keys object, so those must neither
-- cascade nor be deferred. One that is being attached is locked, and so is passed over.
create function discard_unused_photos(batch int) returns int language plpgsql as $$
declare
  due text;
  checked int := 0;
begin
  for due in
    select path from media where check_at <= app_now()
    order by check_at limit batch for update skip locked
  loop
    checked := checked + 1;
    begin
      delete from media where path = due;
      insert into discarded_media (path) values (due);
    exception when foreign_key_violation or restrict_violation then
      update media set check_at = null where path = due;
    end;
  end loop;
  return checked;
end $$;
