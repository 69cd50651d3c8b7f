import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import type { Services } from '../services';
import type { Sighting } from '../tracking/fleet';
import type { Announcement } from './announce';
import { inBatches } from './batches';
import { listen, tellProcesses } from './listener';

const NEWS = 'news';
export const CHANGED_JOBS = 'changed_jobs';

/** PostgreSQL takes notifications of under 8,000 bytes, and a part has a short heading. */
const PART_LENGTH = 7900;

type News = ['announcement', Announcement] | ['sighting', Sighting];

interface Heard {
  announcement: [Announcement];
  sighting: [Sighting];
  changedJob: [orderId: string];
  /** What is told between these two goes unheard. */
  lost: [];
  back: [];
}

/** The other server processes. Socket.IO's adapter would spend a statement on each message to them. */
export interface Peers {
  heard: EventEmitter<Heard>;
  /** They hear it within moments, in the order it was told. */
  tell(...news: News): void;
  close(): Promise<void>;
}

/** So that a character is a byte, and the text can be cut anywhere. */
const toAsciiJson = (value: unknown): string =>
  JSON.stringify(value).replace(
    /[^ -~]/g,
    (unit) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );

export async function openPeers({
  db,
  log,
  settings,
}: Pick<Services, 'db' | 'log' | 'settings'>): Promise<Peers> {
  const self = randomUUID();
  const heard = new EventEmitter<Heard>();
  const warn = ({ message }: Error): void => log.warn({ message }, 'Out of touch with the other processes');

  // The parts of one batch arrive together and in order, being of one transaction.
  function toParts(batch: News[]): string[] {
    const text = toAsciiJson(batch);
    const count = Math.ceil(text.length / PART_LENGTH);
    return Array.from({ length: count }, (_, index) =>
      [self, count - index, text.slice(index * PART_LENGTH, (index + 1) * PART_LENGTH)].join('\n'),
    );
  }

  let arrived = '';
  function hearPart(part: string): void {
    if (part.startsWith(self)) return;
    const [, countdown, text] = part.split('\n');
    arrived += text;
    if (countdown !== '1') return;
    const batch: News[] = JSON.parse(arrived);
    arrived = '';
    for (const [kind, news] of batch) heard.emit(kind, news as never);
  }

  const listener = await listen({
    connectionString: settings.DATABASE_URL,
    channels: { [NEWS]: hearPart, [CHANGED_JOBS]: (orderId) => heard.emit('changedJob', orderId) },
    onLost(error) {
      warn(error);
      arrived = '';
      heard.emit('lost');
    },
    onBack: () => heard.emit('back'),
  });

  // A batch that fails is not tried again: its positions would be old, or their jobs over.
  const outbox = inBatches<News>({
    everyMs: 20,
    size: 2000,
    backlog: 10_000,
    send: (batch) => tellProcesses(db, NEWS, toParts(batch)).catch(warn),
    onError: warn,
  });

  return {
    heard,
    tell: (...news) => outbox.add(news),
    close: async () => void (await Promise.all([outbox.close(), listener.close()])),
  };
}
