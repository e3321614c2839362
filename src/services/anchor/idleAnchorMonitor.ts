import { distanceM, type LatLon } from '../../domain/geodesy';
import { t } from '../../i18n';
import { isAnchorIdle } from '../../store/anchorStore';
import type { FeatureContext } from '../featureContext';
import { createLatestCommandQueue } from '../latestCommandQueue';

const NOTIFICATION_ID = 'anchor-not-armed';
const REMINDER_DELAY_MS = 5 * 60_000;
/** A boat this far outside its circle has left the anchorage. */
const DEPARTURE_MARGIN_M = 200;

/**
 * Handles an anchor that is down but not armed: it reminds the user once, and calls `onDeparture`
 * when the boat has left.
 */
export function startIdleAnchorMonitor(context: FeatureContext, onDeparture: () => void): void {
  const { adapters, stores, feed, addCleanup } = context;
  const { notifications } = adapters;
  const sendCommand = createLatestCommandQueue(context, 'update arm reminder');
  /** No good fix has been near the anchor point since it was set. */
  let isApproaching = false;

  /** Null if there is no reminder to give. Once a watcher has joined, `armReminder` gives it. */
  function getUnarmedAnchorId(): string | null {
    const anchor = stores.anchor.getState();
    const hasWatcher = stores.pairing.getState().lastRemoteSeen !== null;
    return anchor.watch && isAnchorIdle(anchor) && !hasWatcher ? anchor.watch.id : null;
  }

  /** An earlier process has scheduled the reminder for an anchor that is already down. */
  let remindedAnchorId = getUnarmedAnchorId();

  // The system shows it, because an app with no background task does not run with the screen off.
  const scheduleReminder = () =>
    notifications.schedule(
      {
        id: NOTIFICATION_ID,
        kind: 'news',
        title: t('anchor.reminder.title'),
        body: t('anchor.reminder.body'),
      },
      REMINDER_DELAY_MS,
    );

  function updateReminder(): void {
    const anchorId = getUnarmedAnchorId();
    if (anchorId === remindedAnchorId) return;
    remindedAnchorId = anchorId;
    sendCommand(anchorId ? scheduleReminder : () => notifications.cancel(NOTIFICATION_ID));
  }

  function isFarFromAnchor(position: LatLon): boolean {
    const { watch } = stores.anchor.getState();
    return watch !== null && distanceM(watch, position) > watch.radiusM + DEPARTURE_MARGIN_M;
  }

  function checkDeparture(position: LatLon): void {
    if (stores.anchor.getState().watch?.state !== 'idle') return;
    if (!isFarFromAnchor(position)) isApproaching = false;
    else if (!isApproaching) onDeparture();
  }

  addCleanup(
    stores.anchor.subscribe(({ watch }, previous) => {
      if (watch?.lat === previous.watch?.lat && watch?.lon === previous.watch?.lon) return;
      const { fix } = stores.position.getState();
      isApproaching = fix?.quality !== 'good' || isFarFromAnchor(fix);
    }),
  );
  addCleanup(stores.anchor.subscribe(updateReminder));
  addCleanup(stores.pairing.subscribe(updateReminder));
  addCleanup(feed.onGoodFix(checkDeparture));
}
