import { type ApiRequest, type Money, sumMoney } from '@frostlane/core';
import { serveAccounts } from './memory/accounts';
import { serveCatalogue } from './memory/catalogue';
import { serveJobs } from './memory/jobs';
import { serveOrders } from './memory/orders';
import { accountOf, type Records } from './memory/records';
import { type Answer, createRouter } from './memory/router';
import { serveTickets } from './memory/tickets';

/** The app's routes on core's schemas and rules, with no database, port, timers or messages. */
interface MemoryServer {
  answer(request: ApiRequest, token?: string): Answer;
  /** What the mailbox would hold. */
  codeFor(address: string): string | undefined;
  /** These two are what staff would do. */
  approve(driverId: string): void;
  credit(customerId: string, amount: Money): void;
}

export function createMemoryServer(): MemoryServer {
  const records: Records = { codes: new Map(), accounts: [], orders: [], threads: [] };
  const { serve, answer } = createRouter(records);
  for (const serveSubject of [serveAccounts, serveCatalogue, serveOrders, serveJobs, serveTickets])
    serveSubject(serve, records);

  return {
    answer,
    codeFor: (address) => records.codes.get(address),
    approve(driverId) {
      const { driver } = accountOf(records, driverId);
      if (driver) driver.approved = true;
    },
    credit(customerId, amount) {
      const account = accountOf(records, customerId);
      account.credited = sumMoney([account.credited, amount]);
    },
  };
}
