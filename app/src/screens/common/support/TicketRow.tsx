import { MINUTE, type Ticket } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../components/Card';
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
      <View className="flex-row items-center justify-between gap-2 pb-1">
        <Text variant="detail" color="muted" className="shrink">
          {orderNumber ? `${orderNumber} · ${when}` : when}
        </Text>
        <TicketChip status={status} />
      </View>
      <Text variant="strong" numberOfLines={2}>
        {subject}
      </Text>
      <Text variant="detail" color="muted" numberOfLines={2}>
        {t(lastMessage.fromStaff ? 'support.staff' : 'support.you')}: {lastMessage.preview}
      </Text>
    </Card>
  );
}
