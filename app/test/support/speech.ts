import { AccessibilityInfo, Platform } from 'react-native';

const announce = Platform.select({
  ios: AccessibilityInfo.announceForAccessibilityWithOptions,
  android: AccessibilityInfo.announceForAccessibility,
});

/** All that the screen reader was asked to say. */
export const spoken = () => announce.mock.calls.map(([text]) => text);
