import type { BusinessType, LedgerKind, PaymentMethod, TempClass, TicketStatus, VehicleType } from './kinds';
import type { OrderStatus } from './rules/order-states';

/** What the app, the back office and documents call each code. */
export const words = {
  status: {
    requested: 'Requested',
    unassigned: 'No driver found',
    assigned: 'Driver assigned',
    at_pickup: 'At pickup',
    in_transit: 'In transit',
    at_dropoff: 'At drop-off',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
  } satisfies Record<OrderStatus, string>,
  vehicleType: {
    small_van: 'Small van',
    medium_truck: 'Medium truck',
    large_truck: 'Large truck',
  } satisfies Record<VehicleType, string>,
  tempClass: { frozen: 'Frozen', chilled: 'Chilled' } satisfies Record<TempClass, string>,
  tempRange: { frozen: '−18 °C or colder', chilled: '0 to 5 °C' } satisfies Record<TempClass, string>,
  paymentMethod: { wallet: 'Wallet', cash: 'Cash', invoice: 'Invoice' } satisfies Record<
    PaymentMethod,
    string
  >,
  ledgerKind: {
    credit: 'Top-up',
    hold: 'Put on hold',
    capture: 'Paid from the hold',
    release: 'Hold released',
    refund: 'Refund',
    debit: 'Payout or correction',
  } satisfies Record<LedgerKind, string>,
  businessType: {
    restaurant_cafe: 'Restaurant or cafe',
    frozen_food_company: 'Frozen food company',
    supermarket: 'Supermarket',
    factory_warehouse: 'Factory or warehouse',
    individual: 'Individual',
    other: 'Other',
  } satisfies Record<BusinessType, string>,
  ticketStatus: { open: 'Open', answered: 'Answered', closed: 'Closed' } satisfies Record<
    TicketStatus,
    string
  >,
};
