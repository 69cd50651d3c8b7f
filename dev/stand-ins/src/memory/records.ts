import type { Money, Order, Thread, User } from '@frostlane/core';
import { notFound } from './refusals';

export interface Account extends User {
  tokens: string[];
  /** All that was ever paid into the wallet. */
  credited: Money;
}

/** Lists are newest first. */
export interface Records {
  codes: Map<string, string>;
  accounts: Account[];
  orders: Order[];
  threads: Thread[];
}

export const now = (): string => new Date().toISOString();

export const onePage = <Item>(items: Item[]): { items: Item[]; next: null } => ({ items, next: null });

export const accountOf = ({ accounts }: Records, id: string): Account =>
  accounts.find((account) => account.id === id) ?? notFound();

export const ordersOf = ({ orders }: Records, { id }: User): Order[] =>
  orders.filter(({ customerId, driverId }) => customerId === id || driverId === id);

export const ownOrder = (records: Records, caller: User, id: string): Order =>
  ordersOf(records, caller).find((order) => order.id === id) ?? notFound();
