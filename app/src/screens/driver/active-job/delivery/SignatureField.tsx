import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from '../../../../components/Button';
import { Card } from '../../../../components/Card';
import { Field } from '../../../../components/form/Field';
import { Icon } from '../../../../components/Icon';
import { Sheet } from '../../../../components/Sheet';
import { Text } from '../../../../components/Text';
import { t } from '../../../../i18n';
import { SignatureInk, SignaturePad, type SignatureProps } from './SignaturePad';

interface Props extends SignatureProps {
  open: boolean;
  onOpenChange(open: boolean): void;
}

export function SignatureField({ value, onChange, open, onOpenChange }: Props): ReactNode {
  const signed = value.length > 0;
  const close = (): void => onOpenChange(false);

  // In the sheet's footer, no scrolling or back swipe can take a stroke away from the pad.
  const pad = (
    <>
      <SignaturePad value={value} onChange={onChange} />
      <View className="mt-1 flex-row gap-3">
        <Button
          kind="outline"
          className="flex-1"
          label={t('job.delivery.clear')}
          onPress={() => onChange([])}
        />
        <Button className="flex-1" label={t('common.done')} onPress={close} />
      </View>
    </>
  );

  return (
    <Field label={t('common.optional', { label: t('job.delivery.signature') })}>
      <Card onPress={() => onOpenChange(true)} className="flex-row items-center gap-3">
        {signed ? (
          <View className="-my-2 h-14 w-28 max-w-[30%]">
            <SignatureInk signature={value} />
          </View>
        ) : (
          <Icon name="draw-pen" />
        )}
        <Text variant="medium" className="flex-1">
          {t(signed ? 'job.delivery.signAgain' : 'job.delivery.addSignature')}
        </Text>
        <Icon name="chevron-right" color="muted" />
      </Card>
      {open && (
        <Sheet title={t('job.delivery.signature')} onClose={close} footer={pad}>
          <Text color="muted">{t('job.delivery.handOver')}</Text>
        </Sheet>
      )}
    </Field>
  );
}
