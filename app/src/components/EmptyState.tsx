import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';

interface Props {
  /** A drawing of about 200 points. */
  art: ReactNode;
  title: string;
  body: string;
  action?: ButtonProps;
}

export function EmptyState({ art, title, body, action }: Props): ReactNode {
  return (
    <View className="grow items-center justify-center gap-2 px-edge py-6">
      <View className="mb-2 size-[216px] items-center justify-center rounded-full bg-brand-tint">{art}</View>
      <Text role="heading" variant="display" className="text-center">
        {title}
      </Text>
      <Text color="muted" className="max-w-[320px] text-center">
        {body}
      </Text>
      {action && <Button className="mt-3 min-w-[216px]" {...action} />}
    </View>
  );
}
