import { formatMoney, mayPayByInvoice, PAYMENT_METHODS, type PaymentMethod } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../../i18n';
import { useUser } from '../../store/endpoints/account';
import { useWalletQuery } from '../../store/endpoints/wallet';
import { OptionRow } from '../form/OptionCard';
import { type IconName } from '../Icon';

const PAYMENT_ICONS: Record<PaymentMethod, IconName> = {
  wallet: 'wallet-outline',
  cash: 'cash',
  invoice: 'file-document-outline',
};

interface Props {
  value: PaymentMethod | null;
  onChange(method: PaymentMethod): unknown;
  /** Invoice is left out of these for anyone but a business. */
  methods?: readonly PaymentMethod[];
}

export function PaymentMethodPicker({ value, onChange, methods = PAYMENT_METHODS }: Props): ReactNode {
  const user = useUser();
  const wallet = useWalletQuery().data;
  const details: Record<PaymentMethod, string> = {
    wallet: wallet
      ? t('booking.pay.available', { amount: formatMoney(wallet.available, wallet.currency) })
      : t('booking.pay.wallet'),
    cash: t('booking.pay.cash'),
    invoice: t('booking.pay.invoice', { business: user.businessName ?? '' }),
  };
  return (
    <View role="radiogroup" aria-label={t('booking.pay.method')} className="gap-2.5">
      {methods
        .filter((method) => method !== 'invoice' || mayPayByInvoice(user))
        .map((method) => (
          <OptionRow
            key={method}
            icon={PAYMENT_ICONS[method]}
            label={t(`words.paymentMethod.${method}`)}
            detail={details[method]}
            chosen={method === value}
            onPress={() => onChange(method)}
          />
        ))}
    </View>
  );
}
