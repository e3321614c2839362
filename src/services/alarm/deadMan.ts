import { t } from '../../i18n';
import type { Core } from '../core';
import { createOutlet } from './outlet';

const NOTIFICATION_ID = 'watch-stopped';
const AHEAD_MS = 75_000;
const POSTPONE_EVERY_MS = 10_000;

interface WatchStatus {
  onWatch: boolean;
  /**
   * Whether a notification that has already fired may be removed. A tick is not enough: the
   * notification itself wakes a suspended app briefly, with its monotonic deadlines still ahead.
   */
  canDismiss: boolean;
}

/**
 * Returns a function to call on every tick. While a watch is kept, it keeps postponing a
 * notification, which the system therefore shows only if the app has died or been frozen.
 */
export function createDeadMan(core: Core): (status: WatchStatus) => void {
  const { clock, notifications } = core.adapters;
  const tray = createOutlet(core);
  const cancel = () => notifications.cancel(NOTIFICATION_ID);
  const postpone = () =>
    notifications.schedule(
      {
        id: NOTIFICATION_ID,
        kind: 'alarm',
        siren: 'link-lost',
        title: t('alarm.stopped.title'),
        body: t('alarm.stopped.body'),
      },
      AHEAD_MS,
    );
  let postponedAtMs: number | null = null;
  let mayHaveFired = false;

  return ({ onWatch, canDismiss }) => {
    if (!onWatch) {
      if (postponedAtMs !== null) tray(cancel);
      postponedAtMs = null;
      return;
    }
    // The system schedules by wall time, so a change of the phone's clock counts as time passed.
    const elapsedMs = Math.abs(clock.nowMs() - (postponedAtMs ?? -Infinity));
    if (elapsedMs >= AHEAD_MS) mayHaveFired = true;
    const shouldDismiss = mayHaveFired && canDismiss;
    if (shouldDismiss) {
      mayHaveFired = false;
      tray(cancel);
    }
    // `cancel` also removes the scheduled notification, so `postpone` must follow it.
    if (shouldDismiss || elapsedMs >= POSTPONE_EVERY_MS) {
      postponedAtMs = clock.nowMs();
      tray(postpone);
    }
  };
}
