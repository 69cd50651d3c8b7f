import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { t } from '../i18n';
import { Overlay } from './Overlay';
import { RoundButton } from './RoundButton';
import { Text } from './Text';
import { Pinned } from './text-size';

interface Props {
  title: string;
  onClose(): void;
  footer?: ReactNode;
  children: ReactNode;
}

/** A panel over the bottom of the screen, open for as long as it is mounted. */
export function Sheet({ title, onClose, footer, children }: Props): ReactNode {
  const insets = useSafeAreaInsets();
  return (
    <Overlay title={title} onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" className="flex-1 bg-ink/50">
        <Pressable
          aria-hidden
          tabIndex={-1}
          className="grow"
          style={{ minHeight: insets.top + 16 }}
          onPress={onClose}
        />
        <View className="shrink rounded-t-sheet bg-white" style={{ paddingBottom: insets.bottom + 16 }}>
          <View className="flex-row items-center gap-3 px-edge pb-2 pt-5">
            <Pinned>
              <Text role="heading" variant="title" className="flex-1">
                {title}
              </Text>
            </Pinned>
            <RoundButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="gap-3 px-edge py-1">
            {children}
          </ScrollView>
          {footer && (
            <View className="gap-2 px-edge pt-3">
              <Pinned>{footer}</Pinned>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}
