import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { t } from '../i18n';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

export function BackButton({ floating }: { floating?: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <RoundButton
      icon="chevron-left"
      kind={floating ? 'floating' : 'tile'}
      label={t('common.back')}
      onPress={navigation.goBack}
    />
  );
}

export function Header({
  title,
  back,
  action,
}: {
  title: string;
  back?: boolean;
  action?: ReactNode;
}): ReactNode {
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 px-4 py-2">
      <View className="min-w-touch">{back && <BackButton />}</View>
      <Text
        role="heading"
        variant="heading"
        numberOfLines={2}
        maxFontSizeMultiplier={1.25}
        className="flex-1 text-center"
      >
        {title}
      </Text>
      <View className="min-w-touch">{action}</View>
    </View>
  );
}
