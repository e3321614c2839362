import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';

import type { HapticsPort } from '../ports/haptics';
import type { LoggerPort } from '../ports/logger';

export const createNativeHaptics = (logger: LoggerPort): HapticsPort => ({
  tap: () =>
    void impactAsync(ImpactFeedbackStyle.Medium).catch(
      logger.createErrorHandler('device', 'play tap haptic'),
    ),
  alert: () =>
    void notificationAsync(NotificationFeedbackType.Error).catch(
      logger.createErrorHandler('device', 'play alert haptic'),
    ),
});
