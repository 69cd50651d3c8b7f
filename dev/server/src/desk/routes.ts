import { defineRoutes, doneSchema, idParams, VEHICLE_TYPES } from '@frostlane/core';
import { z } from 'zod';

export const PHONES = ['customer', 'driver'] as const;
export type PhoneName = (typeof PHONES)[number];

const phoneName = z.enum(PHONES);
const row = z.object({ id: z.string(), title: z.string(), about: z.string() });

const deskStateSchema = z.object({
  officeUrl: z.string(),
  links: z.record(phoneName, z.object({ url: z.string(), connected: z.boolean() })),
  /** A login's id is its e-mail address. */
  logins: z.array(row.extend({ phone: phoneName })),
  letters: z.array(z.object({ channel: z.string(), to: z.string(), text: z.string(), at: z.string() })),
  driversToApprove: z.array(row),
  customers: z.array(row),
  waitingOrders: z.array(
    z.object({ number: z.string(), vehicleType: z.enum(VEHICLE_TYPES), login: z.string() }),
  ),
});
export type DeskState = z.infer<typeof deskStateSchema>;

const action = { method: 'POST', access: 'public', response: doneSchema } as const;

/** What the workbench page asks of the development server. */
export const deskRoutes = defineRoutes({
  state: {
    method: 'GET',
    path: '/state',
    summary: 'All that the page shows',
    access: 'public',
    response: deskStateSchema,
  },
  signIn: {
    ...action,
    path: '/sign-in',
    summary: 'Ask for a code, read it in the mailbox and trade it for a token',
    body: z.object({ email: z.string() }),
    response: z.object({ token: z.string() }),
  },
  connect: {
    ...action,
    path: '/connection',
    summary: "Cut or restore a phone's connection",
    body: z.object({ phone: phoneName, connected: z.boolean() }),
  },
  approve: { ...action, path: '/approve', summary: 'Approve a driver, as staff', body: idParams },
  credit: { ...action, path: '/credit', summary: 'Credit a wallet with 100.00, as staff', body: idParams },
});
