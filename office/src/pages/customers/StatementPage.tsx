import { staffCustomerRoutes } from '@frostlane/core';
import { eachMonthOfInterval } from 'date-fns/eachMonthOfInterval';
import { format } from 'date-fns/format';
import { min } from 'date-fns/min';
import { parseISO } from 'date-fns/parseISO';
import { subDays } from 'date-fns/subDays';
import type { ReactNode } from 'react';
import { SelectFilter } from '../../components/filters';
import { PrintPage } from '../../components/PrintPage';
import { useSpelling } from '../../shell/context';
import { useAddress, useRecordId } from '../../store/use-address';
import { useRead } from '../../store/use-read';

/** Latest first. It starts a day early, since this browser's zone may not be the operator's. */
function monthsSince(joined: string, today: string): Record<string, string> {
  const end = parseISO(today);
  const months = eachMonthOfInterval({ start: min([subDays(parseISO(joined), 1), end]), end }).reverse();
  return Object.fromEntries(months.map((month) => [format(month, 'yyyy-MM'), format(month, 'MMMM yyyy')]));
}

export function StatementPage(): ReactNode {
  const id = useRecordId();
  const { today } = useSpelling();
  const customer = useRead(staffCustomerRoutes.get, { id });
  const months = monthsSince(customer.data?.createdAt ?? today, today);
  const month = useAddress().choice('month', Object.keys(months)) ?? today.slice(0, 7);
  const isWaiting = !customer.data && !customer.error;
  return (
    <PrintPage
      title="Monthly statement"
      parent={`/customers/${id}`}
      read={useRead(staffCustomerRoutes.statement, { id, month }, { skip: isWaiting })}
      controls={<SelectFilter name="month" label="Month" options={months} />}
    />
  );
}
