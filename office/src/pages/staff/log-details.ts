import {
  formatDay,
  formatPallets,
  formatTemperatureLimit,
  formatWeight,
  type LogEntry,
  type Role,
  type VehicleType,
  words,
} from '@frostlane/core';
import { ROLE_WORDS } from '../../components/people';
import { type Spelling } from '../../shell/spelling';

/** In the order in which they read best. Typed text, and any field that is not known here, follows as it is. */
const phrasings = ({ money }: Spelling): Record<string, (value: string) => string> => ({
  amount: money,
  creditLimit: money,
  role: (role) => ROLE_WORDS[role as Role],
  vehicleType: (type) => words.vehicleType[type as VehicleType],
  base: (amount) => `base ${money(amount)}`,
  perKm: (amount) => `${money(amount)} per km`,
  maxWeightKg: (kg) => formatWeight(Number(kg)),
  maxPallets: (count) => formatPallets(Number(count)),
  minTempC: (valueC) => `cools to ${formatTemperatureLimit(Number(valueC))}`,
  licenceExpiry: (day) => `Until ${formatDay(day)}`,
  driverSharePercent: (percent) => `Driver’s share ${percent} %`,
  defaultCreditLimit: (amount) => `default credit limit ${money(amount)}`,
  recipientName: (name) => `Received by ${name}`,
  cashCollected: (collected) => (collected === 'true' ? 'cash collected' : 'cash not received'),
});

export function describeDetails(details: LogEntry['details'], spelling: Spelling): string {
  const known = phrasings(spelling);
  return Object.keys({ ...known, ...details })
    .filter((field) => (details[field] ?? null) !== null)
    .map((field) => (known[field] ?? String)(String(details[field])))
    .join(' · ');
}
