import { Art } from '@frostlane/app/src/components/Art';
import { Text } from '@frostlane/app/src/components/Text';
import { logo } from '@frostlane/core/art';
import type { ReactNode } from 'react';
import { View } from 'react-native';

const FIRST_DELIVERY = [
  'Click Sample Bistro and Small van below.',
  'Customer: tap the first Book again card, then Confirm.',
  'Driver: Accept, then the big button at each stop. At 200 km/h the trip takes under a minute.',
];

export function Introduction(): ReactNode {
  return (
    <View className="gap-1 rounded-card bg-brand p-4">
      <View className="mb-1 flex-row items-center gap-2">
        <Art svg={logo} width={32} />
        <Text role="heading" variant="title">
          Frostlane workbench
        </Text>
      </View>
      {FIRST_DELIVERY.map((step, index) => (
        <View key={step} className="flex-row">
          <Text variant="label" className="w-5">
            {index + 1}.
          </Text>
          <Text variant="detail" className="flex-1">
            {step}
          </Text>
        </View>
      ))}
    </View>
  );
}
