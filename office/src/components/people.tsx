import { formatPhone, isStaff, type Party, type Person, type Role, words } from '@frostlane/core';
import { mdiAccountRemoveOutline } from '@mdi/js';
import type { ReactNode } from 'react';
import { Link } from 'react-router';
import { useSpelling } from '../shell/context';
import { Notice } from './Card';
import { type Column, Lines } from './Table';

export const ROLE_WORDS: Record<Role, string> = {
  customer: 'Customer',
  driver: 'Driver',
  staff: 'Staff',
  admin: 'Administrator',
};

/** Staff know a customer by their business. */
export const nameOf = ({ role, name, businessName }: Party): string =>
  (role === 'customer' && businessName) || name;

export const pageOf = ({ id, role }: Pick<Party, 'id' | 'role'>): string =>
  isStaff(role) ? '/staff' : `/${role}s/${id}`;

export function TextLink({ to, children }: { to: string; children: ReactNode }): ReactNode {
  return (
    <Link
      to={to}
      className="rounded font-medium underline decoration-input-line underline-offset-4 hover:decoration-ink"
    >
      <bdi>{children}</bdi>
    </Link>
  );
}

export const partyLink = (party: Party | null): ReactNode =>
  party && <TextLink to={pageOf(party)}>{nameOf(party)}</TextLink>;

export const phoneLink = (phone?: string | null): ReactNode =>
  phone && <TextLink to={`tel:${phone}`}>{formatPhone(phone)}</TextLink>;

export const orderLink = (about: { orderId: string | null; orderNumber: string | null }): ReactNode =>
  about.orderId && <TextLink to={`/orders/${about.orderId}`}>{about.orderNumber}</TextLink>;

export const nameAndRole = (party: Party): ReactNode => (
  <Lines first={nameOf(party)} second={party.role && ROLE_WORDS[party.role]} />
);

export const contactColumn: Column<Person> = {
  heading: 'Contact',
  cell: ({ phone, authSubject }) => <Lines first={formatPhone(phone)} second={authSubject} />,
};

export const contactFacts = (person: Person): Record<string, ReactNode> => ({
  Contact: nameOf(person) !== person.name && person.name,
  Business:
    person.role === 'driver'
      ? person.businessName
      : person.businessType && words.businessType[person.businessType],
  Phone: phoneLink(person.phone),
  'Signs in as': person.authSubject,
});

export function DeletedNotice({ person }: { person: Person }): ReactNode {
  const { date } = useSpelling();
  if (!person.deletionRequestedAt) return null;
  return (
    <Notice
      calm
      icon={mdiAccountRemoveOutline}
      title={`This account was deleted on ${date(person.deletionRequestedAt)}`}
    >
      {person.erasesAt
        ? `Its contact details are erased on ${date(person.erasesAt)}. Settle any money before then.`
        : 'Its personal details are erased. Only the totals remain.'}
    </Notice>
  );
}
