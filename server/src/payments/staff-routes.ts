import { type Money, staffCustomerRoutes, staffMoneyRoutes } from '@frostlane/core';
import { newestFirst } from '../db/page';
import type { Api } from '../http/api';
import type { Work } from '../services';
import { monthlyStatement } from '../statement/statement';
import { partyColumn } from '../users/people';
import { listCustomers, listDeletions, totalOfAccounts, viewCustomer } from './accounts';
import { creditOf } from './invoices';
import { announceWallet, balanceOf } from './ledger';
import { creditWallet, debitWallet } from './staff-actions';
import { selectEntries, toEntry } from './wallet';

async function setCreditLimit(work: Work, id: string, creditLimit: Money | null): Promise<void> {
  await viewCustomer(work, id);
  await work.db.updateTable('users').set({ creditLimit }).where('id', '=', id).execute();
  announceWallet(work, id);
}

export function serveStaffCustomers(api: Api): void {
  const routes = staffCustomerRoutes;
  api.answer(routes.list, (context, { query }) => listCustomers(context, query, query.q));
  api.answer(routes.get, async (context, { params: { id } }) => ({
    ...(await viewCustomer(context, id)),
    credit: await creditOf(context, id),
  }));
  api.answer(routes.statement, (context, { params, query }) =>
    monthlyStatement(context, params.id, query.month),
  );

  api.write(routes.credit, async (work, { params: { id }, body }) => {
    await creditWallet(work, id, body.amount, body.reference);
    return balanceOf(work, id);
  });
  api.write(routes.debit, async (work, { params: { id }, body }) => {
    await debitWallet(work, id, body.amount, body.reason);
    return balanceOf(work, id);
  });
  api.act(routes.setCreditLimit, (work, { params, body }) =>
    setCreditLimit(work, params.id, body.creditLimit),
  );
  api.act(routes.resetCreditLimit, (work, { params }) => setCreditLimit(work, params.id, null));

  api.answer(staffMoneyRoutes.totals, totalOfAccounts);
  api.answer(staffMoneyRoutes.deletions, (context, { query }) => listDeletions(context, query));
  api.answer(staffMoneyRoutes.movements, ({ db }, { query }) => {
    const entries = selectEntries(db)
      .select(partyColumn('userId').$notNull().as('customer'))
      .where((entry) => entry.and({ userId: query.customerId, orderId: query.orderId }));
    return newestFirst(entries, 'ledgerEntries.serial', query, (row) => ({
      ...toEntry(row),
      customer: row.customer,
    }));
  });
}
