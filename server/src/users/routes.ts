import { type User, userRoutes } from '@frostlane/core';
import type { Api } from '../http/api';
import { announce } from '../realtime/announce';
import type { Work } from '../services';
import { savePreferences } from './preferences';
import { saveProfile } from './profile';
import { viewUser } from './users';

function announceUser(work: Work, id: string): Promise<User> {
  announce(work, [id], 'changed', { record: 'me' });
  return viewUser(work, id);
}

export function serveUsers(api: Api): void {
  api.answer(userRoutes.me, (context, { caller }) => viewUser(context, caller.id));

  api.write(userRoutes.saveProfile, async (work, { caller, body }) => {
    await saveProfile(work, caller.id, body);
    return announceUser(work, caller.id);
  });

  api.write(userRoutes.savePreferences, async (work, { caller, body }) => {
    await savePreferences(work, caller.id, body);
    return announceUser(work, caller.id);
  });
}
