import { z } from 'zod';
import { amountField, requiredText } from '../../fields';
import { STAFF_ROLES } from '../../kinds';
import { balanceSchema } from '../payments';
import { defineRoutes } from '../route';
import { idParams } from '../shapes';

export const creditInput = z.object({
  amount: amountField,
  reference: requiredText(120, "Enter the transfer's reference"),
});

export const staffCustomerRoutes = defineRoutes({
  credit: {
    method: 'POST',
    path: '/staff/customers/:id/credits',
    summary: 'Credit a wallet with a transfer that has arrived',
    access: STAFF_ROLES,
    params: idParams,
    body: creditInput,
    response: balanceSchema,
  },
});
