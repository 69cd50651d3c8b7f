import { isLoaded, isUpcomingJob } from '@frostlane/core';
import type { Moved } from '../orders/move';
import { type News, reasonOf } from './news';

/** A job that is given, taken away or cancelled changes where the driver must go, so it cannot wait. */
export function driverNews(moved: Moved): News | undefined {
  const { before, order, actor } = moved;
  switch (order.status) {
    case 'assigned':
      return {
        title: 'The office gave you a job',
        sentences: [
          `Pick up at ${order.pickup.label}`,
          isUpcomingJob(order) && 'It waits under Upcoming until you tap Start',
        ],
        urgent: true,
      };
    case 'requested':
      return { title: 'This job is no longer yours', sentences: [reasonOf(moved)], urgent: true };
    case 'cancelled':
      return {
        title: actor === 'customer' ? 'The customer cancelled your job' : 'The office cancelled your job',
        sentences: [
          reasonOf(moved),
          before && isLoaded(before.status) && 'Keep the load cold, and ask Support where to take it',
        ],
        urgent: true,
      };
    case 'delivered':
      return { title: 'The office marked your job delivered' };
    default:
      return undefined;
  }
}
