import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useCallback, useEffect, useSyncExternalStore } from 'react';
import { Keyboard, Modal, View } from 'react-native';
import { Unpinned } from './text-size';
import { useModalTurn } from './use-modal-turn';

/** Unlike `useIsFocused`, this also works outside any screen. */
function useInFront(): boolean {
  const navigation = use(NavigationContext);
  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = [navigation?.addListener('focus', onChange), navigation?.addListener('blur', onChange)];
      return () => stops.forEach((stop) => stop?.());
    },
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation?.isFocused() ?? true);
}

interface Props {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/**
 * The modal under a sheet or a dialog. It steps aside while another screen covers its own, or it would hide
 * that one. On iOS they take turns, so never put one inside another.
 */
export function Overlay({ title, onClose, children }: Props): ReactNode {
  const visible = useModalTurn(useInFront());
  // While a field has the focus, a scroll view spends the first tap on closing the keyboard.
  useEffect(() => {
    if (visible) Keyboard.dismiss();
  }, [visible]);

  return (
    <Modal
      visible={visible}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <View collapsable={false} className="flex-1" onAccessibilityEscape={onClose}>
        <Unpinned>{children}</Unpinned>
      </View>
    </Modal>
  );
}
