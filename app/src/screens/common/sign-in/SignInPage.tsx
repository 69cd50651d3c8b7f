import { heroTruck, logo } from '@frostlane/core/art';
import { colors } from '@frostlane/core/theme';
import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Art } from '../../../components/Art';
import { OnDark } from '../../../components/form/Field';
import { BackButton } from '../../../components/Header';
import { Text } from '../../../components/Text';
import { Pinned, useLargeText, useShortScreen } from '../../../components/text-size';
import { useKeyboardOpen } from '../../../components/use-keyboard-open';
import { t } from '../../../i18n';

const SHEET_COLORS = [colors['night-top'], colors.night] as const;

function Brand(): ReactNode {
  const { width } = useWindowDimensions();
  const roomy = !useShortScreen();
  const truck = Math.min(width - 40, roomy ? 350 : 220);
  return (
    <View className={`items-center ${roomy ? 'pt-14' : 'pt-4'}`}>
      <Art svg={logo} width={roomy ? 68 : 44} />
      <Text variant="display" className="mt-1" style={{ fontSize: 32, lineHeight: 42 }}>
        {t('signIn.name')}
      </Text>
      <Text variant="medium" className={roomy ? 'mb-10' : ''}>
        {t('signIn.motto')}
      </Text>
      <View style={{ marginBottom: -truck / 30 }}>
        <Art svg={heroTruck} width={truck} height={truck / 2} />
      </View>
    </View>
  );
}

function SlimTop({ back }: { back?: boolean }): ReactNode {
  return (
    <View className="flex-row items-start justify-between px-4 pt-3">
      <View>{back && <BackButton floating />}</View>
      <View className="-mb-[5px]">
        <Art svg={heroTruck} width={150} height={75} />
      </View>
    </View>
  );
}

interface Props {
  title: string;
  detail: string;
  /** The first page shows the whole brand, until the keyboard or large text needs the room. */
  brand?: boolean;
  back?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A vehicle on yellow, over a dark sheet. */
export function SignInPage({ title, detail, brand, back, footer, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  const keyboardOpen = useKeyboardOpen();
  const large = useLargeText();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      className="flex-1 bg-night"
    >
      <View className="flex-1 bg-brand" style={{ paddingTop: insets.top }}>
        <Pinned>{brand && !keyboardOpen && !large ? <Brand /> : <SlimTop back={back} />}</Pinned>
        <View className="flex-1 overflow-hidden rounded-t-sheet bg-night">
          <LinearGradient colors={SHEET_COLORS} style={{ flex: 1, paddingBottom: insets.bottom }}>
            <OnDark value>
              <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow gap-4 p-6">
                <View>
                  <Text role="heading" variant="display" color="white">
                    {title}
                  </Text>
                  <Text color="night-muted">{detail}</Text>
                </View>
                {children}
              </ScrollView>
              {footer && (
                <View className="gap-2 px-6 pb-4 pt-2">
                  <Pinned>{footer}</Pinned>
                </View>
              )}
            </OnDark>
          </LinearGradient>
        </View>
      </View>
    </KeyboardAvoidingView>
  );
}
