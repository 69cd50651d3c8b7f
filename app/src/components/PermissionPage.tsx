import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, type ButtonProps } from './Button';
import { Icon, type IconName } from './Icon';
import { LightStatusBar } from './LightStatusBar';
import { Text } from './Text';
import { Pinned, useLargeText, useShortScreen } from './text-size';
import { useAnnouncement } from './use-announcement';

interface Props {
  icon: IconName;
  title: string;
  /** What stands in the way, shown above the action. */
  note?: string;
  action: ButtonProps;
  dismiss: Pick<ButtonProps, 'label' | 'onPress'>;
  /** A `NightCard` for each point. */
  children: ReactNode;
}

/** The dark page that explains a permission before the system asks for it. */
export function PermissionPage({ icon, title, note, action, dismiss, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const roomy = !useShortScreen();
  const pictured = !useLargeText() && (roomy || !note);
  useAnnouncement(note);
  return (
    <View className="flex-1 bg-night" style={{ paddingTop: insets.top, paddingBottom: insets.bottom }}>
      <LightStatusBar />
      <ScrollView tabIndex={0} contentContainerClassName="grow justify-center gap-3 px-edge py-4">
        {pictured && (
          <View
            className={`items-center justify-center self-center rounded-full bg-brand/10 ${roomy ? 'size-[150px]' : 'size-20'}`}
          >
            <Icon name={icon} size={roomy ? 88 : 48} color="brand" />
          </View>
        )}
        <Text
          role="heading"
          variant={roomy ? 'display' : 'title'}
          color="white"
          className={`self-center text-center ${roomy ? 'mb-4 mt-2 max-w-[260px]' : 'px-4'}`}
        >
          {title}
        </Text>
        {children}
      </ScrollView>
      <View className="gap-2 px-edge pb-3 pt-2">
        <Pinned>
          {note && (
            <Text role="status" variant="detail" color="night-muted" className="text-center">
              {note}
            </Text>
          )}
          <Button {...action} />
          <Button kind="quiet-on-dark" size="small" {...dismiss} />
        </Pinned>
      </View>
    </View>
  );
}
