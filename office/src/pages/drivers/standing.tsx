import { type DriverState, formatDay, LICENCE_WARNING_DAYS } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { useSpelling } from '../../shell/context';
import { daysBetween } from '../../shell/spelling';

export function StandingChip({ driver }: { driver: DriverState | null }): ReactNode {
  const { today } = useSpelling();
  if (!driver) return <Chip label="Deleted" />;
  if (driver.suspended) return <Chip tone="danger" label="Suspended" />;
  if (!driver.approved) return <Chip tone="brand" label="To approve" />;
  if (driver.licenceExpiry < today) return <Chip tone="danger" label="Licence expired" />;
  return driver.online ? <Chip tone="success" label="Online" /> : <Chip label="Offline" />;
}

function describeDaysLeft(days: number): string {
  if (days < 0) return 'Expired';
  return ['Last day today', 'Last day tomorrow'][days] ?? `${days} days left`;
}

export function LicenceDay({ day }: { day: string }): ReactNode {
  const daysLeft = daysBetween(useSpelling().today, day);
  return (
    <>
      {formatDay(day)}
      {daysLeft <= LICENCE_WARNING_DAYS && (
        <span className="block text-caption font-medium text-danger">{describeDaysLeft(daysLeft)}</span>
      )}
    </>
  );
}
