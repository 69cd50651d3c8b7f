export const office = `
create table staff_actions (
  serial bigint generated always as identity primary key,
  staff_id uuid not null references users,
  action text not null,
  user_id uuid references users,
  order_id uuid references orders,
  ticket_id uuid references tickets on delete set null,
  details jsonb not null,
  at timestamptz not null
);
create index on staff_actions (staff_id, serial);
create index on staff_actions (user_id, serial);
create index on staff_actions (order_id, serial);
create index on staff_actions (ticket_id);

create table open_alerts (
  order_id uuid primary key references orders,
  value_c double precision not null,
  at timestamptz not null
);
create index on open_alerts (at);

-- Trusted extensions: the database's owner may create them.
create extension if not exists pg_trgm;
create extension if not exists btree_gin;
-- Every search reads the whole pending list, so that is kept short.
create index on orders using gin (search_text gin_trgm_ops, customer_id, date_bin('28 days', scheduled_at, 'epoch'))
  with (gin_pending_list_limit = 64);
create index on vehicles using gin (fold_text(plate) gin_trgm_ops);
create index on users using gin (
  fold_text(name || ' ' || coalesce(business_name, '') || ' ' || coalesce(auth_subject, '') || ' ' || phone)
  gin_trgm_ops
);

-- Staff list orders by pickup time, under any of these filters.
create index on orders (scheduled_at, serial);
create index on orders (status, scheduled_at, serial);
create index on orders (payment_method, scheduled_at, serial);
create index on orders (customer_id, scheduled_at, serial);
create index on orders (driver_id, scheduled_at, serial);
create index on orders (scheduled_at, serial) where finished_at is null;
create index on orders (scheduled_at, serial) where flagged;
create index on orders (scheduled_at, serial) where status = 'delivered' and payment_status = 'unpaid';
create index on orders (vehicle_plate, scheduled_at, serial);
-- Two filters together, of which one is seldom passed.
create index on orders (status, scheduled_at, serial) where flagged;
create index on orders (customer_id, scheduled_at, serial) where flagged;
create index on orders (driver_id, scheduled_at, serial) where flagged;
create index on orders (customer_id, scheduled_at, serial) where status = 'cancelled';
create index on orders (driver_id, scheduled_at, serial) where status = 'cancelled';

-- Today's figures, and monthly statements.
create index on orders (finished_at) where status = 'delivered';
create index on orders (customer_id, finished_at) where status = 'delivered';
create index on ledger_entries (user_id, at);
create index on ledger_entries (order_id);

create index on users (role, serial);
create index on users (serial) where deletion_requested_at is not null and erased_at is null;
create index on vehicles (driver_id) where not approved;
create index on tickets ((not urgent), updated_at, serial) where status = 'open';
create index on tickets (status, updated_at, serial);
create index on tickets (updated_at, serial);
`;
