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
  at timestamptz not null
);
create index on ledger_entries (user_id, serial);
-- An order is held a second time when its cancellation is turned into a delivery.
create unique index each_movement_once_an_order on ledger_entries (order_id, kind) where kind <> 'hold';

create function refuse_ledger_change() returns trigger language plpgsql as $$
begin
  raise exception 'The ledger is append-only: post a correcting entry';
end $$;
create trigger append_only
  before delete or truncate or update of serial, user_id, order_id, kind, amount, at on ledger_entries
  execute function refuse_ledger_change();
-- A note may name a person, so deleting an account must be able to clear it.
create trigger notes_only_cleared before update of note on ledger_entries
  for each row when (new.note is not null) execute function refuse_ledger_change();

create index orders_using_credit on orders (customer_id, serial)
  where payment_method = 'invoice' and payment_status = 'unpaid' and status <> 'cancelled';
`;
