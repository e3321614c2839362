import { t } from '../../i18n';
import type { Notification } from '../../ports/notifications';
import type { Stop } from '../../ports/stop';
import { hasWatchDuty } from '../../store/dutiesStore';
import type { Core } from '../core';

export type Warning = Pick<Notification, 'id' | 'title' | 'body'>;

/**
 * A watch whose background service was refused stops when the screen turns off. This prevents the
 * screen timeout, and calls `warn` if the app leaves the foreground anyway.
 */
export function guardForegroundOnlyWatch(
  { adapters, stores, follow, onStop }: Core,
  warn: (warning: Warning) => void,
): void {
  let releaseScreen: Stop | null = null;

  function isForegroundOnly(): boolean {
    const { held, screenOnOnly } = stores.duties.getState();
    return screenOnOnly && hasWatchDuty(held);
  }

  function setScreenAwake(awake: boolean): void {
    releaseScreen?.();
    releaseScreen = awake ? adapters.display.keepAwake('foreground-only') : null;
  }

  function warnInBackground(foreground: boolean): void {
    if (foreground || !isForegroundOnly()) return;
    const title = t('pairing.screenOn.title');
    warn({ id: 'screen-on', title, body: t('anchor.hindrance.screenOnOnly.body') });
  }

  follow(stores.duties, isForegroundOnly, setScreenAwake);
  follow(stores.device, (device) => device.foreground, warnInBackground);
  onStop(() => setScreenAwake(false));
}
