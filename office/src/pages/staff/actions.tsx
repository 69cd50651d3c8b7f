import { type Person, staffMemberRoutes } from '@frostlane/core';
import { mdiPlus } from '@mdi/js';
import type { ReactNode } from 'react';
import { Action } from '../../components/Action';
import { Choice, Field } from '../../components/form';
import { ROLE_WORDS } from '../../components/people';

const ROLES = [
  { value: 'staff', label: ROLE_WORDS.staff, hint: 'Orders, drivers, customers, money and tickets' },
  { value: 'admin', label: ROLE_WORDS.admin, hint: 'All of that, and tariffs and staff' },
];

export function AddMember(): ReactNode {
  return (
    <Action
      route={staffMemberRoutes.add}
      start={{ role: 'staff' }}
      tone="primary"
      icon={mdiPlus}
      label="Add staff"
      title="Add a member of staff"
      effect="Send them this site’s address. They sign in with a code that comes by e-mail."
      confirm="Add"
      done="They can sign in now"
    >
      <Field name="email" label="Work e-mail" inputMode="email" />
      <Choice name="role" label="Role" options={ROLES} />
    </Action>
  );
}

export function MemberActions({ member: { id, authSubject, role } }: { member: Person }): ReactNode {
  return (
    <div className="flex justify-end gap-2">
      <Action
        route={staffMemberRoutes.setRole}
        start={{ id, role: role === 'admin' ? role : 'staff' }}
        tone="quiet"
        label="Change role"
        title="Change the role"
        effect={`This holds at once for ${authSubject}.`}
        confirm="Save"
        done="The role was changed"
      >
        <Choice name="role" label="Role" options={ROLES} />
      </Action>
      <Action
        route={staffMemberRoutes.remove}
        start={{ id }}
        tone="danger"
        label="Remove"
        title="Remove this member?"
        effect={`${authSubject} is signed out everywhere at once. What they did stays in the log.`}
        confirm="Remove"
        done="The member was removed"
      />
    </div>
  );
}
