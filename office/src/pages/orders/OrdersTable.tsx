import { type ArgsOf, staffOrderRoutes, words } from '@frostlane/core';
import type { ReactNode } from 'react';
import type { EmptyLook } from '../../components/states';
import { Lines, Table } from '../../components/Table';
import { useSpelling } from '../../shell/context';
import { usePaged } from '../../store/use-paged';
import { customerColumn, numberColumn, priceColumn, routeColumn, statusColumn } from './columns';

export function OrdersTable({
  filter,
  empty,
}: {
  filter: ArgsOf<typeof staffOrderRoutes.list>;
  empty: EmptyLook;
}): ReactNode {
  const { when } = useSpelling();
  const page = usePaged(staffOrderRoutes.list, filter, ['order']);
  return (
    <Table
      name="Orders"
      list={page}
      empty={empty}
      linkTo={({ id }) => `/orders/${id}`}
      columns={[
        numberColumn(({ scheduledAt }) => when(scheduledAt)),
        !filter.customerId && customerColumn,
        routeColumn,
        !filter.driverId && {
          heading: 'Driver',
          className: 'w-[15%] max-xl:hidden',
          cell: ({ driver, plate, vehicleType }) => (
            <Lines first={driver?.name ?? 'No driver'} second={plate ?? words.vehicleType[vehicleType]} />
          ),
        },
        statusColumn,
        priceColumn,
      ]}
    />
  );
}
