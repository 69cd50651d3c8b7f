import type { PriceLines } from '../api/vehicles';
import { formatKm, formatMoney } from '../format';
import { compareMoney, FROZEN_SURCHARGE_PERCENT, type Money } from './price';

/** The lines of a quote or an order as a customer reads them. They add up to its price. */
export function describePriceLines(
  { base, perKm, distanceCharge, frozenSurcharge }: PriceLines,
  { distanceKm, currency }: { distanceKm: number; currency: string },
): { label: string; amount: Money }[] {
  const surcharge = { label: `Frozen surcharge, ${FROZEN_SURCHARGE_PERCENT} %`, amount: frozenSurcharge };
  return [
    { label: 'Base fare', amount: base },
    { label: `${formatKm(distanceKm)} × ${formatMoney(perKm, currency)}`, amount: distanceCharge },
    ...(compareMoney(frozenSurcharge, '0') > 0 ? [surcharge] : []),
  ];
}
