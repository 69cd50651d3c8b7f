import { serveAuth } from './auth/routes';
import { serveDeletion } from './deletion/routes';
import { serveDispatch } from './dispatch/routes';
import { serveGeo } from './geo/routes';
import type { Api } from './http/api';
import { serveNotifications } from './notifications/routes';
import { serveOffice } from './office/routes';
import { serveOperator } from './operator/routes';
import { serveOrders } from './orders/routes';
import { servePayments } from './payments/routes';
import { servePlaces } from './places/routes';
import { serveRecord } from './record/routes';
import { serveRealtime } from './realtime/routes';
import { serveSupport } from './support/routes';
import { serveTracking } from './tracking/routes';
import { serveUsers } from './users/routes';
import { serveVehicles } from './vehicles/routes';

export const subjects: ((api: Api) => void)[] = [
  serveAuth,
  serveDeletion,
  serveDispatch,
  serveGeo,
  serveNotifications,
  serveOffice,
  serveOperator,
  serveOrders,
  servePayments,
  servePlaces,
  serveRecord,
  serveRealtime,
  serveSupport,
  serveTracking,
  serveUsers,
  serveVehicles,
];
