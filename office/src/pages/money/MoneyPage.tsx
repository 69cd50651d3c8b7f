import { formatCount, staffMoneyRoutes } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Figures } from '../../components/Facts';
import { Page } from '../../components/Page';
import { Panels } from '../../components/Panels';
import { useSpelling } from '../../shell/context';
import { useRead } from '../../store/use-read';
import { DeletionsTable } from './DeletionsTable';
import { InvoicesTable } from './InvoicesTable';
import { MovementsTable } from './MovementsTable';

export function MoneyPage(): ReactNode {
  const { money } = useSpelling();
  const totals = useRead(staffMoneyRoutes.totals, undefined, { follows: ['wallet', 'order'] }).data;
  return (
    <Page title="Money">
      <Figures
        figures={{
          'Owed to us': totals && money(totals.unpaid.total),
          'Unpaid deliveries': totals && formatCount(totals.unpaid.count),
          'Available in wallets': totals && money(totals.available),
          'On hold': totals && money(totals.held),
        }}
      />
      <Panels
        panels={{
          invoices: ['Open invoices', <InvoicesTable />],
          wallets: ['Wallet movements', <MovementsTable />],
          deletions: ['Deletion requests', <DeletionsTable />],
        }}
      />
    </Page>
  );
}
