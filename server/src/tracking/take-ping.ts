import { judgeFix, MINUTE, type Ping, type PingOutcome, toFix } from '@frostlane/core';
import type { Services } from '../services';
import { toIsoTime } from './iso-time';
import { replaceLeg } from './legs';
import { advance } from './progress';

export async function takePing(services: Services, driverId: string, ping: Ping): Promise<PingOutcome> {
  const { fleet, geo, clock } = services;
  const { orderId, lat, lng, heading } = ping;
  const now = clock.now();
  const job = await fleet.jobs.find(orderId);
  if (job?.driverId !== driverId) return 'job_over';

  const last = fleet.lastSighting(orderId, driverId);
  const fix = toFix(ping, now);
  const { fault, trail } = judgeFix(last?.trail ?? job.trail, fix, now);
  if (fault) {
    (last ?? job).trail = trail;
    return fault;
  }

  const { leftMin, newLeg } = advance(geo, job, ping, last?.routedFrom);
  const at = toIsoTime(fix.at);
  const arrivesAt = leftMin === undefined ? null : toIsoTime(fix.at + leftMin * MINUTE);
  fleet.report({
    position: { orderId, lat, lng, heading, at, arrivesAt },
    customerId: job.customerId,
    driverId,
    trail,
    routedFrom: newLeg ? { lat, lng } : last?.routedFrom,
  });
  if (newLeg) await replaceLeg(services, job, newLeg);
  return 'taken';
}
