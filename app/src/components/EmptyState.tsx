import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button, type ButtonProps } from './Button';
import { Text } from './Text';
import { useLargeText, useShortScreen } from './text-size';

interface Props {
  /** A drawing of about 200 points. */
  art: ReactNode;
  title: string;
  body: string;
  action?: ButtonProps;
  /** It shares the page with cards. */
  compact?: boolean;
}

/** The drawing shrinks, and then goes, before it would push the action out of sight. */
export function EmptyState({ art, title, body, action, compact }: Props): ReactNode {
  const short = useShortScreen() || compact;
  const large = useLargeText();
  return (
    <View className={`grow items-center justify-center gap-2 ${short ? 'py-2' : 'px-edge py-6'}`}>
      {!large && (
        <View
          className={`mb-2 items-center justify-center rounded-full bg-brand-tint ${short ? 'size-[130px]' : 'size-[216px]'}`}
        >
          <View style={{ transform: [{ scale: short ? 0.6 : 1 }] }}>{art}</View>
        </View>
      )}
      <Text role="heading" variant={short ? 'title' : 'display'} className="text-center">
        {title}
      </Text>
      <Text color="muted" className={`w-full text-center ${large ? '' : 'max-w-[288px]'}`}>
        {body}
      </Text>
      {action && <Button className="mt-3 min-w-[216px]" {...action} />}
    </View>
  );
}
