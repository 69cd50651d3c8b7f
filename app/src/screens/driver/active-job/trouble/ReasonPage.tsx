import { freeText } from '@frostlane/core';
import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';
import { View } from 'react-native';
import { z } from 'zod';
import { DiscardGuard } from '../../../../components/DiscardGuard';
import { FieldError } from '../../../../components/form/Field';
import { OptionRow } from '../../../../components/form/OptionCard';
import { Submit } from '../../../../components/form/Submit';
import { TextField } from '../../../../components/form/TextField';
import { Header } from '../../../../components/Header';
import type { IconName } from '../../../../components/Icon';
import { Notice } from '../../../../components/Notice';
import { Screen } from '../../../../components/Screen';
import { Text } from '../../../../components/Text';
import { useOnline } from '../../../../features/connection';
import { t } from '../../../../i18n';

const ICONS = {
  breakdown: 'car-wrench',
  cooling: 'snowflake-alert',
  late: 'clock-alert-outline',
  notReady: 'timer-sand',
  misfit: 'arrow-expand-horizontal',
  damaged: 'package-variant-remove',
  nobody: 'door-closed-lock',
  refused: 'hand-back-left-outline',
  other: 'dots-horizontal',
} satisfies Record<string, IconName>;
type Reason = keyof typeof ICONS;

const formFor = (reasons: Reason[], longestDetails: number) =>
  z
    .object({ reason: z.enum(reasons, t('job.trouble.chooseOne')), details: freeText(longestDetails) })
    .refine(({ reason, details }) => reason !== 'other' || details, {
      path: ['details'],
      message: t('job.trouble.sayMore'),
    });

/** Each limit leaves room for the reason's own words within the server's. */
const FORMS = {
  handBack: formFor(['breakdown', 'cooling', 'late', 'notReady', 'misfit', 'other'], 250),
  problem: formFor(['breakdown', 'cooling', 'damaged', 'nobody', 'refused', 'other'], 1900),
};

interface Props {
  kind: keyof typeof FORMS;
  /** Resolves with the failure, if there was one. */
  onSend(text: string): Promise<{ message?: string } | undefined>;
  /** Why it can't be sent just now. */
  blocked?: string;
  children?: ReactNode;
}

export function ReasonPage({ kind, onSend, blocked, children }: Props): ReactNode {
  const obstacle = useOnline() ? blocked : undefined;
  const { control, handleSubmit, setError, formState } = useForm({
    resolver: zodResolver(FORMS[kind]),
    defaultValues: { details: '' },
  });
  const { field: choice } = useController({ control, name: 'reason' });
  const { errors, dirtyFields, isSubmitting, isSubmitSuccessful } = formState;

  const send = handleSubmit(async ({ reason, details }) => {
    const sentences = [reason !== 'other' && t(`job.trouble.reasons.${reason}`), details];
    const failure = await onSend(sentences.filter(Boolean).join('. '));
    if (failure) setError('root', { message: failure.message });
  });

  const footer = (
    <>
      {obstacle !== undefined && <Notice tone="info" title={obstacle} />}
      <Submit
        error={errors.root}
        label={t(`job.trouble.${kind}.send`)}
        busy={isSubmitting}
        disabled={Boolean(obstacle)}
        onPress={send}
      />
    </>
  );

  return (
    <Screen
      header={<Header back title={t(`job.trouble.${kind}.title`)} />}
      footer={footer}
      offlineDetail={t('common.sendLater')}
    >
      <View>
        <Text variant="title">{t(`job.trouble.${kind}.question`)}</Text>
        <Text variant="detail" color="muted">
          {t(`job.trouble.${kind}.explanation`)}
        </Text>
      </View>
      <FieldError error={errors.reason?.message} />
      <View role="radiogroup" aria-label={t('job.trouble.reason')} className="gap-2">
        {FORMS[kind].shape.reason.options.map((reason) => (
          <OptionRow
            key={reason}
            icon={ICONS[reason]}
            label={t(`job.trouble.reasons.${reason}`)}
            chosen={choice.value === reason}
            onPress={() => choice.onChange(reason)}
          />
        ))}
      </View>
      <TextField
        control={control}
        name="details"
        label={t('job.trouble.details')}
        optional={choice.value !== 'other'}
        multiline
      />
      {children}
      <DiscardGuard when={Boolean(dirtyFields.details) && !isSubmitSuccessful} />
    </Screen>
  );
}
