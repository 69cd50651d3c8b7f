import { type Actor, canMove, isFinished, isStaff, type OrderStatus, words } from '@frostlane/core';
import { max } from 'date-fns/max';
import { min } from 'date-fns/min';
import type { Caller } from '../auth/sessions';
import { dispatchAfterMove } from '../dispatch/after-move';
import { conflict } from '../http/problems';
import { notifyOfMove } from '../notifications/after-move';
import { settleAfterMove } from '../payments/after-move';
import { announce, STAFF } from '../realtime/announce';
import type { Work } from '../services';
import { type LockedOrder, type OrderChanges, updateOrder } from './lock';

export interface Move {
  to: OrderStatus;
  by: Caller | 'timer';
  /** When it happened, if not now. It is held between the event before and now. */
  at?: Date;
  note?: string;
  changes?: OrderChanges;
}

/** What each subject is told of a change of status, inside its transaction. */
export interface Moved {
  /** Null for a new order. */
  before: LockedOrder | null;
  order: LockedOrder;
  actor: Actor;
  note?: string;
}

function actorOf(by: Move['by']): Actor {
  if (by === 'timer') return by;
  if (isStaff(by.role)) return 'staff';
  return by.role === 'driver' ? 'driver' : 'customer';
}

const NO_DRIVER: OrderChanges = { driverId: null, vehiclePlate: null, startedAt: null };

/** The one way in which an order changes status, for customers, drivers, staff and timers alike. */
export async function moveOrder(work: Work, before: LockedOrder, move: Move): Promise<LockedOrder> {
  if (!canMove(before.status, move.to, actorOf(move.by))) {
    const { status } = before;
    throw conflict('wrong_status', `That can’t be done now: the order is “${words.status[status]}”`, {
      status,
    });
  }
  const at = max([min([move.at ?? work.now, work.now]), await lastEventTime(work, before)]);
  const order = await updateOrder(work, before, {
    ...(move.to === 'requested' && NO_DRIVER),
    ...move.changes,
    status: move.to,
    finishedAt: isFinished(move.to) ? at : null,
  });
  return recordStatus(work, before, order, { ...move, at });
}

/** Writes the event of an order's new status, and all that follows from it. */
export async function recordStatus(
  work: Work,
  before: LockedOrder | null,
  changed: LockedOrder,
  { by, at = work.now, note }: Omit<Move, 'to'>,
): Promise<LockedOrder> {
  const { id: orderId, status } = changed;
  await work.db
    .insertInto('statusEvents')
    .values({ orderId, status, at, receivedAt: work.now, byUserId: by === 'timer' ? null : by.id, note })
    .execute();
  const audience = [changed.customerId, changed.driverId ?? before?.driverId ?? null, STAFF];
  announce(work, audience, 'status', { orderId, status, at: at.toISOString() });

  const moved: Moved = { before, order: changed, actor: actorOf(by), note };
  moved.order = await settleAfterMove(work, moved);
  moved.order = await dispatchAfterMove(work, moved);
  await notifyOfMove(work, moved);
  return moved.order;
}

async function lastEventTime({ db }: Work, order: LockedOrder): Promise<Date> {
  const event = await db
    .selectFrom('statusEvents')
    .select('at')
    .where('orderId', '=', order.id)
    .orderBy('serial', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  return event.at;
}
