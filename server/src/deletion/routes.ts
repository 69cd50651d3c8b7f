import { deletionRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { ERASE_ACCOUNT, eraseAccount } from './erase';
import { looseEndsOf } from './loose-ends';
import { requestDeletion } from './request';

export function serveDeletion(api: Api): void {
  api.answer(deletionRoutes.looseEnds, (context, { caller }) => looseEndsOf(context, caller.id));

  api.write(deletionRoutes.request, async (work, { caller }) => {
    await requestDeletion(work, caller.id);
    return { deletionRequestedAt: work.now.toISOString() };
  });

  api.job(ERASE_ACCOUNT, eraseAccount);
}
