import type { PaymentMethod } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { OptionRow } from '../../../components/form/OptionCard';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { FailureNotice } from '../../../components/Notice';
import { PaymentMethodPicker } from '../../../components/order/PaymentMethodPicker';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { useOnline } from '../../../features/connection';
import { t } from '../../../i18n';
import { useUser } from '../../../store/endpoints/account';
import { MenuLink } from './Menu';
import { usePreferences } from './use-preferences';

function PaymentSheet({ onClose }: { onClose(): void }): ReactNode {
  const online = useOnline();
  const { shown, change, error } = usePreferences();

  async function choose(preferredPayment: PaymentMethod | null): Promise<void> {
    if (online && (await change({ preferredPayment }))) onClose();
  }

  return (
    <Sheet title={t('account.payment.title')} onClose={onClose}>
      <Text color="muted">{t('account.payment.body')}</Text>
      <FailureNotice error={error} />
      <NeedsConnection />
      <PaymentMethodPicker value={shown.preferredPayment} onChange={choose} />
      <OptionRow
        icon="history"
        label={t('account.payment.last')}
        chosen={!shown.preferredPayment}
        onPress={() => choose(null)}
      />
    </Sheet>
  );
}

export function PaymentRow(): ReactNode {
  const { preferredPayment } = useUser();
  const [open, setOpen] = useState(false);
  return (
    <>
      <MenuLink
        icon="credit-card-outline"
        label={t('account.payment.title')}
        detail={t(preferredPayment ? `words.paymentMethod.${preferredPayment}` : 'account.payment.last')}
        onPress={() => setOpen(true)}
      />
      {open && <PaymentSheet onClose={() => setOpen(false)} />}
    </>
  );
}
