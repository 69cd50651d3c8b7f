import { type LatLng, type LngLat, toLngLat } from '@frostlane/core';
import { type ReactNode, useMemo } from 'react';
import { FramedMap } from './FramedMap';
import { RouteLine } from './RouteLine';
import { StopPin } from './StopPin';
import { useArea } from './use-area';

interface Props {
  pickup?: LatLng | null;
  dropoff?: LatLng | null;
  line?: LngLat[];
}

/** A still picture of a trip, or of the area served until it has a stop. It fills its parent. */
export function RouteMap({ pickup, dropoff, line }: Props): ReactNode {
  const area = useArea();
  const trip = useMemo(
    () => [pickup, dropoff].flatMap((stop) => (stop ? [toLngLat(stop)] : [])).concat(line ?? []),
    [pickup, dropoff, line],
  );
  return (
    <FramedMap still focus={trip.length > 0 ? trip : area}>
      <RouteLine kind="ahead" line={line} />
      {pickup && <StopPin end="pickup" at={pickup} />}
      {dropoff && <StopPin end="dropoff" at={dropoff} />}
    </FramedMap>
  );
}
