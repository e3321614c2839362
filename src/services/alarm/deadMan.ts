import { t } from '../../i18n';
import type { Core } from '../core';
import { createOutlet } from './outlet';

const NOTIFICATION_ID = 'watch-stopped';
const AHEAD_MS = 75_000;
const POSTPONE_EVERY_MS = 10_000;

/**
 * Returns a function to call on every tick. While a watch is kept, it keeps postponing a
 * notification, which the system therefore shows only if the app has died or been frozen.
 */
export function createDeadMan(core: Core): (onWatch: boolean) => void {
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

  return (onWatch) => {
    if (!onWatch) {
      if (postponedAtMs !== null) tray(cancel);
      postponedAtMs = null;
      return;
    }
    // The system schedules by wall time, so a change of the phone's clock counts as time passed.
    const sinceMs = Math.abs(clock.nowMs() - (postponedAtMs ?? -Infinity));
    if (sinceMs < POSTPONE_EVERY_MS) return;
    postponedAtMs = clock.nowMs();
    // It may have gone off meanwhile, and what it says is no longer true.
    if (sinceMs >= AHEAD_MS) tray(cancel);
    tray(postpone);
  };
}
