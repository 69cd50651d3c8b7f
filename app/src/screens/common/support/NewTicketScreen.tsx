import { type OrderSummary, ticketInput } from '@frostlane/core';
import { zodResolver } from '@hookform/resolvers/zod';
import { skipToken } from '@reduxjs/toolkit/query';
import { type ReactNode, useState } from 'react';
import { useForm } from 'react-hook-form';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { showFailure } from '../../../components/form/show-failure';
import { Submit } from '../../../components/form/Submit';
import { TextField } from '../../../components/form/TextField';
import { Header } from '../../../components/Header';
import { Screen } from '../../../components/Screen';
import { t } from '../../../i18n';
import { useAppNavigation } from '../../../routes/navigators';
import type { ScreenProps } from '../../../routes/params';
import { useOrderQuery } from '../../../store/endpoints/orders';
import { useOpenTicketMutation } from '../../../store/endpoints/support';
import { OrderField } from './OrderField';

export function NewTicketScreen({ route: { params = {} } }: ScreenProps<'NewTicket'>): ReactNode {
  const navigation = useAppNavigation();
  const [openTicket] = useOpenTicketMutation();
  const given = useOrderQuery(params.orderId ? { id: params.orderId } : skipToken).data;
  const [picked = given, setPicked] = useState<OrderSummary | null>();
  const subject = params.subject ?? (given ? t('support.helpWith', { number: given.number }) : '');
  const form = useForm({
    resolver: zodResolver(ticketInput),
    defaultValues: { subject, message: '', orderId: params.orderId ?? null },
  });
  const { isDirty, isSubmitting, errors } = form.formState;

  const send = form.handleSubmit(async (ticket) => {
    const { data, error } = await openTicket(ticket);
    if (error) showFailure(form, error);
    else navigation.replace('Ticket', { id: data.id });
  });

  function pick(order: OrderSummary | null): void {
    setPicked(order);
    form.setValue('orderId', order?.id ?? null, { shouldValidate: true });
  }

  return (
    <Screen
      offlineDetail={t('common.sendLater')}
      header={<Header back title={t('support.newTicket')} />}
      footer={<Submit label={t('support.send')} busy={isSubmitting} error={errors.root} onPress={send} />}
    >
      <TextField control={form.control} name="subject" label={t('support.subject')} />
      <OrderField order={picked} error={errors.orderId?.message} onPick={pick} />
      <TextField
        multiline
        control={form.control}
        name="message"
        label={t('support.message')}
        placeholder={t('support.messageHint')}
        style={{ minHeight: 160 }}
      />
      <DiscardGuard when={isDirty} />
    </Screen>
  );
}
