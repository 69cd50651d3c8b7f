import type { Generated } from 'kysely';

export interface TemperatureTables {
  tempReadings: {
    id: Generated<string>;
    serial: Generated<number>;
    orderId: string;
    valueC: string;
    at: Date;
    /** `at` as the phone sent it. It is the same on every try, so it tells a repeat. */
    phoneTime: Date | null;
    receivedAt: Date;
  };
}
