import type { OrderStatus, TempClass } from '@frostlane/core';
import type { ReactNode } from 'react';
import { t } from '../../i18n';
import { Chip, type ChipTone } from '../Chip';
import type { IconName } from '../Icon';

export const CLASS_ICONS: Record<TempClass, IconName> = { frozen: 'snowflake', chilled: 'thermometer' };

export function ClassChip({ tempClass }: { tempClass: TempClass }): ReactNode {
  return <Chip tone={tempClass} icon={CLASS_ICONS[tempClass]} label={t(`words.tempClass.${tempClass}`)} />;
}

const STATUS_TONES: Partial<Record<OrderStatus, ChipTone>> = {
  requested: 'neutral',
  unassigned: 'danger',
  delivered: 'success',
  cancelled: 'neutral',
};

export function StatusChip({ status }: { status: OrderStatus }): ReactNode {
  return <Chip tone={STATUS_TONES[status] ?? 'brand'} label={t(`words.status.${status}`)} />;
}
