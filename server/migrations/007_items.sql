create table items (
  id uuid primary key default gen_random_uuid(),
  owner_id uuid not null default me() references users,
  name text not null,
  -- The name without case or accents.
  search_name text not null,
  photo_path text collate "C" not null references media,
  care_note text,
  archived boolean not null default false,
  created_at timestamptz not null default app_now(),
  updated_at timestamptz not null default app_now(),

  -- Triggers keep the rest, because members cannot see the rows that it comes from.
  -- The Folds that see the item now. It names the owner's other Folds, so members cannot read it.
  fold_ids uuid[] not null default '{}',
  lending text check (lending in ('reserved', 'on_loan')),
  due_date date,
  passing boolean not null default false,
  shared boolean generated always as (fold_ids <> '{}') stored,

  unique (id, owner_id),
  constraint lent_items_stay_put check (lending is null or not (archived or passing))
);
create index on items (owner_id, created_at desc, id desc);
create index on items (photo_path);
create index on items using gin (fold_ids);

-- The truth about who sees an item: one listing for each of its Folds. The keys allow only an
-- owner's own items in their own Folds, and end the sharing when the membership ends.
create table item_visibility (
  item_id uuid not null,
  fold_id uuid not null,
  owner_id uuid not null default me(),
  listed_at timestamptz not null default app_now(),

  -- Kept by `copy_card`, so that showing, searching or counting a Fold reads one run of an index,
  -- and not an item at a time. `hidden` is the item's `archived`.
  hidden boolean not null default true,
  name text not null default '',
  search_name text not null default '',
  photo_path text collate "C" not null default '',
  lending text,
  due_date date,
  passing boolean not null default false,

  primary key (item_id, fold_id),
  foreign key (item_id, owner_id) references items (id, owner_id) on delete cascade,
  foreign key (fold_id, owner_id) references memberships on delete cascade
);
-- An index answers alone only for pages that have been vacuumed since they changed.
alter table item_visibility
set (autovacuum_vacuum_scale_factor = 0.005, autovacuum_vacuum_insert_scale_factor = 0.005);
create index on item_visibility (fold_id, listed_at desc, item_id desc)
include (owner_id, passing, search_name, name, photo_path, lending, due_date) where not hidden;
create index on item_visibility (owner_id, fold_id);

alter table items enable row level security;
grant
  select (id, owner_id, name, search_name, photo_path, care_note, archived, created_at, updated_at,
    lending, due_date, passing, shared),
  insert (name, search_name, photo_path, care_note),
  update (name, search_name, photo_path, care_note, archived, updated_at),
  delete
on items to folds_member;
create policy owner_and_folds_see on items for select
using (owner_id = (select me()) or fold_ids && (select my_folds()));
create policy owner_lists on items for insert with check (owner_id = (select me()));
create policy owner_changes on items for update using (owner_id = (select me()));
create policy owner_deletes on items for delete using (owner_id = (select me()) and lending is null);

alter table item_visibility enable row level security;
grant select, insert (item_id, fold_id), delete on item_visibility to folds_member;
-- Not `= any`, which the planner would take for a rare match, and so sort a Fold to find one page.
create policy owner_and_fold_see on item_visibility for select
using (array_position((select my_folds()), fold_id) is not null and (not hidden or owner_id = (select me())));
create policy owner_shares on item_visibility for insert with check (owner_id = (select me()));
create policy owner_unshares on item_visibility for delete using (owner_id = (select me()));

create trigger track_photo before insert or update of photo_path or delete on items
for each row execute function track_photo('photo_path');
create policy seen_on_item on media for select
using (exists (select from items where photo_path = media.path));

-- Every change to an item, its audience, its loans or its offer starts here. The key of a listing
-- or a claim may lock the caller's membership later, so that is taken first.
create function lock_item(item uuid) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform hold_my_folds();
  perform from items
  where id = item and (owner_id = me() or fold_ids && my_folds()) for no key update;
  return found;
end $$;
grant execute on function lock_item to folds_member;

-- Argument: the column with the item's id.
create function copy_audience() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  item uuid := to_jsonb(coalesce(new, old)) ->> tg_argv[0];
begin
  -- Locked in a statement of its own, so that the next one sees whatever the lock waited for.
  perform from items where id = item for no key update;
  update items
  set fold_ids = array(select fold_id from item_visibility where item_id = item and not archived)
  where id = item;
  return null;
end $$;
create trigger copy_audience after insert or delete on item_visibility
for each row execute function copy_audience('item_id');
create trigger copy_audience after update of archived on items
for each row when (old.archived <> new.archived) execute function copy_audience('id');

-- This also fills a new listing, since `copy_audience` then updates its item.
create function copy_card() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  item items;
begin
  -- Another trigger may have changed the item since `new`.
  select * into item from items where id = new.id;
  -- An index entry has room for about 2,500 bytes of names, far more than any real one needs.
  item.search_name := left(item.search_name, (2500 - octet_length(item.name)) / 4);
  update item_visibility
  set (hidden, name, search_name, photo_path, lending, due_date, passing) =
    (item.archived, item.name, item.search_name, item.photo_path, item.lending, item.due_date, item.passing)
  where item_id = item.id
    and (hidden, name, search_name, photo_path, lending, due_date, passing) is distinct from
    (item.archived, item.name, item.search_name, item.photo_path, item.lending, item.due_date, item.passing);
  return null;
end $$;
create trigger copy_card after update on items for each row execute function copy_card();
