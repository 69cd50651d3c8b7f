import { staffMemberRoutes } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Section } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { SelectFilter } from '../../components/filters';
import { Page } from '../../components/Page';
import { ROLE_WORDS } from '../../components/people';
import { Lines, Table } from '../../components/Table';
import { useMe, useSpelling } from '../../shell/context';
import { useAddress } from '../../store/use-address';
import { useRead } from '../../store/use-read';
import { AddMember, MemberActions } from './actions';
import { LogTable } from './LogTable';

export function StaffPage(): ReactNode {
  const me = useMe();
  const { date } = useSpelling();
  const isAdmin = me.role === 'admin';
  const members = useRead(staffMemberRoutes.list, undefined, { follows: ['me'] });
  const addresses = Object.fromEntries(
    members.data?.items.map(({ id, authSubject }) => [id, authSubject ?? '']) ?? [],
  );
  const staffId = useAddress().choice('by', Object.keys(addresses));

  return (
    <Page title="Staff and log" actions={isAdmin && <AddMember />}>
      <Table
        name="Staff"
        list={members}
        empty={{ title: 'No staff', hint: 'An administrator adds them here.' }}
        columns={[
          {
            heading: 'Member',
            className: 'font-medium',
            cell: ({ id, authSubject }) => <Lines first={authSubject} second={id === me.id ? 'You' : null} />,
          },
          {
            heading: 'Role',
            className: 'w-[132px] xl:w-[18%]',
            cell: ({ role }) =>
              role && <Chip tone={role === 'admin' ? 'brand' : 'neutral'} label={ROLE_WORDS[role]} />,
          },
          { heading: 'Since', className: 'w-[15%] max-md:hidden', cell: ({ createdAt }) => date(createdAt) },
          isAdmin && {
            heading: 'Access',
            className: 'w-[250px] !text-end',
            cell: (member) => <MemberActions member={member} />,
          },
        ]}
      />
      <Section
        title="Log"
        aside={<SelectFilter name="by" label="Done by" options={{ '': 'Everyone', ...addresses }} />}
      >
        <LogTable filter={{ staffId }} />
      </Section>
    </Page>
  );
}
