import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { SECOND } from '@frostlane/core';
import type { Services } from '../services';
import type { Sighting } from '../tracking/fleet';
import type { Announcement } from './announce';
import { inBatches } from './batches';
import { listen, tellProcesses } from './listener';
import { partAssembler, toParts } from './parts';

const NEWS = 'news';
export const CHANGED_JOBS = 'changed_jobs';

/** Processes greet each other, so one that hears nobody for a while is alone and need pass nothing on. */
const GREETING_MS = 5 * SECOND;
const ALONE_AFTER_GREETINGS = 5;

type News = ['greeting', null] | ['announcement', Announcement] | ['sighting', Sighting];

interface Heard {
  greeting: [null];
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

export async function openPeers({
  db,
  log,
  settings,
}: Pick<Services, 'db' | 'log' | 'settings'>): Promise<Peers> {
  const self = randomUUID();
  const heard = new EventEmitter<Heard>();
  const warn = ({ message }: Error): void => log.warn({ message }, 'Out of touch with the other processes');
  const assemble = partAssembler<News[]>();
  let hearing = true;
  let unanswered = 0;

  // A batch that fails is not tried again: its positions would be old, or their jobs over.
  const outbox = inBatches<News>({
    everyMs: 20,
    enough: 500,
    backlog: 10_000,
    send: (batch) => tellProcesses(db, NEWS, toParts(self, batch)).catch(warn),
    onError: warn,
  });

  function greet(): void {
    unanswered = hearing ? unanswered + 1 : 0;
    outbox.add(['greeting', null]);
  }

  function hearPart(part: string): void {
    if (part.startsWith(self)) return;
    unanswered = 0;
    for (const [kind, news] of assemble(part) ?? []) heard.emit(kind, news as never);
  }

  const listener = await listen({
    connectionString: settings.DATABASE_URL,
    channels: { [NEWS]: hearPart, [CHANGED_JOBS]: (orderId) => heard.emit('changedJob', orderId) },
    onLost(error) {
      warn(error);
      hearing = false;
      unanswered = 0;
      heard.emit('lost');
    },
    onBack() {
      hearing = true;
      greet();
      heard.emit('back');
    },
  });
  // Before this process has any socket, so that a lone one starts sending in time.
  await tellProcesses(db, NEWS, toParts(self, []));
  const greeting = setInterval(greet, GREETING_MS);

  return {
    heard,
    tell(...news) {
      if (unanswered < ALONE_AFTER_GREETINGS) outbox.add(news);
    },
    async close() {
      clearInterval(greeting);
      await Promise.all([outbox.close(), listener.close()]);
    },
  };
}
