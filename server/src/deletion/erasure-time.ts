import { DAY, ERASED_WITHIN_DAYS } from '@frostlane/core';

/** A day short of the promise, so that a job that fails has time to be tried again. */
export const erasureTime = (requestedAt: Date): Date =>
  new Date(requestedAt.getTime() + (ERASED_WITHIN_DAYS - 1) * DAY);
