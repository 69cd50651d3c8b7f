import { TICKET_STATUSES, words } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Tabs } from '../../components/filters';
import { Page } from '../../components/Page';
import { useAddress } from '../../store/use-address';
import { TicketsTable } from './TicketsTable';

export function TicketsPage(): ReactNode {
  const status = useAddress().choice('status', TICKET_STATUSES) ?? 'open';
  return (
    <Page title="Tickets">
      <Tabs name="status" label="Tickets to show" options={words.ticketStatus} />
      <TicketsTable filter={{ status }} />
    </Page>
  );
}
