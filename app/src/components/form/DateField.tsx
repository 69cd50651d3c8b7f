import { colors } from '@frostlane/core/theme';
import { type ReactNode, useState } from 'react';
import { useDevice } from '../../features/session';
import type { DatePickerProps } from '../../services/device';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { Field, type FieldProps, useFieldColors } from './Field';

interface Props extends FieldProps, Omit<DatePickerProps, 'title' | 'onDismiss'> {
  /** The value in words, or a prompt while there is none. */
  text: string;
}

/** Opens the phone's own picker. */
export function DateField({ label, error, className, text, onPick, ...picker }: Props): ReactNode {
  const { DatePicker } = useDevice();
  const palette = useFieldColors();
  const [open, setOpen] = useState(false);
  return (
    <Field label={label} error={error} className={className}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-full border px-5"
        style={{ borderColor: colors[error ? palette.error : 'input-line'] }}
      >
        <Icon name="calendar-outline" size={22} color={palette.accent} />
        <Text color={palette.ink} className="flex-1">
          {text}
        </Text>
      </Touchable>
      {open && (
        <DatePicker
          {...picker}
          title={label}
          onDismiss={() => setOpen(false)}
          onPick={(picked) => {
            setOpen(false);
            onPick(picked);
          }}
        />
      )}
    </Field>
  );
}
