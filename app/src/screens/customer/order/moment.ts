import { isSameDay } from 'date-fns/isSameDay';
import { formatTime, formatWhen } from '../../../i18n/dates';

/** "09:26" for today, and with its day otherwise. */
export const formatMoment = (instant: string, now: Date): string =>
  isSameDay(instant, now) ? formatTime(instant) : formatWhen(instant, now);
