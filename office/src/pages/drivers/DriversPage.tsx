import { formatPhone, staffDriverRoutes, words } from '@frostlane/core';
import { noMatch } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { SearchBox, Tabs } from '../../components/filters';
import { Page } from '../../components/Page';
import { pageOf } from '../../components/people';
import { Lines, Table } from '../../components/Table';
import { useAddress } from '../../store/use-address';
import { usePaged } from '../../store/use-paged';
import { LicenceDay, StandingChip } from './standing';

const NONE_YET = {
  title: 'No drivers yet',
  hint: 'They sign up in the app, and wait here for your approval.',
};
const NONE_FOUND = {
  art: noMatch,
  title: 'No drivers match',
  hint: 'Try another tab, or a part of the name or plate.',
};

export function DriversPage(): ReactNode {
  const address = useAddress();
  const q = address.text('q');
  const list = address.choice('list', ['to_approve', 'online', 'licence', 'suspended']);
  const page = usePaged(staffDriverRoutes.list, { q, list }, ['me']);
  return (
    <Page title="Drivers" actions={<SearchBox hint="Name, phone, e-mail or plate" />}>
      <Tabs
        name="list"
        label="Drivers to show"
        options={{
          '': 'All',
          to_approve: 'To approve',
          online: 'Online',
          licence: 'Licence running out',
          suspended: 'Suspended',
        }}
      />
      <Table
        name="Drivers"
        list={page}
        empty={(q ?? list) ? NONE_FOUND : NONE_YET}
        linkTo={pageOf}
        columns={[
          {
            heading: 'Driver',
            className: 'w-[32%] md:w-[38%]',
            cell: ({ name, phone }) => <Lines first={name} second={formatPhone(phone)} />,
          },
          {
            heading: 'Vehicle',
            cell: ({ driver }) =>
              driver && <Lines first={driver.plate} second={words.vehicleType[driver.vehicleType]} />,
          },
          {
            heading: 'Licence until',
            cell: ({ driver }) => driver && <LicenceDay day={driver.licenceExpiry} />,
          },
          {
            heading: 'Status',
            className: 'w-[150px]',
            cell: ({ driver }) => <StandingChip driver={driver} />,
          },
        ]}
      />
    </Page>
  );
}
