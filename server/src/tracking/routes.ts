import { type Ping, type PingAnswer, pingInput, trackingRoutes } from '@frostlane/core';
import { z } from 'zod';
import type { Caller } from '../auth/sessions';
import type { Api } from '../http/api';
import { inRuns } from '../realtime/runs';
import { pingLimit } from './limit';
import { DELETE_OLD_PINGS, deleteOldPings } from './retention';
import { takePing } from './take-ping';

const pingMessage = z.compile(pingInput, { strict: true });

export function serveTracking(api: Api): void {
  const { services } = api;
  const allows = pingLimit(services.clock);

  async function answer({ id, sessionHash }: Caller, ping: Ping): Promise<PingAnswer> {
    return { outcome: allows(sessionHash) ? await takePing(services, id, ping) : 'too_often' };
  }

  async function answerMessage(caller: Caller, message: unknown): Promise<PingAnswer> {
    const { data: ping, error: mistakes } = pingMessage.safeParse(message);
    if (mistakes) {
      const faults = mistakes.issues.map((issue) => `${issue.path.join('.') || 'ping'}: ${issue.message}`);
      return { outcome: 'invalid', message: faults.join('. ') };
    }
    try {
      return await answer(caller, ping);
    } catch (error) {
      services.log.warn({ err: error }, 'A ping could not be checked');
      return { outcome: 'unavailable' };
    }
  }

  const hear = inRuns(async ({ caller, sent }: { caller: Caller; sent: unknown[] }) => {
    const given = await answerMessage(caller, sent[0]);
    const acknowledge = sent.at(-1);
    if (typeof acknowledge === 'function') acknowledge(given);
  });

  services.sockets.on('connection', (socket) => {
    socket.on('ping', (...sent) => hear({ caller: socket.data, sent }));
  });
  api.answer(trackingRoutes.ping, (_, { caller, body }) => answer(caller, body));
  api.repeat(DELETE_OLD_PINGS, deleteOldPings);
}
