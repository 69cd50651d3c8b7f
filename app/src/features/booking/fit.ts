import {
  describeMisfit,
  fits,
  type Load,
  misfit,
  quoteVehicles,
  type VehicleTariff,
  type VehicleType,
} from '@frostlane/core';
import { t } from '../../i18n';

export interface FitProblem {
  field: keyof Load;
  message: string;
  /** The cheapest type that takes the load, if any does. */
  switchTo?: VehicleType;
}

function beyondEveryType(tariffs: VehicleTariff[], load: Load): FitProblem {
  const [largest] = tariffs
    .filter((tariff) => fits(tariff, { ...load, weightKg: 0, pallets: 0 }))
    .sort((a, b) => b.maxWeightKg - a.maxWeightKg);
  const field = largest && misfit(largest, load);
  if (!field) return { field: 'tempClass', message: t('booking.cargo.tooCold') };
  return { field, message: t('booking.cargo.split', { limit: describeMisfit(largest, field) }) };
}

/** What keeps a load off the chosen type, or off every type. */
export function findFitProblem(
  tariffs: VehicleTariff[],
  load: Load,
  chosen: VehicleType | undefined,
  distanceKm: number,
): FitProblem | undefined {
  const [cheapest] = quoteVehicles(tariffs, load, distanceKm);
  if (!cheapest) return beyondEveryType(tariffs, load);
  const tariff = tariffs.find(({ vehicleType }) => vehicleType === chosen);
  const field = tariff && misfit(tariff, load);
  return field && { field, message: describeMisfit(tariff, field), switchTo: cheapest.vehicleType };
}
