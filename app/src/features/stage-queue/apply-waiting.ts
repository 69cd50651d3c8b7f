import { judgeTemperature, nextStage, type Order, type OrderStatus } from '@frostlane/core';
import type { HeldJob, QueuedAction } from './record';

/** A stage that the server already has, or that follows a refused one, moves nothing. */
function statusAfter(status: OrderStatus, { report }: QueuedAction): OrderStatus {
  return 'status' in report && report.status === nextStage(status) ? report.status : status;
}

function apply(order: Order, action: QueuedAction): Order {
  const { key: id, orderId, shownAt: at, report } = action;
  if ('valueC' in report) {
    const reading = { id, orderId, at, valueC: report.valueC };
    const flagged = order.flagged || judgeTemperature(order.tempClass, report.valueC) !== 'in_range';
    return { ...order, flagged, lastReading: reading, readings: [...order.readings, reading] };
  }
  const status = statusAfter(order.status, action);
  if (status === order.status) return order;
  const event = { id, orderId, status, at, receivedAt: at, byUserId: order.driverId, note: null };
  return { ...order, status, events: [...order.events, event] };
}

const actionsFor = ({ id }: HeldJob, waiting: QueuedAction[]): QueuedAction[] =>
  waiting.filter(({ orderId }) => orderId === id);

/** The order as it will stand once the server has all that is waiting. */
export const applyWaiting = (order: Order, waiting: QueuedAction[]): Order =>
  actionsFor(order, waiting).reduce(apply, order);

export const statusReached = (job: HeldJob, waiting: QueuedAction[]): OrderStatus =>
  actionsFor(job, waiting).reduce(statusAfter, job.status);
