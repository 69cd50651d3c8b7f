import type { Order, PaymentMethod } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { Button } from '../../../../components/Button';
import { Submit } from '../../../../components/form/Submit';
import { PaymentMethodPicker } from '../../../../components/order/PaymentMethodPicker';
import { Sheet } from '../../../../components/Sheet';
import { useOnline } from '../../../../features/connection';
import { t } from '../../../../i18n';
import { usePayment } from './use-payment';

function MethodSheet({ order, onClose }: { order: Order; onClose(): void }): ReactNode {
  const [method, setMethod] = useState<PaymentMethod>('cash');
  const { pay, busy, error } = usePayment(order.id);
  const footer = (
    <Submit label={t(`order.pay.by.${method}`)} busy={busy} error={error} onPress={() => pay(method)} />
  );
  return (
    <Sheet title={t('order.pay.changeMethod')} onClose={onClose} footer={footer}>
      <PaymentMethodPicker methods={['cash', 'invoice']} value={method} onChange={setMethod} />
    </Sheet>
  );
}

export function ChangeMethodButton({ order }: { order: Order }): ReactNode {
  const [choosing, setChoosing] = useState(false);
  return (
    <>
      <Button
        kind="outline"
        label={t('order.pay.changeMethod')}
        disabled={!useOnline()}
        onPress={() => setChoosing(true)}
        className="grow"
      />
      {choosing && <MethodSheet order={order} onClose={() => setChoosing(false)} />}
    </>
  );
}
