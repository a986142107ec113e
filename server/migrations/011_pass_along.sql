-- Its key ends the offer when the Fold stops seeing the item.
create table pass_offers (
  item_id uuid primary key,
  fold_id uuid not null,
  owner_id uuid not null default me() references users,
  unique (item_id, fold_id),
  foreign key (item_id, fold_id) references item_visibility on delete cascade
);
create index on pass_offers (owner_id);
create index on pass_offers (fold_id);

-- Its keys end a claim with the offer, or with the claimant's membership.
create table pass_claims (
  item_id uuid not null,
  fold_id uuid not null,
  claimant_id uuid not null default me(),
  chosen boolean not null default false,
  -- The owner has confirmed the handoff to this claimant.
  handed_over boolean not null default false check (chosen or not handed_over),
  at timestamptz not null default app_now(),
  primary key (item_id, claimant_id),
  foreign key (item_id, fold_id) references pass_offers (item_id, fold_id) on delete cascade,
  foreign key (fold_id, claimant_id) references memberships on delete cascade
);
create index on pass_claims (claimant_id, fold_id);
create unique index one_chosen_claim on pass_claims (item_id) where chosen;

create function i_offer(item uuid) returns boolean language plpgsql stable as $$
begin
  return exists (select from pass_offers where item_id = item and owner_id = me());
end $$;
grant execute on function i_offer to folds_member;

alter table pass_offers enable row level security;
grant select, insert (item_id, fold_id), delete on pass_offers to folds_member;
create policy fold_sees on pass_offers for select using (fold_id = any ((select my_folds())::uuid[]));
create policy owner_offers on pass_offers for insert with check (
  exists (select from items where id = item_id and items.owner_id = (select me()) and not archived)
);
create policy owner_withdraws on pass_offers for delete using (owner_id = (select me()));

alter table pass_claims enable row level security;
grant select, insert (item_id, fold_id), update (chosen, handed_over), delete
  on pass_claims to folds_member;
create policy owner_and_claimant_see on pass_claims for select
using (claimant_id = (select me()) or i_offer(item_id));
create policy others_claim on pass_claims for insert with check (
  exists (select from pass_offers o where o.item_id = pass_claims.item_id and o.owner_id <> (select me()))
);
create policy owner_chooses on pass_claims for update using (i_offer(item_id));
create policy claimant_withdraws on pass_claims for delete using (claimant_id = (select me()));

-- The only way that an item changes owner. `seen_in` is the new owner's choice of Folds.
create function receive_item(item uuid, seen_in uuid[]) returns void
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  gift items;
begin
  perform lock_item(item);
  if not exists (select from pass_claims where item_id = item and claimant_id = me() and handed_over) then
    perform refuse('conflict', 'This item has not been handed over to you.');
  end if;
  if (seen_in <> '{}' and seen_in <@ my_folds()) is not true then
    perform refuse('invalid_input', 'Tick at least one of your own Folds.');
  end if;
  select * into gift from items where id = item;

  -- This also ends the offer and its claims.
  delete from item_visibility where item_id = item;
  update items set owner_id = me(), created_at = app_now(), updated_at = app_now() where id = item;
  -- The photo must outlive the old owner's account.
  update media set uploader_id = me() where path = gift.photo_path;
  insert into item_visibility (item_id, fold_id) select distinct item, unnest(seen_in);
  perform raise_alert(gift.owner_id, 'pass_received', subject => gift.name, item => item);
end $$;
grant execute on function receive_item to folds_member;

-- Nobody can borrow an item that is on offer, so its pending requests are declined.
create function start_offer() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update items set passing = true where id = new.item_id;
  with declined as (
    update loans set state = 'declined', updated_at = app_now()
    where item_id = new.item_id and state = 'requested'
    returning id
  )
  insert into loan_events (loan_id, kind) select id, 'declined' from declined;
  return null;
end $$;
create trigger start_offer after insert on pass_offers for each row execute function start_offer();

-- The owner is the actor whoever caused it: that hides the claimants from each other, and lets the
-- deletion of the owner's account find the item's name.
create function tell_claimants(item items) returns void language plpgsql as $$
begin
  perform raise_alert(claimant_id, 'pass_ended', item.owner_id, item.name, fold => fold_id, item => item.id)
  from pass_claims where item_id = item.id and claimant_id is distinct from me();
end $$;

create function end_offer() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform tell_claimants(items) from items where id = old.item_id;
  update items set passing = false where id = old.item_id;
  return old;
end $$;
create trigger end_offer before delete on pass_offers for each row execute function end_offer();

-- By the time that its keys reach the offer, a deleted item has no name left to tell.
create function announce_deleted_offer() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform tell_claimants(old);
  return old;
end $$;
create trigger announce_deleted_offer before delete on items
for each row when (old.passing) execute function announce_deleted_offer();

-- Archiving keeps the item's sharing, so no key would end its offer.
create function end_archived_offer() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from pass_offers where item_id = new.id;
  return null;
end $$;
create trigger end_archived_offer after update of archived on items
for each row when (new.archived and new.passing) execute function end_archived_offer();

-- The offers go first. Left to the keys, each claim would end with its membership and read as withdrawn.
create function end_fold_offers() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from pass_offers where fold_id = old.id;
  return old;
end $$;
create trigger end_fold_offers before delete on folds for each row execute function end_fold_offers();

create function announce_claim() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  claim pass_claims := coalesce(new, old);
  item items;
  kind text := case
    when tg_op = 'INSERT' then 'pass_claimed'
    when tg_op = 'DELETE' then 'pass_claim_withdrawn'
    when new.handed_over > old.handed_over then 'pass_handed_off'
    when new.chosen > old.chosen then 'pass_chosen'
  end;
begin
  -- A claim that went with its offer was not withdrawn.
  select * into item from items where id = (select item_id from pass_offers where item_id = claim.item_id);
  if not found or kind is null then
    return null;
  end if;

  if tg_op = 'UPDATE' then
    perform raise_alert(claim.claimant_id, kind, item.owner_id, item.name, fold => claim.fold_id, item => item.id);
  elsif item.owner_id is distinct from me() then
    perform raise_alert(item.owner_id, kind, claim.claimant_id, item.name, fold => claim.fold_id, item => item.id);
  end if;
  return null;
end $$;
create trigger announce_claim after insert or update or delete on pass_claims
for each row execute function announce_claim();
