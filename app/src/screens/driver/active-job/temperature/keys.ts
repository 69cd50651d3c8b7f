import type { TempClass } from '@frostlane/core';

export const KEY_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
  ['sign', '0', 'point'],
] as const;
export type Key = (typeof KEY_ROWS)[number][number] | 'erase';

const MINUS = '−';

/** A third digit gets in, so that 185 meant as 18.5 is refused and not taken for 18. */
const TYPABLE = /^−?\d{0,3}(\.\d?)?$/;

export const nothingTyped = (tempClass: TempClass): string => (tempClass === 'frozen' ? MINUS : '');

export const hasDigits = (typed: string): boolean => /\d/.test(typed);

export function press(typed: string, key: Key): string {
  if (key === 'sign') return typed.startsWith(MINUS) ? typed.slice(1) : MINUS + typed;
  // One erase too many must not turn a frozen load's next reading positive.
  if (key === 'erase') return hasDigits(typed) ? typed.slice(0, -1) : typed;
  const point = hasDigits(typed) ? '.' : '0.';
  const next = typed + (key === 'point' ? point : key);
  return TYPABLE.test(next) ? next.replace(/^(−?)0(?=\d)/, '$1') : typed;
}
