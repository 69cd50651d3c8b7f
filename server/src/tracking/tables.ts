import type { Leg } from '@frostlane/core';

export interface TrackingTables {
  locationPings: {
    orderId: string;
    driverId: string;
    lat: number;
    lng: number;
    heading: number | null;
    at: Date;
    arrivesAt: Date | null;
  };
  orderLegs: { orderId: string; leg: Leg };
}
