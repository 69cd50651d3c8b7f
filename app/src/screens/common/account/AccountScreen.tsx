import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { Text } from '../../../components/Text';
import { useSession } from '../../../features/session';
import { t } from '../../../i18n';
import { useUser } from '../../../store/endpoints/account';

export function AccountScreen(): ReactNode {
  const { name } = useUser();
  const { signOut } = useSession();
  return (
    <Screen header={<Header title={t('account.title')} />}>
      <View className="items-center gap-2">
        <Avatar large name={name} />
        <Text variant="title">{name}</Text>
      </View>
      <Button kind="outline" label={t('account.signOut')} onPress={signOut} />
    </Screen>
  );
}
