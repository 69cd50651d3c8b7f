import { type LogQuery, staffMemberRoutes } from '@frostlane/core';
import { checklist } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { orderLink, partyLink, TextLink } from '../../components/people';
import { Lines, Table } from '../../components/Table';
import { useSpelling } from '../../shell/context';
import { usePaged } from '../../store/use-paged';
import { describeDetails } from './log-details';

export function LogTable({ filter }: { filter: Pick<LogQuery, 'staffId' | 'userId'> }): ReactNode {
  const spelling = useSpelling();
  const page = usePaged(staffMemberRoutes.log, filter, ['me']);
  return (
    <Table
      name="Staff actions"
      list={page}
      empty={{
        art: checklist,
        title: 'Nothing in the log yet',
        hint: 'Every staff action is recorded here, with who did it and when.',
      }}
      columns={[
        {
          heading: 'When and who',
          className: 'w-[25%]',
          cell: ({ at, by }) => <Lines first={spelling.when(at)} second={by} />,
        },
        {
          heading: 'What',
          cell: ({ action, details, ticketId }) => (
            <>
              <p className="font-medium">
                {ticketId ? <TextLink to={`/tickets/${ticketId}`}>{action}</TextLink> : action}
              </p>
              {/* A reply can be long, and its ticket has the whole of it. */}
              <p className={`text-caption text-muted ${ticketId ? 'truncate' : ''}`}>
                {describeDetails(details, spelling)}
              </p>
            </>
          ),
        },
        {
          heading: 'About',
          className: 'w-[24%] truncate',
          cell: (entry) => (
            <>
              {orderLink(entry)}
              {entry.orderId && entry.user && ' · '}
              {partyLink(entry.user)}
            </>
          ),
        },
      ]}
    />
  );
}
