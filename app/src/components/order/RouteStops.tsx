import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useLargeText } from '../text-size';

/** A ring for the pickup and a square for the drop-off, as on the map. */
export function StopMark({ end }: { end: 'pickup' | 'dropoff' }): ReactNode {
  return (
    <View
      className={`size-3 ${end === 'pickup' ? 'rounded-full border-[3px] border-ink' : 'rounded-[3px] bg-ink'}`}
    />
  );
}

function StopLine({ end, label }: { end: 'pickup' | 'dropoff'; label: string }): ReactNode {
  return (
    <View className="flex-row items-center gap-3">
      <StopMark end={end} />
      <Text variant="strong" numberOfLines={useLargeText() ? 2 : 1} className="shrink text-left">
        {label}
      </Text>
    </View>
  );
}

export function RouteStops({ pickup, dropoff }: Record<'pickup' | 'dropoff', { label: string }>): ReactNode {
  return (
    <View>
      <StopLine end="pickup" label={pickup.label} />
      <View className="-my-[3px] w-3 items-center gap-0.5">
        {[0, 1, 2, 3].map((dot) => (
          <View key={dot} className="size-0.5 bg-input-line" />
        ))}
      </View>
      <StopLine end="dropoff" label={dropoff.label} />
    </View>
  );
}
