import { replyInput } from '@frostlane/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { DiscardGuard } from '../../../components/DiscardGuard';
import { FieldError } from '../../../components/form/Field';
import { Input } from '../../../components/form/Input';
import { showFailure } from '../../../components/form/show-failure';
import { NeedsConnection } from '../../../components/NeedsConnection';
import { RoundButton } from '../../../components/RoundButton';
import { Spinner } from '../../../components/Spinner';
import { useOnline } from '../../../features/connection';
import { t } from '../../../i18n';
import { useReplyMutation } from '../../../store/endpoints/support';

export function AnswerBox({ ticketId }: { ticketId: string }): ReactNode {
  const online = useOnline();
  const [reply] = useReplyMutation();
  const form = useForm({
    resolver: zodResolver(replyInput, undefined, { raw: true }),
    defaultValues: { message: '' },
  });
  const { field } = useController({ control: form.control, name: 'message' });
  const { isSubmitting, errors } = form.formState;

  const send = form.handleSubmit(async ({ message }) => {
    const { error } = await reply({ id: ticketId, message });
    if (error) showFailure(form, error);
    // What was typed while it was on its way stays.
    else form.setValue('message', form.getValues('message').replace(message, '').trimStart());
  });

  return (
    <>
      <FieldError error={(errors.message ?? errors.root)?.message} />
      <NeedsConnection />
      <View className="flex-row items-center gap-2">
        <Input
          multiline
          label={t('support.answer')}
          placeholder={t('support.answer')}
          value={field.value}
          invalid={Boolean(errors.message)}
          onChangeText={field.onChange}
          className="flex-1"
          style={{ maxHeight: 132 }}
        />
        <View className="size-touch justify-center">
          {isSubmitting ? (
            <Spinner />
          ) : (
            <RoundButton
              icon="send"
              kind={online ? 'brand' : 'tile'}
              label={t('support.send')}
              disabled={!online}
              onPress={send}
            />
          )}
        </View>
      </View>
      <DiscardGuard when={field.value.trim() !== ''} />
    </>
  );
}
