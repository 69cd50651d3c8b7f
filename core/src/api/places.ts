import { z } from 'zod';
import { requiredText } from '../fields';
import { stopSchema } from './order-shapes';
import { stopInput } from './orders';
import { defineRoutes } from './route';
import { doneSchema, idParams, idSchema, pageOf } from './shapes';

export const MAX_SAVED_PLACES = 100;

export const savedPlaceInput = stopInput.extend({ name: requiredText(60, 'Give the place a name') });
export type SavedPlaceInput = z.output<typeof savedPlaceInput>;

const savedPlaceSchema = stopSchema.extend({
  id: idSchema,
  name: z.string(),
  contactName: z.string(),
  contactPhone: z.string(),
});
export type SavedPlace = z.infer<typeof savedPlaceSchema>;

export const placeRoutes = defineRoutes({
  list: {
    method: 'GET',
    path: '/me/places',
    summary: 'Every saved place, by name',
    access: ['customer'],
    response: pageOf(savedPlaceSchema),
  },
  recent: {
    method: 'GET',
    path: '/me/places/recent',
    summary: 'Stops of recent orders that are not saved, with their last contacts',
    access: ['customer'],
    response: pageOf(stopSchema),
  },
  save: {
    method: 'POST',
    path: '/me/places',
    summary: `Save a place, up to ${MAX_SAVED_PLACES}`,
    access: ['customer'],
    body: savedPlaceInput,
    response: savedPlaceSchema,
  },
  edit: {
    method: 'PUT',
    path: '/me/places/:id',
    summary: 'Change a saved place',
    access: ['customer'],
    params: idParams,
    body: savedPlaceInput,
    response: savedPlaceSchema,
  },
  remove: {
    method: 'DELETE',
    path: '/me/places/:id',
    summary: 'Remove a saved place',
    access: ['customer'],
    params: idParams,
    response: doneSchema,
  },
});
