import { formatPallets, formatTemperatureLimit, formatWeight } from '../format';
import type { TempClass, VehicleType } from '../kinds';
import { words } from '../words';
import { TEMP_RANGES } from './temperature';

export interface VehicleLimits {
  maxWeightKg: number;
  maxPallets: number;
  minTempC: number;
}

export interface Load {
  weightKg: number;
  pallets: number;
  tempClass: TempClass;
}

/** The part of the load that the vehicle can't take, if any. */
export function misfit(vehicle: VehicleLimits, load: Load): keyof Load | undefined {
  if (load.weightKg > vehicle.maxWeightKg) return 'weightKg';
  if (load.pallets > vehicle.maxPallets) return 'pallets';
  if (vehicle.minTempC > TEMP_RANGES[load.tempClass].maxC) return 'tempClass';
  return undefined;
}

export const fits = (vehicle: VehicleLimits, load: Load): boolean => !misfit(vehicle, load);

export function describeMisfit(
  vehicle: VehicleLimits & { vehicleType: VehicleType },
  part: keyof Load,
): string {
  const limit = {
    weightKg: `carries up to ${formatWeight(vehicle.maxWeightKg)}`,
    pallets: `takes up to ${formatPallets(vehicle.maxPallets)}`,
    tempClass: `cools only to ${formatTemperatureLimit(vehicle.minTempC)}`,
  }[part];
  return `A ${words.vehicleType[vehicle.vehicleType].toLowerCase()} ${limit}`;
}
