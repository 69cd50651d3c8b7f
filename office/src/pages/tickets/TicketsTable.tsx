import { staffTicketRoutes, type TicketsQuery } from '@frostlane/core';
import { conversation } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { TicketChip } from '../../components/Chip';
import { nameAndRole, orderLink } from '../../components/people';
import { Lines, Table } from '../../components/Table';
import { useSpelling } from '../../shell/context';
import { usePaged } from '../../store/use-paged';

export function TicketsTable({ filter }: { filter: Pick<TicketsQuery, 'status' | 'userId'> }): ReactNode {
  const { when } = useSpelling();
  const page = usePaged(staffTicketRoutes.list, filter, ['ticket']);
  return (
    <Table
      name="Tickets"
      list={page}
      empty={{
        art: conversation,
        title: filter.status ? `No ${filter.status} tickets` : 'No tickets',
        hint: 'What customers and drivers write to Support shows up here at once.',
      }}
      linkTo={({ id }) => `/tickets/${id}`}
      columns={[
        {
          heading: 'Ticket',
          cell: ({ subject, lastMessage }) => <Lines first={subject} second={lastMessage.preview} />,
        },
        !filter.userId && {
          heading: 'From',
          className: 'w-[20%]',
          cell: ({ user }) => nameAndRole(user),
        },
        { heading: 'Order', className: 'w-[96px] max-md:hidden', cell: orderLink },
        { heading: 'Last change', className: 'w-[132px]', cell: ({ updatedAt }) => when(updatedAt) },
        { heading: 'Status', className: 'w-[112px]', cell: (ticket) => <TicketChip ticket={ticket} /> },
      ]}
    />
  );
}
