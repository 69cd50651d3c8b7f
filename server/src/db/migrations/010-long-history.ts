export const longHistory = `
-- Every run of 3 to 5 characters within a word, hashed. Three alone are too common: in a long history
-- thousands of orders share each three digits of a reference, and a handful each five.
create function all_fragments(folded text) returns integer[] language plpgsql immutable strict parallel safe as $$
declare
  word text;
  fragments integer[] := '{}';
begin
  foreach word in array string_to_array(folded, ' ') loop
    for size in 3..5 loop
      for place in 1..length(word) - size + 1 loop
        fragments := fragments || hashtext(substr(word, place, size));
      end loop;
    end loop;
  end loop;
  return fragments;
end $$;

-- The fewest of those that cover each word, for a search to ask for.
create function covering_fragments(folded text) returns integer[] language plpgsql immutable strict parallel safe as $$
declare
  word text;
  fragments integer[] := '{}';
begin
  foreach word in array string_to_array(folded, ' ') loop
    continue when length(word) < 3;
    for place in 1..length(word) - 5 by 5 loop
      fragments := fragments || hashtext(substr(word, place, 5));
    end loop;
    fragments := fragments || hashtext(right(word, 5));
  end loop;
  return fragments;
end $$;

-- The period comes first, so that a scan starts there and not at the oldest order.
drop index orders_search_text_customer_id_date_bin_idx;
create index orders_by_fragment on orders
  using gin (date_bin('28 days', scheduled_at, 'epoch'), customer_id, driver_id, all_fragments(search_text))
  with (gin_pending_list_limit = 64);

-- A list shows each order's last reading. For an old order this saves a page that is seldom in memory.
drop index temp_readings_order_id_at_serial_idx;
create index on temp_readings (order_id, at, serial) include (id, value_c);

-- In time, most drivers on file are ones who have left.
create index on drivers (licence_expiry);
create index on drivers (user_id) where online;
create index on drivers (user_id) where suspended;

-- What all wallets hold, without reading each. In 256 parts, so that payments don't queue for one row.
create table wallet_totals (
  part integer primary key,
  available numeric not null,
  held numeric not null
);
create function part_of_wallet(user_id uuid) returns integer language sql immutable
  return get_byte(uuid_send(user_id), 0);
create function total_wallet() returns trigger language plpgsql as $$
begin
  insert into wallet_totals as total
  values (part_of_wallet(new.user_id), new.available - old.available, new.held - old.held)
  on conflict (part) do update set available = total.available + excluded.available, held = total.held + excluded.held;
  return null;
end $$;
-- A wallet opens empty and is never deleted. Deferred to the commit, so that a part is locked after all else.
create constraint trigger totalled after update on wallets
  initially deferred for each row when (new <> old) execute function total_wallet();
insert into wallet_totals select part_of_wallet(user_id), sum(available), sum(held) from wallets group by 1;
`;
