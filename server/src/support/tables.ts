import type { TicketStatus } from '@frostlane/core';
import type { Generated } from 'kysely';

export interface SupportTables {
  tickets: {
    id: Generated<string>;
    serial: Generated<number>;
    userId: string;
    orderId: string | null;
    subject: string;
    status: TicketStatus;
    urgent: boolean;
    createdAt: Date;
    updatedAt: Date;
  };
  ticketMessages: {
    id: Generated<string>;
    serial: Generated<number>;
    ticketId: string;
    fromStaff: boolean;
    body: string;
    at: Date;
  };
}
