export const APP_ROLES = ['customer', 'driver'] as const;
export const STAFF_ROLES = ['staff', 'admin'] as const;
export const ROLES = [...APP_ROLES, ...STAFF_ROLES] as const;
export type Role = (typeof ROLES)[number];

export const isStaff = (role: Role | null): boolean => role === 'staff' || role === 'admin';

export const BUSINESS_TYPES = [
  'restaurant_cafe',
  'frozen_food_company',
  'supermarket',
  'factory_warehouse',
  'individual',
  'other',
] as const;
export type BusinessType = (typeof BUSINESS_TYPES)[number];

export const VEHICLE_TYPES = ['small_van', 'medium_truck', 'large_truck'] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const TEMP_CLASSES = ['frozen', 'chilled'] as const;
export type TempClass = (typeof TEMP_CLASSES)[number];

export const PAYMENT_METHODS = ['wallet', 'cash', 'invoice'] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const PAYMENT_STATUSES = ['unpaid', 'authorized', 'paid', 'refunded', 'failed'] as const;
export type PaymentStatus = (typeof PAYMENT_STATUSES)[number];

export const LEDGER_KINDS = ['credit', 'hold', 'capture', 'release', 'refund', 'debit'] as const;
export type LedgerKind = (typeof LEDGER_KINDS)[number];

export const TICKET_STATUSES = ['open', 'answered', 'closed'] as const;
export type TicketStatus = (typeof TICKET_STATUSES)[number];
