import { isActiveJob, isUpcomingJob, type Order } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { usePosition } from '../../live/positions';
import { MapView } from '../../map/MapView';
import { FreshnessChip, pointsOfTrip, TripLayers } from '../../map/TripLayers';
import { VehicleMarker } from '../../map/VehicleMarker';

export function OrderMap({ order, className }: { order: Order; className: string }): ReactNode {
  const active = isActiveJob(order);
  const position = usePosition(order);
  return (
    <MapView
      label={`Map of ${order.number}`}
      className={className}
      subject={active && position ? 'vehicle' : 'route'}
      points={() => pointsOfTrip(order)}
    >
      <div className="absolute left-3 top-3 z-10 flex rounded-full border-4 border-white shadow-card empty:hidden">
        {active && <FreshnessChip order={order} />}
        {isUpcomingJob(order) && <Chip label="Tracking starts when the driver sets off" />}
      </div>
      <TripLayers order={order} />
      {active && <VehicleMarker order={order} />}
    </MapView>
  );
}
