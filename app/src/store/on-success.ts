import type { Action } from '@reduxjs/toolkit';

interface Lifecycle<Result> {
  dispatch(action: Action): unknown;
  queryFulfilled: Promise<{ data: Result }>;
}

/** An `onQueryStarted` that dispatches an action made from the answer. Whoever called shows a failure. */
export function onSuccess<Result>(actionFor: (result: Result) => Action) {
  return <Args>(_: Args, { dispatch, queryFulfilled }: Lifecycle<Result>): Promise<void> =>
    queryFulfilled.then(
      ({ data }) => void dispatch(actionFor(data)),
      () => undefined,
    );
}
