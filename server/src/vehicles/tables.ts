import type { Money, VehicleTariff } from '@frostlane/core';

export interface VehicleTables {
  vehicleTariffs: VehicleTariff;
  terms: { driverSharePercent: string; defaultCreditLimit: Money; topUpInstructions: string };
}
