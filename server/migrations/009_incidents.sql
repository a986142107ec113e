create table incidents (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  loan_id uuid not null references loans,
  -- The loan's parties, so that finding someone's open incidents never walks their history.
  owner_id uuid not null references users,
  borrower_id uuid not null references users,
  opened_by uuid not null default me() references users,
  type text not null check (type in ('lost', 'damaged')),
  description text not null,
  state text not null default 'open' check (state in ('open', 'agreed', 'closed')),
  proposal text not null check (proposal in ('repair', 'replace', 'compensate', 'forgive', 'other')),
  proposed_by uuid not null default me() references users,
  proposal_version int not null default 1,
  owner_accepted boolean not null default false,
  borrower_accepted boolean not null default false,
  closes_at timestamptz,
  member_left boolean not null default false,
  created_at timestamptz not null default app_now()
);
create index on incidents (loan_id, seq desc);
create unique index one_unresolved_incident on incidents (loan_id) where state <> 'closed';
create index on incidents (owner_id) where state <> 'closed';
create index on incidents (borrower_id) where state <> 'closed';

alter table incidents enable row level security;
grant select on incidents to folds_member;
create policy parties_see on incidents for select
using (owner_id = (select me()) or borrower_id = (select me()));
