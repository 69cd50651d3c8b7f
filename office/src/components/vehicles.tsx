import {
  formatPallets,
  formatTemperatureLimit,
  formatWeight,
  type VehicleLimits,
  type VehicleType,
} from '@frostlane/core';
import { toImageUrl, VEHICLE_ART } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { Field, FieldRow } from './form';

export function VehiclePicture({ type }: { type: VehicleType }): ReactNode {
  return (
    <img src={toImageUrl(VEHICLE_ART[type])} alt="" className="h-28 w-full rounded-xl bg-brand-tint p-2" />
  );
}

export const limitFacts = (limits: VehicleLimits): Record<string, string> => ({
  Carries: formatWeight(limits.maxWeightKg),
  Takes: formatPallets(limits.maxPallets),
  'Cools to': formatTemperatureLimit(limits.minTempC),
});

export function LimitFields(): ReactNode {
  return (
    <FieldRow>
      <Field name="maxWeightKg" label="Carries, kg" inputMode="numeric" />
      <Field name="maxPallets" label="Takes, pallets" inputMode="numeric" />
      <Field name="minTempC" label="Cools to, °C" />
    </FieldRow>
  );
}
