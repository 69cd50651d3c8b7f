import { randomUUID } from 'node:crypto';
import {
  collectsCash,
  dispatchRoutes,
  isCovered,
  judgeTemperature,
  type Order,
  startsOnAccept,
  type User,
} from '@frostlane/core';
import { move } from './order-changes';
import { now, onePage, ownOrder, type Records } from './records';
import { refuse } from './refusals';
import type { Serve } from './router';

export function serveJobs(serve: Serve, records: Records): void {
  const offeredTo = ({ driver }: User): Order[] =>
    records.orders.filter(
      (order) =>
        driver?.online &&
        driver.vehicleType === order.vehicleType &&
        order.status === 'requested' &&
        isCovered(order),
    );

  serve(dispatchRoutes.setOnline, ({ online }, caller) => {
    if (!caller.driver?.approved) refuse(409, 'not_approved');
    caller.driver.online = online;
    return caller;
  });

  serve(dispatchRoutes.offers, (_, caller) =>
    onePage(offeredTo(caller).map((order) => ({ ...order, clash: null }))),
  );

  serve(dispatchRoutes.accept, ({ id }, caller) => {
    const order = offeredTo(caller).find((offer) => offer.id === id) ?? refuse(409, 'taken');
    order.driverId = caller.id;
    order.driver = { name: caller.name, phone: caller.phone, plate: caller.driver?.plate ?? null };
    order.startedAt = startsOnAccept(new Date(order.scheduledAt), new Date()) ? now() : null;
    return move(order, 'assigned', caller);
  });

  serve(dispatchRoutes.stage, ({ id, status, at, recipientName, cashCollected }, caller) => {
    const order = move(ownOrder(records, caller, id), status, caller, at);
    if (status !== 'delivered') return order;
    if (cashCollected && collectsCash(order)) order.paymentStatus = 'paid';
    return Object.assign(order, { recipientName });
  });

  serve(dispatchRoutes.addReading, ({ id, valueC, at }, caller) => {
    const order = ownOrder(records, caller, id);
    order.lastReading = { id: randomUUID(), orderId: id, valueC, at };
    order.readings.push(order.lastReading);
    order.flagged ||= judgeTemperature(order.tempClass, valueC) !== 'in_range';
    return order;
  });
}
