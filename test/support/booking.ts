import { orderRoutes, placeRoutes } from '@frostlane/core';
import { TWELVE_KM_TRIP } from '../../dev/server/src/sample/places';
import { expect } from './fixtures';

export async function customerWithPlaces(carrier, profile) {
  const customer = await carrier.customer(profile);
  for (const place of Object.values(TWELVE_KM_TRIP)) await customer.call(placeRoutes.save, place);
  return customer;
}

/** From the first screen to the cargo step, between the two saved places. */
export async function chooseSavedPlaces(phone) {
  await phone.tap('Central cold store');
  await phone.tap('Carrasco branch');
  await phone.tap('Next');
}

export const ordersOf = async (customer) => (await customer.call(orderRoutes.list, {})).items;

/** Waits until the customer has just `count` orders and the phone shows the newest, which it returns. */
export async function openedOrder(phone, customer, count) {
  await expect.poll(() => ordersOf(customer)).toHaveLength(count);
  const [order] = await ordersOf(customer);
  await expect(phone.control('New order', ['tab'])).toHaveCount(0);
  await phone.sees(new RegExp(order.number));
  return order;
}
