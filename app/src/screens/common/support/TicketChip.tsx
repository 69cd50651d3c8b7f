import type { TicketStatus } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Chip, type ChipTone } from '../../../components/Chip';
import type { IconName } from '../../../components/Icon';
import { t } from '../../../i18n';

const LOOKS: Record<TicketStatus, { tone: ChipTone; icon: IconName }> = {
  open: { tone: 'brand', icon: 'clock-outline' },
  answered: { tone: 'success', icon: 'message-reply-text-outline' },
  closed: { tone: 'neutral', icon: 'check' },
};

export function TicketChip({ status }: { status: TicketStatus }): ReactNode {
  return <Chip {...LOOKS[status]} label={t(`words.ticketStatus.${status}`)} />;
}
