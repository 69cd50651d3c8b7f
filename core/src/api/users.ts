import { z } from 'zod';
import { choiceField, expiryField, optionalText, phoneField, plateField, requiredText } from '../fields';
import {
  APP_ROLES,
  BUSINESS_TYPES,
  type BusinessType,
  PAYMENT_METHODS,
  ROLES,
  VEHICLE_TYPES,
} from '../kinds';
import { defineRoutes } from './route';
import { idSchema, instantSchema } from './shapes';
import { vehicleLimitsSchema } from './vehicles';

/** Either half of a type that names two trades. */
const TRADES = new Map<string, BusinessType>([
  ['restaurant', 'restaurant_cafe'],
  ['cafe', 'restaurant_cafe'],
  ['factory', 'factory_warehouse'],
  ['warehouse', 'factory_warehouse'],
]);

const person = z.object({
  name: requiredText(100, 'Enter your name'),
  phone: phoneField,
  businessName: optionalText(120),
  businessType: choiceField(BUSINESS_TYPES, 'Choose a business type', TRADES).nullish(),
});

const customerProfileInput = person.extend({ role: z.literal('customer') });
export const driverProfileInput = person.extend({
  role: z.literal('driver'),
  plate: plateField,
  vehicleType: choiceField(VEHICLE_TYPES, 'Choose your vehicle type'),
  licenceExpiry: expiryField('Pick the day your licence expires'),
});
export const profileInput = z.discriminatedUnion(
  'role',
  [customerProfileInput, driverProfileInput],
  'Choose customer or driver',
);
export type Profile = z.output<typeof profileInput>;
export type DriverProfile = z.output<typeof driverProfileInput>;

export const preferencesInput = z.object({
  notificationsOn: z.boolean('Use true or false').optional(),
  preferredPayment: choiceField(PAYMENT_METHODS, 'Choose wallet, cash or invoice').nullish(),
});
export type Preferences = z.output<typeof preferencesInput>;

export const driverStateSchema = vehicleLimitsSchema.extend({
  plate: z.string(),
  vehicleType: z.enum(VEHICLE_TYPES),
  licenceExpiry: z.string(),
  approved: z.boolean(),
  suspended: z.boolean(),
  online: z.boolean(),
});
export type DriverState = z.infer<typeof driverStateSchema>;

export const userSchema = z.object({
  id: idSchema,
  /** The e-mail address or phone number that signs this account in. */
  authSubject: z.string().nullable(),
  /** Null until the profile is first saved. */
  role: z.enum(ROLES).nullable(),
  name: z.string(),
  phone: z.string(),
  businessName: z.string().nullable(),
  businessType: z.enum(BUSINESS_TYPES).nullable(),
  preferredPayment: z.enum(PAYMENT_METHODS).nullable(),
  notificationsOn: z.boolean(),
  driver: driverStateSchema.nullable(),
  // Also where a profile takes them, so that a driver's answer can be edited and saved back.
  ...driverStateSchema.pick({ plate: true, vehicleType: true, licenceExpiry: true }).partial().shape,
  createdAt: instantSchema,
  deletionRequestedAt: instantSchema.nullable(),
});
export type User = z.infer<typeof userSchema>;

export const userRoutes = defineRoutes({
  me: {
    method: 'GET',
    path: '/me',
    summary: 'The signed-in user',
    access: 'signed_in',
    response: userSchema,
  },
  saveProfile: {
    method: 'PUT',
    path: '/me',
    summary: 'Save the profile. The role is chosen once',
    access: 'signed_in',
    body: profileInput,
    response: userSchema,
  },
  savePreferences: {
    method: 'PUT',
    path: '/me/preferences',
    summary: 'Change preferences. One that is left out stays as it is',
    access: APP_ROLES,
    body: preferencesInput,
    response: userSchema,
  },
});
