import { paymentRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { lockOwnOrder } from '../orders/lock';
import { viewOrder } from '../orders/view';
import { listOpenInvoices } from './invoices';
import { cancelIfUncovered, payOrder } from './pay';
import { CANCEL_UNCOVERED } from './uncovered-timer';
import { listLedger, viewWallet } from './wallet';

export function servePayments(api: Api): void {
  api.answer(paymentRoutes.wallet, (context, { caller }) => viewWallet(context, caller.id));
  api.answer(paymentRoutes.history, (context, { caller, query }) => listLedger(context, caller.id, query));
  api.answer(paymentRoutes.openInvoices, (context, { caller, query }) =>
    listOpenInvoices(context, caller.id, caller, query),
  );

  api.write(paymentRoutes.pay, async (work, { caller, params: { id }, body }) => {
    const { refusal } = await payOrder(work, await lockOwnOrder(work, id, caller), body.paymentMethod);
    const order = await viewOrder(work, id, caller);
    return { paymentStatus: refusal ? 'failed' : order.paymentStatus, message: refusal, order };
  });

  api.job(CANCEL_UNCOVERED, cancelIfUncovered);
}
