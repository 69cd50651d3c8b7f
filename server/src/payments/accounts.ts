import {
  type Account,
  APP_ROLES,
  type Balance,
  formatTransferReference,
  type Money,
  type Page,
  type PageQuery,
  parseTransferReference,
} from '@frostlane/core';
import { type Expression, type InferResult, type RawBuilder, sql, type SqlBool } from 'kysely';
import { newestFirst } from '../db/page';
import { notFound } from '../http/problems';
import { isUnpaidDelivery } from '../orders/staff-list';
import type { Context } from '../services';
import { matchesPerson, toPerson } from '../users/people';

const unpaidWhere = (whose: Expression<SqlBool>): RawBuilder<Account['unpaid']> => sql`(
  select json_build_object('count', count(*), 'total', coalesce(sum(price_quote), 0.00)::text)
  from orders where ${isUnpaidDelivery} and ${whose}
)`;

const selectAccounts = ({ db }: Context) =>
  db
    .selectFrom('users')
    .leftJoin('wallets', 'wallets.userId', 'users.id')
    .selectAll('users')
    .select(['available', 'held', unpaidWhere(sql`customer_id = users.id`).as('unpaid')]);

function toAccount(row: InferResult<ReturnType<typeof selectAccounts>>[number]): Account {
  return {
    ...toPerson(row),
    available: row.available ?? '0.00',
    held: row.held ?? '0.00',
    unpaid: row.unpaid,
    transferReference: formatTransferReference(row.serial),
    ownCreditLimit: row.creditLimit,
  };
}

export async function viewCustomer(context: Context, id: string): Promise<Account> {
  const customer = selectAccounts(context).where((user) => user.and({ id, role: 'customer' }));
  return toAccount(await customer.executeTakeFirstOrThrow(() => notFound('customer')));
}

export function listCustomers(context: Context, page: PageQuery, typed = ''): Promise<Page<Account>> {
  let customers = selectAccounts(context).where('role', '=', 'customer').where('erasedAt', 'is', null);
  const serial = parseTransferReference(typed);
  if (serial !== undefined) customers = customers.where('serial', '=', serial);
  else if (typed) customers = customers.where(matchesPerson(typed));
  return newestFirst(customers, 'users.serial', page, toAccount);
}

export function listDeletions(context: Context, page: PageQuery): Promise<Page<Account>> {
  const leaving = selectAccounts(context)
    .where('role', 'in', APP_ROLES)
    .where('deletionRequestedAt', 'is not', null)
    .where('erasedAt', 'is', null);
  return newestFirst(leaving, 'users.serial', page, toAccount);
}

export function totalOfAccounts({ db }: Context): Promise<Balance & Pick<Account, 'unpaid'>> {
  return db
    .selectFrom('walletTotals')
    .select(sql<Money>`coalesce(sum(available), 0.00)`.as('available'))
    .select([sql<Money>`coalesce(sum(held), 0.00)`.as('held'), unpaidWhere(sql`true`).as('unpaid')])
    .executeTakeFirstOrThrow();
}
