import { isFinished, isLoaded, type Order, SECOND, splitRoute, toLngLat } from '@frostlane/core';
import { type ReactNode, useMemo } from 'react';
import { Easing, View } from 'react-native';
import { legOf, usePlaceOnRoute, usePosition, useTracking } from '../../features/live-orders';
import { useLargeText } from '../text-size';
import { framedFromM, type Insets } from './camera';
import { FramedMap } from './FramedMap';
import { RouteLine } from './RouteLine';
import { StopPin } from './StopPin';
import { TrackingBadge } from './TrackingBadge';
import type { Pace } from './use-glide';
import { useSteady } from './use-steady';
import { VehicleOnRoute } from './VehicleOnRoute';

/** Quickest at the start, so that a ping shows at once. */
const PACE: Pace = { ms: 2 * SECOND, easing: Easing.out(Easing.quad) };
/** The badge comes down to the foot only while a driver holds the order. In large text it has two lines. */
const CLEARANCES = {
  held: { top: 48, bottom: 56 },
  heldLarge: { top: 48, bottom: 92 },
  other: { top: 48 },
};
const CAMERA_STEP_M = 100;

interface Props {
  order: Order;
  insets?: Insets;
}

function Vehicle({ order }: Props): ReactNode {
  const { state, position } = useTracking(order);
  const look = state === 'live' || state === 'stale' ? state : 'unheard';
  return <VehicleOnRoute route={legOf(order)?.route ?? null} position={position} look={look} pace={PACE} />;
}

/** Frames the way to the next stop while the vehicle drives, and else the whole trip. */
function Frame({ order, insets, children }: Props & { children: ReactNode }): ReactNode {
  const { pickup, dropoff, route: trip } = order;
  const { to, route = null } = legOf(order) ?? {};
  const position = usePosition(order);
  const place = usePlaceOnRoute(route, position);
  const fromM = place ? framedFromM(place.travelledM, place.leftM) : 0;
  const offLine = useSteady(place && !place.offRoute ? null : position, CAMERA_STEP_M);

  const focus = useMemo(() => {
    const line = route ? splitRoute(route, fromM).remaining : (trip?.line ?? []);
    const stops = to ? [{ pickup, dropoff }[to]] : [pickup, dropoff];
    return [...stops, ...(offLine ? [offLine] : [])].map(toLngLat).concat(line);
  }, [route, fromM, trip, to, pickup, dropoff, offLine]);

  const held = order.driverId !== null && !isFinished(order.status);
  const overBadge = useLargeText() ? CLEARANCES.heldLarge : CLEARANCES.held;
  return (
    <FramedMap focus={focus} insets={insets} clearance={held ? overBadge : CLEARANCES.other}>
      {children}
    </FramedMap>
  );
}

/** An order's map for its customer. It fills its parent, and leaves the top left corner free. */
export function LiveMap({ order, insets }: Props): ReactNode {
  const { status, pickup, dropoff, route } = order;
  const to = legOf(order)?.to;
  const over = status === 'at_dropoff' || isFinished(status);
  const standing = over ? 'travelled' : 'ahead';
  return (
    <View className="flex-1">
      <Frame order={order} insets={insets}>
        <RouteLine
          id="trip"
          kind={to ? 'later' : standing}
          line={to === 'dropoff' ? undefined : route?.line}
        />
        <StopPin end="pickup" at={pickup} done={isLoaded(status) || status === 'delivered'} />
        <StopPin end="dropoff" at={dropoff} done={status === 'delivered'} />
        <Vehicle order={order} />
      </Frame>
      <TrackingBadge order={order} insets={insets} />
    </View>
  );
}
