import { once } from 'node:events';
import { type AddressInfo, connect, createServer, type Socket } from 'node:net';

/**
 * - `cut`: connections drop and new ones are refused, as with no signal.
 * - `dead`: connections stay open and carry nothing, as on Wi-Fi with no internet.
 * - `deaf`: requests reach the server and its answers are lost.
 */
export type LinkState = 'up' | 'cut' | 'dead' | 'deaf';

/** One phone's connection to the server, or the server's to its database. */
export interface Link {
  url: string;
  state(): LinkState;
  set(state: LinkState): void;
  close(): void;
}

export async function openLink(serverUrl: string, port: number = 0): Promise<Link> {
  const target = new URL(serverUrl);
  const sockets = new Set<Socket>();
  let state: LinkState = 'up';

  function carry(from: Socket, to: Socket, passes: () => boolean): void {
    sockets.add(from);
    from.on('data', (chunk) => passes() && to.write(chunk));
    from.on('error', () => from.destroy());
    from.on('close', () => {
      sockets.delete(from);
      if (passes()) to.end();
    });
  }

  function set(next: LinkState): void {
    const lostBytes = state === 'dead' || state === 'deaf';
    if (next === 'cut' || lostBytes) sockets.forEach((socket) => socket.destroy());
    state = next;
  }

  const listener = createServer({ noDelay: true }, (phone) => {
    if (state === 'cut') return void phone.resetAndDestroy();
    const server = connect({ port: Number(target.port), host: target.hostname, noDelay: true });
    carry(phone, server, () => state !== 'dead');
    carry(server, phone, () => state === 'up');
  }).listen(port, '127.0.0.1');
  await once(listener, 'listening');

  return {
    url: `http://127.0.0.1:${(listener.address() as AddressInfo).port}`,
    state: () => state,
    set,
    close() {
      set('cut');
      listener.close();
    },
  };
}

/** A link whose `url` is a database address like the one given. */
export async function openDatabaseLink(databaseUrl: string): Promise<Link> {
  const address = new URL(databaseUrl);
  address.port ||= '5432';
  const link = await openLink(address.href);
  address.host = new URL(link.url).host;
  return { ...link, url: address.href };
}
