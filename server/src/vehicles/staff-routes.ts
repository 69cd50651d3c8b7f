import { staffTariffRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { listTariffs, readTerms } from './tariffs';

export function serveStaffTariffs(api: Api): void {
  api.answer(staffTariffRoutes.get, async (context) => ({
    types: await listTariffs(context),
    terms: await readTerms(context),
  }));

  api.act(staffTariffRoutes.saveType, ({ db }, { params, body }) =>
    db.updateTable('vehicleTariffs').set(body).where('vehicleType', '=', params.vehicleType).execute(),
  );
  api.act(staffTariffRoutes.saveTerms, ({ db }, { body }) => db.updateTable('terms').set(body).execute());
}
