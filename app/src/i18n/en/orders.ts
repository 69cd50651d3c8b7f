export const orders = {
  title: 'Orders',
  current: 'Current',
  past: 'Past',
  newOrder: 'New order',
  search: 'Search orders',
  searchHint: 'Number, place or cargo',
  closeSearch: 'Close search',
  pickupAt: 'Pickup {{when}}',
  flagged: 'Flagged',
  outOfRange: 'Temperature out of range: {{value}}',
  unpaid: 'Unpaid',
  rated: 'Rated {{rating}} of 5',
  liveTo: 'To {{stop}}',
  moreLive: '+{{more}}\u00a0more',
  empty: {
    all: {
      title: 'No orders yet',
      body: 'Book a refrigerated vehicle and follow it here, from pickup to your door.',
    },
    current: { title: 'No current orders', body: 'Your delivered and cancelled orders are under Past.' },
    past: { title: 'No past orders', body: 'An order moves here once it is delivered or cancelled.' },
  },
  noMatch: 'No orders match',
  noMatchBody:
    'Nothing was found for “{{words}}”. Try an order number, a place, the cargo or your reference.',
  showAll: 'Show all orders',
} as const;
