import { useEffect, useState } from 'react';

const SETTLE_MS = 700;

/** An offer that has just taken another's place is not settled, so a tap aimed at the other can't take it. */
export function useSettledPlaces(ids: string[]): (id: string) => boolean {
  const order = ids.join();
  const [settledOrder, setSettledOrder] = useState(order);
  useEffect(() => {
    const timer = setTimeout(() => setSettledOrder(order), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [order]);

  return (id) => {
    const wasThere = settledOrder.split(',')[ids.indexOf(id)];
    return !wasThere || wasThere === id;
  };
}
