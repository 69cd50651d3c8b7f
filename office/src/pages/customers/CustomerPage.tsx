import { mayPayByInvoice, staffCustomerRoutes } from '@frostlane/core';
import { mdiFileDocumentOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts, Figures } from '../../components/Facts';
import { Page, PendingPage } from '../../components/Page';
import { Panels } from '../../components/Panels';
import { contactFacts, DeletedNotice, nameOf } from '../../components/people';
import { useSpelling } from '../../shell/context';
import { useRecordId } from '../../store/use-address';
import { useRead } from '../../store/use-read';
import { InvoicesTable } from '../money/InvoicesTable';
import { MovementsTable } from '../money/MovementsTable';
import { OrdersTable } from '../orders/OrdersTable';
import { LogTable } from '../staff/LogTable';
import { TicketsTable } from '../tickets/TicketsTable';
import { CreditLimitActions, WalletActions } from './actions';

const NO_ORDERS = { title: 'No orders yet', hint: 'This customer has not booked anything.' };

export function CustomerPage(): ReactNode {
  const id = useRecordId();
  const { money, date } = useSpelling();
  const read = useRead(staffCustomerRoutes.get, { id }, { follows: [id, 'me'] });
  const customer = read.data;
  if (!customer) return <PendingPage title="Customer" parent="/customers" read={read} />;

  const { credit } = customer;
  return (
    <Page
      title={nameOf(customer)}
      parent="/customers"
      actions={
        <>
          <LinkButton to="statement" icon={mdiFileDocumentOutline} label="Statement" />
          <WalletActions customer={customer} />
        </>
      }
    >
      <DeletedNotice person={customer} />
      <Figures
        figures={{
          Available: money(customer.available),
          'On hold': money(customer.held),
          Owes: money(customer.unpaid.total),
          'Transfer reference': customer.transferReference,
        }}
      />
      <div className="grid gap-4 md:grid-cols-2">
        <Card title="Profile">
          <Facts facts={{ ...contactFacts(customer), Joined: date(customer.createdAt) }} />
        </Card>
        <Card title="Invoice credit">
          <Facts
            facts={{
              Invoices: !mayPayByInvoice(customer) && 'Not offered: no business in the profile',
              Limit: money(credit.limit) + (customer.ownCreditLimit ? '' : ' (default)'),
              'Used, with orders under way': money(credit.used),
              Left: money(credit.left),
            }}
          />
          <div className="mt-auto flex flex-wrap gap-2">
            <CreditLimitActions customer={customer} limit={credit.limit} />
          </div>
        </Card>
      </div>
      <Panels
        panels={{
          wallet: ['Wallet', <MovementsTable customerId={id} />],
          invoices: ['Open invoices', <InvoicesTable customerId={id} />],
          orders: ['Orders', <OrdersTable filter={{ customerId: id }} empty={NO_ORDERS} />],
          tickets: ['Tickets', <TicketsTable filter={{ userId: id }} />],
          log: ['Log', <LogTable filter={{ userId: id }} />],
        }}
      />
    </Page>
  );
}
