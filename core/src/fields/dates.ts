import { z } from 'zod';

// A phone that has lost its clock says 1970, and is still understood.
const hasPlausibleYear = (iso: string): boolean => iso >= '1969' && iso < '2200';

const INSTANT_HINT = 'Use an ISO 8601 time, like 2027-01-31T09:30:00Z';
export const instantField = z.iso
  .datetime({ offset: true, error: INSTANT_HINT })
  .refine(hasPlausibleYear, INSTANT_HINT);

export const dayField = (missing: string) => z.iso.date(missing).refine(hasPlausibleYear, missing);
