import { randomUUID } from 'node:crypto';
import { type Batches, inBatches } from '../realtime/batches';
import { tellProcesses } from '../realtime/listener';
import type { Services } from '../services';
import type { Sighting } from './fleet';

export const SIGHTINGS = 'sightings';

/** PostgreSQL takes notifications of under 8,000 bytes. A sighting is all ASCII. */
const NOTIFICATION_BYTES = 7900;

/**
 * Passes sightings between processes, many in one statement. Socket.IO's adapter would spend a
 * statement on each. A notification is its sender's name, then a line of JSON for each sighting.
 */
export function openPeers(
  { db, log }: Pick<Services, 'db' | 'log'>,
  onSighting: (sighting: Sighting) => void,
): Batches<Sighting> & { hear(notification: string): void } {
  const self = randomUUID();

  function pack(batch: Sighting[]): string[] {
    const full: string[] = [];
    let open: string = self;
    for (const sighting of batch) {
      const line = `\n${JSON.stringify(sighting)}`;
      if (open.length + line.length > NOTIFICATION_BYTES) {
        full.push(open);
        open = self;
      }
      open += line;
    }
    return [...full, open];
  }

  const onError = ({ message }: Error): void => log.warn({ message }, 'Pings were not passed on');
  return {
    // Not tried again: by then there is a newer position, or the job is over.
    ...inBatches({
      everyMs: 20,
      size: 2000,
      backlog: 10_000,
      send: (batch) => tellProcesses(db, SIGHTINGS, pack(batch)).catch(onError),
      onError,
    }),
    hear(notification) {
      if (notification.startsWith(self)) return;
      for (const line of notification.split('\n').slice(1)) onSighting(JSON.parse(line));
    },
  };
}
