import { formatPhone, SECOND, SIGN_IN_CODE_LENGTH } from '@frostlane/core';
import { differenceInSeconds } from 'date-fns/differenceInSeconds';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../components/Button';
import { FieldError } from '../../../components/form/Field';
import { Spinner } from '../../../components/Spinner';
import { useNow, useSession } from '../../../features/session';
import { t } from '../../../i18n';
import type { ScreenProps } from '../../../routes/params';
import { useSendCodeMutation, useVerifyCodeMutation } from '../../../store/endpoints/account';
import { CodeBoxes } from './CodeBoxes';
import { SignInPage } from './SignInPage';

const RESEND_AFTER_S = 30;

function useResendWait(): [seconds: number, restart: () => void] {
  const now = useNow(SECOND);
  const { clock } = useSession();
  const [sentAt, setSentAt] = useState(now);
  return [Math.max(0, RESEND_AFTER_S - differenceInSeconds(now, sentAt)), () => setSentAt(clock.now())];
}

export function CodeScreen({ route }: ScreenProps<'Code'>): ReactNode {
  const { identity } = route.params;
  const session = useSession();
  const [verifyCode, verifying] = useVerifyCodeMutation();
  const [sendCode, sending] = useSendCodeMutation();
  const [seconds, restartWait] = useResendWait();
  const [code, setCode] = useState('');
  const [error, setError] = useState<string>();

  async function enter(typed: string): Promise<void> {
    if (verifying.isLoading) return;
    setCode(typed);
    setError(undefined);
    if (typed.length < SIGN_IN_CODE_LENGTH) return;

    const verified = await verifyCode({ ...identity, code: typed });
    if (verified.data) return session.signIn(verified.data.token);
    setError(verified.error.message);
    if (verified.error.code === 'invalid') setCode('');
  }

  async function resend(): Promise<void> {
    const sent = await sendCode(identity);
    setCode('');
    setError(sent.error?.message);
    if (!sent.error) restartWait();
  }

  const address = identity.email ?? formatPhone(identity.phone ?? '');
  return (
    <SignInPage back title={t('signIn.codeTitle')} detail={t('signIn.codeSent', { address })}>
      <CodeBoxes code={code} onChange={enter} />
      <FieldError error={error} />
      {verifying.isLoading && <Spinner color="brand" />}
      {error !== undefined && code !== '' && <Button label={t('common.retry')} onPress={() => enter(code)} />}
      <Button
        kind="quiet-on-dark"
        size="small"
        label={seconds > 0 ? t('signIn.resendIn', { seconds }) : t('signIn.resend')}
        disabled={seconds > 0}
        busy={sending.isLoading}
        onPress={resend}
      />
    </SignInPage>
  );
}
