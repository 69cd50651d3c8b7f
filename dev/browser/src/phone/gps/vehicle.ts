import { createHttp } from '@frostlane/app/src/services/http';
import {
  geoRoutes,
  HOUR,
  type LatLng,
  type LngLat,
  metresBetween,
  placeOnRoute,
  pointAlong,
  pointText,
  roadRouteSchema,
  routeLengthM,
  SECOND,
  splitRoute,
  toLngLat,
  toRequest,
} from '@frostlane/core';
import { type GpsControls, readGps, setGps, TOP_SPEED_KMH } from '@frostlane/stand-ins/gps-controls';
import { phoneTokenStore } from '../storage';
import { type Destination, findDestination } from './destination';

/** A closed or sleeping page drives nowhere, so that the vehicle never jumps. */
const LONGEST_STEP_MS = 2 * SECOND;

interface Trip {
  stop: LatLng;
  line: LngLat[];
  travelledM: number;
}

const isAt = (one: LatLng, other: LatLng): boolean => metresBetween(one, other) < 1;

/** With no connection it joins the saved route or, lacking that too, goes straight. */
function wayWhileOffline(from: LatLng, { stop, savedRoute }: Destination): LngLat[] {
  if (!savedRoute) return [toLngLat(stop)];
  return splitRoute(savedRoute, placeOnRoute(savedRoute, from).travelledM).remaining;
}

function metresDriven({ speedKmh, position }: GpsControls): number {
  const elapsed = Math.min(Math.abs(Date.now() - (position.movedAt ?? 0)), LONGEST_STEP_MS);
  return (Math.min(speedKmh, TOP_SPEED_KMH) * 1000 * elapsed) / HOUR;
}

/** Gives the function that moves a phone's vehicle on towards its next stop, where it parks. */
export function createVehicle(phone: string, apiUrl: string): () => Promise<void> {
  let trip: Trip | undefined;

  async function plan(from: LatLng, destination: Destination): Promise<Trip> {
    const http = createHttp(apiUrl, await phoneTokenStore(phone).read());
    const request = toRequest(geoRoutes.route, { from: pointText(from), to: pointText(destination.stop) });
    const { data } = await http({ ...request, timeoutMs: 3 * SECOND });
    const way = roadRouteSchema.safeParse(data).data?.line ?? wayWhileOffline(from, destination);
    return { stop: destination.stop, line: [toLngLat(from), ...way], travelledM: 0 };
  }

  return async () => {
    const destination = await findDestination(phone);
    const controls = readGps(phone);
    const { lat, lng } = controls.position;
    const here = { lat, lng };
    const moveTo = (point: LatLng): void => setGps(phone, { position: { ...point, movedAt: Date.now() } });

    if (!destination || controls.paused) return moveTo(here);
    if (!trip || !isAt(trip.stop, destination.stop) || !isAt(pointAlong(trip, trip.travelledM), here)) {
      moveTo(here);
      trip = await plan(here, destination);
    } else if (trip.travelledM < routeLengthM(trip)) {
      trip.travelledM += metresDriven(controls);
      moveTo(pointAlong(trip, trip.travelledM));
    } else moveTo(here);
  };
}
