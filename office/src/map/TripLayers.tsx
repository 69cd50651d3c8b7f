import {
  freshnessOf,
  isActiveJob,
  type LatLng,
  type LngLat,
  type Order,
  placeOnRoute,
  SECOND,
  splitRoute,
  staffOrderRoutes,
  stopAhead,
  toLatLng,
  toLngLat,
} from '@frostlane/core';
import { chequeredFlag, toImageUrl } from '@frostlane/core/art';
import { mdiClockAlertOutline, mdiPackageVariantClosed, mdiRadioboxMarked } from '@mdi/js';
import type { ReactNode } from 'react';
import { Chip } from '../components/Chip';
import { Icon } from '../components/Icon';
import { useNow } from '../live/clock';
import { latestPosition, usePosition } from '../live/positions';
import { useSpelling } from '../shell/context';
import { useRead } from '../store/use-read';
import { MapLines, MapMarker } from './layers';

const PINS = [
  {
    stop: 'pickup',
    label: 'Pickup',
    sign: <Icon path={mdiPackageVariantClosed} size={16} />,
    look: 'rounded-full border-[3px] border-ink bg-white',
  },
  {
    stop: 'dropoff',
    label: 'Drop-off',
    sign: <img src={toImageUrl(chequeredFlag)} alt="" className="size-5" />,
    look: 'rounded-[10px] border-2 border-white bg-ink text-white',
  },
] as const;

export function pointsOfTrip(order: Order): LatLng[] {
  const position = isActiveJob(order) && latestPosition(order);
  const road = order.route?.line.map(toLatLng) ?? [];
  return [order.pickup, order.dropoff, ...road, ...(position ? [position] : [])];
}

/** An order's stops, its priced route dotted, the track that was driven, and the way still ahead. */
export function TripLayers({ order }: { order: Order }): ReactNode {
  const { id, route, leg } = order;
  const active = isActiveJob(order);
  const position = usePosition(order);
  const track = useRead(
    staffOrderRoutes.track,
    { id },
    { follows: [id], pollingInterval: active ? 20 * SECOND : 0 },
  );

  const ahead: LngLat[][] = [];
  if (leg && position) {
    const { remaining } = splitRoute(leg.route, placeOnRoute(leg.route, position).travelledM);
    ahead.push([toLngLat(position), ...remaining]);
  }

  return (
    <>
      <MapLines dotted color="muted" lines={route ? [route.line] : []} />
      <MapLines color={active ? 'input-line' : 'ink'} lines={track.data?.lines ?? []} />
      <MapLines color="ink" lines={ahead} />
      {PINS.map(({ stop, label, sign, look }) => (
        <MapMarker key={stop} at={order[stop]} level={2}>
          <div role="img" aria-label={label} className={`grid size-8 place-items-center shadow-md ${look}`}>
            {sign}
          </div>
        </MapMarker>
      ))}
    </>
  );
}

export function FreshnessChip({ order }: { order: Order }): ReactNode {
  const { time } = useSpelling();
  const position = usePosition(order);
  const freshness = freshnessOf(position, useNow());
  if (freshness.state === 'waiting') return <Chip label="Waiting for the driver’s location" />;
  if (freshness.state === 'stale') {
    return <Chip icon={mdiClockAlertOutline} label={`Location last updated ${freshness.minutes} min ago`} />;
  }
  const isCurrent = position && position.at >= order.updatedAt && stopAhead(order.status);
  const arrival = isCurrent && position.arrivesAt ? ` · next stop ${time(position.arrivesAt)}` : '';
  return <Chip tone="success" icon={mdiRadioboxMarked} label={`Live${arrival}`} />;
}
