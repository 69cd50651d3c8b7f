import { MINUTE, type Ticket } from '@frostlane/core';
import type { ReactNode } from 'react';
import { Card } from '../../../components/Card';
import { CardTop } from '../../../components/CardTop';
import { Text } from '../../../components/Text';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';
import { useAppNavigation } from '../../../routes/navigators';
import { TicketChip } from './TicketChip';

export function TicketRow({ ticket }: { ticket: Ticket }): ReactNode {
  const { id, subject, status, orderNumber, lastMessage } = ticket;
  const navigation = useAppNavigation();
  const when = formatWhen(lastMessage.at, useNow(MINUTE));
  return (
    <Card onPress={() => navigation.navigate('Ticket', { id })} className="gap-1">
      <CardTop facts={[orderNumber, when]}>
        <TicketChip status={status} />
      </CardTop>
      <Text variant="strong" numberOfLines={2} className="mt-1 text-left">
        {subject}
      </Text>
      <Text variant="detail" color="muted" numberOfLines={2}>
        {t(lastMessage.fromStaff ? 'support.staff' : 'support.you')}: {lastMessage.preview}
      </Text>
    </Card>
  );
}
