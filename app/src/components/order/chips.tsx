import type { OrderStatus, TempClass } from '@frostlane/core';
import { STATUS_TONES } from '@frostlane/core/theme';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Chip } from '../Chip';
import type { IconName } from '../Icon';

export const CLASS_ICONS: Record<TempClass, IconName> = { frozen: 'snowflake', chilled: 'thermometer' };

export function ClassChip({ tempClass }: { tempClass: TempClass }): ReactNode {
  return <Chip tone={tempClass} icon={CLASS_ICONS[tempClass]} label={t(`words.tempClass.${tempClass}`)} />;
}

export function StatusChip({ status }: { status: OrderStatus }): ReactNode {
  return <Chip tone={STATUS_TONES[status]} label={t(`words.status.${status}`)} />;
}
