import type { ColorName } from '@frostlane/core/theme';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { useLargeText, useNarrowScreen } from './text-size';
import { Touchable } from './Touchable';
import { useAnnouncement } from './use-announcement';

const TONES = {
  danger: { ground: 'border-danger bg-danger-tint', ink: 'danger', icon: 'alert-circle-outline' },
  warning: { ground: 'border-brand bg-brand-tint', ink: 'ink', icon: 'alert-outline' },
  info: { ground: 'border-tile bg-tile', ink: 'ink', icon: 'information-outline' },
  success: { ground: 'border-success-tint bg-success-tint', ink: 'success', icon: 'check-circle-outline' },
} satisfies Record<string, { ground: string; ink: ColorName; icon: IconName }>;

interface Props {
  tone: keyof typeof TONES;
  title: string;
  detail?: string;
  icon?: IconName;
  action?: { label: string; onPress(): unknown };
}

/** A message that sits in the page until its cause is gone. */
export function Notice({ tone, title, detail, icon, action }: Props): ReactNode {
  const look = TONES[tone];
  const large = useLargeText();
  const crowded = useNarrowScreen() && action !== undefined;
  // On a phone, neither role makes a screen reader speak.
  useAnnouncement(title);
  return (
    <View
      role={tone === 'danger' ? 'alert' : 'status'}
      className={`min-h-touch rounded-card border px-4 py-2.5 ${large ? '' : 'flex-row items-center gap-3'} ${look.ground}`}
    >
      {!large && !crowded && <Icon name={icon ?? look.icon} color={look.ink} />}
      <View className={large ? '' : 'flex-1'}>
        <Text variant={detail ? 'strong' : 'label'} color={look.ink}>
          {title}
        </Text>
        {detail && (
          <Text variant="detail" color="slate">
            {detail}
          </Text>
        )}
      </View>
      {action && (
        <Touchable
          onPress={() => action.onPress()}
          className={`min-h-touch min-w-touch justify-center ${large ? '-mb-2 self-start' : '-my-2.5 max-w-[35%]'}`}
        >
          <Text variant="label" className="text-right underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

/** Shows a failed request, and nothing when there is none. */
export function FailureNotice({ error }: { error?: { message?: string } }): ReactNode {
  return error?.message ? <Notice tone="danger" title={error.message} /> : null;
}
