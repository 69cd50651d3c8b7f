import {
  type Concern,
  formatPhone,
  formatTemperature,
  isFinished,
  judgeTemperature,
  words,
} from '@frostlane/core';
import {
  mdiAccountSearchOutline,
  mdiCalendarClockOutline,
  mdiClockAlertOutline,
  mdiLifebuoy,
  mdiThermometerAlert,
} from '@mdi/js';
import type { ReactNode } from 'react';
import { LinkButton } from '../../components/Button';
import { CARD } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { nameOf } from '../../components/people';
import { useSpelling } from '../../shell/context';
import { formatAgo, type Spelling } from '../../shell/spelling';
import { HandleAlert } from '../orders/actions';
import { AssignDriver } from '../orders/AssignDriver';

const ICONS: Record<Concern['kind'], string> = {
  temperature: mdiThermometerAlert,
  ticket: mdiLifebuoy,
  silent: mdiClockAlertOutline,
  unassigned: mdiAccountSearchOutline,
  not_started: mdiCalendarClockOutline,
};

function describe(
  concern: Concern,
  now: Date,
  { time }: Spelling,
): [title: string, ...facts: (string | null)[]] {
  switch (concern.kind) {
    case 'temperature': {
      const { number, tempClass, valueC, at } = concern.about;
      const way = judgeTemperature(tempClass, valueC) === 'too_cold' ? 'cold' : 'warm';
      return [
        `Cargo too ${way}: ${formatTemperature(valueC)}`,
        number,
        words.tempClass[tempClass],
        formatAgo(at, now),
      ];
    }
    case 'ticket': {
      const { subject, user, updatedAt } = concern.about;
      return [subject, 'Urgent', formatAgo(updatedAt, now), nameOf(user)];
    }
    case 'silent': {
      const { number, status, plate } = concern.about;
      return [`No location for ${concern.minutes} min`, number, words.status[status], plate];
    }
    default: {
      const { number, vehicleType, plate, scheduledAt } = concern.about;
      const title = concern.kind === 'unassigned' ? words.status.unassigned : 'Driver has not set off';
      return [title, number, plate ?? words.vehicleType[vehicleType], `pickup ${time(scheduledAt)}`];
    }
  }
}

const unbroken = (fact: string | null): string | undefined => fact?.replaceAll(' ', '\u00A0');

function Remedy({ concern: { kind, about } }: { concern: Concern }): ReactNode {
  if (kind === 'ticket') return <LinkButton tone="primary" to={`/tickets/${about.id}`} label="Answer" />;
  if (kind === 'unassigned') return <AssignDriver order={about} />;
  if (isFinished(about.status) || !about.driverPhone) return <HandleAlert order={about} />;
  return (
    <LinkButton
      tone="primary"
      to={`tel:${about.driverPhone}`}
      label="Call driver"
      tooltip={formatPhone(about.driverPhone)}
    />
  );
}

export function ConcernCard({ concern, now }: { concern: Concern; now: Date }): ReactNode {
  const [title, ...facts] = describe(concern, now, useSpelling());
  const isGrave = concern.kind === 'temperature' || concern.kind === 'ticket';
  const orderId = concern.kind === 'ticket' ? concern.about.orderId : concern.about.id;
  return (
    <li className={`${CARD} flex flex-col justify-between p-4 ${isGrave ? 'border-danger' : ''}`}>
      <div className="mb-3 flex items-center gap-2.5">
        <Icon path={ICONS[concern.kind]} size={28} className={isGrave ? 'text-danger' : ''} />
        <div>
          <h3 className="line-clamp-3 font-semibold">
            <bdi>{title}</bdi>
          </h3>
          <p className="line-clamp-2 text-label text-muted">{facts.map(unbroken).join(' · ')}</p>
        </div>
      </div>
      <div className="grid auto-cols-fr grid-flow-col gap-3">
        {orderId && <LinkButton to={`/orders/${orderId}`} label="Open order" />}
        <Remedy concern={concern} />
      </div>
    </li>
  );
}
