import { type Notification, SECOND } from '@frostlane/core';
import { type ReactNode, useEffect, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import { Icon } from '../../../components/Icon';
import { FLOATING } from '../../../components/shadows';
import { Text } from '../../../components/Text';
import { Pinned } from '../../../components/text-size';
import { Touchable } from '../../../components/Touchable';
import { useAnnouncement } from '../../../components/use-announcement';
import { useAppAway } from '../../../components/use-app-away';
import { bannerClosed } from '../../../features/notifications';
import { t } from '../../../i18n';
import { type FrontScreen, useFrontScreen } from '../../../routes/root-navigation';
import { KindIcon } from './KindIcon';
import { useOpenNotification } from './use-open-notification';

const SHOWN_MS = 4 * SECOND;

/** A finger that was already on its way reaches what it aimed at, underneath. */
const UNTOUCHABLE_MS = SECOND / 2;

/** Closes the banner after its time on screen, and says whether it takes taps yet. */
function useBannerTimers(): boolean {
  const dispatch = useDispatch();
  const away = useAppAway();
  const [touchable, setTouchable] = useState(false);
  useEffect(() => {
    if (away) return;
    const timers = [
      setTimeout(() => setTouchable(true), UNTOUCHABLE_MS),
      setTimeout(() => dispatch(bannerClosed()), SHOWN_MS),
    ];
    return () => timers.forEach((timer) => clearTimeout(timer));
  }, [away, dispatch]);
  return touchable;
}

/** The screen in front says the very same. */
function repeats({ kind, ticketId }: Notification, { name, id }: FrontScreen): boolean {
  if (kind === 'offer') return name === 'Jobs';
  if (kind === 'support_reply') return id === ticketId;
  return kind === 'status' && name === 'JobAlert';
}

export function Banner({ notification, others }: { notification: Notification; others: number }): ReactNode {
  const { kind, title, body } = notification;
  const dispatch = useDispatch();
  const open = useOpenNotification();
  const front = useFrontScreen();
  const insets = useSafeAreaInsets();
  const cramped = useWindowDimensions().width < 360 && front.hasBackButton;
  const touchable = useBannerTimers();
  const close = (): unknown => dispatch(bannerClosed());
  useAnnouncement(`${title}. ${body}`);
  if (repeats(notification, front)) return null;

  const place = front.hasBackButton ? 'left-[68px]' : 'left-3';
  return (
    <View
      role="status"
      className={`absolute right-3 flex-row rounded-card ${place} ${kind === 'temp_alert' ? 'bg-danger' : 'bg-ink'}`}
      style={[FLOATING, { top: insets.top + 6, pointerEvents: touchable ? 'auto' : 'none' }]}
    >
      <Touchable
        aria-label={t('notifications.open', { title })}
        onPress={() => {
          close();
          open(notification);
        }}
        className="min-h-[58px] flex-1 flex-row items-center gap-2.5 py-2 pl-3"
      >
        {!cramped && <KindIcon kind={kind} read={false} />}
        <View className="flex-1">
          <Pinned>
            <Text variant="label" color="white" numberOfLines={2}>
              {title}
            </Text>
            <Text variant="caption" color={kind === 'temp_alert' ? 'white' : 'night-muted'} numberOfLines={1}>
              {others > 0 ? t('notifications.andMore', { others, body }) : body}
            </Text>
          </Pinned>
        </View>
      </Touchable>
      <Touchable
        aria-label={t('notifications.dismiss')}
        onPress={close}
        className="w-touch items-center justify-center"
      >
        <Icon name="close" size={20} color="white" />
      </Touchable>
    </View>
  );
}
