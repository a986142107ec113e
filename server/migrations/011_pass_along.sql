-- Its key ends the offer when the Fold stops seeing the item.
create table pass_offers (
  item_id uuid primary key,
  fold_id uuid not null,
  owner_id uuid not null default me() references users,
  unique (item_id, fold_id),
  foreign key (item_id, fold_id) references item_visibility on delete cascade
);
create index on pass_offers (owner_id);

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

alter table pass_offers enable row level security;
grant select on pass_offers to folds_member;
create policy fold_sees on pass_offers for select using (fold_id = any ((select my_folds())::uuid[]));

alter table pass_claims enable row level security;
grant select on pass_claims to folds_member;
create policy owner_and_claimant_see on pass_claims for select using (
  claimant_id = (select me())
  or exists (select from pass_offers o where o.item_id = pass_claims.item_id and o.owner_id = (select me()))
);
