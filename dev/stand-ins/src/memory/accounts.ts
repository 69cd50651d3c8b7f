import { randomInt, randomUUID } from 'node:crypto';
import {
  authRoutes,
  deletionRoutes,
  isFinished,
  type LooseEnds,
  notificationRoutes,
  paymentActions,
  sumMoney,
  userRoutes,
} from '@frostlane/core';
import { CURRENCY, TARIFFS } from './catalogue';
import { balanceOf } from './order-changes';
import { type Account, now, ordersOf, type Records } from './records';
import { invalid, refuse } from './refusals';
import type { Serve } from './router';

function addAccount({ accounts }: Records, authSubject: string): Account {
  const account: Account = {
    id: randomUUID(),
    authSubject,
    role: null,
    name: '',
    phone: '',
    businessName: null,
    businessType: null,
    preferredPayment: null,
    notificationsOn: true,
    driver: null,
    createdAt: now(),
    deletionRequestedAt: null,
    tokens: [],
    credited: '0.00',
  };
  accounts.unshift(account);
  return account;
}

function looseEndsOf(records: Records, account: Account): LooseEnds {
  const orders = ordersOf(records, account);
  const owed = orders.filter((order) => !account.driver && paymentActions(order).includes('settle'));
  return {
    blockingOrder: orders.find(({ status }) => !isFinished(status)) ?? null,
    walletBalance: account.driver ? '0.00' : balanceOf(records, account).available,
    openInvoices: { count: owed.length, total: sumMoney(owed.map(({ priceQuote }) => priceQuote)) },
    currency: CURRENCY,
  };
}

export function serveAccounts(serve: Serve, records: Records): void {
  const { codes, accounts } = records;

  serve(authRoutes.start, ({ email, phone = '' }) => {
    codes.set(email ?? phone, String(randomInt(100_000, 1_000_000)));
    return {};
  });

  serve(authRoutes.verify, ({ email, phone = '', code }) => {
    const address = email ?? phone;
    if (codes.get(address) !== code) invalid({ code: 'Wrong code' });
    codes.delete(address);
    const account =
      accounts.find(({ authSubject }) => authSubject === address) ?? addAccount(records, address);
    const token = randomUUID();
    account.tokens.push(token);
    return { token };
  });

  serve(userRoutes.me, (_, caller) => caller);

  serve(userRoutes.saveProfile, (profile, caller) => {
    if (caller.role && caller.role !== profile.role) refuse(409, 'role_chosen');
    if (profile.role === 'driver') {
      const standing = { approved: false, suspended: false, online: false };
      caller.driver = { ...standing, ...caller.driver, ...TARIFFS[profile.vehicleType], ...profile };
    }
    return Object.assign(caller, profile);
  });

  serve(notificationRoutes.registerDevice, () => ({}));

  serve(deletionRoutes.looseEnds, (_, caller) => looseEndsOf(records, caller));

  serve(deletionRoutes.request, (_, caller) => {
    const active = looseEndsOf(records, caller).blockingOrder;
    if (active) refuse(409, 'order_active', { details: { orderId: active.id, orderNumber: active.number } });
    Object.assign(caller, { authSubject: null, tokens: [] });
    return { deletionRequestedAt: now() };
  });
}
