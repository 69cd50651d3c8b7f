import { impactAsync, notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import type { PlayHaptic } from '../services/haptics';

const OUTCOMES = {
  success: NotificationFeedbackType.Success,
  warning: NotificationFeedbackType.Warning,
  error: NotificationFeedbackType.Error,
};

// A key gets an impact, since the lighter selection tick is not felt through a glove.
export const playHaptic: PlayHaptic = (haptic) =>
  void (haptic === 'key' ? impactAsync() : notificationAsync(OUTCOMES[haptic])).catch(console.warn);
