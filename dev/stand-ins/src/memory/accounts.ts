import { randomInt, randomUUID } from 'node:crypto';
import { authRoutes, deletionRoutes, isFinished, notificationRoutes, userRoutes } from '@frostlane/core';
import { TARIFFS } from './catalogue';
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
    tokens: [],
    credited: '0.00',
  };
  accounts.unshift(account);
  return account;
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

  serve(deletionRoutes.request, (_, caller) => {
    const active = ordersOf(records, caller).find(({ status }) => !isFinished(status));
    if (active) refuse(409, 'order_active', { details: { orderId: active.id, orderNumber: active.number } });
    Object.assign(caller, { authSubject: null, tokens: [] });
    return { deletionRequestedAt: now() };
  });
}
