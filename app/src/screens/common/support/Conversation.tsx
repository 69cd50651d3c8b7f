import { MINUTE, type Thread, type TicketMessage } from '@frostlane/core';
import { type ReactNode, useRef } from 'react';
import { ScrollView, View } from 'react-native';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';
import { useAppNavigation } from '../../../routes/navigators';
import { useUser } from '../../../store/endpoints/account';
import { TicketChip } from './TicketChip';

function LinkedOrder({ id, number }: { id: string; number: string }): ReactNode {
  const navigation = useAppNavigation();
  const label = t('support.orderNumber', { number });
  if (useUser().driver) return <Text variant="label">{label}</Text>;
  return (
    <Touchable
      role="link"
      onPress={() => navigation.navigate('Order', { id })}
      className="-my-2.5 min-h-touch justify-center"
    >
      <Text variant="label" className="underline">
        {label}
      </Text>
    </Touchable>
  );
}

function Bubble({ message: { fromStaff, body, at }, now }: { message: TicketMessage; now: Date }): ReactNode {
  return (
    <View className={`gap-1 ${fromStaff ? 'items-start pr-10' : 'items-end pl-10'}`}>
      <Text variant="caption" color="muted" className="px-1">
        {t(fromStaff ? 'support.staff' : 'support.you')} · {formatWhen(at, now)}
      </Text>
      <View
        className={`max-w-full rounded-card px-4 py-3 ${fromStaff ? 'rounded-tl bg-chip' : 'rounded-tr bg-brand-soft'}`}
      >
        <Text selectable>{body}</Text>
      </View>
    </View>
  );
}

export function Conversation({ thread }: { thread: Thread }): ReactNode {
  const { subject, status, orderId, orderNumber, messages } = thread;
  const page = useRef<ScrollView>(null);
  const now = useNow(MINUTE);
  const showLatest = (): void => page.current?.scrollToEnd({ animated: false });
  return (
    <ScrollView
      ref={page}
      tabIndex={0}
      keyboardShouldPersistTaps="handled"
      onLayout={showLatest}
      onContentSizeChange={showLatest}
      contentContainerClassName="gap-4 px-edge pb-4 pt-1"
    >
      <Card className="gap-2.5">
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <TicketChip status={status} />
          {orderId && orderNumber && <LinkedOrder id={orderId} number={orderNumber} />}
        </View>
        <Text role="heading" variant="heading">
          {subject}
        </Text>
      </Card>
      {messages.map((message) => (
        <Bubble key={message.id} message={message} now={now} />
      ))}
      {status !== 'answered' && (
        <Text variant="detail" color="muted" className="text-center">
          {t(`support.next.${status}`)}
        </Text>
      )}
    </ScrollView>
  );
}
