import {
  DAY,
  dayIn,
  type DriversQuery,
  type DriverState,
  LICENCE_WARNING_DAYS,
  type Page,
  spellPlate,
  type StaffDriver,
} from '@frostlane/core';
import { type InferResult, sql, type SqlBool } from 'kysely';
import { newestFirst } from '../db/page';
import { hasEachWord } from '../db/search';
import { notFound } from '../http/problems';
import type { Context } from '../services';
import { matchesPerson, toPerson } from '../users/people';

const stateColumn = sql<DriverState | null>`
  to_jsonb(drivers) || to_jsonb(vehicles) || jsonb_build_object('vehicleType', vehicles.type)
`.as('driver');

/** A condition on `drivers` and `vehicles`, spelt as its index is. */
export const awaitsApproval = sql<SqlBool>`not approved and not suspended`;

/** A deleted account has no licence or vehicle any more. */
const selectDrivers = ({ db }: Context) =>
  db
    .selectFrom('users')
    .leftJoin('drivers', 'drivers.userId', 'users.id')
    .leftJoin('vehicles', 'vehicles.driverId', 'users.id')
    .selectAll('users')
    .select(stateColumn)
    .where('role', '=', 'driver');

function toDriver(row: InferResult<ReturnType<typeof selectDrivers>>[number]): StaffDriver {
  return { ...toPerson(row), driver: row.driver };
}

export async function viewDriver(context: Context, id: string): Promise<StaffDriver> {
  const driver = selectDrivers(context).where('users.id', '=', id);
  return toDriver(await driver.executeTakeFirstOrThrow(() => notFound('driver')));
}

export function listDrivers(
  context: Context,
  { q, list, ...page }: DriversQuery,
): Promise<Page<StaffDriver>> {
  const warnedUntil = dayIn(context.settings.TIME_ZONE, new Date(+context.now + LICENCE_WARNING_DAYS * DAY));
  let drivers = selectDrivers(context).where('erasedAt', 'is', null);
  if (list === 'to_approve') drivers = drivers.where(awaitsApproval);
  if (list === 'licence') drivers = drivers.where('licenceExpiry', '<=', warnedUntil);
  if (list === 'online' || list === 'suspended') drivers = drivers.where(list, '=', true);
  if (q) {
    const hasPlate = hasEachWord(sql`fold_text(plate)`, spellPlate(q) || q);
    const byName = context.db
      .selectFrom('users')
      .select('id')
      .where('role', '=', 'driver')
      .where(matchesPerson(q));
    const byPlate = context.db.selectFrom('vehicles').select('driverId as id').where(hasPlate);
    drivers = drivers.where('users.id', 'in', byName.union(byPlate));
  }
  return newestFirst(drivers, 'users.serial', page, toDriver);
}
