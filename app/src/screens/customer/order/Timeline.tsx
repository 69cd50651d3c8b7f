import { isFinished, MINUTE, type Order, type OrderStatus, STAGES } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { useLargeText } from '../../../components/text-size';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { formatMoment } from './moment';

const USUAL_WAY: OrderStatus[] = ['assigned', ...STAGES];

const DOTS = {
  done: { look: 'border-ink bg-ink', icon: 'check' },
  current: { look: 'border-ink bg-brand', icon: null },
  failed: { look: 'border-danger bg-danger', icon: 'close' },
  ahead: { look: 'border-line bg-white', icon: null },
} satisfies Record<string, { look: string; icon: IconName | null }>;

interface Step {
  status: OrderStatus;
  dot: keyof typeof DOTS;
  latest?: boolean;
  time?: string;
  notes: string[];
}

/** What has happened, which may go back to Requested, and then what is still to come. */
function stepsOf(order: Order, now: Date): Step[] {
  const finished = isFinished(order.status);
  const past = order.events.map(({ status, at, note }, index): Step => {
    const latest = index === order.events.length - 1;
    const reached = latest && !finished ? 'current' : 'done';
    const name = status === 'delivered' ? order.recipientName : null;
    return {
      status,
      latest,
      dot: status === 'cancelled' || status === 'unassigned' ? 'failed' : reached,
      time: formatMoment(at, now),
      notes: [name && t('order.receivedBy', { name }), note].filter((line) => line !== null),
    };
  });
  const ahead = finished ? [] : USUAL_WAY.slice(USUAL_WAY.indexOf(order.status) + 1);
  return [...past, ...ahead.map((status): Step => ({ status, dot: 'ahead', notes: [] }))];
}

function StepRow({ step, next }: { step: Step; next?: Step }): ReactNode {
  const { look, icon } = DOTS[step.dot];
  const status = t(`words.status.${step.status}`);
  const ahead = step.dot === 'ahead';
  const large = useLargeText();
  const time = step.time !== undefined && (
    <Text
      variant={step.latest ? 'label' : 'detail'}
      color={step.latest ? 'slate' : 'muted'}
      className={large ? '' : 'max-w-[45%] text-right'}
    >
      {step.time}
    </Text>
  );
  return (
    <View
      accessible
      role="listitem"
      aria-label={ahead ? t('order.toCome', { status }) : undefined}
      className="flex-row gap-3"
    >
      <View className="items-center">
        <View className={`size-5 items-center justify-center rounded-full border-2 ${look}`}>
          {icon && <Icon name={icon} size={13} color="white" />}
        </View>
        {next && <View className={`w-0.5 flex-1 ${next.dot === 'ahead' ? 'bg-line' : 'bg-ink'}`} />}
      </View>
      <View className={`-mt-px flex-1 ${next ? 'pb-3.5' : ''}`}>
        <Text variant={step.latest ? 'strong' : 'body'} color={ahead ? 'muted' : 'ink'}>
          {status}
        </Text>
        {large && time}
        {step.notes.map((note) => (
          <Text key={note} variant="detail" color="muted" className="text-left">
            {note}
          </Text>
        ))}
      </View>
      {!large && time}
    </View>
  );
}

export function Timeline({ order }: { order: Order }): ReactNode {
  const steps = stepsOf(order, useNow(MINUTE));
  return (
    <View role="list" aria-label={t('order.timeline')} className="py-2">
      {steps.map((step, index) => (
        <StepRow key={index} step={step} next={steps[index + 1]} />
      ))}
    </View>
  );
}
