import {
  type Badges,
  type Board,
  type BoardOrder,
  boundsOfDay,
  dayIn,
  formatOrderNumber,
  MAX_BADGE_COUNT,
  MOST_PROBLEMS,
  UPCOMING_AFTER_MS,
} from '@frostlane/core';
import { type Expression, type InferResult, type RawBuilder, sql } from 'kysely';
import type { Db } from '../db/tables';
import { awaitsApproval } from '../dispatch/roster';
import type { Context } from '../services';
import { listQueue } from '../support/queue';
import { lastPingColumn, toLastPing, withLatestPing } from '../tracking/view';

const countOf = (rows: Expression<unknown>): RawBuilder<number> =>
  sql`(select count(*) from ${rows} as rows)`;

const selectBoardOrders = (db: Db) =>
  db
    .selectFrom('orders')
    .leftJoin('users as driver', 'driver.id', 'orders.driverId')
    .select(['orders.id', 'orders.serial', 'status', 'vehicleType', 'tempClass', 'flagged', 'driverId'])
    .select(['scheduledAt', 'startedAt', 'updatedAt', 'vehiclePlate as plate', lastPingColumn])
    .select(['driver.name as driverName', 'driver.phone as driverPhone']);

type BoardRow = InferResult<ReturnType<typeof selectBoardOrders>>[number];
type Figures = Pick<Board, 'waitingForDriver' | 'deliveredToday' | 'inRangePercent'>;

function todaysFigures({ db, now, settings: { TIME_ZONE } }: Context): Promise<Figures> {
  const waiting = db
    .selectFrom('orders')
    .where('status', 'in', ['requested', 'unassigned'])
    .where('offeredAt', 'is not', null);
  const inRangePercent = sql<number | null>`round(
    avg(100 * (not flagged)::int) filter (where (select true from temp_readings where order_id = orders.id limit 1)), 1
  )::float8`;
  const today = boundsOfDay(TIME_ZONE, dayIn(TIME_ZONE, now));
  return db
    .selectFrom('orders')
    .select([countOf(waiting).as('waitingForDriver'), inRangePercent.as('inRangePercent')])
    .select(({ fn }) => fn.countAll<number>().as('deliveredToday'))
    .where('status', '=', 'delivered')
    .where('finishedAt', '>=', today.start)
    .where('finishedAt', '<', today.end)
    .executeTakeFirstOrThrow();
}

export async function viewBoard(context: Context): Promise<Board> {
  const orders = selectBoardOrders(context.db);
  const soonestFirst = orders.orderBy('scheduledAt').limit(MOST_PROBLEMS);
  const [figures, vehicles, alerts, tickets, unassigned, notStarted] = await Promise.all([
    todaysFigures(context),
    orders.where('startedAt', 'is not', null).where('finishedAt', 'is', null).orderBy('startedAt').execute(),
    orders
      .innerJoin('openAlerts as alert', 'alert.orderId', 'orders.id')
      .select(['alert.valueC', 'alert.at'])
      .orderBy('alert.at', 'desc')
      .limit(MOST_PROBLEMS)
      .execute(),
    listQueue(context, { status: 'open', limit: MOST_PROBLEMS }),
    soonestFirst.where('status', '=', 'unassigned').execute(),
    soonestFirst
      .where('status', '=', 'assigned')
      .where('startedAt', 'is', null)
      .where('scheduledAt', '<=', new Date(+context.now + UPCOMING_AFTER_MS))
      .execute(),
  ]);

  const toOrder = (row: BoardRow): BoardOrder => ({
    ...row,
    number: formatOrderNumber(row.serial),
    scheduledAt: row.scheduledAt.toISOString(),
    startedAt: row.startedAt?.toISOString() ?? null,
    lastPing: toLastPing(withLatestPing(context.fleet, row)),
  });
  return {
    ...figures,
    vehicles: vehicles.map(toOrder),
    alerts: alerts.map((row) => ({ ...toOrder(row), valueC: row.valueC, at: row.at.toISOString() })),
    urgentTickets: tickets.items.filter(({ urgent }) => urgent),
    unassigned: unassigned.map(toOrder),
    notStarted: notStarted.map(toOrder),
  };
}

export function countBadges({ db }: Context): Promise<Badges> {
  const vehicles = db
    .selectFrom('vehicles')
    .innerJoin('drivers', 'userId', 'driverId')
    .where(awaitsApproval)
    .limit(MAX_BADGE_COUNT);
  const tickets = db.selectFrom('tickets').where('status', '=', 'open').limit(MAX_BADGE_COUNT);
  return db
    .selectNoFrom([countOf(vehicles).as('driversToApprove'), countOf(tickets).as('openTickets')])
    .executeTakeFirstOrThrow();
}
