import { z } from 'zod';
import { STAFF_ROLES } from '../kinds';
import { defineRoutes } from './route';
import { idParams } from './shapes';

/** A self-contained A4 page, and a name for the PDF that is printed from it. */
export const printableSchema = z.object({ html: z.string(), fileName: z.string() });
export type Printable = z.infer<typeof printableSchema>;

export const recordRoutes = defineRoutes({
  get: {
    method: 'GET',
    path: '/orders/:id/record',
    summary: "An order's delivery record, ready to print",
    access: ['customer', ...STAFF_ROLES],
    params: idParams,
    response: printableSchema,
  },
});
