import { directionOf, type Movement, staffMoneyRoutes, words } from '@frostlane/core';
import { wallet } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { orderLink, partyLink } from '../../components/people';
import { Lines, Table } from '../../components/Table';
import { useSpelling } from '../../shell/context';
import { usePaged } from '../../store/use-paged';

function Amount({ movement: { kind, amount } }: { movement: Movement }): ReactNode {
  const text = useSpelling().money(amount);
  const direction = directionOf(kind);
  if (direction === 0) return <span className="text-muted">{text}</span>;
  return (
    <span className={`font-semibold ${direction > 0 ? 'text-success' : ''}`}>
      {(direction > 0 ? '+' : '−') + text}
    </span>
  );
}

export function MovementsTable({ customerId }: { customerId?: string }): ReactNode {
  const { when } = useSpelling();
  const page = usePaged(staffMoneyRoutes.movements, { customerId }, [customerId ?? 'wallet']);
  return (
    <Table
      name="Wallet movements"
      list={page}
      empty={{
        art: wallet,
        title: 'No wallet movements yet',
        hint: 'Credit a customer’s wallet when their transfer arrives.',
      }}
      columns={[
        { heading: 'When', className: 'w-[156px]', cell: ({ at }) => when(at) },
        !customerId && {
          heading: 'Customer',
          className: 'truncate',
          cell: ({ customer }) => partyLink(customer),
        },
        {
          heading: 'Movement',
          cell: ({ kind, note }) => <Lines first={words.ledgerKind[kind]} second={note} />,
        },
        { heading: 'Order', className: `w-[108px] ${customerId ? '' : 'max-md:hidden'}`, cell: orderLink },
        {
          heading: 'Amount',
          className: 'w-[148px] !text-end',
          cell: (movement) => <Amount movement={movement} />,
        },
      ]}
    />
  );
}
