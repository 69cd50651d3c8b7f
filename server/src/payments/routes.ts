import { paymentRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { balanceOf } from './ledger';

export function servePayments(api: Api): void {
  api.answer(paymentRoutes.wallet, (context, { caller }) => balanceOf(context, caller.id));
}
