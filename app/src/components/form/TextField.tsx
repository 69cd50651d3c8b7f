import type { ReactNode } from 'react';
import { type Control, type FieldPath, type FieldValues, useController } from 'react-hook-form';
import { t } from '../../i18n';
import { Field } from './Field';
import { Input, type InputProps } from './Input';

/** Ties a control to one field of a react-hook-form form. */
export interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

type Props<Values extends FieldValues, Output> = Bound<Values, Output> & InputProps & { optional?: boolean };

export function TextField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactNode {
  const { control, name, optional, className, ...input } = props;
  const { field, fieldState } = useController({ control, name });
  const label = optional ? t('common.optional', { label: input.label }) : input.label;
  return (
    <Field label={label} error={fieldState.error?.message} className={className}>
      <Input
        // iOS brings a multi-line field out from under the keyboard only if it grows instead of scrolling.
        scrollEnabled={!input.multiline}
        {...input}
        label={label}
        ref={field.ref}
        value={String(field.value ?? '')}
        invalid={fieldState.invalid}
        onChangeText={field.onChange}
        onBlur={field.onBlur}
      />
    </Field>
  );
}
