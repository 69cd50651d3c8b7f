import { type OrderStatus, type TempClass, type Ticket, words } from '@frostlane/core';
import { STATUS_TONES, TICKET_TONES } from '@frostlane/core/theme';
import { mdiAlert, mdiSnowflake, mdiThermometer } from '@mdi/js';
import type { ReactNode } from 'react';
import { Icon } from './Icon';

const TONES = {
  neutral: 'bg-chip text-slate',
  brand: 'bg-brand text-ink',
  frozen: 'bg-frozen-tint text-frozen',
  chilled: 'bg-chilled-tint text-chilled',
  danger: 'bg-danger-tint text-danger',
  success: 'bg-success-tint text-success',
};
type Tone = keyof typeof TONES;

export function Chip({
  label,
  tone = 'neutral',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: string;
}): ReactNode {
  return (
    <span
      className={`inline-flex shrink-0 items-center gap-1 whitespace-nowrap rounded-full px-2.5 py-1 align-middle text-caption font-semibold ${TONES[tone]}`}
    >
      {icon && <Icon path={icon} size={14} />}
      {label}
    </span>
  );
}

export function StatusChip({ status }: { status: OrderStatus }): ReactNode {
  return <Chip tone={STATUS_TONES[status]} label={words.status[status]} />;
}

export function OrderChips({
  order,
}: {
  order: { status: OrderStatus; tempClass: TempClass; flagged: boolean };
}): ReactNode {
  const { status, tempClass, flagged } = order;
  return (
    <>
      <StatusChip status={status} />
      <Chip
        tone={tempClass}
        icon={tempClass === 'frozen' ? mdiSnowflake : mdiThermometer}
        label={words.tempClass[tempClass]}
      />
      {flagged && <Chip tone="danger" icon={mdiAlert} label="Flagged" />}
    </>
  );
}

export function TicketChip({ ticket: { status, urgent } }: { ticket: Ticket }): ReactNode {
  if (urgent && status === 'open') return <Chip tone="danger" icon={mdiAlert} label="Urgent" />;
  return <Chip tone={TICKET_TONES[status]} label={words.ticketStatus[status]} />;
}
