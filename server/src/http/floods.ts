import { SECOND } from '@frostlane/core';
import { RateLimiterMemory, type RateLimiterRes } from 'rate-limiter-flexible';
import type { Socket } from 'socket.io';
import type { Sockets } from '../realtime/sockets';
import type { Services } from '../services';
import { tooOften } from './problems';

// These limits protect one process, so each process counts for itself.

const MOST_SOCKETS = 50;
/** Ten times the allowance of pings, past which a phone is only told `too_often`. */
const MOST_MESSAGES = { count: 2000, inMs: 10 * SECOND };

export function requestLimit({ settings, clock }: Services): (userId: string) => Promise<unknown> {
  const requests = new RateLimiterMemory({ points: settings.REQUESTS_PER_USER_MINUTE, duration: 60 });
  return (userId) =>
    requests.consume(userId).catch(({ msBeforeNext }: RateLimiterRes) => {
      const now = clock.now();
      const retryAt = new Date(+now + Math.max(msBeforeNext, SECOND));
      throw tooOften('too_many_requests', 'This account has sent too many requests', now, retryAt);
    });
}

export function limitSockets(sockets: Sockets): void {
  sockets.use((socket, next) => {
    const open = sockets.sockets.adapter.rooms.get(socket.data.id)?.size ?? 0;
    next(open < MOST_SOCKETS ? undefined : new Error('too_many_sockets'));
  });

  // Counted below Socket.IO, where handshakes and messages of any name or shape pass too.
  // A rate limiter's promise for each message would cost a twenty-fifth of a ping.
  sockets.engine.on('connection', (link: Socket['conn']) => {
    let [count, endsAt] = [0, 0];
    link.on('message', () => {
      const time = performance.now();
      if (time >= endsAt) [count, endsAt] = [0, time + MOST_MESSAGES.inMs];
      if (++count > MOST_MESSAGES.count) link.close(true);
    });
  });
}
