import type { Generated } from 'kysely';

export interface TemperatureTables {
  tempReadings: {
    id: Generated<string>;
    serial: Generated<number>;
    orderId: string;
    valueC: string;
    at: Date;
    receivedAt: Date;
  };
}
