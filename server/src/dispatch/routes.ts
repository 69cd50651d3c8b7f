import { dispatchRoutes, earningsRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { lockOwnOrder } from '../orders/lock';
import { moveOrder } from '../orders/move';
import { viewOrder } from '../orders/view';
import { requireRoomForTicket } from '../support/tickets';
import { addReading } from '../temperature/readings';
import { viewUser } from '../users/users';
import { acceptOffer, declineOffer } from './accept';
import { setOnline } from './availability';
import { earningsOf, pastJobsOf } from './earnings';
import { lockHeldJob } from './held-job';
import * as jobs from './jobs';
import { endOffer, listOffers, notifyOfOffer } from './offers';
import { fromQueue } from './queued';
import { reportStage } from './stages';
import { reviewStanding, warnOfLicence } from './standing';
import { handBack, reportProblem } from './trouble';
import { releaseUnstarted, remindOfJob, startJob } from './upcoming';

function serveOffers(api: Api): void {
  api.answer(dispatchRoutes.offers, (context, { caller, query }) => listOffers(context, caller, query));

  api.write(dispatchRoutes.accept, async (work, { caller, params: { id } }) => {
    await acceptOffer(work, id, caller);
    return viewOrder(work, id, caller);
  });

  api.write(dispatchRoutes.decline, async (work, { caller, params: { id } }) => {
    await declineOffer(work, id, caller);
    return {};
  });

  api.write(dispatchRoutes.retry, async (work, { caller, params: { id } }) => {
    await moveOrder(work, await lockOwnOrder(work, id, caller), { to: 'requested', by: caller });
    return viewOrder(work, id, caller);
  });

  api.job(jobs.NOTIFY_OF_OFFER, notifyOfOffer);
  api.job(jobs.END_OFFER, endOffer);
}

function serveHeldJobs(api: Api): void {
  api.write(dispatchRoutes.start, async (work, { caller, params: { id } }) => {
    await startJob(work, id, caller);
    return viewOrder(work, id, caller);
  });

  api.answer(dispatchRoutes.stage, fromQueue(reportStage));
  api.answer(dispatchRoutes.addReading, fromQueue(addReading));

  api.write(dispatchRoutes.handBack, async (work, { caller, params, body }) => {
    await handBack(work, await lockHeldJob(work, params.id, caller), body.reason);
    return {};
  });

  api.write(dispatchRoutes.reportProblem, async (work, { caller, params, body }) => {
    await requireRoomForTicket(work, caller.id);
    return reportProblem(work, await lockHeldJob(work, params.id, caller), body.message);
  });

  api.job(jobs.REMIND_OF_JOB, remindOfJob);
  api.job(jobs.RELEASE_UNSTARTED, releaseUnstarted);
}

function serveDriver(api: Api): void {
  api.write(dispatchRoutes.setOnline, async (work, { caller, body }) => {
    await setOnline(work, caller.id, body.online);
    return viewUser(work, caller.id);
  });

  api.answer(earningsRoutes.totals, (context, { caller, query }) => earningsOf(context, caller.id, query));
  api.answer(earningsRoutes.jobs, (context, { caller, query }) =>
    pastJobsOf(context, caller.id, query, caller),
  );

  api.job(jobs.WARN_OF_LICENCE, warnOfLicence);
  api.job(jobs.REVIEW_STANDING, reviewStanding);
}

export function serveDispatch(api: Api): void {
  serveOffers(api);
  serveHeldJobs(api);
  serveDriver(api);
}
