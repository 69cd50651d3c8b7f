import { staffTicketRoutes } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Action } from '../../components/Action';
import { LinkButton } from '../../components/Button';
import { Card, Columns } from '../../components/Card';
import { TicketChip } from '../../components/Chip';
import { Facts } from '../../components/Facts';
import { Page, PendingPage } from '../../components/Page';
import { contactFacts, DeletedNotice, partyLink, ROLE_WORDS } from '../../components/people';
import { useRecordId } from '../../store/use-address';
import { useRead } from '../../store/use-read';
import { LinkedOrder } from './LinkedOrder';
import { Messages, ReplyForm } from './Thread';

export function TicketPage(): ReactNode {
  const id = useRecordId();
  const read = useRead(staffTicketRoutes.get, { id }, { follows: [id] });
  const queue = useRead(staffTicketRoutes.list, { status: 'open', limit: 2 }, { follows: ['ticket'] });
  const ticket = read.data;
  if (!ticket) return <PendingPage title="Ticket" parent="/tickets" read={read} />;

  const { user } = ticket;
  const next = queue.data?.items.find((other) => other.id !== id);
  return (
    <Page
      title={ticket.subject}
      parent="/tickets"
      chips={<TicketChip ticket={ticket} />}
      actions={
        <>
          <Action
            route={staffTicketRoutes.close}
            start={{ id }}
            offered={ticket.status !== 'closed'}
            label="Close ticket"
            title="Close this ticket?"
            effect="It opens again if they write back."
            confirm="Close ticket"
            done="The ticket is closed"
          />
          {next && <LinkButton to={`/tickets/${next.id}`} label="Next open ticket" />}
        </>
      }
    >
      <DeletedNotice person={user} />
      <Columns
        side={
          <>
            <Card title={ROLE_WORDS[user.role ?? 'customer']}>
              <Facts facts={{ Name: partyLink(user), ...contactFacts(user) }} />
            </Card>
            {ticket.orderId && <LinkedOrder id={ticket.orderId} />}
          </>
        }
      >
        <Card title="Conversation">
          <Messages messages={ticket.messages} userName={user.name} />
          {!user.deletionRequestedAt && <ReplyForm ticketId={id} />}
        </Card>
      </Columns>
    </Page>
  );
}
