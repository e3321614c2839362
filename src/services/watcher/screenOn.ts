import { t } from '../../i18n';
import type { Stop } from '../../ports/stop';
import { lacksLocation } from '../../store/permissionsStore';
import type { Alarm } from '../alarm';
import type { Core } from '../core';

/** Keeps a watcher's screen on where it would stop listening without, as on iOS with no location. */
export function keepScreenOnIfNeeded(
  { adapters, stores, follow, onStop }: Core,
  alarm: Alarm,
): void {
  let release: Stop | null = null;

  function decide(): void {
    const watching = stores.watcher.getState().link !== null;
    const needsScreenOn =
      watching &&
      !!adapters.keepAlive.needsLocation &&
      lacksLocation(stores.permissions.getState());
    stores.watcher.setState({ needsScreenOn });
    if (needsScreenOn) {
      release ??= adapters.display.keepAwake('watcher');
    } else {
      release?.();
      release = null;
    }
  }

  function warnOnLeaving(foreground: boolean): void {
    if (foreground || !stores.watcher.getState().needsScreenOn) return;
    const title = t('pairing.screenOn.title');
    alarm.warn({ id: 'screen-on', title, body: t('pairing.screenOn.body') });
  }

  follow(stores.device, (device) => device.foreground, warnOnLeaving);
  follow(stores.watcher, (watcher) => watcher.link, decide);
  follow(stores.permissions, lacksLocation, decide);
  onStop(() => release?.());
}
