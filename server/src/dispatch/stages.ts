import { type StageReport, STAGES } from '@frostlane/core';
import { moveOrder } from '../orders/move';
import type { Work } from '../services';
import { deliver } from './delivery';
import { type HeldJob, timeOfReport } from './held-job';
import { keepLateReport } from './late-reports';

export async function reportStage(work: Work, job: HeldJob, report: StageReport): Promise<void> {
  const { order, driver } = job;
  const at = await timeOfReport(work, job, report);
  if (job.lost || order.finishedAt) return keepLateReport(work, job, report, at);

  const reached = STAGES.findIndex((stage) => stage === order.status);
  if (STAGES.indexOf(report.status) <= reached) return;

  if (report.status === 'delivered') await deliver(work, order, report, { by: driver, at });
  else await moveOrder(work, order, { to: report.status, by: driver, at });
}
