import { useParams, useSearchParams } from 'react-router';

type Changes = Record<string, string | undefined>;

interface Address {
  text(name: string): string | undefined;
  /** Undefined unless the value is one of these. */
  choice<Value extends string>(name: string, values: readonly Value[]): Value | undefined;
  /** Every list goes back to its first page. */
  change(changes: Changes): void;
  trailOf(list: string): string[];
  turnPage(list: string, trail: string[]): void;
}

const PAGE = '-after';

/** A page's filters live in its address, so that it can be bookmarked or sent to a colleague. */
export function useAddress(): Address {
  const [params, setParams] = useSearchParams();

  function apply(changes: Changes, keeps: (name: string) => boolean): void {
    // From the browser, since `params` lags behind a change made a moment ago.
    const kept = [...new URLSearchParams(location.search)].filter(([name]) => keeps(name));
    const merged = Object.entries({ ...Object.fromEntries(kept), ...changes });
    const filled = merged.filter((pair): pair is [string, string] => Boolean(pair[1]));
    setParams(filled, { replace: true, preventScrollReset: true, flushSync: true });
  }

  return {
    text: (name) => params.get(name) || undefined,
    choice: (name, values) => values.find((value) => value === params.get(name)),
    change: (changes) => apply(changes, (name) => !name.endsWith(PAGE)),
    trailOf: (list) => params.get(list + PAGE)?.split('.') ?? [],
    turnPage: (list, trail) => apply({ [list + PAGE]: trail.join('.') }, () => true),
  };
}

/** The id in the address of a record's page. */
export const useRecordId = (): string => useParams().id ?? '';
