import { type Account, compareMoney, ERASED_WITHIN_DAYS, staffMoneyRoutes } from '@frostlane/core';
import { checklist } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { contactColumn, nameAndRole, pageOf } from '../../components/people';
import { Table } from '../../components/Table';
import { useSpelling } from '../../shell/context';
import { usePaged } from '../../store/use-paged';

function LeftToSettle({ account: { available, unpaid, role } }: { account: Account }): ReactNode {
  const { money } = useSpelling();
  // Drivers are paid outside Frostlane, so it can't know what they are still owed.
  if (role === 'driver') return <Chip label="Check their last earnings" />;
  const hasBalance = compareMoney(available, '0') > 0;
  return (
    <div className="flex flex-wrap gap-1.5">
      {hasBalance && <Chip tone="brand" label={`Pay out ${money(available)}`} />}
      {unpaid.count > 0 && <Chip tone="danger" label={`Collect ${money(unpaid.total)}`} />}
      {!hasBalance && unpaid.count === 0 && <Chip tone="success" label="Nothing" />}
    </div>
  );
}

export function DeletionsTable(): ReactNode {
  const { date } = useSpelling();
  const page = usePaged(staffMoneyRoutes.deletions, {}, ['me', 'wallet']);
  return (
    <Table
      name="Deletion requests"
      list={page}
      empty={{
        art: checklist,
        title: 'No deletion requests',
        hint: `A deleted account waits here for up to ${ERASED_WITHIN_DAYS} days, so that you can settle up.`,
      }}
      linkTo={pageOf}
      columns={[
        { heading: 'Account', cell: nameAndRole },
        contactColumn,
        { heading: 'Erased on', className: 'w-[120px]', cell: ({ erasesAt }) => erasesAt && date(erasesAt) },
        { heading: 'Left to settle', cell: (account) => <LeftToSettle account={account} /> },
      ]}
    />
  );
}
