import { collectsCash, deliveryInput, formatMoney, type Order, signatureSchema } from '@frostlane/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactNode, useState } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { Card } from '../../../../components/Card';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { TextField } from '../../../../components/form/TextField';
import { Header } from '../../../../components/Header';
import { FailureNotice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { Text } from '../../../../components/Text';
import { useActiveJob } from '../../../../features/stage-queue';
import { t } from '../../../../i18n';
import { useAppNavigation } from '../../../../routes/navigators';
import { StageButton } from '../StageButton';
import { useReport } from '../use-report';
import { describeLoad } from '../way/instruction';
import { CashChoice } from './CashChoice';
import { SignatureField } from './SignatureField';

const proofInput = deliveryInput.extend({ signature: signatureSchema });
const cashProofInput = proofInput.refine(({ cashCollected }) => cashCollected !== undefined, {
  path: ['cashCollected'],
  message: t('job.delivery.cashUnanswered'),
});

function DeliveryForm({ job }: { job: Order }): ReactNode {
  const { id, number, dropoff, currency, driverFee } = job;
  const navigation = useAppNavigation();
  const { save, error } = useReport(job);
  const [signing, setSigning] = useState(false);
  const cash = collectsCash(job) ? formatMoney(job.priceQuote, currency) : null;
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(cash ? cashProofInput : proofInput),
    defaultValues: { recipientName: dropoff.contactName ?? '', signature: [] },
  });

  const confirm = handleSubmit(async (proof) => {
    if (!(await save({ status: 'delivered', ...proof }))) return;
    navigation.replace('Delivered', {
      id,
      number,
      recipientName: proof.recipientName,
      fee: driverFee && formatMoney(driverFee, currency),
      cash: proof.cashCollected ? cash : null,
    });
  });

  const footer = (
    <>
      <FailureNotice error={error} />
      <StageButton label={t('job.delivery.confirm')} covered={signing} onPress={confirm} />
    </>
  );

  return (
    <Screen
      header={<Header back title={t('job.delivery.title')} />}
      offlineDetail={t('job.waiting.none')}
      footer={footer}
    >
      <Card tone="tile">
        <Text variant="strong" numberOfLines={2} className="text-left">
          {dropoff.label}
        </Text>
        <Text variant="detail" color="muted">{`${number} · ${describeLoad(job)}`}</Text>
      </Card>
      {cash !== null && (
        <Controller
          control={control}
          name="cashCollected"
          render={({ field, fieldState }) => (
            <CashChoice
              amount={cash}
              value={field.value}
              onChange={field.onChange}
              error={fieldState.error?.message}
            />
          )}
        />
      )}
      <TextField
        control={control}
        name="recipientName"
        label={t('job.delivery.recipient')}
        icon="account-outline"
        autoCapitalize="words"
        autoCorrect={false}
        selectTextOnFocus
      />
      <Controller
        control={control}
        name="signature"
        render={({ field }) => (
          <SignatureField
            value={field.value}
            onChange={field.onChange}
            open={signing}
            onOpenChange={setSigning}
          />
        )}
      />
      <DiscardGuard when={Object.keys(formState.dirtyFields).length > 0} />
    </Screen>
  );
}

export function DeliveryScreen(): ReactNode {
  // Confirming ends the active job, while this page is still sliding away.
  const [job] = useState(useActiveJob());
  return job && <DeliveryForm job={job} />;
}
