import { palletsField } from '@frostlane/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { Field, FieldError } from '../../../../components/form/Field';
import { Input, type InputProps } from '../../../../components/form/Input';
import { RoundButton } from '../../../../components/RoundButton';
import { useLargeText, useTextLimit } from '../../../../components/text-size';
import { t } from '../../../../i18n';
import type { CargoFieldProps } from './use-cargo-form';

interface Quantity {
  input: Required<Pick<InputProps, 'ref' | 'value' | 'onChangeText'>>;
  error?: string;
}

function useQuantity(name: 'weightKg' | 'pallets', { control, fitProblem }: CargoFieldProps): Quantity {
  const { field, fieldState } = useController({ control, name });
  return {
    input: { ref: field.ref, value: String(field.value), onChangeText: field.onChange },
    error: fitProblem?.field === name ? fitProblem.message : fieldState.error?.message,
  };
}

function PalletStepper({ input, error }: Quantity): ReactNode {
  const count = palletsField.safeParse(input.value).data ?? 0;
  return (
    <View
      className={`flex-row items-center rounded-full border p-[3px] ${error ? 'border-danger' : 'border-input-line'}`}
    >
      <RoundButton
        icon="minus"
        label={t('booking.cargo.fewerPallets')}
        disabled={count === 0}
        onPress={() => input.onChangeText(String(count - 1))}
      />
      <TextInput
        {...input}
        aria-label={t('booking.cargo.pallets')}
        inputMode="numeric"
        selectTextOnFocus
        maxFontSizeMultiplier={useTextLimit()}
        className="min-h-touch min-w-0 flex-1 p-0 font-medium text-[15px] text-ink"
        style={{ textAlign: 'center' }}
      />
      <RoundButton
        icon="plus"
        label={t('booking.cargo.morePallets')}
        onPress={() => input.onChangeText(String(count + 1))}
      />
    </View>
  );
}

/** Weight and pallets share a row, and their errors take its whole width. */
export function LoadFields(props: CargoFieldProps): ReactNode {
  const weight = useQuantity('weightKg', props);
  const pallets = useQuantity('pallets', props);
  const width = useLargeText() ? 'w-full' : 'flex-1';
  return (
    <View className="gap-1.5">
      <View className="flex-row flex-wrap gap-3">
        <Field label={t('booking.cargo.weight')} className={width}>
          <Input
            {...weight.input}
            label={t('booking.cargo.weight')}
            unit={t('booking.cargo.kg')}
            inputMode="decimal"
            invalid={weight.error !== undefined}
          />
        </Field>
        <Field label={t('booking.cargo.pallets')} className={width}>
          <PalletStepper {...pallets} />
        </Field>
      </View>
      <FieldError error={weight.error} />
      <FieldError error={pallets.error} />
    </View>
  );
}
