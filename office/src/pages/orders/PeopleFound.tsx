import { staffCustomerRoutes, staffDriverRoutes } from '@frostlane/core';
import { mdiStorefrontOutline, mdiTruckOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { Icon } from '../../components/Icon';
import { nameOf, pageOf } from '../../components/people';
import { useRead } from '../../store/use-read';

/** Whoever searches for a name may want the person, and not their orders. */
export function PeopleFound({ q }: { q: string }): ReactNode {
  const customers = useRead(staffCustomerRoutes.list, { q, limit: 3 }).earlier?.items ?? [];
  const drivers = useRead(staffDriverRoutes.list, { q, limit: 3 }).earlier?.items ?? [];
  const people = [...customers, ...drivers];
  if (people.length === 0) return null;
  return (
    <div className="flex flex-wrap items-center gap-2 text-label">
      <span className="text-muted">People who match</span>
      {people.map((person) => (
        <Link
          key={person.id}
          to={pageOf(person)}
          className="flex h-8 max-w-60 items-center gap-1.5 rounded-full bg-brand-soft px-3 font-medium hover:bg-brand"
        >
          <Icon path={person.role === 'driver' ? mdiTruckOutline : mdiStorefrontOutline} size={16} />
          <bdi className="truncate">{nameOf(person)}</bdi>
        </Link>
      ))}
    </div>
  );
}
