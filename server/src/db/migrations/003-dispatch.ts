export const dispatch = `
create index on orders (driver_id, finished_at, serial) where finished_at is not null;

create table declined_offers (
  order_id uuid not null references orders,
  driver_id uuid not null references users,
  primary key (order_id, driver_id)
);

create table former_drivers (
  order_id uuid not null references orders,
  driver_id uuid not null references users,
  vehicle_plate text,
  started_at timestamptz,
  handed_back boolean not null,
  primary key (order_id, driver_id)
);

create table late_reports (
  serial bigint generated always as identity,
  order_id uuid not null references orders,
  driver_id uuid not null references users,
  status text not null check (status in ('at_pickup', 'in_transit', 'at_dropoff', 'delivered')),
  at timestamptz not null,
  received_at timestamptz not null,
  recipient_name text,
  cash_collected boolean,
  signature json,
  primary key (order_id, driver_id, status)
);

create table signatures (
  order_id uuid primary key references orders,
  strokes json not null
);

create table cash_receipts (
  order_id uuid primary key references orders,
  amount numeric(14, 2)
);

create table temp_readings (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  order_id uuid not null references orders,
  value_c numeric(3, 1) not null,
  at timestamptz not null,
  phone_time timestamptz,
  received_at timestamptz not null,
  unique (order_id, phone_time, value_c)
);
create index on temp_readings (order_id, at, serial);

create function refuse_reading_change() returns trigger language plpgsql as $$
begin
  raise exception 'Temperature readings are append-only';
end $$;
create trigger append_only before update or delete or truncate on temp_readings
  execute function refuse_reading_change();
`;
