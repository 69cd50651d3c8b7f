import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Chip } from '../../../components/Chip';
import { type IconName } from '../../../components/Icon';
import { RowIcon } from '../../../components/RowIcon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../i18n';

interface Props {
  icon: IconName;
  place: { label: string; detail?: string | null; approximate?: boolean };
  /** A third line, such as the contact. */
  more?: string;
  accent?: boolean;
  busy?: boolean;
}

export function PlaceLines({ icon, place, more, accent, busy }: Props): ReactNode {
  return (
    <View className="shrink grow flex-row items-center gap-3">
      <RowIcon name={icon} tone={accent ? 'soft' : 'tile'} busy={busy} />
      <View className="flex-1">
        <View className="flex-row flex-wrap items-center gap-x-2">
          <Text variant="strong" numberOfLines={2} className="shrink text-left">
            {place.label}
          </Text>
          {place.approximate && <Chip label={t('places.approximate')} />}
        </View>
        {[place.detail, more].filter(Boolean).map((line) => (
          <Text key={line} variant="detail" color="muted" numberOfLines={2} className="text-left">
            {line}
          </Text>
        ))}
      </View>
    </View>
  );
}

export function PlaceRow({ onPress, ...lines }: Props & { onPress(): unknown }): ReactNode {
  return (
    <Touchable disabled={lines.busy} onPress={() => onPress()} className="py-2">
      <PlaceLines {...lines} />
    </Touchable>
  );
}

export function PlaceSection({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <View className="border-t border-line pt-3">
      <Text role="heading" variant="label" color="muted">
        {title}
      </Text>
      {children}
    </View>
  );
}
