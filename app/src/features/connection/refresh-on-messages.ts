import type { ServerMessages } from '@frostlane/core';
import { api } from '../../store/api';
import { ordersApi } from '../../store/endpoints/orders';
import type { Session } from '../session/session';

type Tags = Parameters<typeof api.util.invalidateTags>[0];

function tagsOf({ record, id }: ServerMessages['changed']): Tags {
  if (record === 'order') return ['orders', { type: 'order', id }];
  return [record === 'ticket' ? 'tickets' : record];
}

/** A message only says what is outdated. The cache then asks the server. */
export function refreshOnMessages({ socket, store }: Session): void {
  const refresh = (change: ServerMessages['changed']): void => {
    store.dispatch(api.util.invalidateTags(tagsOf(change)));
  };
  socket.on('changed', refresh);
  socket.on('status', ({ orderId }) => refresh({ record: 'order', id: orderId }));
  socket.on('leg', ({ orderId: id, ...leg }) => {
    store.dispatch(ordersApi.util.updateQueryData('order', { id }, (order) => ({ ...order, leg })));
    // An answer that is already on its way may hold the leg before.
    refresh({ record: 'order', id });
  });
  socket.on('temp_alert', ({ orderId }) => refresh({ record: 'order', id: orderId }));
}
