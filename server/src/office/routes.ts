import { staffBoardRoutes, staffMemberRoutes } from '@frostlane/core';
import { serveStaffDrivers } from '../dispatch/staff-routes';
import type { Api } from '../http/api';
import { serveStaffOrders } from '../orders/staff-routes';
import { serveStaffCustomers } from '../payments/staff-routes';
import { serveStaffTickets } from '../support/staff-routes';
import { serveStaffMembers } from '../users/staff-routes';
import { serveStaffTariffs } from '../vehicles/staff-routes';
import { countBadges, viewBoard } from './board';
import { listActions } from './log';
import { serveOfficePages } from './pages';

export function serveOffice(api: Api): void {
  api.answer(staffBoardRoutes.get, viewBoard);
  api.answer(staffBoardRoutes.badges, countBadges);
  api.answer(staffMemberRoutes.log, (context, { query }) => listActions(context, query));

  serveOfficePages(api);
  serveStaffCustomers(api);
  serveStaffDrivers(api);
  serveStaffMembers(api);
  serveStaffOrders(api);
  serveStaffTariffs(api);
  serveStaffTickets(api);
}
