import { mdiAlertCircle } from '@mdi/js';
import { type InputHTMLAttributes, type ReactNode, useId } from 'react';
import { FormProvider, useController, useFormState } from 'react-hook-form';
import type { RouteForm } from '../store/use-route-form';
import { Button, type ButtonLook } from './Button';
import { Icon } from './Icon';

/** With no last day, a date field takes years of six digits. */
export const LAST_DAY = '2199-12-31';

export function Fault({ id, message }: { id?: string; message?: string }): ReactNode {
  if (!message) return null;
  return (
    <p
      id={id}
      role="alert"
      className="flex gap-1.5 text-label font-medium text-danger [.night_&]:text-night-danger"
    >
      <Icon path={mdiAlertCircle} size={18} />
      {message}
    </p>
  );
}

/** Ctrl or ⌘ with Enter sends it from a field of several lines too. */
export function Form({ form, children }: { form: RouteForm; children: ReactNode }): ReactNode {
  return (
    <FormProvider {...form.fields}>
      <form
        noValidate
        className="flex flex-col gap-4"
        onSubmit={form.submit}
        onKeyDown={(event) => event.key === 'Enter' && (event.ctrlKey || event.metaKey) && form.submit(event)}
      >
        {children}
      </form>
    </FormProvider>
  );
}

/** A refusal that is about no one field. */
export function FormFault(): ReactNode {
  return <Fault message={useFormState().errors.root?.message} />;
}

export function Submit(look: ButtonLook): ReactNode {
  return <Button tone="primary" {...look} submits busy={useFormState().isSubmitting} />;
}

type InputTraits = Pick<
  InputHTMLAttributes<HTMLElement>,
  'type' | 'max' | 'inputMode' | 'autoComplete' | 'autoFocus'
>;

interface FieldProps extends InputTraits {
  name: string;
  label: string;
  hint?: string;
  /** Makes it a field of several lines. */
  rows?: number;
}

const BOX =
  'w-full border border-input-line bg-transparent px-[18px] aria-[invalid=true]:border-danger [.night_&]:border-night-line [.night_&]:aria-[invalid=true]:border-night-danger';

export function Field({ name, label, hint, rows, ...traits }: FieldProps): ReactNode {
  const id = useId();
  const { field, fieldState } = useController({ name });
  const fault = fieldState.error?.message;
  const input = {
    autoComplete: 'off',
    ...traits,
    ...field,
    id,
    value: field.value ?? '',
    'aria-invalid': Boolean(fault),
    'aria-describedby': (fault ?? hint) ? `${id}-note` : undefined,
  };
  return (
    <div className="flex flex-col gap-1.5">
      <label htmlFor={id} className="text-label font-medium">
        {label}
      </label>
      {rows ? (
        <textarea {...input} dir="auto" rows={rows} className={`${BOX} resize-none rounded-card py-3`} />
      ) : (
        <input {...input} className={`${BOX} h-11 rounded-full`} />
      )}
      <Fault id={`${id}-note`} message={fault} />
      {hint && !fault && (
        <p id={`${id}-note`} className="text-caption text-muted">
          {hint}
        </p>
      )}
    </div>
  );
}

export function FieldRow({ children }: { children: ReactNode }): ReactNode {
  return <div className="grid auto-cols-fr grid-flow-col gap-3">{children}</div>;
}

interface Option {
  value: string | boolean;
  label: string;
  hint?: string;
  aside?: ReactNode;
  disabled?: boolean;
}

type ChoiceProps = Pick<FieldProps, 'name' | 'label' | 'autoFocus'> & { options: Option[] };

export function Choice({ name, label, autoFocus, options }: ChoiceProps): ReactNode {
  const { field, fieldState } = useController({ name });
  return (
    <fieldset className="flex flex-col gap-1.5">
      <legend className="mb-1.5 text-label font-medium">{label}</legend>
      <div className="flex max-h-[42vh] flex-col gap-2 overflow-y-auto">
        {options.map((option, index) => (
          <label
            key={String(option.value)}
            className="flex cursor-pointer items-center gap-3 rounded-card border px-4 py-2.5 has-[:disabled]:cursor-default has-[:checked]:border-brand has-[:checked]:bg-brand-tint has-[:disabled]:bg-tile"
          >
            <input
              ref={index === 0 ? field.ref : undefined}
              autoFocus={autoFocus && index === 0}
              type="radio"
              name={name}
              checked={field.value === option.value}
              disabled={option.disabled}
              onChange={() => field.onChange(option.value)}
              className="size-4 shrink-0 accent-ink"
            />
            <span className="flex-1">
              <bdi className="font-medium">{option.label}</bdi>
              <span className="block text-label text-muted">{option.hint}</span>
            </span>
            {option.aside}
          </label>
        ))}
      </div>
      <Fault message={fieldState.error?.message} />
    </fieldset>
  );
}
