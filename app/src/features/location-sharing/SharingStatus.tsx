import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSelector } from 'react-redux';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { t } from '../../i18n';
import type { LocationAccess } from '../../services/locator';
import { useOnline } from '../connection';
import { useDevice } from '../session';
import { selectSharing } from './slice';
import { useLocationAccess } from './use-location-access';

type Cause = Exclude<LocationAccess, 'granted'> | 'blocked' | 'no_signal' | 'not_sent';

const LINES = {
  shared: { icon: 'map-marker-check-outline', color: 'success' },
  starting: { icon: 'crosshairs-gps', color: 'muted' },
  offline: { icon: 'map-marker-off-outline', color: 'muted' },
} as const;

/** Why location does not get through, other than being offline. */
function useCause(): Cause | undefined {
  const { access } = useLocationAccess();
  const sharing = useSelector(selectSharing);
  const online = useOnline();
  if (access && access !== 'granted') return access;
  if (sharing === 'blocked' || sharing === 'no_signal' || (sharing === 'not_sent' && online)) return sharing;
  return undefined;
}

/** One quiet line, for as long as there is no warning. */
export function SharingLine(): ReactNode {
  const progress = useSelector(selectSharing) === 'shared' ? 'shared' : 'starting';
  const state = useOnline() ? progress : 'offline';
  if (useCause()) return null;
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

export function SharingWarning(): ReactNode {
  const { links } = useDevice();
  const { request } = useLocationAccess();
  const cause = useCause();
  if (!cause) return null;
  const title = t(`location.notShared.${cause}`);
  if (cause === 'no_signal' || cause === 'not_sent') return <Notice tone="warning" title={title} />;
  return (
    <Notice
      tone="danger"
      icon="map-marker-off-outline"
      title={title}
      action={{
        label: t(cause === 'unasked' ? 'location.allow' : 'location.settings'),
        onPress: cause === 'blocked' ? links.openSettings : request,
      }}
    />
  );
}
