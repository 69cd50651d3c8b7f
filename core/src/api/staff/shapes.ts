import { z } from 'zod';
import { freeText, requiredText } from '../../fields';
import { STAFF_ROLES } from '../../kinds';
import { doneSchema, idParams, instantSchema, pageQuery } from '../shapes';
import { userSchema } from '../users';

export const staffRead = { method: 'GET', access: STAFF_ROLES } as const;
export const staffAction = {
  method: 'POST',
  access: STAFF_ROLES,
  params: idParams,
  response: doneSchema,
} as const;

export const reasonInput = z.object({ reason: requiredText(300, 'Give the reason') });

export const peopleQuery = pageQuery.extend({ q: freeText(100).optional() });

/** Enough of a user to name them and link to their page. */
export const partySchema = userSchema.pick({ id: true, role: true, name: true, businessName: true });
export type Party = z.infer<typeof partySchema>;

export const personSchema = partySchema.extend({
  ...userSchema.pick({ authSubject: true, phone: true, businessType: true, createdAt: true }).shape,
  deletionRequestedAt: instantSchema.nullable(),
  /** When the details of a deleted account will go. Null once they have. */
  erasesAt: instantSchema.nullable(),
});
export type Person = z.infer<typeof personSchema>;
