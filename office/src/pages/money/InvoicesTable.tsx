import { describePaymentToStaff, staffOrderRoutes } from '@frostlane/core';
import { wallet } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { Table } from '../../components/Table';
import { useSpelling } from '../../shell/context';
import { usePaged } from '../../store/use-paged';
import { customerColumn, numberColumn, priceColumn, routeColumn } from '../orders/columns';
import { MarkPaid } from './actions';

/** Every unpaid delivery. One that is not on an invoice is for its customer to settle from the wallet. */
export function InvoicesTable({ customerId }: { customerId?: string }): ReactNode {
  const { when } = useSpelling();
  const page = usePaged(staffOrderRoutes.list, { list: 'unpaid', customerId }, ['order']);
  return (
    <Table
      name="Open invoices"
      list={page}
      empty={{ art: wallet, title: 'Nothing is owed', hint: 'An invoice opens when its order is delivered.' }}
      linkTo={({ id }) => `/orders/${id}`}
      columns={[
        numberColumn(({ scheduledAt }) => when(scheduledAt)),
        !customerId && customerColumn,
        routeColumn,
        priceColumn,
        {
          heading: 'Payment',
          className: 'w-[168px] !text-end',
          cell: (order) =>
            order.paymentMethod === 'invoice' ? (
              <MarkPaid order={order} />
            ) : (
              <Chip tone="danger" label={describePaymentToStaff(order)} />
            ),
        },
      ]}
    />
  );
}
