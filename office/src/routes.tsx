import { createBrowserRouter } from 'react-router';
import { BoardPage } from './pages/board/BoardPage';
import { CustomerPage } from './pages/customers/CustomerPage';
import { CustomersPage } from './pages/customers/CustomersPage';
import { StatementPage } from './pages/customers/StatementPage';
import { DriverPage } from './pages/drivers/DriverPage';
import { DriversPage } from './pages/drivers/DriversPage';
import { MoneyPage } from './pages/money/MoneyPage';
import { OrderPage } from './pages/orders/OrderPage';
import { OrdersPage } from './pages/orders/OrdersPage';
import { RecordPage } from './pages/orders/RecordPage';
import { StaffPage } from './pages/staff/StaffPage';
import { TariffsPage } from './pages/tariffs/TariffsPage';
import { TicketPage } from './pages/tickets/TicketPage';
import { TicketsPage } from './pages/tickets/TicketsPage';
import { NoSuchPage, OfficeCrashed, PageCrashed } from './shell/dead-ends';
import { Gate } from './shell/Gate';

const PAGES = [
  { index: true, Component: BoardPage },
  { path: 'orders', Component: OrdersPage },
  { path: 'orders/:id', Component: OrderPage },
  { path: 'orders/:id/record', Component: RecordPage },
  { path: 'drivers', Component: DriversPage },
  { path: 'drivers/:id', Component: DriverPage },
  { path: 'customers', Component: CustomersPage },
  { path: 'customers/:id', Component: CustomerPage },
  { path: 'customers/:id/statement', Component: StatementPage },
  { path: 'tickets', Component: TicketsPage },
  { path: 'tickets/:id', Component: TicketPage },
  { path: 'money', Component: MoneyPage },
  { path: 'tariffs', Component: TariffsPage },
  { path: 'staff', Component: StaffPage },
  { path: '*', Component: NoSuchPage },
];

// The inner boundary keeps the sidebar when a page crashes.
export const router = createBrowserRouter(
  [
    {
      Component: Gate,
      ErrorBoundary: OfficeCrashed,
      children: [{ ErrorBoundary: PageCrashed, children: PAGES }],
    },
  ],
  { basename: import.meta.env.BASE_URL },
);
