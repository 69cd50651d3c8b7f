import { staffCustomerRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { notFound } from '../http/problems';
import { viewUser } from '../users/users';
import { balanceOf, post } from './ledger';

export function serveStaffCustomers(api: Api): void {
  api.write(staffCustomerRoutes.credit, async (work, { params: { id }, body }) => {
    const { role } = await viewUser(work, id);
    if (role !== 'customer') throw notFound('customer');
    await post(work, { userId: id, kind: 'credit', amount: body.amount, note: body.reference });
    return balanceOf(work, id);
  });
}
