export const shortWords = `
-- Runs of one and two characters join the index. Without them, a search for a short word that few orders
-- have reads all of a customer's, and in some scripts most words are that short.
drop index orders_by_fragment;

create or replace function all_fragments(folded text) returns integer[]
language plpgsql immutable strict parallel safe as $$
declare
  word text;
  fragments integer[] := '{}';
begin
  foreach word in array string_to_array(folded, ' ') loop
    for place in 1..length(word) loop
      for size in 1..least(5, length(word) - place + 1) loop
        fragments := fragments || hashtext(substr(word, place, size));
      end loop;
    end loop;
  end loop;
  return fragments;
end $$;

create or replace function covering_fragments(folded text) returns integer[]
language plpgsql immutable strict parallel safe as $$
declare
  word text;
  fragments integer[] := '{}';
begin
  foreach word in array string_to_array(folded, ' ') loop
    -- Beside a longer word, a short one would only add a long list for the index to read.
    continue when length(word) < 3 and folded ~ '[^ ]{3}';
    for place in 1..length(word) by 5 loop
      fragments := fragments || hashtext(right(left(word, place + 4), 5));
    end loop;
  end loop;
  return fragments;
end $$;

create index orders_by_fragment on orders
  using gin (date_bin('28 days', scheduled_at, 'epoch'), customer_id, driver_id, all_fragments(search_text))
  with (gin_pending_list_limit = 64);
`;
