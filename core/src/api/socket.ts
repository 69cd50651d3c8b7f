import type { OrderStatus } from '../rules/order-states';
import type { Notification } from './notifications';
import type { Leg, PingAnswer, PingInput, Position } from './tracking';

/** What the server sends over the socket, by the message's name. */
export interface ServerMessages {
  /** The server's time, once on each connection. */
  clock: { now: string };
  ping: Position;
  leg: Leg & { orderId: string };
  status: { orderId: string; status: OrderStatus; at: string };
  temp_alert: { orderId: string; valueC: number; at: string };
  notification: Notification;
  /** A record changed in a way that no other message tells: fetch it again. */
  changed: { record: 'order' | 'offers' | 'me' | 'wallet' | 'ticket'; id?: string };
}

export type ServerEvents = { [Name in keyof ServerMessages]: (message: ServerMessages[Name]) => void };

/** What a client may send. */
export interface ClientEvents {
  ping: (ping: PingInput, acknowledge?: (answer: PingAnswer) => void) => void;
}
