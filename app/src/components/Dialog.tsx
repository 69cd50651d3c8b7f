import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { Overlay } from './Overlay';
import { Text } from './Text';
import { Pinned, useLargeText } from './text-size';
import { useOverflow } from './use-overflow';

interface Props {
  icon: IconName;
  title: string;
  body: string;
  confirm?: ButtonProps;
  /** Also what Android's back button does. */
  dismiss: Pick<ButtonProps, 'label' | 'onPress'>;
  children?: ReactNode;
}

/** A centred question, open for as long as it is mounted. */
export function Dialog({ icon, title, body, confirm, dismiss, children }: Props): ReactNode {
  const grave = confirm?.kind === 'danger';
  const { top, bottom } = useSafeAreaInsets();
  const large = useLargeText();
  const [overflows, measuring] = useOverflow();
  return (
    <Overlay title={title} onClose={dismiss.onPress}>
      <View
        className={`flex-1 justify-center bg-ink/50 ${large ? 'px-2' : 'px-edge'}`}
        style={{ paddingTop: top + 16, paddingBottom: bottom + 16 }}
      >
        <View className="w-full max-w-[400px] shrink gap-3 self-center rounded-sheet bg-white p-5">
          <ScrollView
            {...measuring}
            className={`border-b ${overflows ? 'border-input-line' : 'border-white'}`}
            alwaysBounceVertical={false}
            persistentScrollbar
            contentContainerClassName="gap-3"
          >
            {!large && (
              <View
                className={`size-16 items-center justify-center self-center rounded-full ${grave ? 'bg-danger-tint' : 'bg-brand-soft'}`}
              >
                <Icon name={icon} size={32} color={grave ? 'danger' : 'ink'} />
              </View>
            )}
            <Text role="heading" variant="title" className="text-center">
              {title}
            </Text>
            <Text color="muted" className="mb-1 text-center">
              {body}
            </Text>
            {children}
          </ScrollView>
          <Pinned>
            {confirm && <Button {...confirm} />}
            <Button kind={confirm ? 'outline' : 'primary'} {...dismiss} />
          </Pinned>
        </View>
      </View>
    </Overlay>
  );
}
