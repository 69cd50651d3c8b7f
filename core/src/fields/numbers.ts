import Big from 'big.js';
import { z } from 'zod';
import { type Parsed, parsedBy } from './parser';
import { tidy } from './text';

interface Quantity {
  /** What may stand beside the number and means nothing. */
  unit: RegExp;
  decimals: number;
  min: number;
  max: number;
  notANumber: string;
  outOfRange: string;
}

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const GROUPED = /^([1-9]\d{0,2}([ '.,])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const DECIMAL_OR_THOUSANDS = /^([1-9]\d{0,2})[.,](\d{3})$/;

function readDigits(digits: string, notANumber: string): Parsed<Big> {
  const ambiguous = DECIMAL_OR_THOUSANDS.exec(digits);
  if (ambiguous) {
    const [, head, tail] = ambiguous;
    return { problem: `Do you mean ${head}${tail} or ${Number(`${head}.${tail}`)}? Type it that way` };
  }
  const grouped = GROUPED.exec(digits);
  if (grouped) return { value: Big(`${grouped[1]?.replace(/\D/g, '')}.${grouped[3] ?? 0}`) };
  const plain = PLAIN.exec(digits);
  if (plain && /\d/.test(digits)) return { value: Big(`0${plain[1]}.${plain[2] || 0}`) };
  return { problem: notANumber };
}

function readTyped(typed: string, { unit, notANumber }: Quantity): Parsed<Big> {
  const bare = tidy(typed.replace('º', '°')).replace(unit, '').trim();
  const unsigned = bare.replace(/^[+−\p{Pd}]\s*/u, '');
  const read = readDigits(unsigned, notANumber);
  const negative = unsigned !== bare && !bare.startsWith('+');
  return 'value' in read && negative ? { value: Big(0).minus(read.value) } : read;
}

function parseQuantity(typed: string | number, quantity: Quantity): Parsed<Big> {
  const read = typeof typed === 'number' ? { value: Big(typed) } : readTyped(typed, quantity);
  if ('problem' in read) return read;
  const { decimals, min, max, outOfRange } = quantity;
  if (read.value.lt(min) || read.value.gt(max)) return { problem: outOfRange };
  if (read.value.round(decimals).eq(read.value)) return read;
  if (decimals === 0) return { problem: 'Use a whole number' };
  return { problem: `Use ${decimals === 1 ? 'one decimal' : `${decimals} decimals`} at most` };
}

/** A JSON number, or a number as people type it: decimal comma, grouped thousands, a unit. */
export const quantityField = (quantity: Quantity) =>
  z
    .union([z.number(), z.string().max(40, quantity.notANumber)], quantity.notANumber)
    .transform(parsedBy((typed) => parseQuantity(typed, quantity)));

// Through text, so that a typed "-0" is plain zero.
const toNumber = (value: Big): number => Number(value.toFixed());

export const weightField = quantityField({
  unit: /(kgs?|kilos?)\.?$/i,
  decimals: 2,
  min: 0.01,
  max: 999_999,
  notANumber: 'Enter the weight in kg, like 500',
  outOfRange: 'Enter a weight above 0 and under 1,000,000 kg',
}).transform(toNumber);

export const palletsField = quantityField({
  unit: /pallets?$/i,
  decimals: 0,
  min: 0,
  max: 999,
  notANumber: 'Enter the number of pallets',
  outOfRange: 'Enter 0 to 999 pallets',
}).transform(toNumber);

export const temperatureField = quantityField({
  unit: /°?\s*c?$/i,
  decimals: 1,
  min: -60,
  max: 60,
  notANumber: 'Enter the temperature in °C, like −18.5',
  outOfRange: 'That looks like a typing slip. Enter −60 to 60 °C',
}).transform(toNumber);

const moneyFrom = (min: number) =>
  quantityField({
    unit: /\p{Sc}/u,
    decimals: 2,
    min,
    max: 99_999_999,
    notANumber: 'Enter an amount, like 120.50',
    outOfRange: `Enter an amount from ${min.toFixed(2)} to 99,999,999`,
  }).transform((value) => value.toFixed(2));

export const amountField = moneyFrom(0.01);
export const amountOrZeroField = moneyFrom(0);
