import { isActiveJob, type OrderSummary, type Position } from '@frostlane/core';
import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { useSelector } from 'react-redux';
import { ordersApi } from '../../store/endpoints/orders';
import { rootReducer } from '../../store/store';
import type { Feature } from '../session';

interface Heard {
  position: Position | null;
  /** Of the job that was under way then, if known. A job that is handed back starts again. */
  startedAt?: string | null;
  /** The phone has been listening ever since, so there is no newer position. */
  upToDate: boolean;
}

type Positions = Partial<Record<string, Heard>>;

const isAfter = (position: Position, instant: string | undefined): boolean =>
  instant === undefined || Date.parse(position.at) > Date.parse(instant);

/** In a tie the order's own copy wins, because the server withdraws an arrival time meant for the stop before. */
function newest(heard: Heard | undefined, order: OrderSummary): Position | null {
  const { lastPing, startedAt } = order;
  if (!startedAt || !isActiveJob(order)) return null;
  if (!heard?.position) return lastPing;
  const sameJob = heard.startedAt === startedAt || isAfter(heard.position, startedAt);
  return sameJob && isAfter(heard.position, lastPing?.at) ? heard.position : lastPing;
}

function learnFrom(positions: Positions, orders: OrderSummary[]): void {
  for (const order of orders) {
    const { id, startedAt } = order;
    if (isActiveJob(order))
      positions[id] = { position: newest(positions[id], order), startedAt, upToDate: true };
    else delete positions[id];
  }
}

/** Apart from the cache of orders, so that a ping redraws only what shows a position. */
const slice = createSlice({
  name: 'positions',
  initialState: {} as Positions,
  reducers: {
    pingHeard(positions, { payload: position }: PayloadAction<Position>) {
      const known = positions[position.orderId];
      if (isAfter(position, known?.position?.at))
        positions[position.orderId] = { ...known, position, upToDate: true };
    },
    stoppedHearing(positions) {
      for (const heard of Object.values(positions)) if (heard) heard.upToDate = false;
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
  selectors: {
    selectUpToDate: (positions, id: string) => positions[id]?.upToDate ?? false,
    selectPosition: (positions, order: OrderSummary) => newest(positions[order.id], order),
  },
}).injectInto(rootReducer);

export const selectPosition = (state: object, order: OrderSummary): Position | null =>
  slice.selectors.selectPosition(state, order);

export const selectUpToDate = (state: object, id: string): boolean =>
  slice.selectors.selectUpToDate(state, id);

/** The vehicle's newest position. Null unless the job is active. */
export const usePosition = (order: OrderSummary): Position | null =>
  useSelector((state: object) => selectPosition(state, order));

export const followOrders: Feature = ({ socket, store }) => {
  const hear = (position: Position): void => void store.dispatch(slice.actions.pingHeard(position));
  const doubt = (): void => void store.dispatch(slice.actions.stoppedHearing());
  socket.on('ping', hear).on('disconnect', doubt);
  return () => socket.off('ping', hear).off('disconnect', doubt);
};
