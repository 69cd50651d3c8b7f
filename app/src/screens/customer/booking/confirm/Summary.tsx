import { MINUTE, type Quote, type QuoteItem } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { VehicleArt } from '../../../../components/Art';
import { Card } from '../../../../components/Card';
import type { Query } from '../../../../components/Loadable';
import { Notice } from '../../../../components/Notice';
import { PriceLines } from '../../../../components/order/PriceLines';
import { RouteStops } from '../../../../components/order/RouteStops';
import { Spinner } from '../../../../components/Spinner';
import { Text } from '../../../../components/Text';
import { useShortScreen } from '../../../../components/text-size';
import { type Shipment, useDraft, useStepNavigation } from '../../../../features/booking';
import { useNow } from '../../../../features/session';
import { t } from '../../../../i18n';
import { formatWhen } from '../../../../i18n/dates';
import { LoadChips } from '../LoadChips';
import { LocalTime } from '../LocalTime';

interface Props {
  shipment: Shipment;
  quote: Query<Quote>;
  /** The chosen vehicle's part of the quote. */
  item?: QuoteItem;
}

/** As tall as the price lines, so that the payment methods stay put when those arrive. */
const LINES_HEIGHT = { chilled: 'h-20', frozen: 'h-[105px]' };

function Price({ shipment, quote, item }: Props): ReactNode {
  const steps = useStepNavigation();
  const { currentData: trip, error, isFetching, refetch } = quote;
  if (trip && item) {
    return (
      <PriceLines lines={item} total={item.price} distanceKm={trip.distanceKm} currency={trip.currency} />
    );
  }
  if (trip) {
    const change = { label: t('booking.change'), onPress: steps.goBack };
    return <Notice tone="warning" title={t('booking.vehicle.noLongerFits')} action={change} />;
  }
  if (error?.message && !isFetching) {
    return (
      <Notice tone="danger" title={error.message} action={{ label: t('common.retry'), onPress: refetch }} />
    );
  }
  return (
    <View className={`justify-center ${LINES_HEIGHT[shipment.tempClass]}`}>
      <Spinner color="muted" />
    </View>
  );
}

export function Summary(props: Props): ReactNode {
  const { pickup, dropoff, description, reference, scheduledAt } = props.shipment;
  const { vehicleType } = useDraft();
  const short = useShortScreen();
  const now = useNow(MINUTE);
  const facts = [
    vehicleType && t(`words.vehicleType.${vehicleType}`),
    reference?.trim() && t('booking.confirm.reference', { reference }),
    description,
  ];
  return (
    <Card className="gap-2.5">
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <RouteStops pickup={pickup} dropoff={dropoff} />
        </View>
        {vehicleType && !short && <VehicleArt type={vehicleType} width={88} />}
      </View>
      <LoadChips
        load={props.shipment}
        extra={scheduledAt ? formatWhen(scheduledAt, now) : t('booking.cargo.now')}
      />
      <View className="border-b border-line pb-2.5">
        <Text variant="detail" color="muted" numberOfLines={2}>
          {facts.filter(Boolean).join(' · ')}
        </Text>
        {scheduledAt ? <LocalTime instant={scheduledAt} /> : null}
      </View>
      <Price {...props} />
    </Card>
  );
}
