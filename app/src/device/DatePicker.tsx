import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { Platform } from 'react-native';
import { Button } from '../components/Button';
import { Sheet } from '../components/Sheet';
import { t } from '../i18n';
import type { DatePickerProps } from '../services/device';

function within(date: Date, min?: Date, max?: Date): Date {
  if (min && date < min) return min;
  return max && date > max ? max : date;
}

/** Android has no picker for both, so it asks for the day and then the time. */
function AndroidDialogs({ mode, value, min, max, onPick, onDismiss }: DatePickerProps): ReactNode {
  const [day, setDay] = useState<Date>();
  const step = day ? 'time' : 'date';

  const dismiss = useEffectEvent(onDismiss);
  const take = useEffectEvent((picked: Date) => {
    if (mode === 'datetime' && !day) setDay(picked);
    // The clock dialog knows no limits.
    else onPick(within(picked, min, max));
  });
  const open = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode: step,
      value: day ?? value,
      minimumDate: min,
      maximumDate: max,
      onValueChange: (_, picked) => take(picked),
      onDismiss: () => dismiss(),
    }),
  );
  useEffect(() => {
    open();
    return () => void DateTimePickerAndroid.dismiss(step);
  }, [step]);
  return null;
}

function IosWheel({ title, mode, value, min, max, onPick, onDismiss }: DatePickerProps): ReactNode {
  const [shown, setShown] = useState(value);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} onPress={() => onPick(within(shown, min, max))} />}
    >
      <DateTimePicker
        display="spinner"
        themeVariant="light"
        mode={mode}
        value={shown}
        minimumDate={min}
        maximumDate={max}
        onValueChange={(_, picked) => setShown(picked)}
        style={{ alignSelf: 'center' }}
      />
    </Sheet>
  );
}

export const DatePicker = Platform.OS === 'android' ? AndroidDialogs : IosWheel;
