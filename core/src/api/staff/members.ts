import { z } from 'zod';
import { emailField } from '../../fields';
import { STAFF_ROLES } from '../../kinds';
import { defineRoutes } from '../route';
import { idParams, idSchema, instantSchema, pageOf, pageQuery } from '../shapes';
import { partySchema, personSchema, staffAction, staffRead } from './shapes';

const logEntrySchema = z.object({
  id: z.string(),
  at: instantSchema,
  /** The e-mail address of the member of staff. */
  by: z.string(),
  action: z.string(),
  user: partySchema.nullable(),
  orderId: idSchema.nullable(),
  orderNumber: z.string().nullable(),
  ticketId: idSchema.nullable(),
  /** What was entered. Only an amount outlasts the erasure of an account that it concerns. */
  details: z.record(z.string(), z.unknown()),
});
export type LogEntry = z.infer<typeof logEntrySchema>;

const logQuery = pageQuery.extend({
  staffId: idSchema.optional(),
  userId: idSchema.optional(),
  orderId: idSchema.optional(),
});
export type LogQuery = z.output<typeof logQuery>;

const roleInput = z.object({ role: z.enum(STAFF_ROLES, 'Choose a role') });

export const staffMemberRoutes = defineRoutes({
  list: {
    ...staffRead,
    path: '/staff/members',
    summary: 'Everyone who can sign in to the back office',
    response: pageOf(personSchema),
  },
  add: {
    method: 'POST',
    path: '/staff/members',
    summary: 'Add a member of staff',
    access: ['admin'],
    logged: { as: 'Added a member of staff', user: 'id' },
    body: z.object({ email: emailField, ...roleInput.shape }),
    response: idParams,
  },
  setRole: {
    ...staffAction,
    path: '/staff/members/:id/role',
    summary: 'Change the role of a member of staff',
    access: ['admin'],
    logged: { as: 'Changed a staff role', user: 'id' },
    body: roleInput,
  },
  remove: {
    ...staffAction,
    method: 'DELETE',
    path: '/staff/members/:id',
    summary: 'Remove a member of staff, and sign them out everywhere',
    access: ['admin'],
    logged: { as: 'Removed staff access', user: 'id' },
  },
  log: {
    ...staffRead,
    path: '/staff/log',
    summary: 'Who did what and when, newest first',
    query: logQuery,
    response: pageOf(logEntrySchema),
  },
});
