import { isActiveJob, isUpcomingJob, type Order } from '@frostlane/core';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BackButton } from '../../../components/Header';
import { LiveMap } from '../../../components/map/LiveMap';
import { OfflineBanner } from '../../../components/OfflineBanner';
import { FLOATING } from '../../../components/shadows';
import { useOnline } from '../../../features/connection';

const SHEET_OVERLAP = 24;
const LEAST_MAP_HEIGHT = 216;
/** Of the window's height. The map gives way to the details while no driver holds the order. */
const MAP_SHARE = { held: 0.44, other: 0.3 };

interface Props {
  order: Order;
  footer: ReactNode;
  children: ReactNode;
}

/** The order's map, over a sheet that scrolls by itself, so that a drag never means two things. */
export function MapPage({ order, footer, children }: Props): ReactNode {
  const safe = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  // The map runs under the status bar, unless the Offline banner comes between them.
  const top = useOnline() ? safe.top : 0;
  const insets = useMemo(() => ({ top, bottom: SHEET_OVERLAP }), [top]);
  const share = MAP_SHARE[isActiveJob(order) || isUpcomingJob(order) ? 'held' : 'other'];

  const sheet = useRef<ScrollView>(null);
  // A new flag shows at the top of the sheet, and must not go unseen.
  useEffect(() => {
    if (order.flagged) sheet.current?.scrollTo({ y: 0, animated: false });
  }, [order.flagged]);

  return (
    <View className="flex-1 bg-white" style={{ paddingTop: safe.top - top }}>
      <OfflineBanner />
      <View
        style={{ height: Math.max(height * share, LEAST_MAP_HEIGHT + top), marginBottom: -SHEET_OVERLAP }}
      >
        <LiveMap order={order} insets={insets} />
        <View className="absolute left-4" style={{ top: top + 12 }}>
          <BackButton floating />
        </View>
      </View>
      <View
        className="flex-1 rounded-t-sheet bg-white pt-3"
        style={[FLOATING, { paddingBottom: safe.bottom }]}
      >
        <ScrollView ref={sheet} contentContainerClassName="gap-3 px-edge pb-5 pt-1.5">
          {children}
        </ScrollView>
        {footer}
      </View>
    </View>
  );
}
