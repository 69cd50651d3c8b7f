import { STAFF_ROLES, staffMemberRoutes } from '@frostlane/core';
import { sql } from 'kysely';
import { endAllSessions } from '../auth/sessions';
import type { Api } from '../http/api';
import { conflict, invalid, notFound } from '../http/problems';
import type { Context, Work } from '../services';
import { toPerson } from './people';
import { addStaff, type StaffRole } from './staff';

const selectMembers = ({ db }: Context) =>
  db
    .selectFrom('users')
    .selectAll()
    .where('role', 'in', STAFF_ROLES)
    .where('deletionRequestedAt', 'is', null);

/** Changes take turns, so two administrators who remove each other at once can't both succeed. */
async function keepingAnAdmin<Result>(work: Work, change: () => Promise<Result>): Promise<Result> {
  await sql`select pg_advisory_xact_lock(hashtext('staff members'))`.execute(work.db);
  const result = await change();
  await selectMembers(work)
    .where('role', '=', 'admin')
    .executeTakeFirstOrThrow(() =>
      conflict('last_admin', 'This is the last administrator. Add another first'),
    );
  return result;
}

async function addMember(work: Work, email: string, role: StaffRole): Promise<{ id: string }> {
  if (await selectMembers(work).where('authSubject', '=', email).executeTakeFirst())
    throw invalid('email', 'They are on the staff already. Use Change role in the list');
  const added = await addStaff(work, email, role);
  if (!added) throw invalid('email', 'A customer or a driver uses this address. Staff need one of their own');
  return added;
}

async function changeMember(
  work: Work,
  id: string,
  change: { role: StaffRole } | { deletionRequestedAt: Date },
): Promise<void> {
  await selectMembers(work)
    .where('id', '=', id)
    .executeTakeFirstOrThrow(() => notFound('member of staff'));
  await work.db.updateTable('users').set(change).where('id', '=', id).execute();
}

/** The row stays, so that the log still says who acted. It no longer owns its address. */
async function removeMember(work: Work, id: string): Promise<void> {
  await changeMember(work, id, { deletionRequestedAt: work.now });
  await endAllSessions(work, id);
}

export function serveStaffMembers(api: Api): void {
  api.answer(staffMemberRoutes.list, async (context) => {
    const members = await selectMembers(context).orderBy('authSubject').execute();
    return { items: members.map(toPerson), next: null };
  });

  api.write(staffMemberRoutes.add, (work, { body: { email, role } }) =>
    keepingAnAdmin(work, () => addMember(work, email, role)),
  );

  api.act(staffMemberRoutes.setRole, (work, { params, body }) =>
    keepingAnAdmin(work, () => changeMember(work, params.id, body)),
  );

  api.act(staffMemberRoutes.remove, (work, { params }) =>
    keepingAnAdmin(work, () => removeMember(work, params.id)),
  );
}
