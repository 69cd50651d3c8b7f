import { latestPickup } from '@frostlane/core';
import { addHours } from 'date-fns/addHours';
import { startOfHour } from 'date-fns/startOfHour';
import { type ReactNode, useState } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { DateField } from '../../../../components/form/DateField';
import { Field } from '../../../../components/form/Field';
import { Icon, type IconName } from '../../../../components/Icon';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useSession } from '../../../../features/session';
import { t } from '../../../../i18n';
import { formatWhen } from '../../../../i18n/dates';
import { LocalTime } from '../LocalTime';
import type { CargoFieldProps } from './use-cargo-form';

interface SegmentProps {
  icon: IconName;
  label: string;
  chosen: boolean;
  onPress(): void;
}

function Segment({ icon, label, chosen, onPress }: SegmentProps): ReactNode {
  const color = chosen ? 'white' : 'ink';
  return (
    <Touchable
      role="radio"
      aria-checked={chosen}
      onPress={onPress}
      className={`min-h-touch flex-1 flex-row items-center justify-center gap-1.5 rounded-full ${chosen ? 'bg-ink' : 'bg-tile'}`}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="medium" color={color} maxFontSizeMultiplier={1.4} className="shrink">
        {label}
      </Text>
    </Touchable>
  );
}

export function PickupTimeField({ control }: CargoFieldProps): ReactNode {
  const { clock, device } = useSession();
  const { field, fieldState } = useController({ control, name: 'scheduledAt' });
  const [picking, setPicking] = useState(false);
  const now = clock.now();
  const picker = {
    mode: 'datetime' as const,
    min: now,
    max: latestPickup(now),
    value: field.value ? new Date(field.value) : startOfHour(addHours(now, 2)),
    onPick(picked: Date): void {
      setPicking(false);
      field.onChange(picked.toISOString());
    },
  };
  return (
    <>
      <Field label={t('booking.cargo.pickupTime')}>
        <View
          role="radiogroup"
          aria-label={t('booking.cargo.pickupTime')}
          className="flex-row rounded-full bg-tile p-1"
        >
          <Segment
            icon="flash"
            label={t('booking.cargo.now')}
            chosen={!field.value}
            onPress={() => field.onChange(null)}
          />
          <Segment
            icon="calendar-clock"
            label={t('booking.cargo.schedule')}
            chosen={Boolean(field.value)}
            onPress={() => setPicking(true)}
          />
        </View>
      </Field>
      {field.value ? (
        <View className="gap-1.5">
          <DateField
            {...picker}
            label={t('booking.cargo.pickupAt')}
            text={formatWhen(field.value, now)}
            error={fieldState.error?.message}
          />
          <LocalTime instant={field.value} />
        </View>
      ) : null}
      {picking && (
        <device.DatePicker
          {...picker}
          title={t('booking.cargo.pickupAt')}
          onDismiss={() => setPicking(false)}
        />
      )}
    </>
  );
}
