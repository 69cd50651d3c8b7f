import { dispatchRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { viewOrder } from '../orders/view';
import { viewUser } from '../users/users';
import { acceptOffer, declineOffer } from './accept';
import { setOnline } from './availability';
import { listOffers } from './offers';
import { reportStage } from './stages';

export function serveDispatch(api: Api): void {
  api.answer(dispatchRoutes.offers, (context, { caller, query }) => listOffers(context, caller, query));

  api.write(dispatchRoutes.setOnline, async (work, { caller, body }) => {
    await setOnline(work, caller.id, body.online);
    return viewUser(work, caller.id);
  });

  api.write(dispatchRoutes.accept, async (work, { caller, params: { id } }) => {
    await acceptOffer(work, id, caller);
    return viewOrder(work, id, caller);
  });

  api.write(dispatchRoutes.decline, async (work, { caller, params: { id } }) => {
    await declineOffer(work, id, caller);
    return {};
  });

  api.write(dispatchRoutes.stage, async (work, { caller, params: { id }, body }) => {
    await reportStage(work, id, caller, body);
    return viewOrder(work, id, caller);
  });
}
