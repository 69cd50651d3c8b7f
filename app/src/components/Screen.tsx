import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactNode, type Ref, use } from 'react';
import { KeyboardAvoidingView, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { OfflineBanner } from './OfflineBanner';
import { Pinned } from './text-size';
import { useOverflow } from './use-overflow';

interface Props {
  header?: ReactNode;
  /** Pinned at the bottom, above the keyboard: the screen's one yellow action. */
  footer?: ReactNode;
  /** The children fill the screen and do their own scrolling, as a list or a map does. */
  fill?: boolean;
  /** What the Offline banner says here. */
  offlineDetail?: string;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Screen({ header, footer, fill, offlineDetail, scrollRef, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const aboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottom = aboveTabBar ? 0 : insets.bottom;
  const [overflows, measuring] = useOverflow();
  return (
    // The keyboard covers the home bar, so the room kept for that goes under it.
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} className="flex-1 bg-white">
      <View className="flex-1" style={{ paddingTop: insets.top, paddingBottom: bottom }}>
        <OfflineBanner detail={offlineDetail} />
        <Pinned>{header}</Pinned>
        {fill ? (
          <View className="flex-1">{children}</View>
        ) : (
          <ScrollView
            ref={scrollRef}
            {...measuring}
            keyboardShouldPersistTaps="handled"
            contentContainerClassName="grow gap-3 px-edge pb-4 pt-1"
          >
            {children}
          </ScrollView>
        )}
        {footer && (
          <View
            className={`gap-2 border-t px-edge pb-3 pt-2 ${fill || overflows ? 'border-line' : 'border-white'}`}
          >
            <Pinned>{footer}</Pinned>
          </View>
        )}
      </View>
    </KeyboardAvoidingView>
  );
}
