import { Text } from '@frostlane/app/src/components/Text';
import { Toggle } from '@frostlane/app/src/components/Toggle';
import { deskRoutes, type PhoneName } from '@frostlane/dev-server/desk-routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { Desk } from './use-desk';

const TITLES: Record<PhoneName, string> = { customer: 'Customer’s phone', driver: 'Driver’s phone' };

export function PhoneFrame({
  desk,
  phone,
  switchedOn,
}: {
  desk: Desk;
  phone: PhoneName;
  switchedOn: boolean;
}): ReactNode {
  const { url, connected } = desk.links[phone];
  const address = `?phone=${phone}&api=${url}`;
  return (
    <View className="max-h-[904px] min-w-[336px] shrink basis-[406px]">
      <View className="flex-row items-center gap-2 px-3">
        <a
          href={address}
          target="_blank"
          title="Open alone"
          className="flex-1 font-semibold text-label underline"
        >
          {TITLES[phone]} ↗
        </a>
        <Text variant="caption" color="muted">
          Connected
        </Text>
        <Toggle
          label={`${TITLES[phone]} is connected`}
          value={connected}
          onChange={(value) => desk.act(deskRoutes.connect, { phone, connected: value })}
        />
      </View>
      <View className="flex-1 overflow-hidden rounded-[32px] border-8 border-ink bg-white">
        {switchedOn && <iframe title={TITLES[phone]} src={address} className="size-full" />}
      </View>
    </View>
  );
}
