import type { TempClass } from '../kinds';

/** Both ends pass. */
export const TEMP_RANGES: Record<TempClass, { minC: number; maxC: number }> = {
  frozen: { minC: -Infinity, maxC: -18 },
  chilled: { minC: 0, maxC: 5 },
};

export type TempVerdict = 'in_range' | 'too_warm' | 'too_cold';

export function judgeTemperature(tempClass: TempClass, valueC: number): TempVerdict {
  const { minC, maxC } = TEMP_RANGES[tempClass];
  if (valueC > maxC) return 'too_warm';
  return valueC < minC ? 'too_cold' : 'in_range';
}
