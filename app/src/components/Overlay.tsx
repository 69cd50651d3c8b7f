import { NavigationContext } from '@react-navigation/native';
import { type ReactNode, use, useCallback, useSyncExternalStore } from 'react';
import { Modal } from 'react-native';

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

/** The modal under a sheet or a dialog. It steps aside while another screen covers its own, or it would hide that one. */
export function Overlay({ title, onClose, children }: Props): ReactNode {
  return (
    <Modal
      visible={useInFront()}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      {children}
    </Modal>
  );
}
