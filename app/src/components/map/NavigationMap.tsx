import { type LatLng, type Leg, pointAlong, type RoadRoute, SECOND, toLngLat } from '@frostlane/core';
import { type ReactNode, useMemo } from 'react';
import { Easing } from 'react-native';
import { usePlaceOnRoute, type Whereabouts } from '../../features/live-orders';
import type { Insets } from './camera';
import { FramedMap } from './FramedMap';
import { StopPin } from './StopPin';
import type { Pace } from './use-glide';
import { useSteady } from './use-steady';
import { VehicleOnRoute } from './VehicleOnRoute';

/** The phone's own fixes come about every second, so one glide runs into the next. */
const PACE: Pace = { ms: SECOND, easing: Easing.linear };
const LOOK_AHEAD_M = 200;
const CAMERA_STEP_M = 60;

interface Props {
  pickup: LatLng;
  dropoff: LatLng;
  to: Leg['to'];
  route: RoadRoute | null;
  position: Whereabouts | null;
  insets?: Insets;
}

/** The driver's map, which follows their own position and the road just ahead. It fills its parent. */
export function NavigationMap({ pickup, dropoff, to, route, position, insets }: Props): ReactNode {
  const vehicle = useSteady(position, CAMERA_STEP_M);
  const place = usePlaceOnRoute(route, vehicle);
  const stop = to === 'pickup' ? pickup : dropoff;
  const focus = useMemo(() => {
    if (!vehicle) return [toLngLat(stop), ...(route?.line ?? [])];
    if (!route || !place) return [toLngLat(vehicle)];
    // Off the route, the frame holds the line that is to be rejoined.
    const ahead = place.offRoute ? place.point : pointAlong(route, place.travelledM + LOOK_AHEAD_M);
    return [vehicle, ahead].map(toLngLat);
  }, [vehicle, place, stop, route]);
  return (
    <FramedMap focus={focus} insets={insets}>
      <StopPin end="pickup" at={pickup} done={to === 'dropoff'} />
      <StopPin end="dropoff" at={dropoff} />
      <VehicleOnRoute route={route} position={position} look="live" pace={PACE} />
    </FramedMap>
  );
}
