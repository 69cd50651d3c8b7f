import { type Party, type Person, phoneField } from '@frostlane/core';
import { type Expression, type RawBuilder, type Selectable, sql, type SqlBool } from 'kysely';
import { hasEachWord } from '../db/search';
import { erasureTime } from '../deletion/erasure-time';
import { notFound } from '../http/problems';
import type { Context } from '../services';
import type { UserTables } from './tables';

/** The user whose id is in that column. Staff have no profile, and go by their address. */
export const partyColumn = (idColumn: string): RawBuilder<Party | null> => sql`(
  select json_build_object(
    'id', party.id, 'role', party.role, 'businessName', party.business_name,
    'name', coalesce(nullif(party.name, ''), party.auth_subject, '')
  ) from users as party where party.id = ${sql.ref(idColumn)}
)`;

/** Spelt as its index is. */
const searchText = sql<string>`fold_text(
  users.name || ' ' || coalesce(users.business_name, '') || ' ' || coalesce(users.auth_subject, '') || ' ' || users.phone
)`;

/** A condition on `users`: the text is their phone number, or each word is in their names or address. */
export function matchesPerson(typed: string): Expression<SqlBool> {
  return hasEachWord(searchText, phoneField.safeParse(typed).data ?? typed);
}

export function toPerson(user: Selectable<UserTables['users']>): Person {
  const { id, role, name, businessName, businessType, authSubject, phone, deletionRequestedAt } = user;
  return {
    ...{ id, role, name, businessName, businessType, authSubject, phone },
    createdAt: user.createdAt.toISOString(),
    deletionRequestedAt: deletionRequestedAt?.toISOString() ?? null,
    erasesAt: deletionRequestedAt && !user.erasedAt ? erasureTime(deletionRequestedAt).toISOString() : null,
  };
}

export async function viewPerson({ db }: Context, id: string): Promise<Person> {
  const user = db.selectFrom('users').selectAll().where('id', '=', id);
  return toPerson(await user.executeTakeFirstOrThrow(() => notFound('user')));
}
