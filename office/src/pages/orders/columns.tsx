import { type ListedOrder, type OrderSummary, words } from '@frostlane/core';
import { mdiAlert } from '@mdi/js';
import { StatusChip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { nameOf } from '../../components/people';
import { type Column, Lines } from '../../components/Table';
import { formatPrice } from '../../shell/spelling';

export const numberColumn = (timeOf: (order: OrderSummary) => string | null): Column<OrderSummary> => ({
  heading: 'Order',
  className: 'w-[140px]',
  cell: (order) => <Lines first={order.number} second={timeOf(order)} />,
});

export const customerColumn: Column<ListedOrder> = {
  heading: 'Customer',
  cell: ({ customer, reference }) => <Lines first={nameOf(customer)} second={reference} />,
};

export const routeColumn: Column<OrderSummary> = {
  heading: 'Route',
  className: 'max-md:hidden',
  cell: ({ pickup, dropoff }) => <Lines first={pickup.label} second={`to ${dropoff.label}`} />,
};

export const statusColumn: Column<OrderSummary> = {
  heading: 'Status',
  className: 'w-[160px]',
  cell: ({ status, flagged }) => (
    <div className="flex items-center gap-1">
      <StatusChip status={status} />
      {flagged && (
        <span role="img" aria-label="Flagged" title="A reading was out of range">
          <Icon path={mdiAlert} size={18} className="text-danger" />
        </span>
      )}
    </div>
  ),
};

export const priceColumn: Column<OrderSummary> = {
  heading: 'Price',
  className: 'w-[108px] !text-end font-medium',
  cell: (order) => <Lines first={formatPrice(order)} second={words.paymentMethod[order.paymentMethod]} />,
};
