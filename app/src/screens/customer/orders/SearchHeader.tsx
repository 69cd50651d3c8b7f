import debounce from 'lodash.debounce';
import { type ReactNode, useEffect, useMemo } from 'react';
import { View } from 'react-native';
import { Input } from '../../../components/form/Input';
import { RoundButton } from '../../../components/RoundButton';
import { t } from '../../../i18n';

const TYPING_PAUSE_MS = 250;

interface Props {
  onSearch(words: string): void;
  onClose(): void;
}

export function SearchHeader({ onSearch, onClose }: Props): ReactNode {
  const search = useMemo(
    () => debounce((typed: string) => onSearch(typed.trim()), TYPING_PAUSE_MS),
    [onSearch],
  );
  useEffect(() => search.cancel, [search]);
  return (
    <View className="min-h-[68px] flex-row items-center gap-2 py-2 pl-edge pr-4">
      <Input
        autoFocus
        autoCorrect={false}
        autoCapitalize="none"
        enterKeyHint="search"
        maxLength={100}
        icon="magnify"
        label={t('orders.search')}
        placeholder={t('orders.searchHint')}
        onChangeText={search}
        onSubmitEditing={search.flush}
        className="flex-1"
      />
      <RoundButton icon="close" label={t('orders.closeSearch')} onPress={onClose} />
    </View>
  );
}
