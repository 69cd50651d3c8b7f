import type { ReactNode } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from '../../../../components/form/Field';
import { Input } from '../../../../components/form/Input';
import { Pill } from '../../../../components/form/Pill';
import { t } from '../../../../i18n';
import type { CargoFieldProps } from './use-cargo-form';

const QUICK_PICKS = {
  chilled: ['dairy', 'meat', 'seafood', 'produce'],
  frozen: ['iceCream', 'meat', 'seafood', 'bakery'],
} as const;

function withPick(typed: string, pick: string): string {
  if (typed.toLowerCase().includes(pick.toLowerCase())) return typed;
  return typed.trim() ? `${typed.trim()}, ${pick.toLowerCase()}` : pick;
}

export function DescriptionField({ control }: CargoFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'description' });
  const tempClass = useWatch({ control, name: 'tempClass' }) ?? 'chilled';
  const picks = QUICK_PICKS[tempClass].map((pick) => t(`booking.cargo.picks.${pick}`));
  return (
    <View className="gap-2">
      <Field label={t('booking.cargo.description')} error={fieldState.error?.message}>
        <Input
          ref={field.ref}
          label={t('booking.cargo.description')}
          placeholder={t('booking.cargo.descriptionHint')}
          value={field.value}
          invalid={fieldState.invalid}
          onChangeText={field.onChange}
        />
      </Field>
      <View className="flex-row flex-wrap gap-1.5">
        {picks.map((pick) => (
          <Pill key={pick} label={pick} onPress={() => field.onChange(withPick(field.value, pick))} />
        ))}
      </View>
    </View>
  );
}
