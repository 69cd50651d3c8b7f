import type { Api } from '../http/api';
import { emitHere } from './announce';
import { catchUp } from './catch-up';

export function serveRealtime({ app, services }: Api): void {
  const { peers, sockets, log } = services;
  peers.heard.on('announcement', (announcement) => emitHere(sockets, announcement));

  let catchingUp: AbortController | undefined;
  peers.heard.on('back', () => {
    const { signal } = (catchingUp = new AbortController());
    catchUp(services, signal).catch(
      (error) => signal.aborted || log.warn({ err: error }, 'Catching up failed'),
    );
  });
  peers.heard.on('lost', () => catchingUp?.abort());
  app.addHook('onClose', async () => catchingUp?.abort());
}
