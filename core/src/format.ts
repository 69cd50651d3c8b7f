import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';
import type { Money } from './rules/price';

const groupThousands = (digits: string): string => digits.replace(/\B(?=(\d{3})+$)/g, ',');
const withMinusSign = (text: string): string => text.replace('-', '−');

const currencySigns = new Map<string, string>();

function currencySign(currency: string): string {
  const sign =
    currencySigns.get(currency) ??
    new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(0).replace(/[\d.]/g, '');
  currencySigns.set(currency, sign);
  return sign;
}

/** Works on the digits, so that money is never a float on its way to the screen either. */
export function formatMoney(amount: Money, currency: string): string {
  return withMinusSign(amount.replace(/\d+/, (whole) => currencySign(currency) + groupThousands(whole)));
}

export const formatCount = (count: number): string => String(count).replace(/\d+/, groupThousands);

export const formatWeight = (kg: number): string => `${formatCount(kg)} kg`;

export const formatPallets = (count: number): string => `${count} ${count === 1 ? 'pallet' : 'pallets'}`;

export const formatKm = (km: number): string => `${km.toFixed(1)} km`;

/** What is left to drive: "900 m", "2.6 km". */
export function formatDistance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : formatKm(metres / 1000);
}

/** A reading: "−18.0 °C". */
export const formatTemperature = (valueC: number): string => `${withMinusSign(valueC.toFixed(1))} °C`;

/** A limit: "−20 °C". */
export const formatTemperatureLimit = (valueC: number): string => `${withMinusSign(String(valueC))} °C`;

/** A calendar day such as 2027-01-31, which is the same day in every zone. */
export const formatDay = (day: string): string => format(parseISO(day), 'd MMM yyyy');
