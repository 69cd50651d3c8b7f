import { colors } from '@frostlane/core/theme';
import { type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';
import { Icon, type IconName } from '../Icon';
import { Text } from '../Text';
import { useLargeText, useTextLimit } from '../text-size';
import { useFieldColors } from './Field';

export interface InputProps extends TextInputProps {
  label: string;
  icon?: IconName;
  unit?: string;
  invalid?: boolean;
  ref?: Ref<TextInput>;
}

/** The pill that text is typed into. Alone it serves as a search box; forms use TextField. */
export function Input({ label, icon, unit, invalid, className = '', ...input }: InputProps): ReactNode {
  const palette = useFieldColors();
  const large = useLargeText();
  const [focused, setFocused] = useState(false);
  const resting = focused ? palette.ink : 'input-line';
  return (
    <View
      className={`flex-row items-center gap-2.5 border ${large ? 'px-4' : 'px-5'} ${input.multiline ? 'rounded-sheet' : 'rounded-full'} ${className}`}
      style={{ borderColor: colors[invalid ? palette.error : resting] }}
    >
      {icon && !large && <Icon name={icon} size={22} color={palette.accent} />}
      <TextInput
        aria-label={label}
        maxFontSizeMultiplier={useTextLimit()}
        placeholderTextColor={colors[palette.hint]}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className="min-h-[50px] min-w-0 flex-1 py-3 font-regular text-[15px] outline-none"
        {...input}
        style={[{ color: colors[palette.ink] }, input.style]}
        onFocus={(event) => {
          setFocused(true);
          input.onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          input.onBlur?.(event);
        }}
      />
      {unit && <Text color={palette.hint}>{unit}</Text>}
    </View>
  );
}
