import { clockErrorMs, HOUR } from '../time';
import { STALE_AFTER_MS } from './freshness';
import { type LatLng, metresBetween } from './geometry';

export const FIX_FAULTS = ['no_fix', 'too_old', 'not_newer', 'jump'] as const;
type FixFault = (typeof FIX_FAULTS)[number];

const MAX_SPEED_KMH = 250;
/** How far apart two fixes of a parked vehicle can lie. */
const GPS_SCATTER_M = 30;
/** This many fixes that agree with each other outweigh any that came before. */
const CONVINCING_RUN = 3;

interface Fix extends LatLng {
  /** When it was taken, in milliseconds on the server's clock. */
  at: number;
  /** The same on the phone's clock, which orders its fixes however wrong it is. */
  phoneAt: number;
}

/** The newest of some fixes that follow from each other, and their number. */
interface Run {
  fix: Fix;
  length: number;
}

/** What is remembered of one vehicle from fix to fix. It starts as `{}`. */
export interface Trail {
  trusted?: Run;
  doubted?: Run;
}

export function toFix(ping: LatLng & { at: string; sentAt?: string | null }, now: Date): Fix {
  const phoneAt = Date.parse(ping.at);
  const at = Math.min(phoneAt + clockErrorMs(ping.sentAt, now), now.getTime());
  return { lat: ping.lat, lng: ping.lng, at, phoneAt };
}

/** A receiver with no fix reports 0,0. */
const isNullIsland = ({ lat, lng }: Fix): boolean => Math.abs(lat) < 0.001 && Math.abs(lng) < 0.001;

const isTooOld = (fix: Fix, now: Date): boolean => now.getTime() - fix.at > STALE_AFTER_MS;

const isJump = (from: Fix, to: Fix): boolean =>
  metresBetween(from, to) > Math.max(GPS_SCATTER_M, (MAX_SPEED_KMH * 1000 * (to.at - from.at)) / HOUR);

function conflictWith(run: Run | undefined, fix: Fix): FixFault | undefined {
  if (!run) return undefined;
  if (fix.phoneAt <= run.fix.phoneAt) return 'not_newer';
  return isJump(run.fix, fix) ? 'jump' : undefined;
}

const extend = (run: Run | undefined, fix: Fix): Run => ({ fix, length: (run?.length ?? 0) + 1 });

/** Says what is wrong with a fix, if anything, and gives the trail to judge the next one by. */
export function judgeFix(trail: Trail, fix: Fix, now: Date): { fault?: FixFault; trail: Trail } {
  const { trusted } = trail;
  if (isNullIsland(fix)) return { fault: 'no_fix', trail };
  if (isTooOld(fix, now)) return { fault: 'too_old', trail };
  if (trusted && fix.at <= trusted.fix.at) return { fault: 'not_newer', trail };

  const fault = conflictWith(trusted, fix);
  if (!trusted || !fault) return { trail: { trusted: extend(trusted, fix) } };

  // The trusted fix may itself be the wild one, or the phone's clock may have been set back.
  const doubted = extend(conflictWith(trail.doubted, fix) ? undefined : trail.doubted, fix);
  const outweighs = doubted.length > trusted.length || doubted.length >= CONVINCING_RUN;
  return outweighs ? { trail: { trusted: doubted } } : { fault, trail: { trusted, doubted } };
}
