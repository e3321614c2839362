import { t } from '../../i18n';
import { lacksLocation } from '../../store/permissionsStore';
import type { Alarm } from '../alarm';
import { createForegroundGuard } from '../alarm/foregroundOnly';
import type { Core } from '../core';

/** Keeps the screen on while a watcher cannot poll in the background: on iOS without location. */
export function keepScreenOnIfNeeded(core: Core, alarm: Alarm): void {
  const { adapters, stores, follow } = core;
  const setGuardEnabled = createForegroundGuard(core, {
    keepAwakeTag: 'watcher',
    warningBody: t('pairing.screenOn.body'),
    warn: alarm.warn,
  });

  function updateGuard(): void {
    const watching = stores.watcher.getState().link !== null;
    const needsScreenOn =
      watching &&
      !!adapters.keepAlive.needsLocation &&
      lacksLocation(stores.permissions.getState());
    stores.watcher.setState({ needsScreenOn });
    setGuardEnabled(needsScreenOn);
  }

  follow(stores.watcher, (watcher) => watcher.link, updateGuard);
  follow(stores.permissions, lacksLocation, updateGuard);
}
