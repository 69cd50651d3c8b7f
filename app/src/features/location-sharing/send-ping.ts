import {
  type PingAnswer,
  pingAnswerSchema,
  type PingInput,
  type PingOutcome,
  SECOND,
  toRequest,
  trackingRoutes,
} from '@frostlane/core';
import type { Device } from '../../services/device';
import { createHttp } from '../../services/http';
import type { AppSocket } from '../../services/socket';

/** Both tries end before the next ping is due. */
const TIMEOUT_MS = 4.5 * SECOND;

async function overSocket(socket: AppSocket, ping: PingInput): Promise<PingOutcome> {
  // Unless it is volatile, Socket.IO keeps a message for the next connection.
  const answer: PingAnswer = await socket.volatile.timeout(TIMEOUT_MS).emitWithAck('ping', ping);
  return answer.outcome;
}

async function overHttp({ apiUrl, tokenStore }: Device, ping: PingInput): Promise<PingOutcome> {
  const token = await tokenStore.read();
  if (!token) return 'job_over';
  const request = { ...toRequest(trackingRoutes.ping, ping), timeoutMs: TIMEOUT_MS };
  const { data, error } = await createHttp(apiUrl, token)(request);
  if (error?.status === 401 || error?.status === 403) return 'job_over';
  return pingAnswerSchema.safeParse(data).data?.outcome ?? 'unavailable';
}

/** Sends a ping now or never. A socket that looks open may be dead, so HTTP gets the second try. */
export function sendPing(
  device: Device,
  socket: AppSocket | undefined,
  ping: PingInput,
): Promise<PingOutcome> {
  // A token that can't be read means a locked phone, which signs nobody out.
  const byHttp = (): Promise<PingOutcome> => overHttp(device, ping).catch(() => 'unavailable');
  return socket?.connected ? overSocket(socket, ping).catch(byHttp) : byHttp();
}
