import { type OrderSummary, stopAhead } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type TrackingState, useTrackingState } from '../../features/live-orders';
import { t } from '../../i18n';
import { Icon } from '../Icon';
import { FLOATING } from '../shadows';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';
import type { Insets } from './camera';

// The long ones go at the foot, where no button takes up the width.
const LOOKS = {
  none: { at: 'head', ground: 'bg-white', ink: 'ink', icon: 'circle-medium', tint: 'muted' },
  live: { at: 'head', ground: 'bg-white', ink: 'ink', icon: 'record', tint: 'success' },
  offline: { at: 'head', ground: 'bg-slate', ink: 'white', icon: 'cloud-off-outline', tint: 'white' },
  updating: { at: 'head', ground: 'bg-white', ink: 'ink', icon: 'sync', tint: 'muted' },
  upcoming: { at: 'foot', ground: 'bg-white', ink: 'ink', icon: 'calendar-clock', tint: 'ink' },
  waiting: { at: 'foot', ground: 'bg-brand-soft', ink: 'ink', icon: 'crosshairs-question', tint: 'ink' },
  stale: { at: 'foot', ground: 'bg-ink', ink: 'white', icon: 'clock-alert-outline', tint: 'brand' },
} as const;

function wordsFor(tracking: TrackingState, { status }: OrderSummary): string {
  const stage = t(`words.status.${status}`);
  if (tracking.state === 'none') return stage;
  if (tracking.state === 'stale') return t('map.stale', { minutes: tracking.minutes });
  if (tracking.state === 'live' && !stopAhead(status)) return t('map.liveAtStop', { stage });
  return t(`map.${tracking.state}`);
}

/** Says how far the map can be trusted, or the order's status when there is nothing to track. */
export function TrackingBadge({ order, insets }: { order: OrderSummary; insets?: Insets }): ReactNode {
  const { top = 0, bottom = 0 } = insets ?? {};
  const tracking = useTrackingState(order);
  const { at, ground, ink, icon, tint } = LOOKS[tracking.state];
  const words = wordsFor(tracking, order);
  useAnnouncement(tracking.state === 'stale' ? words : undefined);
  return (
    <View
      role="status"
      className={`pointer-events-none absolute items-center ${at === 'head' ? 'inset-x-16' : 'inset-x-1'}`}
      style={at === 'head' ? { top: top + 14 } : { bottom: bottom + 28 }}
    >
      <View
        className={`min-h-10 max-w-full flex-row items-center gap-1.5 rounded-sheet py-1.5 pl-3 pr-4 ${ground}`}
        style={FLOATING}
      >
        <Icon name={icon} size={20} color={tint} />
        <Text variant="label" color={ink} maxFontSizeMultiplier={1.5} className="shrink">
          {words}
        </Text>
      </View>
    </View>
  );
}
