import type { Money, PaymentMethod } from '@frostlane/core';
import { useState } from 'react';
import { sendBooking, type Shipment, useDraft, useStepNavigation } from '../../../../features/booking';
import { useSession } from '../../../../features/session';
import { useAppNavigation } from '../../../../routes/navigators';
import type { Failure } from '../../../../services/http';
import { useUser } from '../../../../store/endpoints/account';

interface Confirmation {
  confirm(price: Money): Promise<void>;
  sending: boolean;
  failure?: Failure;
  forgetFailure(): void;
}

export function useConfirm(
  shipment: Shipment,
  paymentMethod: PaymentMethod | null,
  onPriceChanged: () => unknown,
): Confirmation {
  const session = useSession();
  const user = useUser();
  const navigation = useAppNavigation();
  const steps = useStepNavigation();
  const { vehicleType } = useDraft();
  const [sending, setSending] = useState(false);
  const [failure, setFailure] = useState<Failure>();

  async function confirm(priceQuote: Money): Promise<void> {
    if (!vehicleType || !paymentMethod) return;
    setFailure(undefined);
    setSending(true);
    const booking = { ...shipment, vehicleType, paymentMethod, priceQuote };
    const { data: order, error } = await sendBooking(session, user.id, booking);
    if (order) {
      steps.popTo('Route');
      return navigation.navigate('Order', { id: order.id });
    }
    if (error.code === 'price_changed') onPriceChanged();
    setFailure(error);
    setSending(false);
  }

  return { confirm, sending, failure, forgetFailure: () => setFailure(undefined) };
}
