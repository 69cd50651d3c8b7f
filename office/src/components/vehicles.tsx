import { formatPallets, formatTemperatureLimit, formatWeight, type VehicleLimits } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Field, FieldRow } from './form';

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
