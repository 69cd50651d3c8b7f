import { NavigationContext } from '@react-navigation/native';
import { use, useEffect } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

function announce(text: string): void {
  // Unless it is queued, VoiceOver cuts off what it was saying, which may be an alert.
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  else AccessibilityInfo.announceForAccessibility(text);
}

/** Has a screen reader say the text when it appears or changes. A screen that is out of sight says nothing. */
export function useAnnouncement(text: string | undefined): void {
  const navigation = use(NavigationContext);
  useEffect(() => {
    if (text && (navigation?.isFocused() ?? true)) announce(text);
  }, [text, navigation]);
}
