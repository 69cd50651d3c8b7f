import { MINUTE, type OrderSummary } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../../components/Button';
import { Field } from '../../../components/form/Field';
import { OptionRow } from '../../../components/form/OptionCard';
import { Icon } from '../../../components/Icon';
import { Loadable } from '../../../components/Loadable';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useNow } from '../../../features/session';
import { t } from '../../../i18n';
import { formatWhen } from '../../../i18n/dates';
import { useOrdersInfiniteQuery } from '../../../store/endpoints/orders';

interface Props {
  order?: OrderSummary | null;
  onPick(order: OrderSummary | null): void;
}

function Choices({ order, onPick }: Props): ReactNode {
  const orders = useOrdersInfiniteQuery({ limit: 10 });
  const now = useNow(MINUTE);

  function choice(each: OrderSummary | null): ReactNode {
    return (
      <OptionRow
        key={each?.id}
        label={each ? `${each.number} · ${formatWhen(each.createdAt, now)}` : t('support.noOrder')}
        detail={each ? t('support.trip', { from: each.pickup.label, to: each.dropoff.label }) : undefined}
        chosen={each?.id === order?.id}
        onPress={() => onPick(each)}
      />
    );
  }

  return (
    <>
      <View role="radiogroup" aria-label={t('support.order')} className="gap-2.5">
        {choice(null)}
        <Loadable query={orders}>{({ pages }) => pages.flatMap(({ items }) => items.map(choice))}</Loadable>
      </View>
      {orders.hasNextPage && (
        <Button
          kind="outline"
          size="small"
          label={t('support.olderOrders')}
          busy={orders.isFetchingNextPage}
          onPress={orders.fetchNextPage}
        />
      )}
    </>
  );
}

export function OrderField({ order, error, onPick }: Props & { error?: string }): ReactNode {
  const [open, setOpen] = useState(false);
  const label = t('common.optional', { label: t('support.order') });
  const text = order ? `${order.number} · ${order.dropoff.label}` : t('support.noOrder');
  return (
    <Field label={label} error={error}>
      <Touchable
        aria-label={`${label}: ${text}`}
        onPress={() => setOpen(true)}
        className="min-h-[52px] flex-row items-center gap-2.5 rounded-full border border-input-line pl-5 pr-4"
      >
        <Text color={order ? 'ink' : 'muted'} numberOfLines={1} className="flex-1">
          {text}
        </Text>
        <Icon name="chevron-down" color="muted" />
      </Touchable>
      {open && (
        <Sheet title={t('support.whichOrder')} onClose={() => setOpen(false)}>
          <Choices
            order={order}
            onPick={(picked) => {
              setOpen(false);
              onPick(picked);
            }}
          />
        </Sheet>
      )}
    </Field>
  );
}
