import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** Whatever can be tapped: it has a role, and shows that it was pressed. */
export function Touchable({ className = '', role = 'button', ...props }: PressableProps): ReactNode {
  return <Pressable role={role} className={`active:opacity-70 ${className}`} {...props} />;
}
