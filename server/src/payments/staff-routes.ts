import { staffCustomerRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { balanceOf } from './ledger';
import { creditWallet } from './staff-actions';

export function serveStaffCustomers(api: Api): void {
  api.write(staffCustomerRoutes.credit, async (work, { params: { id }, body }) => {
    await creditWallet(work, id, body.amount, body.reference);
    return balanceOf(work, id);
  });
}
