import Big from 'big.js';
import type { QuoteItem, VehicleTariff } from '../api/vehicles';
import type { TempClass } from '../kinds';
import { fits, type Load } from './vehicle-fit';

/** An exact decimal with two places, such as "24.86". */
export type Money = string;

export const FROZEN_SURCHARGE_PERCENT = 15;

interface Price {
  base: Money;
  perKm: Money;
  distanceCharge: Money;
  frozenSurcharge: Money;
  price: Money;
}

const toMoney = (amount: Big): Money => amount.toFixed(2, Big.roundHalfUp);

export function percentOf(amount: Money, percent: number | string): Money {
  return toMoney(Big(amount).times(percent).div(100));
}

export function sumMoney(amounts: Money[]): Money {
  return toMoney(amounts.reduce((sum, amount) => sum.plus(amount), Big(0)));
}

export const subtractMoney = (from: Money, amount: Money): Money => toMoney(Big(from).minus(amount));

export const compareMoney = (a: Money, b: Money): number => Big(a).cmp(b);

/** Each line is rounded by itself, so the lines that a customer reads add up to the total. */
export function priceTrip(
  { base, perKm }: { base: Money; perKm: Money },
  distanceKm: number,
  tempClass: TempClass,
): Price {
  const distanceCharge = toMoney(Big(perKm).times(distanceKm));
  const fare = sumMoney([base, distanceCharge]);
  const frozenSurcharge = percentOf(fare, tempClass === 'frozen' ? FROZEN_SURCHARGE_PERCENT : 0);
  return { base, perKm, distanceCharge, frozenSurcharge, price: sumMoney([fare, frozenSurcharge]) };
}

/** The types that take the load, each with its price, cheapest first. */
export function quoteVehicles(tariffs: VehicleTariff[], load: Load, distanceKm: number): QuoteItem[] {
  return tariffs
    .filter((tariff) => fits(tariff, load))
    .map((tariff) => ({ ...tariff, ...priceTrip(tariff, distanceKm, load.tempClass) }))
    .sort((a, b) => compareMoney(a.price, b.price));
}
