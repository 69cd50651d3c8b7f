import type {
  Money,
  OrderStatus,
  PaymentMethod,
  PaymentStatus,
  PriceLines,
  RoadRoute,
  Stop,
  TempClass,
  VehicleType,
} from '@frostlane/core';
import type { Generated, GeneratedAlways, Selectable } from 'kysely';

export interface OrderTables {
  orders: {
    id: Generated<string>;
    serial: Generated<number>;
    customerId: string;
    driverId: string | null;
    /** As it was at Accept, whatever the driver drives later. */
    vehiclePlate: string | null;
    status: OrderStatus;
    vehicleType: VehicleType;
    pickup: Stop;
    dropoff: Stop;
    tempClass: TempClass;
    weightKg: string;
    pallets: number;
    description: string;
    reference: string | null;
    searchText: GeneratedAlways<string>;
    scheduledAt: Date;
    /** When it was last put on offer. Null until its payment is covered. */
    offeredAt: Date | null;
    startedAt: Date | null;
    distanceKm: string;
    durationMin: number;
    priceLines: PriceLines;
    priceQuote: Money;
    driverFee: Money;
    currency: string;
    paymentMethod: PaymentMethod;
    paymentStatus: PaymentStatus;
    holdReleased: Generated<boolean>;
    flagged: Generated<boolean>;
    recipientName: string | null;
    rating: number | null;
    createdAt: Date;
    updatedAt: Date;
    finishedAt: Date | null;
  };
  /** Kept by a trigger on `orders`. */
  pastOrderCounts: { userId: string; count: number };
  orderRoutes: { orderId: string; route: RoadRoute };
  statusEvents: {
    id: Generated<string>;
    serial: Generated<number>;
    orderId: string;
    status: OrderStatus;
    at: Date;
    receivedAt: Date;
    byUserId: string | null;
    note: string | null;
  };
}

export type OrderRow = Selectable<OrderTables['orders']>;
