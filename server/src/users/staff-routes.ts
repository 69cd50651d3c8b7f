import { staffDriverRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { notify } from '../notifications/notify';
import { announce } from '../realtime/announce';
import { limitsOfType } from '../vehicles/tariffs';
import { lockDriver, viewUser } from './users';

export function serveStaffDrivers(api: Api): void {
  api.write(staffDriverRoutes.approve, async (work, { params: { id }, body }) => {
    const { vehicleType, approved } = await lockDriver(work, id);
    await work.db
      .updateTable('vehicles')
      .set({ ...(await limitsOfType(work, vehicleType)), ...body, approved: true })
      .where('driverId', '=', id)
      .execute();
    if (!approved) {
      await notify(work, [id], {
        kind: 'account',
        title: 'Your vehicle is approved',
        body: 'Go online to see jobs.',
      });
    }
    announce(work, [id], 'changed', { record: 'me' });
    return viewUser(work, id);
  });
}
