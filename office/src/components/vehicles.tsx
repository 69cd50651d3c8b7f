import {
  formatPallets,
  formatTemperatureLimit,
  formatWeight,
  type VehicleLimits,
  type VehicleType,
} from '@frostlane/core';
import type { ReactNode } from 'react';
import largeTruck from '../assets/large-truck.svg';
import mediumTruck from '../assets/medium-truck.svg';
import smallVan from '../assets/small-van.svg';
import { Field, FieldRow } from './form';

export const VEHICLE_ART: Record<VehicleType, string> = {
  small_van: smallVan,
  medium_truck: mediumTruck,
  large_truck: largeTruck,
};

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
