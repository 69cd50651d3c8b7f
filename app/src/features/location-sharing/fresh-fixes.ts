import { judgeFix, SECOND, type Trail } from '@frostlane/core';
import type { OwnPosition } from '../../services/locator';

/** Fixes that trail the phone's clock by the same time for this long are live. A cached one falls behind. */
const STEADY_FOR_MS = 5 * SECOND;
const STEADY_WITHIN_MS = SECOND;

/** Android may stamp fixes with the satellites' time, which a wrongly set phone takes for their age. */
function receiverClock(): (at: number, now: number) => number {
  let offset = 0;
  let run: { lag: number; since: number } | undefined;
  return (at, now) => {
    const lag = now - at;
    if (!run || Math.abs(lag - run.lag) > STEADY_WITHIN_MS) run = { lag, since: now };
    if (now - run.since >= STEADY_FOR_MS) offset = run.lag;
    return Math.min(at + offset, now);
  };
}

/** A sieve for one stream of fixes. It drops what the server would, and puts the rest on the phone's clock. */
export function freshFixes(): (fix: OwnPosition) => OwnPosition | undefined {
  const onPhoneClock = receiverClock();
  let trail: Trail = {};
  return (fix) => {
    const now = new Date();
    const at = onPhoneClock(fix.at, now.getTime());
    const clockWentBack = trail.trusted && trail.trusted.fix.at > now.getTime();
    const verdict = judgeFix(clockWentBack ? {} : trail, { ...fix, at, phoneAt: at }, now);
    trail = verdict.trail;
    return verdict.fault ? undefined : { ...fix, at };
  };
}
