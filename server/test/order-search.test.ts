import { DAY, formatOrderNumber, orderRoutes, staffOrderRoutes } from '@frostlane/core';
import fc from 'fast-check';
import { sql } from 'kysely';
import { expect } from 'vitest';
import { test } from './support/fixtures';

const ORDERS = 2400;
const HISTORY_DAYS = 900;
const PERIOD = 28 * DAY;

/** The share of a day's orders that have each text. */
const SHARES = {
  'Fresh hake': () => 0.2,
  'Jamón ibérico': () => 0.04,
  Пекарня: () => 0.005,
  'Mozzarella 100%_': (daysAgo) => (daysAgo < 40 ? 0.3 : 0),
  Strawberries: (daysAgo) => (daysAgo % 365 < 30 ? 0.9 : 0),
  'Vaccines\nO’Brien': (daysAgo) => (daysAgo > 400 ? 0.5 : 0),
  Lobster: (daysAgo) => (daysAgo > 850 ? 0.1 : 0),
};
const SEARCHES = [
  ...Object.keys(SHARES),
  ...['JAMON', 'ake', 'zzar', 'awberri', 'ja', 'я', '0%_', 'hake vaccines', 'ib hake', 'PO-12', 'po-1234'],
  ...['11234', 'FL-10007', 'sorbet', 'mozzarella lobster', 'strawberico', 'freshhake', 'j_m', 'zq'],
  ...['ja ib', 'Я zz', '%', 'lo b', 'я hake'],
];

/** Many pickups share a time, and some fall on the first or last instant of the search's periods. */
async function fillHistory(carrier, customers, driver) {
  const { db, clock } = carrier;
  await carrier.drive(driver, await carrier.book(customers[0]));
  const { id, serial, searchText, ...model } = await db.selectFrom('orders').selectAll().executeTakeFirst();
  const chance = fc.noBias(fc.nat(9999)).map((drawn) => drawn / 10_000);
  const draws = fc.sample(fc.array(chance, { minLength: 11, maxLength: 11 }), { seed: 7, numRuns: ORDERS });
  const orders = draws.map(([age, edge, owner, driven, ...words], index) => {
    const daysAgo = Math.floor(age * HISTORY_DAYS) - 14;
    const time = +clock.now() - daysAgo * DAY;
    const texts = Object.keys(SHARES).filter((text, place) => words[place] < SHARES[text](daysAgo));
    return {
      ...model,
      customerId: customers[owner < 0.9 ? 0 : 1].id,
      driverId: driven < 0.5 ? driver.id : null,
      scheduledAt: new Date(edge < 0.2 ? time - (time % PERIOD) - Number(edge < 0.1) : time),
      description: texts.join(', '),
      reference: `PO-${index}`,
    };
  });
  while (orders.length > 0) await db.insertInto('orders').values(orders.splice(0, 400)).execute();
  await sql`analyze orders`.execute(db);
}

/** The rule, with no index and no paging. */
async function plainSearch(db, q, owner) {
  const { rows } = await sql`
    select serial from orders
    where (${owner ?? null}::uuid is null or ${owner ?? null} in (customer_id, driver_id)) and (
      'FL-' || serial in (${q}, 'FL-' || ${q})
      or (select bool_and(strpos(search_text, fold_text(word)) > 0) from unnest(${q.split(/\s/)}::text[]) as word)
    ) order by scheduled_at desc, serial desc`.execute(db);
  return rows.map(({ serial }) => formatOrderNumber(serial));
}

async function pagesOf(user, route, query) {
  const { items, next } = await user.call(route, query);
  const rest = next ? await pagesOf(user, route, { ...query, cursor: next }) : [];
  return [items.map(({ number }) => number), ...rest];
}

const cutInto = (size, all) =>
  all.length <= size ? [all] : [all.slice(0, size), ...cutInto(size, all.slice(size))];

test('a search of years of orders gives the same pages as reading them all', async ({ carrier }) => {
  const [regular, occasional] = [await carrier.customer(), await carrier.customer()];
  const driver = await carrier.driver();
  await fillHistory(carrier, [regular, occasional], driver);

  const searchers = [
    [carrier.admin, staffOrderRoutes.list, undefined],
    ...[regular, occasional, driver].map((user) => [user, orderRoutes.list, user.id]),
  ];
  for (const q of SEARCHES) {
    for (const [user, route, owner] of searchers) {
      if (!owner && !/\S{3}/.test(q)) continue;
      const matches = await plainSearch(carrier.db, q, owner);
      const limit = Math.min(100, 1 + Math.floor(matches.length / 3));
      expect(await pagesOf(user, route, { q, limit }), `${user.email}: ${q}`).toEqual(
        cutInto(limit, matches),
      );
    }
  }
}, 60_000);
