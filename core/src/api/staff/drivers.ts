import { z } from 'zod';
import { palletsField, temperatureField, weightField } from '../../fields';
import { STAFF_ROLES } from '../../kinds';
import { defineRoutes } from '../route';
import { idParams } from '../shapes';
import { userSchema } from '../users';

export const vehicleLimitsInput = z.object({
  maxWeightKg: weightField.refine(Number.isInteger, 'Use whole kilograms'),
  maxPallets: palletsField,
  minTempC: temperatureField,
});

export const staffDriverRoutes = defineRoutes({
  approve: {
    method: 'POST',
    path: '/staff/drivers/:id/approve',
    summary: "Approve a driver. Limits that are left out are those of the vehicle's type",
    access: STAFF_ROLES,
    params: idParams,
    body: vehicleLimitsInput.partial(),
    response: userSchema,
  },
});
