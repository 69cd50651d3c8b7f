import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '../../../../components/Card';
import { FieldError } from '../../../../components/form/Field';
import { OptionRow } from '../../../../components/form/OptionCard';
import { Text } from '../../../../components/Text';
import { t } from '../../../../i18n';

interface Props {
  amount: string;
  /** Nothing is chosen at first, so that silence is never taken for payment. */
  value: boolean | undefined;
  onChange(collected: boolean): void;
  error?: string;
}

export function CashChoice({ amount, value, onChange, error }: Props): ReactNode {
  return (
    <>
      <Card tone="dark" className="flex-row flex-wrap items-center justify-between">
        <Text variant="medium" color="white">
          {t('job.delivery.cashDue')}
        </Text>
        <Text variant="display" color="brand">
          {amount}
        </Text>
      </Card>
      <FieldError error={error} />
      <View role="radiogroup" aria-label={t('job.delivery.cashDue')} className="gap-2">
        <OptionRow
          icon="cash-check"
          label={t('job.delivery.cashReceived', { amount })}
          chosen={value === true}
          onPress={() => onChange(true)}
        />
        <OptionRow
          icon="cash-remove"
          label={t('job.delivery.cashNotReceived')}
          chosen={value === false}
          onPress={() => onChange(false)}
        />
      </View>
      {value === false && (
        <Text variant="detail" color="slate" className="px-1">
          {t('job.delivery.cashNotReceivedDetail')}
        </Text>
      )}
    </>
  );
}
