import { z } from 'zod';
import { defineRoutes } from './route';
import { moneySchema } from './shapes';

export const balanceSchema = z.object({ available: moneySchema, held: moneySchema });
export type Balance = z.infer<typeof balanceSchema>;

export const paymentRoutes = defineRoutes({
  wallet: {
    method: 'GET',
    path: '/me/wallet',
    summary: "The wallet's balance",
    access: ['customer'],
    response: balanceSchema,
  },
});
