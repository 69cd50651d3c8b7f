import { formatPallets, formatWeight, type Load } from '@frostlane/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { ClassChip } from '../../../components/order/chips';

export function LoadChips({ load, extra }: { load: Load; extra?: string }): ReactNode {
  const weight = formatWeight(load.weightKg);
  return (
    <View className="flex-row flex-wrap gap-2">
      <ClassChip tempClass={load.tempClass} />
      <Chip label={load.pallets > 0 ? `${weight} · ${formatPallets(load.pallets)}` : weight} />
      {extra !== undefined && <Chip label={extra} />}
    </View>
  );
}
