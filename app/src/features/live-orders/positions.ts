import { isActiveJob, type OrderSummary, type Position } from '@frostlane/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { ordersApi } from '../../store/endpoints/orders';
import { rootReducer } from '../../store/store';
import type { Feature } from '../session';

type Positions = Partial<Record<string, Position>>;

const isAfter = (position: Position, instant: string): boolean =>
  Date.parse(position.at) > Date.parse(instant);

/**
 * What was heard before this job started is an earlier driver's. In a tie the order's own copy wins,
 * because the server withdraws an arrival time that was meant for the stop before.
 */
function newest(heard: Position | undefined, order: OrderSummary): Position | null {
  const { lastPing, startedAt } = order;
  if (!startedAt || !isActiveJob(order)) return null;
  return heard && isAfter(heard, startedAt) && isAfter(heard, lastPing?.at ?? startedAt) ? heard : lastPing;
}

function learnFrom(positions: Positions, orders: OrderSummary[]): void {
  for (const order of orders) {
    const position = newest(positions[order.id], order);
    if (position) positions[order.id] = position;
    else delete positions[order.id];
  }
}

/** Apart from the cache of orders, so that a ping redraws only what shows a position. */
const slice = createSlice({
  name: 'positions',
  initialState: {} as Positions,
  reducers: {
    pingHeard(positions, { payload }: PayloadAction<Position>) {
      const known = positions[payload.orderId];
      if (!known || isAfter(payload, known.at)) positions[payload.orderId] = payload;
    },
  },
  extraReducers: (builder) =>
    builder
      .addMatcher(ordersApi.endpoints.order.matchFulfilled, (positions, { payload }) =>
        learnFrom(positions, [payload]),
      )
      .addMatcher(ordersApi.endpoints.orders.matchFulfilled, (positions, { payload }) =>
        payload.pages.forEach(({ items }) => learnFrom(positions, items)),
      ),
  selectors: { selectPosition: (positions, order: OrderSummary) => newest(positions[order.id], order) },
}).injectInto(rootReducer);

export const selectPosition = (state: object, order: OrderSummary): Position | null =>
  slice.selectors.selectPosition(state, order);

/** The vehicle's newest position. Null unless the job is active. */
export const usePosition = (order: OrderSummary): Position | null =>
  useSelector((state: object) => selectPosition(state, order));

export const followOrders: Feature = ({ socket, store }) => {
  const hear = (position: Position): void => void store.dispatch(slice.actions.pingHeard(position));
  socket.on('ping', hear);
  return () => socket.off('ping', hear);
};
