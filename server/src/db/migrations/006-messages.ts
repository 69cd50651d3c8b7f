export const messages = `
create table tickets (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity unique,
  user_id uuid not null references users,
  order_id uuid references orders,
  subject text not null,
  status text not null check (status in ('open', 'answered', 'closed')),
  urgent boolean not null,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on tickets (user_id, serial);
create index on tickets (order_id);

create table ticket_messages (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  ticket_id uuid not null references tickets on delete cascade,
  from_staff boolean not null,
  body text not null,
  at timestamptz not null
);
create index on ticket_messages (ticket_id, serial);

create table notifications (
  id uuid primary key default gen_random_uuid(),
  serial bigint generated always as identity,
  user_id uuid not null references users,
  kind text not null,
  title text not null,
  body text not null,
  order_id uuid references orders,
  ticket_id uuid references tickets on delete cascade,
  read boolean not null default false,
  at timestamptz not null
);
create index on notifications (user_id, serial);
create index on notifications (user_id) where not read;
create index on notifications (order_id);
create index on notifications (ticket_id) where ticket_id is not null;

create table device_tokens (
  token text primary key,
  user_id uuid not null references users,
  session_hash text not null references sessions on delete cascade,
  platform text not null check (platform in ('ios', 'android'))
);
create index on device_tokens (session_hash);

-- Deletion looks for a customer's debts, and for every order that a driver once held.
create index on orders (customer_id) where status = 'delivered' and payment_status = 'unpaid';
create index on former_drivers (driver_id);
`;
