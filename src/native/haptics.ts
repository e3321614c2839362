import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticsPort } from '../ports/haptics';

/** A tablet may have nothing to vibrate with. */
const noMotor = () => {};

export const createNativeHaptics = (): HapticsPort => ({
  tap: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(noMotor),
  alert: () => void notificationAsync(NotificationFeedbackType.Error).catch(noMotor),
});
