import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FailureNotice, Notice } from '../../../components/Notice';
import { Toggle } from '../../../components/Toggle';
import { useOnline } from '../../../features/connection';
import { usePush } from '../../../features/notifications';
import { useDevice } from '../../../features/session';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { MenuRow } from './Menu';
import { usePreferences } from './use-preferences';

function PushNotice({ refused }: { refused: boolean }): ReactNode {
  const navigation = useAppNavigation();
  const { links } = useDevice();
  const state = refused ? 'refused' : 'unasked';
  const onPress = refused ? links.openSettings : (): void => navigation.navigate('PushPermission');
  return (
    <Notice
      tone="info"
      title={t(`account.push.${state}.title`)}
      action={{ label: t(`account.push.${state}.action`), onPress }}
    />
  );
}

export function NotificationsRow(): ReactNode {
  const online = useOnline();
  const { access } = usePush();
  const { shown, change, error } = usePreferences();
  const on = shown.notificationsOn;
  const onlyInApp = on && access !== undefined && access !== 'granted';
  const state = on ? 'account.notificationsOn' : 'account.notificationsOff';
  return (
    <>
      <MenuRow
        icon={on ? 'bell-outline' : 'bell-off-outline'}
        label={t('notifications.title')}
        detail={t(online ? state : 'common.needsConnection')}
      >
        <Toggle
          label={t('notifications.title')}
          value={on}
          disabled={!online}
          onChange={(notificationsOn) => change({ notificationsOn })}
        />
      </MenuRow>
      {(error || onlyInApp) && (
        <View className="gap-2 pb-4">
          <FailureNotice error={error} />
          {onlyInApp && <PushNotice refused={access === 'refused'} />}
        </View>
      )}
    </>
  );
}
