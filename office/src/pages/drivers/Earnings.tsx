import { formatCount, staffDriverRoutes } from '@frostlane/core';
import { wallet } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { Figures } from '../../components/Facts';
import { DaysFilter } from '../../components/filters';
import { Table } from '../../components/Table';
import { useSpelling } from '../../shell/context';
import { useAddress } from '../../store/use-address';
import { usePaged } from '../../store/use-paged';
import { useRead } from '../../store/use-read';
import { numberColumn, priceColumn, routeColumn, statusColumn } from '../orders/columns';

export function Earnings({ driverId }: { driverId: string }): ReactNode {
  const { today, money, when } = useSpelling();
  const address = useAddress();
  const monthStart = `${today.slice(0, 7)}-01`;
  const days = { id: driverId, from: address.text('from') ?? monthStart, to: address.text('to') ?? today };
  const totals = useRead(staffDriverRoutes.earnings, days, { follows: ['order'] }).data;
  const page = usePaged(staffDriverRoutes.jobs, days, ['order']);
  return (
    <Section title="Earnings and cash" aside={<DaysFilter from={monthStart} to={today} />}>
      <Figures
        figures={{
          'Fees earned': totals && money(totals.fees),
          'Cash collected': totals && money(totals.cashCollected),
          'Jobs delivered': totals && formatCount(totals.jobs),
          Rating: totals?.rating && `${totals.rating.toFixed(1)} of 5`,
        }}
      />
      <Table
        name="Finished jobs"
        list={page}
        empty={{
          art: wallet,
          title: 'No jobs in these days',
          hint: 'A job counts on the day that it was delivered.',
        }}
        linkTo={({ id }) => `/orders/${id}`}
        columns={[
          numberColumn(({ finishedAt }) => finishedAt && when(finishedAt)),
          routeColumn,
          statusColumn,
          priceColumn,
          {
            heading: 'Fee',
            className: 'w-[108px] !text-end font-medium',
            cell: ({ status, driverFee }) => (status === 'delivered' && driverFee ? money(driverFee) : '–'),
          },
        ]}
      />
    </Section>
  );
}
