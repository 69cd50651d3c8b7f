import { z } from 'zod';
import { areaSchema } from './geo';
import { defineRoutes } from './route';

const operatorSchema = z.object({
  currency: z.string(),
  timeZone: z.string(),
  phoneRegion: z.string(),
  smsSignIn: z.boolean(),
  area: areaSchema,
});
export type Operator = z.infer<typeof operatorSchema>;

export const operatorRoutes = defineRoutes({
  health: {
    method: 'GET',
    path: '/health',
    summary: 'Answers 200 when ready to serve',
    access: 'public',
    response: z.object({ status: z.literal('ok') }),
  },
  get: {
    method: 'GET',
    path: '/operator',
    summary: "The carrier's currency, time zone and area",
    access: 'public',
    response: operatorSchema,
  },
});
