import { placeRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { listRecentPlaces } from './recent';
import { editPlace, listSavedPlaces, removePlace, savePlace } from './saved';

export function servePlaces(api: Api): void {
  api.answer(placeRoutes.list, async (context, { caller }) => ({
    items: await listSavedPlaces(context, caller.id),
    next: null,
  }));
  api.answer(placeRoutes.recent, async (context, { caller }) => ({
    items: await listRecentPlaces(context, caller.id),
    next: null,
  }));
  api.write(placeRoutes.save, (work, { caller, body }) => savePlace(work, caller.id, body));
  api.write(placeRoutes.edit, (work, { caller, params, body }) =>
    editPlace(work, caller.id, { ...body, id: params.id }),
  );
  api.write(placeRoutes.remove, async (work, { caller, params }) => {
    await removePlace(work, caller.id, params.id);
    return {};
  });
}
