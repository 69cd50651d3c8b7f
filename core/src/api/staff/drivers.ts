import { z } from 'zod';
import { expiryField, palletsField, temperatureField, weightField } from '../../fields';
import { earningsQuery, earningsSchema, pastJobsQuery } from '../earnings';
import { orderSummarySchema } from '../order-shapes';
import { defineRoutes } from '../route';
import { idParams, pageOf } from '../shapes';
import { driverProfileInput, driverStateSchema, userSchema } from '../users';
import { peopleQuery, personSchema, reasonInput, staffAction, staffRead } from './shapes';

export const vehicleLimitsInput = z.object({
  maxWeightKg: weightField.refine(Number.isInteger, 'Use whole kilograms'),
  maxPallets: palletsField,
  minTempC: temperatureField,
});

/** `plate` and `vehicleType` are those that staff checked. The driver may have changed them since. */
const approvalInput = vehicleLimitsInput
  .extend(driverProfileInput.pick({ plate: true, vehicleType: true }).shape)
  .partial();
export type Approval = z.output<typeof approvalInput>;

const driversQuery = peopleQuery.extend({
  /** `licence` is those whose licence has expired or is about to. */
  list: z.enum(['to_approve', 'online', 'licence', 'suspended']).optional(),
});
export type DriversQuery = z.output<typeof driversQuery>;

/** `driver` is null once the account is deleted. */
const staffDriverSchema = personSchema.extend({ driver: driverStateSchema.nullable() });
export type StaffDriver = z.infer<typeof staffDriverSchema>;

export const staffDriverRoutes = defineRoutes({
  list: {
    ...staffRead,
    path: '/staff/drivers',
    summary: 'Drivers, newest first, by name, address, phone or plate',
    query: driversQuery,
    response: pageOf(staffDriverSchema),
  },
  get: {
    ...staffRead,
    path: '/staff/drivers/:id',
    summary: 'A driver with their vehicle and licence',
    params: idParams,
    response: staffDriverSchema,
  },
  earnings: {
    ...staffRead,
    path: '/staff/drivers/:id/earnings',
    summary: "A driver's fees and cash collected in a range of days",
    params: idParams,
    query: earningsQuery,
    response: earningsSchema,
  },
  jobs: {
    ...staffRead,
    path: '/staff/drivers/:id/jobs',
    summary: 'The jobs that a driver delivered or had cancelled in those days',
    params: idParams,
    query: pastJobsQuery,
    response: pageOf(orderSummarySchema),
  },
  approve: {
    ...staffAction,
    path: '/staff/drivers/:id/approve',
    summary: "Approve a driver. Limits that are left out are those of the vehicle's type",
    logged: { as: 'Approved a vehicle’s limits', user: 'id' },
    body: approvalInput,
    response: userSchema,
  },
  suspend: {
    ...staffAction,
    path: '/staff/drivers/:id/suspend',
    summary: 'Keep a driver from new work. A job under way goes on',
    logged: { as: 'Suspended a driver', user: 'id' },
    body: reasonInput,
  },
  reinstate: {
    ...staffAction,
    path: '/staff/drivers/:id/reinstate',
    summary: 'End a suspension',
    logged: { as: 'Reinstated a driver', user: 'id' },
  },
  setLicence: {
    ...staffAction,
    method: 'PUT',
    path: '/staff/drivers/:id/licence',
    summary: "Correct the day on which a driver's licence expires",
    logged: { as: 'Changed a licence date', user: 'id' },
    body: z.object({ licenceExpiry: expiryField('Pick the day the licence expires') }),
  },
});
