import { lockOrder } from '../../src/orders/lock';
import { moveOrder } from '../../src/orders/move';
import { debitWallet, markInvoicePaid, refundOrder } from '../../src/payments/staff-actions';
import { transact } from '../../src/services';

/** Calls one of the functions behind the back office, past the checks of any one route. */
export const asStaff = ({ server, admin }, act) =>
  transact(server.services, (work) => act(work, { id: admin.id, role: 'admin' }));

export const moveAsStaff = (carrier, { id }, move) =>
  asStaff(carrier, async (work, by) => moveOrder(work, await lockOrder(work, id), { by, ...move }));

/** What staff do to money, by the functions behind their routes. */
export function backOffice(carrier) {
  const onOrder =
    (act) =>
    ({ id }) =>
      asStaff(carrier, async (work) => act(work, await lockOrder(work, id)));
  return {
    cancel: (order) => moveAsStaff(carrier, order, { to: 'cancelled' }),
    deliver: (order) => moveAsStaff(carrier, order, { to: 'delivered' }),
    refund: onOrder((work, order) => refundOrder(work, order, 'Arrived thawed')),
    markPaid: onOrder(markInvoicePaid),
    debit: ({ id }, amount) => asStaff(carrier, (work) => debitWallet(work, id, amount, 'Payout')),
    setCreditLimit: ({ id }, creditLimit) =>
      carrier.db.updateTable('users').set({ creditLimit }).where('id', '=', id).execute(),
  };
}
