export const orders = {
  title: 'Orders',
  current: 'Current',
  past: 'Past',
  newOrder: 'New order',
  emptyTitle: 'No orders yet',
  emptyBody: 'Book a refrigerated vehicle and follow it here, from pickup to your door.',
} as const;
