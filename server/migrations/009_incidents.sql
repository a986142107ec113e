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
  -- Set on agreement. From this time it counts as closed, whatever `state` still says.
  closes_at timestamptz,
  -- A party deleted their account, which leaves the incident read-only.
  member_left boolean not null default false,
  created_at timestamptz not null default app_now()
);
create index on incidents (loan_id, seq desc);
create unique index one_unresolved_incident on incidents (loan_id) where state <> 'closed';
create index on incidents (owner_id) where state <> 'closed';
create index on incidents (borrower_id) where state <> 'closed';
create index on incidents (closes_at) where state = 'agreed';

create table incident_photos (
  incident_id uuid not null references incidents,
  position int not null check (position between 1 and 4),
  path text collate "C" not null references media,
  primary key (incident_id, position)
);
create index on incident_photos (path);

create table incident_comments (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  incident_id uuid not null references incidents,
  author_id uuid not null default me() references users,
  body text not null,
  at timestamptz not null default app_now()
);
create index on incident_comments (incident_id, seq);

-- Whether its parties can still change it.
create function is_live(incident incidents) returns boolean language sql stable
return incident.state <> 'closed' and not incident.member_left
  and coalesce(incident.closes_at > app_now(), true);
grant execute on function is_live to folds_member;

alter table incidents enable row level security;
grant
  select,
  insert (loan_id, type, description, proposal),
  update (proposal, owner_accepted, borrower_accepted, state)
on incidents to folds_member;
create policy parties_see on incidents for select
using (owner_id = (select me()) or borrower_id = (select me()));
create policy parties_open on incidents for insert with check (
  exists (select from loans where id = loan_id and loans.state in ('handed_off', 'returning', 'returned'))
);
create policy parties_resolve on incidents for update
using ((select me()) in (owner_id, borrower_id) and is_live(incidents))
with check ((state <> 'open') = (owner_accepted and borrower_accepted));

alter table incident_photos enable row level security;
grant select, insert on incident_photos to folds_member;
create policy parties_see on incident_photos for select
using (exists (select from incidents where id = incident_id));
create policy opener_adds on incident_photos for insert with check (
  exists (select from incidents where id = incident_id and opened_by = (select me()) and is_live(incidents))
);

alter table incident_comments enable row level security;
grant select, insert (incident_id, body) on incident_comments to folds_member;
create policy parties_see on incident_comments for select
using (exists (select from incidents where id = incident_id));
create policy parties_write on incident_comments for insert
with check (exists (select from incidents where id = incident_id and is_live(incidents)));

create trigger track_photo before insert or delete on incident_photos
for each row execute function track_photo('path');
create policy seen_on_incident on media for select
using (exists (select from incident_photos photo where photo.path = media.path));

create function prepare_incident() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  select owner_id, borrower_id into new.owner_id, new.borrower_id from loans where id = new.loan_id;
  -- The last one may be past its closing time and not yet reached by the job.
  update incidents set state = 'closed'
  where loan_id = new.loan_id and state = 'agreed' and closes_at <= app_now();
  return new;
end $$;
create trigger prepare_incident before insert on incidents
for each row execute function prepare_incident();

-- Each party accepts only for themselves. The second to do so starts the minute until it closes.
create function accept_proposal() returns trigger language plpgsql as $$
begin
  if (new.owner_accepted <> old.owner_accepted and me() <> old.owner_id)
    or (new.borrower_accepted <> old.borrower_accepted and me() <> old.borrower_id)
  then
    perform refuse('forbidden', 'You can accept only for yourself.');
  end if;
  if old.state = 'open' and new.owner_accepted and new.borrower_accepted then
    new.state := 'agreed';
    new.closes_at := app_now() + interval '1 minute';
  end if;
  return new;
end $$;
create trigger accept_proposal before update of owner_accepted, borrower_accepted on incidents
for each row when (not new.member_left) execute function accept_proposal();

-- Runs after `accept_proposal`, by name, so that no one statement both proposes and accepts.
create function replace_proposal() returns trigger language plpgsql as $$
begin
  new.proposed_by := me();
  new.proposal_version := old.proposal_version + 1;
  new.owner_accepted := false;
  new.borrower_accepted := false;
  new.state := 'open';
  new.closes_at := null;
  return new;
end $$;
create trigger replace_proposal before update of proposal on incidents
for each row execute function replace_proposal();

create function alert_incident_parties(incident incidents, kind text, actor uuid) returns void
language plpgsql as $$
begin
  perform raise_alert(party, kind, actor, loan => incident.loan_id, incident => incident.id)
  from unnest(array[incident.owner_id, incident.borrower_id]) party
  where party is distinct from actor;
end $$;

create function announce_incident() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  step text := case
    when tg_op = 'INSERT' then 'opened'
    when new.proposal_version > old.proposal_version then 'proposed'
    when new.state <> old.state and new.state <> 'open' then new.state
    when new.owner_accepted > old.owner_accepted or new.borrower_accepted > old.borrower_accepted
      then 'accepted'
  end;
begin
  if step is not null then
    -- Nobody closed one that ran out its minute, so both parties are told.
    perform alert_incident_parties(new, 'incident_' || step,
      case when new.closes_at <= app_now() then null else me() end);
  end if;
  return null;
end $$;
create trigger announce_incident after insert or update on incidents
for each row execute function announce_incident();

create function announce_comment() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform alert_incident_parties(incidents, 'incident_commented', new.author_id)
  from incidents where id = new.incident_id;
  return null;
end $$;
create trigger announce_comment after insert on incident_comments
for each row execute function announce_comment();
