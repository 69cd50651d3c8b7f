import { type ReactNode, useTransition } from 'react';
import type { IconName } from '../../../components/Icon';
import { NightCard } from '../../../components/NightCard';
import { PermissionPage } from '../../../components/PermissionPage';
import { usePush } from '../../../features/notifications';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import { useUser } from '../../../store/endpoints/account';

const ICONS = {
  stages: 'truck-outline',
  cargo: 'thermometer-alert',
  offers: 'clipboard-list-outline',
  changes: 'clock-outline',
  support: 'lifebuoy',
} satisfies Record<string, IconName>;

export function PushPermissionScreen(): ReactNode {
  const navigation = useAppNavigation();
  const { ask } = usePush();
  const [asking, startAsking] = useTransition();
  const points: (keyof typeof ICONS)[] = useUser().driver
    ? ['offers', 'changes', 'support']
    : ['stages', 'cargo', 'support'];
  return (
    <PermissionPage
      icon="bell-ring"
      title={t('notifications.page.title')}
      action={{
        label: t('notifications.page.ask'),
        busy: asking,
        onPress: () => startAsking(() => ask().then(navigation.goBack)),
      }}
      dismiss={{ label: t('notifications.page.notNow'), onPress: navigation.goBack }}
    >
      {points.map((point) => (
        <NightCard
          key={point}
          icon={ICONS[point]}
          title={t(`notifications.page.${point}.title`)}
          detail={t(`notifications.page.${point}.detail`)}
        />
      ))}
    </PermissionPage>
  );
}
