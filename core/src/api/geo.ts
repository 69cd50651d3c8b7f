import { z } from 'zod';
import { freeText } from '../fields';
import type { LatLng } from '../tracking/geometry';
import { defineRoutes } from './route';
import { pageOf } from './shapes';

export const latLngSchema = z.object({
  lat: z.number('Give the latitude as a number').min(-90).max(90),
  lng: z.number('Give the longitude as a number').min(-180).max(180),
});

/** A point as the geo routes take it. */
export const pointText = ({ lat, lng }: LatLng): string => `${lat.toFixed(7)},${lng.toFixed(7)}`;

const latLngText = z
  .string()
  .regex(/^\s*-?\d+(\.\d+)?\s*,\s*-?\d+(\.\d+)?\s*$/, 'Give a point as lat,lng')
  .transform((text) => {
    const [lat = NaN, lng = NaN] = text.split(',').map(Number);
    return { lat, lng };
  })
  .pipe(latLngSchema);

export const areaSchema = z.object({ name: z.string(), southWest: latLngSchema, northEast: latLngSchema });
export type Area = z.infer<typeof areaSchema>;

export const placeSchema = latLngSchema.extend({
  label: z.string(),
  /** The street address of a business, and the neighbourhood, to tell twins apart. */
  detail: z.string().nullable(),
  /** The house number is not on the map, and this is the nearest one. */
  approximate: z.boolean(),
});
export type Place = z.infer<typeof placeSchema>;

const TURN_KINDS = [
  'straight',
  'slight_left',
  'left',
  'sharp_left',
  'slight_right',
  'right',
  'sharp_right',
  'u_turn',
  'roundabout',
  'arrive',
] as const;

const turnSchema = z.object({
  kind: z.enum(TURN_KINDS),
  /** The street that the turn leads onto. */
  street: z.string().nullable(),
  /** Where it is: an index into the route's line. */
  point: z.number(),
  /** Which exit of a roundabout to take. */
  exit: z.number().optional(),
});
export type Turn = z.infer<typeof turnSchema>;

export const roadRouteSchema = z.object({
  distanceKm: z.number(),
  durationMin: z.number(),
  /** [lng, lat] pairs, as in GeoJSON. */
  line: z.array(z.tuple([z.number(), z.number()])),
  turns: z.array(turnSchema),
});
export type RoadRoute = z.infer<typeof roadRouteSchema>;

export const geoRoutes = defineRoutes({
  search: {
    method: 'GET',
    path: '/geo/search',
    summary: 'Suggest addresses and businesses',
    access: 'signed_in',
    query: z.object({ q: freeText(200, 'Give the text to search for') }),
    response: pageOf(placeSchema),
  },
  reverse: {
    method: 'GET',
    path: '/geo/reverse',
    summary: 'Name the place at a point',
    access: 'signed_in',
    query: z.object({ at: latLngText }),
    response: placeSchema,
  },
  route: {
    method: 'GET',
    path: '/geo/route',
    summary: 'The quickest way by road',
    access: 'signed_in',
    query: z.object({
      from: latLngText,
      to: latLngText,
      /** Of a vehicle at `from`, in degrees clockwise from north, so that the route starts the way it faces. */
      heading: z.coerce.number<number>('Give the heading in degrees').min(0).max(360).optional(),
    }),
    response: roadRouteSchema,
  },
});
