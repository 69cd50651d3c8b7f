import { formatKm, formatPallets, formatWeight, type StaffOrder, type Stop, words } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { partyLink, phoneLink, TextLink } from '../../components/people';
import { useSpelling } from '../../shell/context';

function StopTile({ title, stop }: { title: string; stop: Stop }): ReactNode {
  return (
    <div className="flex flex-col items-start rounded-xl bg-tile p-3.5 text-label">
      <h3 className="text-caption text-muted">{title}</h3>
      <bdi className="text-body font-semibold">{stop.label}</bdi>
      <bdi className="mb-2 text-muted">{stop.detail}</bdi>
      <bdi>{stop.contactName}</bdi>
      {phoneLink(stop.contactPhone)}
      {stop.note && <bdi className="mt-2 whitespace-pre-wrap text-muted">{stop.note}</bdi>}
    </div>
  );
}

export function TripCard({ order }: { order: StaffOrder }): ReactNode {
  const { when } = useSpelling();
  return (
    <Card title="Trip and cargo">
      <div className="grid grid-cols-2 gap-3">
        <StopTile title="Pickup" stop={order.pickup} />
        <StopTile title="Drop-off" stop={order.dropoff} />
      </div>
      <Facts
        facts={{
          'Pickup time': when(order.scheduledAt),
          Distance: `${formatKm(order.distanceKm)} · about ${Math.ceil(order.durationMin)} min`,
          Vehicle: words.vehicleType[order.vehicleType],
          Load: `${formatWeight(order.weightKg)} · ${formatPallets(order.pallets)}`,
          Cargo: order.description,
          Reference: order.reference,
        }}
      />
    </Card>
  );
}

export const driverLink = ({ driver, driverId }: StaffOrder): ReactNode =>
  driver ? <TextLink to={`/drivers/${driverId}`}>{driver.name}</TextLink> : 'No driver';

export function PeopleCard({ order }: { order: StaffOrder }): ReactNode {
  return (
    <Card title="People">
      <Facts facts={{ Customer: partyLink(order.customer), Phone: phoneLink(order.customer.phone) }} />
      <hr />
      <Facts
        facts={{
          Driver: driverLink(order),
          Phone: phoneLink(order.driver?.phone),
          Plate: order.driver?.plate,
        }}
      />
    </Card>
  );
}
