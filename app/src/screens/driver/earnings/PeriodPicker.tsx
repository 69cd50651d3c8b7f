import { formatDay } from '@frostlane/core';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { DateField } from '../../../components/form/DateField';
import { Pill } from '../../../components/form/Pill';
import { useNarrowScreen } from '../../../components/text-size';
import { useSession } from '../../../features/session';
import { t } from '../../../i18n';
import { toDay } from '../../../i18n/dates';

type Range = Record<'from' | 'to', string>;
export type Period = { period: 'today' | 'week' } | Range;

/** Moving one end past the other takes the other along. */
function withEnd(range: Range, end: keyof Range, day: string): Range {
  const moved = { ...range, [end]: day };
  return moved.from <= moved.to ? moved : { from: day, to: day };
}

export function PeriodPicker({
  value,
  onChange,
}: {
  value: Period;
  onChange(value: Period): void;
}): ReactNode {
  const now = useSession().clock.now();
  const narrow = useNarrowScreen();
  return (
    <>
      <View role="radiogroup" aria-label={t('earnings.period.label')} className="flex-row flex-wrap gap-2">
        {(['today', 'week'] as const).map((period) => (
          <Pill
            key={period}
            label={t(`earnings.period.${period}`)}
            chosen={'period' in value && value.period === period}
            onPress={() => onChange({ period })}
          />
        ))}
        <Pill
          label={t('earnings.period.range')}
          chosen={'from' in value}
          onPress={() => onChange({ from: toDay(subDays(now, 29)), to: toDay(now) })}
        />
      </View>
      {'from' in value && (
        <View className="flex-row flex-wrap gap-2">
          {(['from', 'to'] as const).map((end) => (
            <DateField
              key={end}
              className={narrow ? 'w-full' : 'min-w-[168px] flex-1'}
              mode="date"
              label={t(`earnings.${end}`)}
              text={formatDay(value[end])}
              value={parseISO(value[end])}
              max={now}
              onPick={(picked) => onChange(withEnd(value, end, toDay(picked)))}
            />
          ))}
        </View>
      )}
    </>
  );
}
