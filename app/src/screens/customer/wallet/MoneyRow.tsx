import type { ReactNode } from 'react';
import { View } from 'react-native';
import { type IconName } from '../../../components/Icon';
import { RowIcon } from '../../../components/RowIcon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useAppNavigation } from '../../../routes/navigators';

const ROW = 'min-h-touch flex-row items-center gap-3';

interface Props {
  icon: IconName;
  title: string;
  detail: string;
  note?: string | null;
  amount: string;
  incoming?: boolean;
  /** The order that a tap opens. */
  orderId: string | null;
}

export function MoneyRow({ icon, title, detail, note, amount, incoming, orderId }: Props): ReactNode {
  const navigation = useAppNavigation();
  const color = incoming ? 'success' : 'ink';
  const content = (
    <>
      <RowIcon name={icon} tone={incoming ? 'success' : 'tile'} />
      <View className="flex-1">
        <View className="flex-row flex-wrap justify-between gap-x-3">
          <Text variant="medium">{title}</Text>
          <Text variant="strong" color={color}>
            {amount}
          </Text>
        </View>
        <Text variant="caption" color="muted">
          {detail}
        </Text>
        {note ? (
          <Text variant="caption" color="muted" className="text-left">
            {note}
          </Text>
        ) : null}
      </View>
    </>
  );
  return orderId === null ? (
    <View accessible className={ROW}>
      {content}
    </View>
  ) : (
    <Touchable onPress={() => navigation.navigate('Order', { id: orderId })} className={ROW}>
      {content}
    </Touchable>
  );
}
