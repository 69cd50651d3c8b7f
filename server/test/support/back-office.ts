import { lockOrder } from '../../src/orders/lock';
import { moveOrder } from '../../src/orders/move';
import { debitWallet, markInvoicePaid, refundOrder } from '../../src/payments/staff-actions';
import { transact } from '../../src/services';

/** What staff do to money, by the functions behind their routes. */
export function backOffice({ server, admin, db }) {
  const by = { id: admin.id, role: 'admin' };
  const onOrder =
    (act) =>
    ({ id }) =>
      transact(server.services, async (work) => act(work, await lockOrder(work, id)));
  return {
    cancel: onOrder((work, order) => moveOrder(work, order, { to: 'cancelled', by })),
    deliver: onOrder((work, order) => moveOrder(work, order, { to: 'delivered', by })),
    refund: onOrder((work, order) => refundOrder(work, order, 'Arrived thawed')),
    markPaid: onOrder(markInvoicePaid),
    debit: ({ id }, amount) => transact(server.services, (work) => debitWallet(work, id, amount, 'Payout')),
    setCreditLimit: ({ id }, creditLimit) =>
      db.updateTable('users').set({ creditLimit }).where('id', '=', id).execute(),
  };
}
