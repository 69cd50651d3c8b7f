import { type Order, orderRoutes, type OrderSummary, type Page, toRequest } from '@frostlane/core';
import { QueryStatus } from '@reduxjs/toolkit/query';
import { HELD_JOBS, heldJobsApi } from '../../store/endpoints/held-jobs';
import { ordersApi } from '../../store/endpoints/orders';
import { type AppStore, type RootState, watch } from '../../store/store';
import type { Session } from '../session';
import { withEnding, withHeld, withOrder } from './changes';
import type { StageQueue } from './queue';
import { selectStartedId } from './slice';

/** Passes on each answer that reaches the cache from now on. Those restored from storage may be outdated. */
function watchAnswers(store: AppStore, onAnswer: (endpoint: string, data: unknown) => void): () => void {
  let seen = store.getState().api.queries;
  return watch(
    store,
    (state: RootState) => state.api.queries,
    (queries) => {
      const before = seen;
      seen = queries;
      for (const [key, entry] of Object.entries(queries)) {
        if (entry !== before[key] && entry?.status === QueryStatus.fulfilled)
          onAnswer(entry.endpointName, entry.data);
      }
    },
  );
}

/** Tells the queue what the server says of the driver's jobs, whichever screen is open. */
export function followJobs({ store, http }: Session, queue: StageQueue): () => void {
  /** Asks what became of a job that has left the list. A driver may not see one that was taken away. */
  async function askAfter(id: string): Promise<void> {
    const { data, error } = await http(toRequest(orderRoutes.get, { id }));
    const handingBack = heldJobsApi.endpoints.handBack.select(id)(store.getState()).isLoading;
    if (!error) await queue.note((record) => withOrder(record, data as Order));
    else if (error.status === 404 && !handingBack)
      await queue.note((record) => withEnding(record, id, 'reassigned'));
  }

  async function takeList({ items }: Page<OrderSummary>): Promise<void> {
    await queue.note((record) => withHeld(record, items));
    const gone = (await queue.read()).held.filter(({ id }) => !items.some((item) => item.id === id));
    await Promise.all(gone.map(({ id }) => askAfter(id)));
  }

  let details: { unsubscribe(): void } | undefined;
  const stops = [
    watchAnswers(store, (endpoint, data) => {
      if (endpoint === 'order') void queue.note((record) => withOrder(record, data as Order));
      if (endpoint === 'heldJobs') takeList(data as Page<OrderSummary>).catch(console.warn);
    }),
    watch(store, selectStartedId, (id) => {
      details?.unsubscribe();
      details = id
        ? store.dispatch(ordersApi.endpoints.order.initiate({ id }, { forceRefetch: true }))
        : undefined;
    }),
    store.dispatch(heldJobsApi.endpoints.heldJobs.initiate(HELD_JOBS, { forceRefetch: true })).unsubscribe,
    () => details?.unsubscribe(),
  ];
  return () => stops.forEach((stop) => stop());
}
