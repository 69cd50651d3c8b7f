import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import { useOnline } from '../connection';
import { useDevice } from '../session';
import { selectSharing } from './slice';
import { useLocationAccess } from './use-location-access';

const LINES = {
  shared: { icon: 'map-marker-check-outline', color: 'success' },
  starting: { icon: 'crosshairs-gps', color: 'muted' },
  offline: { icon: 'map-marker-off-outline', color: 'muted' },
} as const;

function Line({ state }: { state: keyof typeof LINES }): ReactNode {
  const { icon, color } = LINES[state];
  return (
    <View role="status" className="flex-row items-center gap-1.5">
      <Icon name={icon} size={18} color={color} />
      <Text variant="detail" color={color} className="shrink">
        {t(`location.line.${state}`)}
      </Text>
    </View>
  );
}

/** For the active job: one quiet line while location gets through, and a notice with the cause when not. */
export function SharingStatus(): ReactNode {
  const { links } = useDevice();
  const { access, request } = useLocationAccess();
  const sharing = useSelector(selectSharing);
  const online = useOnline();

  const refusal = access === 'granted' ? undefined : access;
  const cause = refusal ?? (sharing === 'blocked' ? sharing : undefined);
  if (cause) {
    return (
      <Notice
        tone="danger"
        icon="map-marker-off-outline"
        title={t(`location.notShared.${cause}`)}
        action={{
          label: t(cause === 'unasked' ? 'location.allow' : 'location.settings'),
          onPress: refusal ? request : links.openSettings,
        }}
      />
    );
  }
  if (sharing === 'no_signal' || (sharing === 'not_sent' && online)) {
    return <Notice tone="warning" title={t(`location.notShared.${sharing}`)} />;
  }
  if (!online) return <Line state="offline" />;
  return <Line state={sharing === 'shared' ? sharing : 'starting'} />;
}
