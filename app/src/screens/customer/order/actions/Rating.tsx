import type { Order } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { Icon } from '../../../../components/Icon';
import { NeedsConnection } from '../../../../components/NeedsConnection';
import { FailureNotice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import { Touchable } from '../../../../components/Touchable';
import { useOnline } from '../../../../features/connection';
import { t } from '../../../../i18n';
import { useRateOrderMutation } from '../../../../store/endpoints/order-actions';

const RATINGS = [1, 2, 3, 4, 5];

function Star({ filled }: { filled: boolean }): ReactNode {
  return (
    <>
      {filled && <Icon name="star" size={36} color="brand" />}
      <View className="absolute">
        <Icon name="star-outline" size={36} color={filled ? 'ink' : 'muted'} />
      </View>
    </>
  );
}

export function Rating({ order: { id, rating: saved } }: { order: Order }): ReactNode {
  const online = useOnline();
  const [rate, { isLoading, error }] = useRateOrderMutation();
  const [tapped, setTapped] = useState(0);
  const shown = isLoading ? tapped : (saved ?? 0);

  function choose(rating: number): void {
    setTapped(rating);
    void rate({ id, rating });
  }

  return (
    <Card tone={saved === null ? 'active' : 'plain'} className="gap-1 py-3">
      <Text variant="strong" className="text-center">
        {saved === null ? t('order.rate.ask') : t('order.rate.thanks', { rating: saved })}
      </Text>
      <View
        role="radiogroup"
        aria-label={t('order.rate.ask')}
        className={`flex-row justify-center gap-1 ${online ? '' : 'opacity-50'}`}
      >
        {RATINGS.map((rating) => (
          <Touchable
            key={rating}
            role="radio"
            aria-label={t('order.rate.stars', { count: rating })}
            aria-checked={rating === shown}
            disabled={!online || isLoading}
            onPress={() => choose(rating)}
            className="size-touch items-center justify-center"
          >
            <Star filled={rating <= shown} />
          </Touchable>
        ))}
      </View>
      <FailureNotice error={error} />
      <NeedsConnection />
    </Card>
  );
}
