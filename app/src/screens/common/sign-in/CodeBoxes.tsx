import { SIGN_IN_CODE_LENGTH, tidy } from '@frostlane/core';
import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { Text } from '../../../components/Text';
import { t } from '../../../i18n';

const PLACES = Array.from({ length: SIGN_IN_CODE_LENGTH }, (_, place) => place);

/** Six boxes under one unseen input, so that a paste or the phone's own suggestion fills them all. */
export function CodeBoxes({ code, onChange }: { code: string; onChange(code: string): void }): ReactNode {
  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {PLACES.map((place) => (
          <View
            key={place}
            className={`min-h-[58px] flex-1 items-center justify-center rounded-card border ${place === code.length ? 'border-brand' : 'border-night-line'}`}
          >
            <Text variant="display" color="white" maxFontSizeMultiplier={1.5}>
              {code[place]}
            </Text>
          </View>
        ))}
      </View>
      <TextInput
        aria-label={t('signIn.code')}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        value={code}
        onChangeText={(typed) => onChange(tidy(typed).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))}
        // iOS offers no Paste on a view that is wholly transparent.
        className="absolute inset-0 text-transparent opacity-[0.02] outline-none"
      />
    </View>
  );
}
