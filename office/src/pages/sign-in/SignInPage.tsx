import { authRoutes, emailField, signInCodeField } from '@frostlane/core';
import { heroTruck, toImageUrl } from '@frostlane/core/art';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Fault, Field, Form, FormFault, Submit } from '../../components/form';
import { Wordmark } from '../../shell/Wordmark';
import { signedIn } from '../../store/session';
import { useOfficeDispatch, useSession } from '../../store/store';
import { useAddress } from '../../store/use-address';
import { useRouteForm } from '../../store/use-route-form';

function EmailForm({ email, onSent }: { email: string; onSent(email: string): void }): ReactNode {
  const farewell = useSession((session) => session.farewell);
  const form = useRouteForm(authRoutes.start, { email }, () =>
    onSent(emailField.parse(form.fields.getValues('email'))),
  );
  return (
    <Form form={form}>
      <p className="text-night-muted">For staff only. We’ll e-mail you a code to sign in.</p>
      <Fault message={farewell} />
      <Field name="email" label="Work e-mail" inputMode="email" autoComplete="email" autoFocus />
      <FormFault />
      <Submit label="Send code" />
    </Form>
  );
}

function CodeForm({ email, onBack }: { email: string; onBack(): void }): ReactNode {
  const address = useAddress();
  const dispatch = useOfficeDispatch();
  const form = useRouteForm(authRoutes.verify, { email, code: '' }, ({ token }) => {
    if (address.text('email')) address.change({ email: undefined });
    dispatch(signedIn(token));
  });

  const wholeCode = signInCodeField.safeParse(useWatch({ control: form.fields.control, name: 'code' })).data;
  const submit = useEffectEvent(form.submit);
  useEffect(() => {
    if (wholeCode) submit();
  }, [wholeCode]);

  return (
    <Form form={form}>
      <p className="text-night-muted">We sent six digits to {email}.</p>
      <Field name="code" label="Six-digit code" inputMode="numeric" autoComplete="one-time-code" autoFocus />
      <FormFault />
      <Submit label="Sign in" />
      <button
        type="button"
        onClick={onBack}
        className="h-10 rounded-full text-label font-medium underline underline-offset-4"
      >
        Send a new code, or use another address
      </button>
    </Form>
  );
}

export function SignInPage(): ReactNode {
  const [step, setStep] = useState({ email: useAddress().text('email') ?? '', sent: false });
  return (
    <main className="grid min-h-screen grid-cols-[1fr_min(480px,60%)] bg-brand">
      <title>Sign in · Frostlane</title>
      <div className="flex flex-col items-center justify-center gap-8 p-12">
        <img src={toImageUrl(heroTruck)} alt="" className="w-full max-w-lg" />
        <p className="text-center text-display font-semibold">Every cold load, in one place</p>
      </div>
      <div className="night flex flex-col justify-center rounded-l-sheet bg-gradient-to-b from-night-top to-night p-14 text-white [&_:focus-visible]:outline-brand [&_button]:h-11">
        <Wordmark />
        <h1 className="mb-1 mt-10 text-display font-semibold">
          {step.sent ? 'Enter your code' : 'Back office'}
        </h1>
        {step.sent ? (
          <CodeForm email={step.email} onBack={() => setStep({ ...step, sent: false })} />
        ) : (
          <EmailForm email={step.email} onSent={(email) => setStep({ email, sent: true })} />
        )}
      </div>
    </main>
  );
}
