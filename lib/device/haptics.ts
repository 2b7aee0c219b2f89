import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import type { HapticEvent, Haptics } from '@/lib/services';

const HAPTIC_EFFECTS: Record<HapticEvent, () => Promise<void>> = {
  selection: () => selectionAsync(),
  landing: () => impactAsync(ImpactFeedbackStyle.Medium),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = {
  play(event) {
    // A device without a vibration motor rejects; the screen shows the same event.
    HAPTIC_EFFECTS[event]().catch(() => undefined);
  },
};
