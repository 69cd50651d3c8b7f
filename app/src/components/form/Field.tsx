import { createContext, type ReactNode, use } from 'react';
import { View } from 'react-native';
import { Text } from '../Text';
import { useAnnouncement } from '../use-announcement';

/** True inside the dark sheet of sign-in. */
export const OnDark = createContext(false);

const ON_WHITE = { ink: 'ink', hint: 'muted', accent: 'muted', error: 'danger' } as const;
const ON_DARK = { ink: 'white', hint: 'input-line', accent: 'brand', error: 'night-danger' } as const;

export const useFieldColors = (): typeof ON_WHITE | typeof ON_DARK => (use(OnDark) ? ON_DARK : ON_WHITE);

export interface FieldProps {
  label: string;
  error?: string;
  className?: string;
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactNode {
  const palette = useFieldColors();
  useAnnouncement(error);
  if (!error) return null;
  return (
    <Text role="alert" variant="detail" color={palette.error} className="px-1">
      {error}
    </Text>
  );
}

/** The label above a control, and its error below. */
export function Field({
  label,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  const palette = useFieldColors();
  return (
    <View className={`gap-1.5 ${className}`}>
      <Text variant="label" color={palette.ink} className="px-1">
        {label}
      </Text>
      {children}
      <FieldError error={error} />
    </View>
  );
}
