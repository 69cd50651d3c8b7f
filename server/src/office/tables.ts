import type { Generated } from 'kysely';

export interface OfficeTables {
  staffActions: {
    serial: Generated<number>;
    staffId: string;
    action: string;
    userId: string | null;
    orderId: string | null;
    ticketId: string | null;
    details: Record<string, unknown>;
    at: Date;
  };
  /** The latest reading out of range of each order, until staff mark it handled. */
  openAlerts: { orderId: string; valueC: number; at: Date };
}
