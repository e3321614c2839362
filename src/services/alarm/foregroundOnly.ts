import { t } from '../../i18n';
import type { Notification } from '../../ports/notifications';
import type { Stop } from '../../ports/stop';
import type { Core } from '../core';

export type Warning = Pick<Notification, 'id' | 'title' | 'body'>;

interface GuardOptions {
  keepAwakeTag: string;
  warningBody: string;
  warn: (warning: Warning) => void;
}

/**
 * Guards a watch that stops when the screen turns off. While enabled, the guard prevents the screen
 * timeout and calls `warn` if the app leaves the foreground. Returns the function that enables it.
 */
export function createForegroundGuard(
  { adapters, stores, follow, onStop }: Core,
  { keepAwakeTag, warningBody, warn }: GuardOptions,
): (isEnabled: boolean) => void {
  /** Non-null while the guard is enabled. */
  let releaseScreen: Stop | null = null;

  function setEnabled(isEnabled: boolean): void {
    if (isEnabled) {
      releaseScreen ??= adapters.display.keepAwake(keepAwakeTag);
    } else {
      releaseScreen?.();
      releaseScreen = null;
    }
  }

  function warnInBackground(foreground: boolean): void {
    if (foreground || !releaseScreen) return;
    warn({ id: 'screen-on', title: t('pairing.screenOn.title'), body: warningBody });
  }

  follow(stores.device, (device) => device.foreground, warnInBackground);
  onStop(() => setEnabled(false));
  return setEnabled;
}
