-- The inbox. An alert points at what it is about and at who acted, and holds no name of a person.
create table notifications (
  id uuid primary key default gen_random_uuid(),
  seq bigint generated always as identity,
  user_id uuid not null references users,
  kind text not null check (kind in (
    'loan_requested', 'loan_accepted', 'loan_declined', 'loan_cancelled', 'loan_expired',
    'loan_out_of_sight', 'loan_handoff_confirmed', 'loan_handed_off', 'loan_returning',
    'loan_returned', 'loan_extension_asked', 'loan_extension_accepted', 'loan_extension_declined',
    'loan_asked_back', 'loan_closed_back', 'loan_closed_lost', 'loan_closed_by_host',
    'loan_due_tomorrow', 'loan_overdue',
    'fold_joined', 'fold_removed', 'fold_admin', 'fold_deleted',
    'incident_opened', 'incident_commented', 'incident_proposed', 'incident_accepted',
    'incident_agreed', 'incident_closed',
    'pass_claimed', 'pass_claim_withdrawn', 'pass_chosen', 'pass_handed_off', 'pass_received',
    'pass_ended')),
  actor_id uuid references users,
  -- The name of the Fold or item, where there is no loan to read it from.
  subject text,
  -- No foreign keys, since an alert outlives what it is about.
  loan_id uuid,
  incident_id uuid,
  fold_id uuid,
  item_id uuid,
  at timestamptz not null default app_now(),
  read_at timestamptz
);
create index on notifications (user_id, seq desc);
create index on notifications (user_id) where read_at is null;
create index on notifications (actor_id) where subject is not null;
alter table notifications enable row level security;
grant select, update (read_at) on notifications to folds_member;
create policy own on notifications using (user_id = (select me()));

-- Someone with no row here has everything on.
create table notification_prefs (
  user_id uuid primary key default me() references users,
  requests boolean not null,
  returns boolean not null,
  incidents boolean not null
);
alter table notification_prefs enable row level security;
grant select, insert (requests, returns, incidents), update (requests, returns, incidents)
  on notification_prefs to folds_member;
create policy own on notification_prefs using (user_id = (select me()));

-- A device belongs to a sign-in, so signing out unregisters it.
create table device_tokens (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null default me() references users,
  session_id uuid not null references sessions on delete cascade,
  token text not null,
  platform text not null check (platform in ('ios', 'android', 'web')),
  updated_at timestamptz not null default app_now(),
  unique (user_id, token)
);
create index on device_tokens (session_id);
alter table device_tokens enable row level security;
grant select, insert (session_id, token, platform), update (session_id, platform, updated_at), delete
  on device_tokens to folds_member;
create policy own on device_tokens using (user_id = (select me()))
with check (user_id = (select me()) and exists (select from sessions where id = session_id));

-- Each device's queue of alerts that it has not yet acknowledged.
create table deliveries (
  device_id uuid not null references device_tokens on delete cascade,
  notification_id uuid not null references notifications on delete cascade,
  queued_at timestamptz not null default app_now(),
  primary key (device_id, notification_id)
);
create index on deliveries (notification_id);
create index on deliveries (queued_at);
alter table deliveries enable row level security;
grant select, delete on deliveries to folds_member;
create policy own on deliveries using (exists (select from device_tokens where id = device_id));

-- Members cannot call this. Triggers do, so an alert lands with its cause or not at all.
create function raise_alert(
  recipient uuid, kind text, actor uuid default me(), subject text default null,
  loan uuid default null, incident uuid default null, fold uuid default null, item uuid default null
) returns void language plpgsql as $$
begin
  with alert as (
    insert into notifications (user_id, kind, actor_id, subject, loan_id, incident_id, fold_id, item_id)
    select id, kind, actor, subject, loan, incident, fold, item
    from users where id = recipient and deleted_at is null
    returning id
  ), devices as (
    -- The lock passes over a device that is signing out at this moment.
    select id from device_tokens where user_id = recipient for key share skip locked
  )
  insert into deliveries (device_id, notification_id) select devices.id, alert.id from devices, alert;
end $$;
