import { Text } from '@frostlane/app/src/components/Text';
import { formatTime } from '@frostlane/app/src/i18n/dates';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Panel } from './Panel';
import type { Desk } from './use-desk';

export function MailboxPanel({ letters }: Pick<Desk, 'letters'>): ReactNode {
  return (
    <Panel icon="email-outline" title="Mailbox">
      {letters.length === 0 && (
        <Text variant="caption" color="muted">
          E-mail and texts arrive here. Sign in with any address to make a new account.
        </Text>
      )}
      {letters.map(({ channel, to, text, at }) => (
        <View key={at + to} className="rounded-xl bg-tile px-3 py-2">
          <Text variant="caption" color="muted">
            {formatTime(at)} · {channel === 'sms' ? 'Text' : 'E-mail'} to {to}
          </Text>
          <Text variant="detail">{text.trim()}</Text>
        </View>
      ))}
    </Panel>
  );
}
