export const orders = `
-- Text as a search sees it: with no case, accents, curly apostrophes or invisible marks.
create function fold_text(typed text) returns text language sql immutable parallel safe
  return translate(
    regexp_replace(lower(normalize(typed, nfkd)), '[\\u0300-\\u036f\\u200b-\\u200f\\u202a-\\u202e\\u2066-\\u2069]', '', 'g'),
    '’', ''''
  );

create table orders (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity (start with 10001) unique,
  customer_id uuid not null references users,
  driver_id uuid references users,
  vehicle_plate text,
  status text not null check (status in (
    'requested', 'unassigned', 'assigned', 'at_pickup', 'in_transit', 'at_dropoff', 'delivered', 'cancelled'
  )),
  vehicle_type text not null references vehicle_tariffs,
  pickup jsonb not null,
  dropoff jsonb not null,
  temp_class text not null check (temp_class in ('frozen', 'chilled')),
  weight_kg numeric(8, 2) not null check (weight_kg > 0),
  pallets integer not null check (pallets >= 0),
  description text not null,
  reference text,
  search_text text not null generated always as (fold_text(
    coalesce(reference, '') || ' ' || description
    || ' ' || coalesce(pickup ->> 'label', '') || ' ' || coalesce(pickup ->> 'detail', '')
    || ' ' || coalesce(dropoff ->> 'label', '') || ' ' || coalesce(dropoff ->> 'detail', '')
  )) stored,
  scheduled_at timestamptz not null,
  offered_at timestamptz,
  started_at timestamptz,
  distance_km numeric(7, 1) not null,
  duration_min double precision not null,
  price_lines jsonb not null,
  price_quote numeric(14, 2) not null,
  driver_fee numeric(14, 2) not null,
  currency text not null,
  payment_method text not null check (payment_method in ('wallet', 'cash', 'invoice')),
  payment_status text not null check (payment_status in ('unpaid', 'authorized', 'paid', 'refunded', 'failed')),
  hold_released boolean not null default false,
  flagged boolean not null default false,
  recipient_name text,
  rating integer check (rating between 1 and 5),
  created_at timestamptz not null,
  updated_at timestamptz not null,
  finished_at timestamptz,
  check ((finished_at is not null) = (status in ('delivered', 'cancelled')))
);
create unique index one_active_job_a_driver on orders (driver_id)
  where started_at is not null and finished_at is null;
create index on orders (customer_id, serial);
create index on orders (driver_id, serial);
create index on orders (customer_id, serial) where finished_at is null;
create index on orders (driver_id, serial) where finished_at is null;
create index on orders (vehicle_type, serial) where status = 'requested';

-- Counting a long history each time the app opens would take ever longer.
create table past_order_counts (
  user_id uuid primary key,
  count integer not null
);
create function count_past_order() returns trigger language plpgsql as $$
begin
  insert into past_order_counts
  select party, sum(change)
  from (values
    (new.customer_id, new.finished_at, 1), (new.driver_id, new.finished_at, 1),
    (old.customer_id, old.finished_at, -1), (old.driver_id, old.finished_at, -1)
  ) as changes (party, finished_at, change)
  where party is not null and finished_at is not null
  group by party order by party
  on conflict (user_id) do update set count = past_order_counts.count + excluded.count;
  return null;
end $$;
-- Deferred to the commit, so that a count is locked after all else.
create constraint trigger counted after insert or delete or update of customer_id, driver_id, finished_at on orders
  initially deferred for each row execute function count_past_order();

create table order_routes (
  order_id uuid primary key references orders,
  route json not null
);

create table status_events (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  order_id uuid not null references orders,
  status text not null,
  at timestamptz not null,
  received_at timestamptz not null,
  by_user_id uuid references users,
  note text
);
create index on status_events (order_id, serial);
`;
