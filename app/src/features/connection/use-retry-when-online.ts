import { useEffect } from 'react';
import { useOnline } from './slice';

/** For a query that provides no tag, and so is not refetched on reconnecting. */
export function useRetryWhenOnline({
  error,
  refetch,
}: {
  error?: { code?: string };
  refetch(): unknown;
}): void {
  const due = useOnline() && error?.code === 'offline';
  useEffect(() => {
    if (due) refetch();
  }, [due, refetch]);
}
