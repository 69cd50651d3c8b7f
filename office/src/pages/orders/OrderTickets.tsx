import { staffTicketRoutes } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { TicketChip } from '../../components/Chip';
import { TextLink } from '../../components/people';
import { useRead } from '../../store/use-read';

export function OrderTickets({ orderId }: { orderId: string }): ReactNode {
  const tickets = useRead(staffTicketRoutes.list, { orderId }, { follows: ['ticket'] }).data?.items;
  if (!tickets?.length) return null;
  return (
    <Card title="Tickets">
      {tickets.map((ticket) => (
        <p key={ticket.id} className="flex items-center justify-between gap-3 text-label">
          <TextLink to={`/tickets/${ticket.id}`}>{ticket.subject}</TextLink>
          <TicketChip ticket={ticket} />
        </p>
      ))}
    </Card>
  );
}
