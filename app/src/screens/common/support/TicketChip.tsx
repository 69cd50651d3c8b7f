import type { TicketStatus } from '@frostlane/core';
import { TICKET_TONES } from '@frostlane/core/theme';
import type { ReactNode } from 'react';
import { Chip } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { t } from '../../../i18n';

const ICONS: Record<TicketStatus, IconName> = {
  open: 'clock-outline',
  answered: 'message-reply-text-outline',
  closed: 'check',
};

export function TicketChip({ status }: { status: TicketStatus }): ReactNode {
  return <Chip tone={TICKET_TONES[status]} icon={ICONS[status]} label={t(`words.ticketStatus.${status}`)} />;
}
