export const dispatch = `
create table declined_offers (
  order_id uuid not null references orders,
  driver_id uuid not null references users,
  primary key (order_id, driver_id)
);

create table temp_readings (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  order_id uuid not null references orders,
  value_c numeric(3, 1) not null,
  at timestamptz not null,
  received_at timestamptz not null
);
create index on temp_readings (order_id, at, serial);
`;
