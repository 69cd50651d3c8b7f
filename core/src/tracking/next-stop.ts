import type { Leg } from '../api/tracking';
import type { OrderStatus } from '../rules/order-states';

/** The stop that the vehicle is driving to. Null while it stands at one. */
export function stopAhead(status: OrderStatus): Leg['to'] | null {
  if (status === 'assigned') return 'pickup';
  return status === 'in_transit' ? 'dropoff' : null;
}
