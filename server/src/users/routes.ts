import { userRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { saveProfile } from './profile';
import { viewUser } from './users';

export function serveUsers(api: Api): void {
  api.answer(userRoutes.me, (context, { caller }) => viewUser(context, caller.id));

  api.write(userRoutes.saveProfile, async (work, { caller, body }) => {
    await saveProfile(work, caller.id, body);
    return viewUser(work, caller.id);
  });
}
