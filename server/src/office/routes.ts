import type { Api } from '../http/api';
import { serveStaffCustomers } from '../payments/staff-routes';
import { serveStaffTickets } from '../support/staff-routes';
import { serveStaffDrivers } from '../users/staff-routes';

export function serveOffice(api: Api): void {
  serveStaffCustomers(api);
  serveStaffDrivers(api);
  serveStaffTickets(api);
}
