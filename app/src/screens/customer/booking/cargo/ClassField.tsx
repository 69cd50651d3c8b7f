import { TEMP_CLASSES } from '@frostlane/core';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { View } from 'react-native';
import { FieldError } from '../../../../components/form/Field';
import { OptionCard, OptionMark } from '../../../../components/form/OptionCard';
import { Icon } from '../../../../components/Icon';
import { CLASS_ICONS } from '../../../../components/order/chips';
import { Text } from '../../../../components/Text';
import { useLargeText } from '../../../../components/text-size';
import { t } from '../../../../i18n';
import type { CargoFieldProps } from './use-cargo-form';

/** Nothing is preselected: a wrong class that goes unnoticed spoils the load. */
export function ClassField({ control, fitProblem }: CargoFieldProps): ReactNode {
  const { field, fieldState } = useController({ control, name: 'tempClass' });
  const large = useLargeText();
  return (
    <View className="gap-1.5">
      <FieldError
        error={fitProblem?.field === 'tempClass' ? fitProblem.message : fieldState.error?.message}
      />
      <View role="radiogroup" aria-label={t('booking.cargo.tempClass')} className="flex-row flex-wrap gap-3">
        {TEMP_CLASSES.map((tempClass) => (
          <OptionCard
            key={tempClass}
            chosen={field.value === tempClass}
            onPress={() => field.onChange(tempClass)}
            className={large ? 'w-full' : 'flex-1'}
          >
            <View className="flex-row justify-between">
              <Icon name={CLASS_ICONS[tempClass]} size={28} color={tempClass} />
              {field.value === tempClass && <OptionMark chosen />}
            </View>
            <Text variant="strong">{t(`words.tempClass.${tempClass}`)}</Text>
            <Text variant="detail" color="muted">
              {t(`words.tempRange.${tempClass}`)}
            </Text>
          </OptionCard>
        ))}
      </View>
    </View>
  );
}
