import { formatMoney, type PaymentMethod } from '@frostlane/core';
import type { ReactNode } from 'react';
import { useDispatch } from 'react-redux';
import { Button } from '../../../../components/Button';
import { Dialog } from '../../../../components/Dialog';
import { PaymentMethodPicker } from '../../../../components/order/PaymentMethodPicker';
import {
  draftChanged,
  EARLIER_ORDER_MADE,
  type Shipment,
  useDraft,
  useQuote,
  useSentPrice,
} from '../../../../features/booking';
import { useOnline } from '../../../../features/connection';
import { t } from '../../../../i18n';
import { StepScreen } from '../StepScreen';
import { ConfirmNotice } from './ConfirmNotice';
import { EarlierOrderDialog } from './EarlierOrderDialog';
import { Summary } from './Summary';
import { useConfirm } from './use-confirm';
import { usePaymentChoice } from './use-payment-choice';

export function ConfirmStep({ shipment }: { shipment: Shipment }): ReactNode {
  const dispatch = useDispatch();
  const online = useOnline();
  const { vehicleType } = useDraft();
  const quote = useQuote(shipment, { fresh: false });
  const item = quote.currentData?.items.find((each) => each.vehicleType === vehicleType);
  const { method, shortBy } = usePaymentChoice(item?.price);
  const { confirm, sending, failure, forgetFailure } = useConfirm(shipment, method, quote.refetch);
  const sentPrice = useSentPrice();
  const unanswered = sentPrice !== undefined && !sending;
  // Retry sends the price that was confirmed, whatever the quote says by now.
  const agreed = sentPrice ?? item?.price;

  const currency = quote.currentData?.currency;
  const money = (amount: string): string => (currency ? formatMoney(amount, currency) : amount);
  const confirmAt = (price: string): string => t('booking.confirm.actionAt', { price: money(price) });
  const label = item ? confirmAt(item.price) : t('booking.confirm.action');
  const newPrice = failure?.details?.price;

  function choose(paymentMethod: PaymentMethod): void {
    if (sending || paymentMethod === method) return;
    forgetFailure();
    dispatch(draftChanged({ paymentMethod }));
  }

  const footer = (
    <>
      <ConfirmNotice unanswered={unanswered} failure={failure} shortBy={shortBy && money(shortBy)} />
      <Button
        label={unanswered ? t('common.retry') : label}
        busy={sending}
        disabled={!online || !agreed || !method}
        onPress={() => agreed && confirm(agreed)}
      />
    </>
  );

  return (
    <StepScreen step="Confirm" footer={footer}>
      <Summary shipment={shipment} quote={quote} item={item} />
      <PaymentMethodPicker value={method} onChange={choose} />
      {newPrice !== undefined && (
        <Dialog
          icon="tag-outline"
          title={t('booking.confirm.priceChanged')}
          body={t('booking.confirm.priceChangedBody', { price: money(newPrice) })}
          confirm={{ label: confirmAt(newPrice), onPress: () => confirm(newPrice) }}
          dismiss={{ label: t('booking.confirm.notNow'), onPress: forgetFailure }}
        />
      )}
      {failure?.code === EARLIER_ORDER_MADE && <EarlierOrderDialog onKeep={forgetFailure} />}
    </StepScreen>
  );
}
