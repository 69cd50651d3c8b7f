import type { Money, Signature, Stage } from '@frostlane/core';
import type { ColumnType, Generated } from 'kysely';

export interface DispatchTables {
  declinedOffers: { orderId: string; driverId: string };
  /** Who had an order before it went back on offer. */
  formerDrivers: {
    orderId: string;
    driverId: string;
    vehiclePlate: string | null;
    startedAt: Date | null;
    handedBack: boolean;
  };
  lateReports: {
    serial: Generated<number>;
    orderId: string;
    driverId: string;
    status: Stage;
    at: Date;
    receivedAt: Date;
    recipientName: string | null;
    cashCollected: boolean | null;
    signature: ColumnType<Signature | null, string | null, null>;
  };
  /** Strokes are written as JSON text, since pg would send an array as a PostgreSQL array. */
  signatures: { orderId: string; strokes: ColumnType<Signature, string, never> };
  /** What the driver took at the door, or null for "Cash not received". No later payment or refund changes it. */
  cashReceipts: { orderId: string; amount: Money | null };
}
