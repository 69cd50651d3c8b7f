import { z } from 'zod';
import { amountOrZeroField, quantityField, requiredText } from '../../fields';
import { VEHICLE_TYPES } from '../../kinds';
import { defineRoutes } from '../route';
import { doneSchema, moneySchema } from '../shapes';
import { vehicleTariffSchema } from '../vehicles';
import { vehicleLimitsInput } from './drivers';
import { staffRead } from './shapes';

const percentField = quantityField({
  unit: /%$/,
  decimals: 2,
  min: 0,
  max: 100,
  notANumber: 'Enter a percentage, like 80',
  outOfRange: 'Enter 0 to 100 %',
}).transform((value) => value.toFixed());

const adminEdit = { method: 'PUT', access: ['admin'], response: doneSchema } as const;

export const staffTariffRoutes = defineRoutes({
  get: {
    ...staffRead,
    path: '/staff/tariffs',
    summary: "Each vehicle type's tariff, and the terms that hold for all",
    response: z.object({
      types: z.array(vehicleTariffSchema),
      terms: z.object({
        driverSharePercent: z.string(),
        defaultCreditLimit: moneySchema,
        topUpInstructions: z.string(),
      }),
    }),
  },
  saveType: {
    ...adminEdit,
    path: '/staff/tariffs/:vehicleType',
    summary: "Change a type's price and limits, for orders booked from now on",
    logged: { as: 'Changed a tariff' },
    params: z.object({ vehicleType: z.enum(VEHICLE_TYPES) }),
    body: vehicleLimitsInput.extend({ base: amountOrZeroField, perKm: amountOrZeroField }),
  },
  saveTerms: {
    ...adminEdit,
    path: '/staff/terms',
    summary: "Change the driver's share, the default credit limit and the top-up instructions",
    logged: { as: 'Changed the terms' },
    body: z.object({
      driverSharePercent: percentField,
      defaultCreditLimit: amountOrZeroField,
      topUpInstructions: requiredText(1000, 'Tell customers how to top up'),
    }),
  },
});
