import { z } from 'zod';
import { emailField, phoneField, signInCodeField } from '../fields';
import { defineRoutes } from './route';
import { doneSchema } from './shapes';

const identity = z
  .object({ email: emailField.optional(), phone: phoneField.optional() })
  .refine(({ email, phone }) => !email !== !phone, {
    path: ['email'],
    message: 'Give either an e-mail address or a phone number',
  });
export type Identity = z.output<typeof identity>;

export const authRoutes = defineRoutes({
  start: {
    method: 'POST',
    path: '/auth/start',
    summary: 'Send a sign-in code',
    access: 'public',
    body: identity,
    response: doneSchema,
  },
  verify: {
    method: 'POST',
    path: '/auth/verify',
    summary: 'Trade a code for a session token',
    access: 'public',
    body: identity.safeExtend({ code: signInCodeField }),
    response: z.object({ token: z.string() }),
  },
  signOut: {
    method: 'POST',
    path: '/auth/sign-out',
    summary: 'End this session',
    access: 'signed_in',
    response: doneSchema,
  },
  revoke: {
    method: 'POST',
    path: '/auth/revoke',
    summary: 'End a session by the SHA-256 of its token, for a phone that signed out while offline',
    access: 'public',
    body: z.object({ tokenHash: z.string().regex(/^[\da-f]{64}$/) }),
    response: doneSchema,
  },
});
