import type { OrderStatus } from '../rules/order-states';
import type { Notification } from './notifications';
import type { Leg, Position } from './tracking';

/** What the server sends over the socket, by the message's name. */
export interface ServerMessages {
  ping: Position;
  leg: Leg & { orderId: string };
  status: { orderId: string; status: OrderStatus; at: string };
  temp_alert: { orderId: string; valueC: number; at: string };
  notification: Notification;
  /** A record changed in a way that no other message tells: fetch it again. */
  changed: { record: 'order' | 'offers' | 'me' | 'wallet' | 'ticket'; id?: string };
}

export type ServerEvents = { [Name in keyof ServerMessages]: (message: ServerMessages[Name]) => void };
