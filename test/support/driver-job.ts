import { orderRoutes } from '@frostlane/core';
import { COLD_STORE, MARKET } from '../../server/test/support/carrier';

/** So near the cold store that a parked vehicle counts as being at both stops. */
export const ROUND_THE_CORNER = {
  ...MARKET,
  label: 'Corner bistro',
  detail: null,
  lat: -34.877163,
  lng: -56.178634,
};

export const PARKED = { paused: true, position: { lat: COLD_STORE.lat, lng: COLD_STORE.lng } };

export const viewAs = (user, { id }) => user.call(orderRoutes.get, { id });

export const waitingOn = (phone, { id }) =>
  phone.evaluate((key) => JSON.parse(localStorage.getItem(key)).waiting, `test/stage-queue/${id}`);

export async function tapEach(phone, ...names) {
  for (const name of names) await phone.tap(name);
}
