import { type BoardOrder, freshnessOf } from '@frostlane/core';
import { mdiThermometerAlert, mdiTruck } from '@mdi/js';
import { memo, type ReactNode } from 'react';
import { Icon } from '../components/Icon';
import { useClock } from '../live/clock';
import { type Tracked, usePosition } from '../live/positions';
import { MapMarker } from './layers';

interface VehicleProps {
  order: Tracked & Pick<BoardOrder, 'number' | 'flagged'>;
  chosen?: boolean;
  onChoose?: (orderId: string) => void;
}

const LOOKS = {
  live: { halo: 'bg-brand/30', disc: 'bg-brand text-ink', ring: 'border-ink' },
  stale: {
    halo: 'border border-dashed border-muted bg-muted/10',
    disc: 'bg-chip text-muted',
    ring: 'border-muted',
  },
};

export const VehicleMarker = memo(function VehicleMarker({
  order,
  chosen,
  onChoose,
}: VehicleProps): ReactNode {
  const position = usePosition(order);
  const state = useClock((now) => freshnessOf(position, now).state);
  if (!position || state === 'waiting') return null;

  const { halo, disc, ring } = LOOKS[state];
  const look = {
    'aria-label': `${order.number}, ${state}${order.flagged ? ', flagged' : ''}`,
    title: order.number,
    className: `grid place-items-center rounded-full size-16 ${halo} ${chosen ? 'ring-2 ring-ink' : ''}`,
    children: (
      <span
        className={`grid place-items-center rounded-full size-10 border-[3px] ${disc} ${order.flagged ? 'border-danger' : ring}`}
      >
        <Icon path={order.flagged ? mdiThermometerAlert : mdiTruck} />
      </span>
    ),
  };
  return (
    <MapMarker at={position} level={chosen || order.flagged ? 3 : 1}>
      {onChoose ? (
        <button {...look} type="button" aria-pressed={chosen} onClick={() => onChoose(order.id)} />
      ) : (
        <div {...look} role="img" />
      )}
    </MapMarker>
  );
});
