export const payments = `
create table wallets (
  user_id uuid primary key references users,
  available numeric(14, 2) not null default 0 check (available >= 0),
  held numeric(14, 2) not null default 0 check (held >= 0)
);

create table ledger_entries (
  serial bigint generated always as identity primary key,
  user_id uuid not null references wallets,
  order_id uuid references orders,
  kind text not null check (kind in ('credit', 'hold', 'capture', 'release', 'refund', 'debit')),
  amount numeric(14, 2) not null check (amount >= 0),
  note text,
  at timestamptz not null,
  constraint each_movement_once_an_order unique (order_id, kind)
);
create index on ledger_entries (user_id, serial);
`;
