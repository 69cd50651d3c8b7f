import type { ReactNode } from 'react';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useOperatorQuery } from '../../../store/endpoints/account';

const DAY_AND_TIME = { weekday: 'short', hour: '2-digit', minute: '2-digit' } as const;

/** The time at the pickup, for someone who books from another time zone. */
export function LocalTime({ instant }: { instant: string }): ReactNode {
  const operator = useOperatorQuery().data;
  if (!operator) return null;
  const date = new Date(instant);
  const there = date.toLocaleString('en-GB', { ...DAY_AND_TIME, timeZone: operator.timeZone });
  if (there === date.toLocaleString('en-GB', DAY_AND_TIME)) return null;
  return (
    <Text variant="detail" color="muted">
      {t('booking.cargo.localTime', { time: there, area: operator.area.name })}
    </Text>
  );
}
