export const accounts = `
create table users (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity unique,
  auth_subject text,
  role text check (role in ('customer', 'driver', 'staff', 'admin')),
  name text not null default '',
  phone text not null default '',
  business_name text,
  business_type text,
  preferred_payment text,
  notifications_on boolean not null default true,
  credit_limit numeric(14, 2) check (credit_limit >= 0),
  created_at timestamptz not null,
  deletion_requested_at timestamptz,
  erased_at timestamptz
);
-- A deleted account keeps its address until erasure, for staff to settle up, but no longer owns it.
create unique index one_account_an_address on users (auth_subject) where deletion_requested_at is null;

create table sign_in_codes (
  subject text primary key,
  code_hash text not null,
  tries integer not null,
  expires_at timestamptz not null
);

create table sign_in_limits (
  key_hash text primary key,
  used integer not null,
  expires_at timestamptz not null
);

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users,
  expires_at timestamptz not null
);
create index on sessions (user_id);
create index on sessions (expires_at);

create table request_keys (
  user_id uuid not null references users,
  key text not null,
  request_hash text not null,
  result text,
  created_at timestamptz not null,
  primary key (user_id, key)
);
create index on request_keys (created_at);

create table vehicle_tariffs (
  vehicle_type text primary key,
  max_weight_kg integer not null,
  max_pallets integer not null,
  min_temp_c double precision not null,
  base numeric(14, 2) not null,
  per_km numeric(14, 2) not null
);
insert into vehicle_tariffs values
  ('small_van', 800, 2, 0, 18.00, 1.40),
  ('medium_truck', 3500, 8, -20, 32.00, 2.10),
  ('large_truck', 12000, 18, -25, 55.00, 3.20);

create table terms (
  only_row boolean primary key default true check (only_row),
  driver_share_percent numeric(5, 2) not null,
  default_credit_limit numeric(14, 2) not null,
  top_up_instructions text not null
);
insert into terms values (
  true, 80, 200.00,
  'Ask Support for our bank details, and put your reference on the transfer. We credit your wallet when it arrives.'
);

create table drivers (
  user_id uuid primary key references users,
  licence_expiry date not null,
  online boolean not null default false,
  suspended boolean not null default false
);

create table vehicles (
  id uuid primary key default gen_random_uuid(),
  driver_id uuid not null unique references drivers on delete cascade,
  plate text not null constraint one_vehicle_a_plate unique,
  type text not null references vehicle_tariffs,
  max_weight_kg integer not null,
  max_pallets integer not null,
  min_temp_c double precision not null,
  approved boolean not null default false
);

-- Socket.IO's adapter parks messages here that are too long for NOTIFY.
create unlogged table socket_io_attachments (
  id bigserial unique,
  created_at timestamptz default now(),
  payload bytea
);
`;
