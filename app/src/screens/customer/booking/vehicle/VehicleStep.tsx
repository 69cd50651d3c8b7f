import { formatKm, type Quote } from '@frostlane/core';
import { type ReactNode, useLayoutEffect } from 'react';
import { View } from 'react-native';
import { useDispatch } from 'react-redux';
import { VehicleArt } from '../../../../components/Art';
import { Button } from '../../../../components/Button';
import { EmptyState } from '../../../../components/EmptyState';
import { Icon } from '../../../../components/Icon';
import { Loadable } from '../../../../components/Loadable';
import { Notice } from '../../../../components/Notice';
import { Text } from '../../../../components/Text';
import {
  draftChanged,
  type Shipment,
  useDraft,
  useQuote,
  useStepNavigation,
} from '../../../../features/booking';
import { t } from '../../../../i18n';
import { LoadChips } from '../LoadChips';
import { StepScreen } from '../StepScreen';
import { VehicleOption } from './VehicleOption';

function NoVehicle(): ReactNode {
  const steps = useStepNavigation();
  return (
    <EmptyState
      art={<VehicleArt type="large_truck" width={200} />}
      title={t('booking.vehicle.noneTitle')}
      body={t('booking.vehicle.noneBody')}
      action={{ kind: 'outline', label: t('booking.vehicle.changeCargo'), onPress: steps.goBack }}
    />
  );
}

function Options({ items, currency }: Quote): ReactNode {
  const dispatch = useDispatch();
  const chosen = useDraft().vehicleType;
  const cheapest = items[0]?.vehicleType;
  // From here on the preselected type counts as chosen, and only the customer changes it.
  useLayoutEffect(() => {
    if (!chosen) dispatch(draftChanged({ vehicleType: cheapest }));
  }, [cheapest, chosen, dispatch]);

  return (
    <>
      {chosen && !items.some(({ vehicleType }) => vehicleType === chosen) && (
        <Notice tone="warning" title={t('booking.vehicle.noLongerFits')} />
      )}
      <View role="radiogroup" aria-label={t('booking.steps.Vehicle')} className="gap-3">
        {items.map((item) => (
          <VehicleOption
            key={item.vehicleType}
            item={item}
            currency={currency}
            best={item.vehicleType === cheapest}
            chosen={item.vehicleType === chosen}
            onPress={() => dispatch(draftChanged({ vehicleType: item.vehicleType }))}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-2">
        <Icon name="lock-outline" size={18} color="muted" />
        <Text variant="detail" color="muted" className="flex-1">
          {t('booking.vehicle.fixedPrice')}
        </Text>
      </View>
    </>
  );
}

export function VehicleStep({ shipment }: { shipment: Shipment }): ReactNode {
  const steps = useStepNavigation();
  const chosen = useDraft().vehicleType;
  const quote = useQuote(shipment, { fresh: true });
  const ready = quote.currentData?.items.some(({ vehicleType }) => vehicleType === chosen);
  return (
    <StepScreen
      step="Vehicle"
      footer={<Button label={t('common.next')} disabled={!ready} onPress={() => steps.navigate('Confirm')} />}
    >
      <LoadChips load={shipment} extra={quote.currentData && formatKm(quote.currentData.distanceKm)} />
      <Loadable query={quote}>
        {(data) => (data.items.length > 0 ? <Options {...data} /> : <NoVehicle />)}
      </Loadable>
    </StepScreen>
  );
}
