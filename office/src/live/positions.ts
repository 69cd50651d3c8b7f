import type { BoardOrder, Position } from '@frostlane/core';
import { useCallback, useSyncExternalStore } from 'react';

// Outside the store, and by order, so that a ping draws one marker and nothing else.
const positions = new Map<string, Position>();
const moves = new EventTarget();

export type Tracked = Pick<BoardOrder, 'id' | 'lastPing'>;

export function keepPosition(position: Position): void {
  positions.set(position.orderId, position);
  moves.dispatchEvent(new Event(position.orderId));
}

export const forgetPosition = (orderId: string): void => void positions.delete(orderId);
export const forgetPositions = (): void => positions.clear();

/** The newer of what the socket has said and what the order was fetched with. */
export function latestPosition({ id, lastPing }: Tracked): Position | null {
  const heard = positions.get(id);
  return heard && heard.at >= (lastPing?.at ?? '') ? heard : lastPing;
}

export function usePosition(order: Tracked): Position | null {
  const subscribe = useCallback(
    (listener: () => void) => {
      moves.addEventListener(order.id, listener);
      return () => moves.removeEventListener(order.id, listener);
    },
    [order.id],
  );
  return useSyncExternalStore(subscribe, () => latestPosition(order));
}
