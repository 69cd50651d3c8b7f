export interface DispatchTables {
  declinedOffers: { orderId: string; driverId: string };
}
