import type { ReactNode } from 'react';
import { Button } from '../../../../components/Button';
import { TextField } from '../../../../components/form/TextField';
import { t } from '../../../../i18n';
import { StepScreen } from '../StepScreen';
import { ClassField } from './ClassField';
import { DescriptionField } from './DescriptionField';
import { LoadFields } from './LoadFields';
import { PickupTimeField } from './PickupTimeField';
import { useCargoForm } from './use-cargo-form';

export function CargoStep(): ReactNode {
  const { control, fitProblem, page, next } = useCargoForm();
  const switchTo = fitProblem?.switchTo;
  const footer = (
    <>
      {switchTo && (
        <Button
          kind="outline"
          size="small"
          icon="truck-outline"
          label={t('booking.cargo.switchTo', { vehicle: t(`words.vehicleType.${switchTo}`) })}
          onPress={() => next(switchTo)}
        />
      )}
      <Button label={t('common.next')} onPress={next} />
    </>
  );
  return (
    <StepScreen step="Cargo" footer={footer} scrollRef={page}>
      <ClassField control={control} fitProblem={fitProblem} />
      <LoadFields control={control} fitProblem={fitProblem} />
      <DescriptionField control={control} />
      <PickupTimeField control={control} />
      <TextField
        control={control}
        name="reference"
        optional
        label={t('booking.cargo.reference')}
        placeholder={t('booking.cargo.referenceHint')}
        autoCorrect={false}
      />
    </StepScreen>
  );
}
