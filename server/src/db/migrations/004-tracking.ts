export const tracking = `
create table location_pings (
  order_id uuid not null,
  driver_id uuid not null,
  lat double precision not null,
  lng double precision not null,
  heading smallint,
  at timestamptz not null,
  arrives_at timestamptz,
  primary key (order_id, driver_id, at)
);
create index on location_pings (at);

create table order_legs (
  order_id uuid primary key references orders,
  leg json not null
);
`;
