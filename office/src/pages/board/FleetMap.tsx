import { type BoardOrder, type LatLng, type Order, staffOrderRoutes } from '@frostlane/core';
import { mdiClose } from '@mdi/js';
import { type ReactNode, useState } from 'react';
import { IconButton, LinkButton } from '../../components/Button';
import { CARD } from '../../components/Card';
import { OrderChips } from '../../components/Chip';
import { Lines } from '../../components/Table';
import { useClock } from '../../live/clock';
import { latestPosition } from '../../live/positions';
import { Crowd } from '../../map/Crowd';
import { MapView } from '../../map/MapView';
import { FreshnessChip, pointsOfTrip, TripLayers } from '../../map/TripLayers';
import { VehicleMarker } from '../../map/VehicleMarker';
import { useRead } from '../../store/use-read';
import { VehiclePicker } from './VehiclePicker';

const CROWD = 30;
const TRIP_CARD_HEIGHT = 110;

interface ChosenProps {
  vehicle: BoardOrder;
  /** Missing until it has loaded. */
  trip?: Order;
  onClose(): void;
}

function ChosenTrip({ vehicle, trip, onClose }: ChosenProps): ReactNode {
  return (
    <section
      aria-label={vehicle.number}
      className={`${CARD} absolute left-3 right-16 top-3 z-10 flex max-w-[460px] flex-col gap-2 px-4 py-3`}
    >
      <div className="flex items-center gap-2">
        <div className="flex-1 font-semibold">
          <Lines first={vehicle.number} second={`${vehicle.plate} · ${vehicle.driverName}`} />
        </div>
        <LinkButton to={`/orders/${vehicle.id}`} label="Open order" />
        <IconButton icon={mdiClose} label="Close" onClick={onClose} />
      </div>
      <div className="flex flex-wrap gap-1.5">
        <OrderChips order={vehicle} />
        {trip && <FreshnessChip order={trip} />}
      </div>
      {trip && <TripLayers order={trip} />}
    </section>
  );
}

export function FleetMap({ vehicles }: { vehicles: BoardOrder[] }): ReactNode {
  const [id, choose] = useState('');
  const chosen = vehicles.find((vehicle) => vehicle.id === id);
  const trip = useRead(staffOrderRoutes.get, { id }, { follows: [id], skip: !chosen }).data;
  const isCrowded = vehicles.length > CROWD;
  const standsOut = (vehicle: BoardOrder): boolean => !isCrowded || vehicle.flagged || vehicle === chosen;
  // Asked on each tick, since a vehicle's first position comes by a ping alone.
  const whole = useClock(() => (vehicles.some(latestPosition) ? 'fleet' : 'region'));

  function points(): LatLng[] {
    if (!chosen) return vehicles.map(latestPosition).filter((point) => point !== null);
    // None while a trip loads, so that the camera waits for it and moves once.
    return trip ? pointsOfTrip(trip) : [];
  }

  return (
    <MapView
      label="Map of the vehicles under way"
      className="max-md:h-[460px] md:flex-1"
      subject={trip?.id ?? whole}
      points={points}
      coveredAtTop={trip ? TRIP_CARD_HEIGHT : 0}
    >
      {chosen && <ChosenTrip key={id} vehicle={chosen} trip={trip} onClose={() => choose('')} />}
      {vehicles.length === 0 && (
        <p className={`${CARD} absolute left-3 top-3 z-10 px-4 py-2.5 text-label font-medium`}>
          No vehicle is on a job right now
        </p>
      )}
      {isCrowded && <Crowd vehicles={vehicles.filter((vehicle) => !standsOut(vehicle))} onChoose={choose} />}
      {isCrowded && <VehiclePicker vehicles={vehicles} chosen={id} onChoose={choose} />}
      {vehicles.filter(standsOut).map((vehicle) => (
        <VehicleMarker key={vehicle.id} order={vehicle} chosen={vehicle === chosen} onChoose={choose} />
      ))}
    </MapView>
  );
}
