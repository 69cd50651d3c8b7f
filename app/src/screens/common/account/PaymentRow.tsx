import type { PaymentMethod } from '@frostlane/core';
import { type ReactNode, useState } from 'react';
import { OptionCard, OptionMark } from '../../../components/form/OptionCard';
import { Icon } from '../../../components/Icon';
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
      <OptionCard
        chosen={!shown.preferredPayment}
        onPress={() => choose(null)}
        className="flex-row items-center gap-3"
      >
        <Icon name="history" />
        <Text variant="strong" className="flex-1">
          {t('account.payment.last')}
        </Text>
        <OptionMark chosen={!shown.preferredPayment} />
      </OptionCard>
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
