import type { RoadRoute } from '@frostlane/core';
import { type ReactNode, useMemo } from 'react';
import { usePlaceOnRoute, type Whereabouts } from '../../features/live-orders';
import { useDevice } from '../../features/session';
import { poseOf } from './glide';
import { SplitLine } from './RouteLine';
import { type Pace, useGlide } from './use-glide';
import { type VehicleLook, VehicleSign } from './VehicleSign';

/** The line is cut in steps that the marker hides, so that it is not sent to the map in every frame. */
const CUT_STEP_M = 25;

interface Props {
  route: RoadRoute | null;
  position: Whereabouts | null;
  look: VehicleLook;
  pace: Pace;
}

/** The gliding marker, and the line that it mutes as it goes. */
export function VehicleOnRoute({ route, position, look, pace }: Props): ReactNode {
  const { Marker } = useDevice().map;
  const place = usePlaceOnRoute(route, position);
  const target = useMemo(() => position && poseOf(position, route, place), [position, route, place]);
  const pose = useGlide(target, pace);
  const travelledM = pose?.route === route ? pose.travelledM : 0;
  return (
    <>
      <SplitLine route={route} travelledM={Math.round(travelledM / CUT_STEP_M) * CUT_STEP_M} />
      {pose && (
        <Marker at={pose} onTop>
          <VehicleSign look={look} heading={pose.heading} />
        </Marker>
      )}
    </>
  );
}
