import type { VehicleLimits, VehicleTariff, VehicleType } from '@frostlane/core';
import type { Context } from '../services';
import type { VehicleTables } from './tables';

export function listTariffs({ db }: Context): Promise<VehicleTariff[]> {
  return db.selectFrom('vehicleTariffs').selectAll().orderBy('maxWeightKg').execute();
}

export function tariffOf({ db }: Context, type: VehicleType): Promise<VehicleTariff> {
  return db
    .selectFrom('vehicleTariffs')
    .selectAll()
    .where('vehicleType', '=', type)
    .executeTakeFirstOrThrow();
}

export async function limitsOfType(context: Context, type: VehicleType): Promise<VehicleLimits> {
  const { maxWeightKg, maxPallets, minTempC } = await tariffOf(context, type);
  return { maxWeightKg, maxPallets, minTempC };
}

export function readTerms({ db }: Context): Promise<VehicleTables['terms']> {
  return db
    .selectFrom('terms')
    .select(['driverSharePercent', 'defaultCreditLimit', 'topUpInstructions'])
    .executeTakeFirstOrThrow();
}
