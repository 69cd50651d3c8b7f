import {
  ORDER_STATUSES,
  PAYMENT_METHODS,
  type Problem,
  staffOrderRoutes,
  toRequest,
  words,
} from '@frostlane/core';
import { noMatch } from '@frostlane/core/art';
import { mdiTrayArrowDown } from '@mdi/js';
import type { ReactNode } from 'react';
import { Button } from '../../components/Button';
import { DaysFilter, SearchBox, SelectFilter, Tabs } from '../../components/filters';
import { Fault } from '../../components/form';
import { Page } from '../../components/Page';
import { describeProblem } from '../../components/states';
import { files } from '../../store/api';
import { useAddress } from '../../store/use-address';
import { OrdersTable } from './OrdersTable';
import { PeopleFound } from './PeopleFound';

const NONE_YET = { title: 'No orders yet', hint: 'They show up here as soon as customers book.' };
const NONE_FOUND = { art: noMatch, title: 'No orders match', hint: 'Try fewer words, or loosen a filter.' };

export function OrdersPage(): ReactNode {
  const address = useAddress();
  const [download, exporting] = files.useDownloadMutation();
  const filter = {
    q: address.text('q'),
    list: address.choice('list', ['current', 'flagged', 'unpaid']),
    status: address.choice('status', ORDER_STATUSES),
    paymentMethod: address.choice('payment', PAYMENT_METHODS),
    from: address.text('from'),
    to: address.text('to'),
  };
  const csv = toRequest(staffOrderRoutes.csv, filter);

  return (
    <Page
      title="Orders"
      actions={
        <>
          <SearchBox hint="Number, name, plate, place or cargo" />
          <Button
            icon={mdiTrayArrowDown}
            label="Export CSV"
            busy={exporting.isLoading}
            onClick={() => void download(csv)}
          />
        </>
      }
    >
      {exporting.error && exporting.originalArgs?.url === csv.url && (
        <Fault message={`The export failed. ${describeProblem(exporting.error as Problem)}`} />
      )}
      <div className="flex flex-wrap justify-between gap-2.5">
        <Tabs
          name="list"
          label="Orders to show"
          options={{ '': 'All', current: 'Current', flagged: 'Flagged', unpaid: 'Unpaid' }}
        />
        <div className="flex flex-wrap gap-2">
          <SelectFilter name="status" label="Status" options={{ '': 'Any status', ...words.status }} />
          <SelectFilter
            name="payment"
            label="Payment"
            options={{ '': 'Any payment', ...words.paymentMethod }}
          />
          <DaysFilter />
        </div>
      </div>
      {filter.q && <PeopleFound q={filter.q} />}
      <OrdersTable filter={filter} empty={Object.values(filter).some(Boolean) ? NONE_FOUND : NONE_YET} />
    </Page>
  );
}
