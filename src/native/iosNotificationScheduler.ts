import notifee, { RepeatFrequency, TriggerType } from '@notifee/react-native';
import { AppState } from 'react-native';

import type { ClockPort } from '../ports/clock';
import type { LoggerPort } from '../ports/logger';
import type { NotificationsPort } from '../ports/notifications';
import { createNotificationContent } from './notificationContent';

/** iOS never loops a sound, so a scheduled alarm is followed by more notifications. */
const FOLLOW_UP_COUNT = 5;
const FOLLOW_UP_PERIOD_MS = 30_000;

const getFollowUpId = (id: string, slot: number) => `${id}.${(slot % FOLLOW_UP_COUNT) + 1}`;

const listSeriesIds = (id: string): string[] => [
  id,
  ...Array.from({ length: FOLLOW_UP_COUNT }, (_, slot) => getFollowUpId(id, slot)),
];

/** Follow-ups lie on a fixed grid of wall time, so postponing moves only those that it overtakes. */
function listFollowUps(id: string, dueMs: number) {
  const firstSlot = Math.round(dueMs / FOLLOW_UP_PERIOD_MS) + 1;
  return Array.from({ length: FOLLOW_UP_COUNT }, (_, index) => ({
    id: getFollowUpId(id, firstSlot + index),
    timestamp: (firstSlot + index) * FOLLOW_UP_PERIOD_MS,
  }));
}

export function createIosNotificationScheduler(
  clock: ClockPort,
  logger: LoggerPort,
): Pick<NotificationsPort, 'schedule' | 'cancel'> {
  /** For each notification that this process has scheduled: its triggers' timestamps by id. */
  const scheduledSeries = new Map<string, Map<string, number>>();

  /** Ends the hourly repeats of an earlier process's triggers, once they have fired. */
  async function cancelOrphanedTriggers(): Promise<void> {
    const pending = await notifee.getTriggerNotifications();
    const ownIds = [...scheduledSeries.keys()].flatMap(listSeriesIds);
    const orphanedIds = pending.flatMap(({ notification: { id }, trigger }) => {
      const hasFired = trigger.type === TriggerType.TIMESTAMP && trigger.timestamp < clock.nowMs();
      return id && hasFired && !ownIds.includes(id) ? id : [];
    });
    if (orphanedIds.length > 0) await notifee.cancelTriggerNotifications(orphanedIds);
  }

  function handleAppStateChange(): void {
    cancelOrphanedTriggers().catch(logger.createErrorHandler('alarm', 'cancel orphaned triggers'));
  }

  AppState.addEventListener('change', handleAppStateChange);
  handleAppStateChange();

  return {
    async schedule(notification, delayMs) {
      const dueMs = clock.nowMs() + delayMs;
      const timestamps = scheduledSeries.get(notification.id) ?? new Map<string, number>();
      scheduledSeries.set(notification.id, timestamps);
      const followUps = notification.kind === 'alarm' ? listFollowUps(notification.id, dueMs) : [];
      const triggers = [
        { id: notification.id, timestamp: dueMs },
        ...followUps.filter(({ id, timestamp }) => timestamps.get(id) !== timestamp),
      ];
      // A one-off trigger matches the local date and time, which is ambiguous in the repeated autumn
      // hour and moves with the time zone. An hourly one matches only the minute and second.
      const repeatFrequency =
        notification.kind === 'alarm' ? RepeatFrequency.HOURLY : RepeatFrequency.NONE;
      const content = await createNotificationContent(notification);
      await Promise.all(
        triggers.map(async ({ id, timestamp }) => {
          await notifee.createTriggerNotification(
            { ...content, id },
            { type: TriggerType.TIMESTAMP, timestamp, repeatFrequency },
          );
          timestamps.set(id, timestamp);
        }),
      );
    },

    cancel(id) {
      scheduledSeries.delete(id);
      return notifee.cancelAllNotifications(listSeriesIds(id));
    },
  };
}
