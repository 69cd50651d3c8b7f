import { networkInterfaces } from 'node:os';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';
import { runProgram, stopOnSignal } from '@frostlane/server';
import { startDevServer } from './dev-server';
import { startBundler } from './expo';
import { STAFF_LOGIN, TEST_LOGINS } from './sample/logins';

const PHONE_PROJECT = fileURLToPath(new URL('../../phone', import.meta.url));

const networkAddresses = (): string[] =>
  Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);

await runProgram(async () => {
  const { localhost } = parseArgs({ options: { localhost: { type: 'boolean' } } }).values;
  const { server, mailbox, port } = await startDevServer(localhost ? '127.0.0.1' : '0.0.0.0');
  mailbox.onLetter = ({ to, text }) => console.log(`To ${to}: ${text.trim()}`);
  stopOnSignal(() => server.close());

  const bundlerPort = String(port + 4);
  const args = ['--dev-client', localhost ? '--localhost' : '--lan', '--port', bundlerPort];
  startBundler(PHONE_PROJECT, args, { EXPO_PUBLIC_DEV_SERVER_PORT: String(port) }, 'inherit');

  const urls = (localhost ? ['localhost'] : networkAddresses()).map(
    (host) => `http://${host}:${bundlerPort}`,
  );
  const logins = Object.values(TEST_LOGINS).map(({ email }) => email);
  console.log(`In the development build, open ${urls.join(' or ')}`);
  console.log(`Sign in with any address, or as ${logins.join(', ')}. Codes are printed here.`);
  console.log(`The back office is at http://localhost:${port}, for ${STAFF_LOGIN}.`);
});
