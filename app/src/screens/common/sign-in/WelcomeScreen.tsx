import { emailField, type Identity, phoneField } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { Input } from '../../../components/form/Input';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useOperatorQuery, useSendCodeMutation } from '../../../store/endpoints/account';
import { SignInPage } from './SignInPage';

const PROMISES = [
  { key: 'cold', icon: 'snowflake' },
  { key: 'tracked', icon: 'map-marker-path' },
  { key: 'recorded', icon: 'thermometer-check' },
] as const;

const asEmail = emailField.transform((email): Identity => ({ email }));
const asPhone = phoneField.transform((phone): Identity => ({ phone }));

export function WelcomeScreen(): ReactNode {
  const navigation = useAppNavigation();
  const takesPhones = useOperatorQuery().data?.smsSignIn ?? true;
  const [sendCode, sending] = useSendCodeMutation();
  const [typed, setTyped] = useState('');
  const [error, setError] = useState<string>();
  const label = t(takesPhones ? 'signIn.phoneOrEmail' : 'signIn.email');

  async function submit(): Promise<void> {
    const looksLikePhone = takesPhones && /^[^@\p{L}]+$/u.test(typed);
    const identity = (looksLikePhone ? asPhone : asEmail).safeParse(typed);
    setError(identity.error?.issues[0]?.message);
    if (!identity.success) return;

    const sent = await sendCode(identity.data);
    if (sent.error) setError(sent.error.message);
    else navigation.navigate('Code', { identity: identity.data });
  }

  return (
    <SignInPage brand title={t('signIn.welcome')} detail={t('signIn.noPassword')}>
      <Field label={label} error={error}>
        <Input
          label={label}
          icon="account-outline"
          placeholder={t('signIn.emailExample')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="send"
          invalid={Boolean(error)}
          value={typed}
          onChangeText={setTyped}
          onSubmitEditing={submit}
        />
      </Field>
      <Button label={t('signIn.sendCode')} busy={sending.isLoading} onPress={submit} />
      <View className="mt-auto flex-row justify-around pt-4">
        {PROMISES.map(({ key, icon }) => (
          <View key={key} className="w-[30%] max-w-[88px] items-center gap-1">
            <Icon name={icon} color="brand" />
            <Text variant="caption" color="night-muted" maxFontSizeMultiplier={1.1} className="text-center">
              {t(`signIn.promises.${key}`)}
            </Text>
          </View>
        ))}
      </View>
    </SignInPage>
  );
}
