import { staffOrderRoutes } from '@frostlane/core';
import { assignDriver, listFittingDrivers } from '../dispatch/assign';
import { finishDelivery } from '../dispatch/delivery';
import type { Api } from '../http/api';
import { markInvoicePaid, refundOrder } from '../payments/staff-actions';
import { closeAlert } from '../temperature/open-alerts';
import { ordersCsv } from './csv';
import { lockOrder } from './lock';
import { moveOrder } from './move';
import { listAllOrders } from './staff-list';
import { viewOrderAsStaff } from './staff-view';
import { trackOf } from './track';

export function serveStaffOrders(api: Api): void {
  const routes = staffOrderRoutes;
  api.answer(routes.list, (context, { caller, query }) => listAllOrders(context, query, caller));
  api.download(routes.csv, (context, { query }) => ordersCsv(context, query));
  api.answer(routes.get, (context, { caller, params }) => viewOrderAsStaff(context, params.id, caller));
  api.answer(routes.track, async (context, { params }) => ({ lines: await trackOf(context, params.id) }));
  api.answer(routes.fittingDrivers, async (context, { params }) => ({
    items: await listFittingDrivers(context, params.id),
    next: null,
  }));

  api.act(routes.assign, (work, { caller, params, body }) =>
    assignDriver(work, params.id, body.driverId, caller),
  );
  api.act(routes.cancel, async (work, { caller, params, body }) =>
    moveOrder(work, await lockOrder(work, params.id), { to: 'cancelled', by: caller, note: body.reason }),
  );
  api.act(routes.finish, (work, { caller, params, body }) => finishDelivery(work, params.id, caller, body));
  api.act(routes.refund, async (work, { params, body }) =>
    refundOrder(work, await lockOrder(work, params.id), body.reason),
  );
  api.act(routes.markPaid, async (work, { params }) =>
    markInvoicePaid(work, await lockOrder(work, params.id)),
  );
  api.act(routes.handleAlert, async (work, { params }) => closeAlert(work, await lockOrder(work, params.id)));
}
