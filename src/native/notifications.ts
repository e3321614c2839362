import notifee, { AlarmType, EventType, TriggerType, type Event } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { ClockPort } from '../ports/clock';
import type { LoggerPort } from '../ports/logger';
import type { Notification, NotificationsPort } from '../ports/notifications';
import { createIosNotificationScheduler } from './iosNotificationScheduler';
import { watchChannelNames } from './notificationChannels';
import { createNotificationContent, MOB_ACTION } from './notificationContent';
import { canScheduleExactly } from './notificationSettings';

async function displayNotification(notification: Notification): Promise<void> {
  await notifee.displayNotification(await createNotificationContent(notification));
}

const createAndroidNotifications = (clock: ClockPort): NotificationsPort => ({
  show: displayNotification,

  async schedule(notification, delayMs) {
    const [content, isExact] = await Promise.all([
      createNotificationContent(notification),
      canScheduleExactly(),
    ]);
    const type = isExact ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    await notifee.createTriggerNotification(content, {
      type: TriggerType.TIMESTAMP,
      timestamp: clock.nowMs() + delayMs,
      alarmManager: { type },
    });
  },

  cancel: (id) => notifee.cancelAllNotifications([id]),
});

const createIosNotifications = (clock: ClockPort, logger: LoggerPort): NotificationsPort => ({
  ...createIosNotificationScheduler(clock, logger),

  async show(notification) {
    // iOS has no ongoing notification; its location indicator shows that the app is running.
    if (notification.kind !== 'ongoing') await displayNotification(notification);
  },
});

export function createNativeNotifications(clock: ClockPort, logger: LoggerPort): NotificationsPort {
  if (Platform.OS !== 'android') return createIosNotifications(clock, logger);
  watchChannelNames(logger);
  return createAndroidNotifications(clock);
}

/** For the entry file, since a press may start the app with no screen. */
export function onMobAction(handlePress: () => Promise<void>): void {
  async function handleEvent({ type, detail }: Event): Promise<void> {
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === MOB_ACTION) {
      await handlePress();
    }
  }
  notifee.onForegroundEvent((event) => void handleEvent(event));
  notifee.onBackgroundEvent(handleEvent);
}
