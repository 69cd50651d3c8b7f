import { staffCustomerRoutes } from '@frostlane/core';
import { noMatch, savedPlace } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { Chip } from '../../components/Chip';
import { SearchBox } from '../../components/filters';
import { Page } from '../../components/Page';
import { contactColumn, nameOf, pageOf } from '../../components/people';
import { Lines, Table } from '../../components/Table';
import { useSpelling } from '../../shell/context';
import { useAddress } from '../../store/use-address';
import { usePaged } from '../../store/use-paged';

const NONE_YET = {
  art: savedPlace,
  title: 'No customers yet',
  hint: 'They show up here when they sign up in the app.',
};
const NONE_FOUND = {
  art: noMatch,
  title: 'No customers match',
  hint: 'Try a part of the name, or a reference like WAL-00042.',
};

export function CustomersPage(): ReactNode {
  const { money } = useSpelling();
  const q = useAddress().text('q');
  const page = usePaged(staffCustomerRoutes.list, { q }, ['me', 'wallet']);
  return (
    <Page title="Customers" actions={<SearchBox hint="Name, phone, e-mail or reference" />}>
      <Table
        name="Customers"
        list={page}
        empty={q ? NONE_FOUND : NONE_YET}
        linkTo={pageOf}
        columns={[
          {
            heading: 'Customer',
            cell: (customer) => (
              <Lines first={nameOf(customer)} second={customer.businessName && customer.name} />
            ),
          },
          contactColumn,
          {
            heading: 'Reference',
            className: 'w-[104px] md:w-[15%]',
            cell: (customer) =>
              customer.deletionRequestedAt ? <Chip label="Deleted" /> : customer.transferReference,
          },
          {
            heading: 'Wallet',
            className: 'w-[104px] md:w-[16%] !text-end font-medium',
            cell: ({ available }) => money(available),
          },
          {
            heading: 'Owes',
            className: 'w-[108px] md:w-[15%] !text-end font-medium',
            cell: ({ unpaid }) => (unpaid.count > 0 ? money(unpaid.total) : '–'),
          },
        ]}
      />
    </Page>
  );
}
