import { type Approval, staffDriverRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { conflict } from '../http/problems';
import { notify } from '../notifications/notify';
import { announce } from '../realtime/announce';
import type { Work } from '../services';
import { lockDriver, viewUser } from '../users/users';
import { limitsOfType } from '../vehicles/tariffs';
import { earningsOf, pastJobsOf } from './earnings';
import { listDrivers, viewDriver } from './roster';
import { enforceStanding, watchLicence } from './standing';

function announceDriver(work: Work, id: string): void {
  for (const record of ['me', 'offers'] as const) announce(work, [id], 'changed', { record });
}

const tellDriver = (work: Work, id: string, title: string, body = 'Go online to see jobs.'): Promise<void> =>
  notify(work, [id], { kind: 'account', title, body });

async function approveVehicle(work: Work, id: string, approval: Approval): Promise<void> {
  const driver = await lockDriver(work, id);
  const { plate = driver.plate, vehicleType = driver.vehicleType, ...limits } = approval;
  if (plate !== driver.plate || vehicleType !== driver.vehicleType) {
    throw conflict('vehicle_changed', 'The driver has just changed their vehicle. Check the new one first');
  }
  await work.db
    .updateTable('vehicles')
    .set({ ...(await limitsOfType(work, vehicleType)), ...limits, approved: true })
    .where('driverId', '=', id)
    .execute();
  if (!driver.approved) await tellDriver(work, id, 'Your vehicle is approved');
  announceDriver(work, id);
}

/** Resolves to whether the driver was suspended before the change. */
async function changeDriver(
  work: Work,
  id: string,
  change: { suspended: boolean } | { licenceExpiry: string },
): Promise<{ wasSuspended: boolean }> {
  const { suspended } = await lockDriver(work, id);
  await work.db.updateTable('drivers').set(change).where('userId', '=', id).execute();
  announceDriver(work, id);
  return { wasSuspended: suspended };
}

export function serveStaffDrivers(api: Api): void {
  const routes = staffDriverRoutes;
  api.answer(routes.list, (context, { query }) => listDrivers(context, query));
  api.answer(routes.get, (context, { params }) => viewDriver(context, params.id));
  api.answer(routes.earnings, (context, { params, query }) => earningsOf(context, params.id, query));
  api.answer(routes.jobs, (context, { caller, params, query }) =>
    pastJobsOf(context, params.id, query, caller),
  );

  api.write(routes.approve, async (work, { params: { id }, body }) => {
    await approveVehicle(work, id, body);
    return viewUser(work, id);
  });

  api.act(routes.suspend, async (work, { caller, params: { id }, body }) => {
    const { wasSuspended } = await changeDriver(work, id, { suspended: true });
    if (!wasSuspended) await tellDriver(work, id, 'Your account is suspended', body.reason);
    await enforceStanding(work, id, caller);
  });

  api.act(routes.reinstate, async (work, { params: { id } }) => {
    const { wasSuspended } = await changeDriver(work, id, { suspended: false });
    if (wasSuspended) await tellDriver(work, id, 'Your suspension has ended');
  });

  api.act(routes.setLicence, async (work, { params: { id }, body }) => {
    await changeDriver(work, id, body);
    await watchLicence(work, id);
  });
}
