export const ORDER_STATUSES = [
  'requested',
  'unassigned',
  'assigned',
  'at_pickup',
  'in_transit',
  'at_dropoff',
  'delivered',
  'cancelled',
] as const;
export type OrderStatus = (typeof ORDER_STATUSES)[number];

/** What a driver reports, in order. */
export const STAGES = ['at_pickup', 'in_transit', 'at_dropoff', 'delivered'] as const;
export type Stage = (typeof STAGES)[number];

/** The order is in a driver's hands. */
const JOB_STATUSES = ['assigned', 'at_pickup', 'in_transit', 'at_dropoff'] as const;
const FINISHED_STATUSES = ['delivered', 'cancelled'] as const;

export type Actor = 'customer' | 'driver' | 'staff' | 'timer';

/**
 * Who may move an order from each status to which other. Staff who finish a job for a driver go straight
 * to `delivered`, so the timeline holds no stage with a made-up time.
 */
const MOVES: Record<OrderStatus, Partial<Record<OrderStatus, Actor[]>>> = {
  requested: {
    assigned: ['driver', 'staff'],
    unassigned: ['timer'],
    cancelled: ['customer', 'staff', 'timer'],
  },
  unassigned: { requested: ['customer'], assigned: ['staff'], cancelled: ['customer', 'staff'] },
  assigned: {
    at_pickup: ['driver', 'staff'],
    requested: ['driver', 'staff', 'timer'],
    delivered: ['staff'],
    cancelled: ['customer', 'staff'],
  },
  at_pickup: {
    in_transit: ['driver', 'staff'],
    requested: ['driver', 'staff'],
    delivered: ['staff'],
    cancelled: ['staff'],
  },
  in_transit: { at_dropoff: ['driver', 'staff'], delivered: ['staff'], cancelled: ['staff'] },
  at_dropoff: { delivered: ['driver', 'staff'], cancelled: ['staff'] },
  delivered: {},
  // A driver with no signal can deliver a load that was cancelled meanwhile.
  cancelled: { delivered: ['staff'] },
};

export function canMove(from: OrderStatus, to: OrderStatus, actor: Actor): boolean {
  return MOVES[from][to]?.includes(actor) ?? false;
}

export function nextStage(status: OrderStatus): Stage | undefined {
  return STAGES.find((stage) => canMove(status, stage, 'driver'));
}

export function isFinished(status: OrderStatus): boolean {
  return FINISHED_STATUSES.some((finished) => finished === status);
}

export function isLoaded(status: OrderStatus): boolean {
  return status === 'in_transit' || status === 'at_dropoff';
}

interface Job {
  status: OrderStatus;
  startedAt: Date | string | null;
}

/** The driver has set off and not yet finished. Location is shared then, and only then. */
export function isActiveJob({ status, startedAt }: Job): boolean {
  return startedAt !== null && JOB_STATUSES.some((held) => held === status);
}

export function isUpcomingJob({ status, startedAt }: Job): boolean {
  return status === 'assigned' && startedAt === null;
}
