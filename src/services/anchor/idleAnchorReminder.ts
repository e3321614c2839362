import { onLanguageChange, t } from '../../i18n';
import { isAnchorIdle } from '../../store/anchorStore';
import { hasWatcherJoined } from '../../store/pairingStore';
import type { FeatureContext } from '../featureContext';
import { createLatestCommandQueue } from '../latestCommandQueue';
import { REMINDER_PERIOD_MS } from '../watch/armReminder';
import { MIN_SCHEDULE_DELAY_MS } from '../watch/watchdog';

const NOTIFICATION_ID = 'anchor-not-armed';

/**
 * Reminds the user once of an anchor that is down but not armed. The system shows the notification,
 * because an app with no background task does not run with the screen off.
 */
export function startIdleAnchorReminder(context: FeatureContext): void {
  const { adapters, stores, elapsedClock, addCleanup } = context;
  const { notifications } = adapters;
  const sendCommand = createLatestCommandQueue(context, 'update arm reminder');

  /** Null if there is no reminder to give. Once a watcher has joined, `armReminder` gives it. */
  function getUnarmedAnchorId(): string | null {
    const anchor = stores.anchor.getState();
    const hasWatcher = hasWatcherJoined(stores.pairing.getState());
    return anchor.watch && isAnchorIdle(anchor) && !hasWatcher ? anchor.watch.id : null;
  }

  /** An earlier process has scheduled the reminder for an anchor that is already down. */
  let remindedAnchorId = getUnarmedAnchorId();
  /** When the reminder that this process scheduled is due, on `elapsedClock`. */
  let dueMs = -Infinity;

  function scheduleIfPending(): void {
    const delayMs = dueMs - elapsedClock.getElapsedMs();
    if (delayMs < MIN_SCHEDULE_DELAY_MS) return;
    const text = { title: t('anchor.reminder.title'), body: t('anchor.reminder.body') };
    sendCommand(() =>
      notifications.schedule({ id: NOTIFICATION_ID, kind: 'news', ...text }, delayMs),
    );
  }

  function updateReminder(): void {
    const anchorId = getUnarmedAnchorId();
    if (anchorId === remindedAnchorId) return;
    remindedAnchorId = anchorId;
    dueMs = anchorId ? elapsedClock.getElapsedMs() + REMINDER_PERIOD_MS : -Infinity;
    if (anchorId) scheduleIfPending();
    else sendCommand(() => notifications.cancel(NOTIFICATION_ID));
  }

  addCleanup(stores.anchor.subscribe(updateReminder));
  addCleanup(stores.pairing.subscribe(updateReminder));
  addCleanup(onLanguageChange(scheduleIfPending));
}
