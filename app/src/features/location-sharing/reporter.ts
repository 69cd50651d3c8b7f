import { PING_INTERVAL_MS, type PingOutcome } from '@frostlane/core';
import type { Device } from '../../services/device';
import type { OwnPosition } from '../../services/locator';
import type { AppSocket } from '../../services/socket';
import { freshFixes } from './fresh-fixes';
import { onePerDevice } from './one-per-device';
import { rhythm } from './rhythm';
import { sendPing } from './send-ping';

/** All that the task knows when it runs with no screen: the id of the job that is shared. */
const SHARED_JOB = 'shared-job';

interface OpenApp {
  socket: AppSocket;
  onOutcome(outcome: PingOutcome): void;
}

/** Turns the phone's fixes into pings. It lives as long as the process, with or without a React tree. */
export interface Reporter {
  openApp?: OpenApp;
  start(orderId: string): Promise<void>;
  stop(): Promise<void>;
}

function createReporter(device: Device): Reporter {
  const { location, storage } = device;
  const sift = freshFixes();
  let isDue = rhythm(PING_INTERVAL_MS);
  let steps: Promise<unknown> = Promise.resolve();

  /** A fix must not overtake a job's stop, nor that stop the next job's start. */
  function inTurn<Result>(step: () => Promise<Result>): Promise<Result> {
    const done = steps.then(step);
    steps = Promise.allSettled([done]);
    return done;
  }

  async function start(orderId: string): Promise<void> {
    await storage.setItem(SHARED_JOB, orderId);
    await location.startBackground();
  }

  async function stop(): Promise<void> {
    await Promise.all([storage.removeItem(SHARED_JOB), location.stopBackground()]);
    isDue = rhythm(PING_INTERVAL_MS);
  }

  function report(orderId: string, { at, ...place }: OwnPosition): Promise<PingOutcome> {
    const times = { at: new Date(at).toISOString(), sentAt: new Date().toISOString() };
    return sendPing(device, reporter.openApp?.socket, { orderId, ...place, ...times });
  }

  location.onBackgroundFix(async (fix) => {
    const fresh = sift(fix);
    if (!fresh || !isDue()) return;
    const orderId = await inTurn(() => storage.getItem(SHARED_JOB));
    const outcome = orderId ? await report(orderId, fresh) : 'job_over';
    await inTurn(async () => {
      if ((await storage.getItem(SHARED_JOB)) !== orderId) return;
      if (outcome === 'job_over') await stop();
      if (orderId) reporter.openApp?.onOutcome(outcome);
    });
  });

  const reporter: Reporter = { start: (orderId) => inTurn(() => start(orderId)), stop: () => inTurn(stop) };
  return reporter;
}

/** Whoever builds a `Device` calls this, so that the task exists before any screen. */
export const reportFixes = onePerDevice(createReporter);
