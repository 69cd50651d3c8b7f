import { recordRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { deliveryRecord } from './record';

export function serveRecord(api: Api): void {
  api.answer(recordRoutes.get, (context, { caller, params }) => deliveryRecord(context, params.id, caller));
}
