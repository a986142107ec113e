-- Crash and timing reports. Nothing names the sender, and the time is kept only to the hour, so
-- that a report cannot be matched with what someone did at that moment.
create table diagnostics (
  seq bigint generated always as identity primary key,
  at timestamptz not null default date_trunc('hour', app_now()),
  kind text not null check (kind in ('crash', 'timing')),
  platform text not null check (platform in ('ios', 'android', 'web')),
  app_version text not null,
  screen text,
  error_type text,
  timed text check (timed in ('start_up', 'call')),
  endpoint text,
  duration_ms int
);
alter table diagnostics enable row level security;
grant insert (kind, platform, app_version, screen, error_type, timed, endpoint, duration_ms)
  on diagnostics to folds_member;
create policy anyone_reports on diagnostics for insert with check (true);

-- However many people send them, only the latest reports take up room.
create function trim_diagnostics() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from diagnostics where seq <= new.seq - 10000;
  return null;
end $$;
create trigger trim_diagnostics after insert on diagnostics
for each row execute function trim_diagnostics();
