import { Chip } from '@frostlane/app/src/components/Chip';
import { Icon } from '@frostlane/app/src/components/Icon';
import { Notice } from '@frostlane/app/src/components/Notice';
import { Text } from '@frostlane/app/src/components/Text';
import { Touchable } from '@frostlane/app/src/components/Touchable';
import { words } from '@frostlane/core';
import { type PhoneName, PHONES } from '@frostlane/dev-server/desk-routes';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Panel, Row } from './Panel';
import type { Desk } from './use-desk';

interface Props {
  desk: Desk;
  onSignIn(phone: PhoneName, email: string): unknown;
}

export function VehicleHints({ desk, onSignIn }: Props): ReactNode {
  const shown = desk.signedIn.driver?.driver?.vehicleType;
  return desk.waitingOrders
    .filter(({ vehicleType }) => vehicleType !== shown)
    .map(({ number, vehicleType, login }) => (
      <Notice
        key={number}
        tone="warning"
        icon="truck-outline"
        title={`${number} needs the “${words.vehicleType[vehicleType]}” login`}
        action={{ label: 'Use it', onPress: () => onSignIn('driver', login) }}
      />
    ));
}

export function LoginsPanel({ desk, onSignIn }: Props): ReactNode {
  return (
    <Panel icon="account-key-outline" title="Test logins">
      {PHONES.map((phone) => (
        <View key={phone} className="gap-1">
          <Text variant="tag" color="muted">
            {phone === 'customer' ? 'Customers' : 'Drivers'}
          </Text>
          {desk.logins
            .filter((login) => login.phone === phone)
            .map(({ id, title, about }) => {
              const current = desk.signedIn[phone]?.authSubject === id;
              return (
                <Touchable
                  key={id}
                  onPress={() => onSignIn(phone, id)}
                  className={`rounded-xl px-3 py-1 ${current ? 'bg-brand-tint' : 'bg-tile'}`}
                >
                  <Row title={title} about={about}>
                    {current ? <Chip tone="brand" label="Signed in" /> : <Icon name="login" size={20} />}
                  </Row>
                </Touchable>
              );
            })}
        </View>
      ))}
    </Panel>
  );
}
