import { t } from '../../i18n';
import type { FeatureContext } from '../featureContext';
import { createLatestCommandQueue } from '../latestCommandQueue';

const NOTIFICATION_ID = 'watch-stopped';
const TIMEOUT_MS = 75_000;
const RESCHEDULE_PERIOD_MS = 15_000;
/** The system rejects a trigger that is not in the future when the call reaches it. */
export const MIN_SCHEDULE_DELAY_MS = 2000;

/** Times are on `elapsedClock`, except for `dueWallMs`. */
interface Schedule {
  createdAtMs: number;
  dueMs: number;
  dueWallMs: number;
}

/**
 * Keeps a notification scheduled `TIMEOUT_MS` after the last evidence that the watch works, so that
 * the system sounds it if the app is killed, frozen or asleep. A tick alone is not evidence.
 */
export function createWatchdog(context: FeatureContext) {
  const { adapters, elapsedClock, logger } = context;
  const { clock, notifications } = adapters;
  const sendCommand = createLatestCommandQueue(context, 'update watchdog notification');
  /** When the notification should fire, on `elapsedClock`. Null while no watch is running. */
  let targetDueMs: number | null = null;
  let schedule: Schedule | null = null;
  /**
   * From when a notification may be sounding, on `elapsedClock`. It may be an earlier process's, and
   * only a call that the system confirms moves this time ahead.
   */
  let earliestFiringMs = -Infinity;

  async function cancelNotification(): Promise<void> {
    await notifications.cancel(NOTIFICATION_ID);
    earliestFiringMs = Infinity;
  }

  async function scheduleNotification(dueMs: number): Promise<void> {
    earliestFiringMs = Math.min(earliestFiringMs, dueMs);
    await notifications.schedule(
      {
        id: NOTIFICATION_ID,
        kind: 'alarm',
        siren: 'link-lost',
        title: t('alarm.stopped.title'),
        body: t('alarm.stopped.body'),
      },
      Math.max(MIN_SCHEDULE_DELAY_MS, dueMs - elapsedClock.getElapsedMs()),
    );
    if (elapsedClock.getElapsedMs() < earliestFiringMs) earliestFiringMs = dueMs;
  }

  function isOutdated(current: Schedule, next: Schedule): boolean {
    // The system schedules by wall time, so a clock that is set back would delay the notification.
    if (next.dueWallMs <= current.dueWallMs - MIN_SCHEDULE_DELAY_MS) return true;
    if (next.dueMs <= current.dueMs) return false;
    // A batch brings many seconds of evidence at once, and no tick may follow it.
    if (next.dueMs - current.dueMs >= RESCHEDULE_PERIOD_MS) return true;
    const isPeriodOver = next.createdAtMs - current.createdAtMs >= RESCHEDULE_PERIOD_MS;
    return isPeriodOver || current.dueMs - next.createdAtMs <= 2 * RESCHEDULE_PERIOD_MS;
  }

  return {
    /** Records a fix, a boat message or an alarm that happened `ageMs` ago. */
    recordEvidence(ageMs: number): void {
      const dueMs = elapsedClock.getElapsedMs() - ageMs + TIMEOUT_MS;
      targetDueMs = Math.max(targetDueMs ?? -Infinity, dueMs);
    },

    updateSchedule(): void {
      const elapsedMs = elapsedClock.getElapsedMs();
      const dueMs = targetDueMs;
      if (dueMs === null || dueMs <= elapsedMs) return;
      const next = { createdAtMs: elapsedMs, dueMs, dueWallMs: clock.nowMs() + dueMs - elapsedMs };
      if (schedule && !isOutdated(schedule, next)) return;

      const hasFired = schedule !== null && elapsedMs >= schedule.dueMs;
      // Its replacement could not fire by `dueMs`, so the notification keeps sounding.
      if (hasFired && dueMs - elapsedMs < MIN_SCHEDULE_DELAY_MS) return;
      if (hasFired) logger.logEvent('alarm', 'watchdog fired');
      if (elapsedMs >= earliestFiringMs) sendCommand(cancelNotification);
      schedule = next;
      sendCommand(() => scheduleNotification(dueMs));
    },

    cancelSchedule(): void {
      targetDueMs = null;
      schedule = null;
      sendCommand(cancelNotification);
    },
  };
}
