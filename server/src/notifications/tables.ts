import type { DeviceToken, Notification } from '@frostlane/core';
import type { Generated } from 'kysely';

export interface NotificationTables {
  notifications: {
    id: Generated<string>;
    serial: Generated<number>;
    userId: string;
    kind: Notification['kind'];
    title: string;
    body: string;
    orderId: string | null;
    ticketId: string | null;
    read: Generated<boolean>;
    at: Date;
  };
  deviceTokens: DeviceToken & { userId: string; sessionHash: string };
}
