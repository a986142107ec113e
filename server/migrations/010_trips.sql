-- A trip is private, and its checklist holds only what its owner borrows.
create table trips (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null default me() references users,
  name text not null,
  start_date date not null,
  end_date date not null,
  check (end_date >= start_date)
);
create index on trips (user_id, start_date desc, id desc);

create table trip_items (
  trip_id uuid not null references trips on delete cascade,
  loan_id uuid not null references loans,
  seq bigint generated always as identity,
  packed boolean not null default false,
  primary key (trip_id, loan_id)
);
create index on trip_items (loan_id);

alter table trips enable row level security;
grant select, insert (name, start_date, end_date), update (name, start_date, end_date), delete
  on trips to folds_member;
create policy own on trips using (user_id = (select me()));

alter table trip_items enable row level security;
grant select, insert (trip_id, loan_id, packed), update (packed), delete on trip_items to folds_member;
create policy own_borrowings on trip_items
using (exists (select from trips where id = trip_id))
with check (
  exists (select from trips where id = trip_id)
  and exists (
    select from loans
    where id = loan_id and borrower_id = (select me()) and state not in ('declined', 'cancelled'))
);

create function drop_from_trips() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from trip_items where loan_id = new.id;
  return null;
end $$;
create trigger drop_from_trips after update of state on loans
for each row when (new.state in ('declined', 'cancelled')) execute function drop_from_trips();
