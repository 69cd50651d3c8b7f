import { type Ping, type PingAnswer, pingInput, trackingRoutes } from '@frostlane/core';
import type { Caller } from '../auth/sessions';
import type { Api } from '../http/api';
import { pingLimit } from './limit';
import { DELETE_OLD_PINGS, deleteOldPings } from './retention';
import { takePing } from './take-ping';

export function serveTracking(api: Api): void {
  const { services } = api;
  const allows = pingLimit(services.clock);

  async function answer({ id, sessionHash }: Caller, ping: Ping): Promise<PingAnswer> {
    return { outcome: allows(sessionHash) ? await takePing(services, id, ping) : 'too_often' };
  }

  async function answerMessage(caller: Caller, message: unknown): Promise<PingAnswer> {
    const { data: ping, error: mistakes } = pingInput.safeParse(message);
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

  services.sockets.on('connection', (socket) => {
    socket.on('ping', async (...sent) => {
      const given = await answerMessage(socket.data, sent[0]);
      const acknowledge = sent.at(-1);
      if (typeof acknowledge === 'function') acknowledge(given);
    });
  });
  api.answer(trackingRoutes.ping, (_, { caller, body }) => answer(caller, body));
  api.repeat(DELETE_OLD_PINGS, deleteOldPings);
}
