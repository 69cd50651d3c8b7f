const LONGEST_WAIT_MS = 10;
/** Few enough for a run's objects to stay in the processor's cache. */
const LONGEST_RUN = 64;

/** Handles items back to back, in order, which costs far less CPU than one between each read of a socket. */
export function inRuns<Item>(handle: (item: Item) => void): (item: Item) => void {
  const waiting: Item[] = [];
  let timer: NodeJS.Timeout | undefined;

  function run(): void {
    clearTimeout(timer);
    for (const item of waiting.splice(0)) handle(item);
  }

  return (item) => {
    const count = waiting.push(item);
    if (count === 1) timer = setTimeout(run, LONGEST_WAIT_MS);
    else if (count === LONGEST_RUN) run();
  };
}
