import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { t } from '.';

/** "09:26", in the phone's zone like every time that the app shows. */
export const formatTime = (instant: string | Date): string => format(instant, 'HH:mm');

type Position = 'leading' | 'inSentence';

function formatNearDay(instant: string | Date, now: Date, position: Position): string {
  const daysAhead = differenceInCalendarDays(instant, now);
  if (daysAhead === 0) return t(`common.day.${position}.today`);
  if (daysAhead === -1) return t(`common.day.${position}.yesterday`);
  if (daysAhead === 1) return t(`common.day.${position}.tomorrow`);
  if (daysAhead > 0 && daysAhead < 7) return format(instant, 'EEE');
  return format(instant, Math.abs(daysAhead) < 180 ? 'd MMM' : 'd MMM yyyy');
}

/** "Today 09:26", "Fri 06:30", "3 Jan 17:45". */
export function formatWhen(instant: string | Date, now: Date, position: Position = 'leading'): string {
  return `${formatNearDay(instant, now, position)} ${formatTime(instant)}`;
}

export const toDay = (picked: Date): string => format(picked, 'yyyy-MM-dd');
