import type { FieldPath, FieldValues, UseFormReturn } from 'react-hook-form';

/** Puts the server's objections beside their fields, and anything else in the form's `errors.root`. */
export function showFailure<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'getValues' | 'setError'>,
  failure: { message?: string; fields?: Record<string, string> },
): void {
  const atFields = Object.entries(failure.fields ?? {}).filter(([name]) => name in form.getValues());
  for (const [name, message] of atFields) form.setError(name as FieldPath<Values>, { message });
  if (atFields.length === 0) form.setError('root', { message: failure.message });
}
