import { setTimeout as pause } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { runProgram, stopOnSignal } from '@frostlane/server';
import { openDesk } from './desk/desk';
import { explainBusyPort, startDevServer } from './dev-server';
import { startBundler } from './expo';

const BROWSER_PROJECT = fileURLToPath(new URL('../../browser', import.meta.url));

/** Waits for the page and builds its script, so that the address works at once when it is printed. */
async function warmUp(url: string): Promise<void> {
  let page: Response | undefined;
  while (!(page = await fetch(url).catch(() => undefined))) await pause(250);
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? '';
  await (await fetch(new URL(script, url))).arrayBuffer();
}

await runProgram(async () => {
  const { server, mailbox, port } = await startDevServer();
  const desk = await openDesk(server, mailbox, port + 1).catch(explainBusyPort);

  console.log('Building the app. The first time takes about a minute.');
  const pagePort = String(port + 4);
  startBundler(BROWSER_PROJECT, ['--localhost', '--port', pagePort], { EXPO_PUBLIC_DESK_URL: desk.url });
  stopOnSignal(async () => void (await Promise.all([desk.close(), server.close()])));

  await warmUp(`http://localhost:${pagePort}`);
  console.log(
    `\nFrostlane is running. Open http://localhost:${pagePort}\nCtrl-C stops it, and the data is kept.`,
  );
});
