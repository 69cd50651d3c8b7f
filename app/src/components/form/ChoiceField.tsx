import type { ReactNode } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { View } from 'react-native';
import { Field } from './Field';
import { Pill } from './Pill';
import type { Bound } from './TextField';

interface Props<Values extends FieldValues, Output> extends Bound<Values, Output> {
  label: string;
  choices: { value: string; label: string }[];
}

export function ChoiceField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { control, name, label, choices } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {choices.map(({ value, label: text }) => (
          <Pill
            key={value}
            label={text}
            chosen={field.value === value}
            onPress={() => field.onChange(value)}
          />
        ))}
      </View>
    </Field>
  );
}
