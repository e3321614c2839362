import { AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { t } from '../i18n';
import type { KeepAlivePort } from '../ports/keepAlive';
import { NOTIFICATION_ICON } from './notifications';

/** Android runs timers, under a wake lock, for as long as this is pending. Stopping ends it. */
const holdOn = () => new Promise<void>(() => {});

/** Only Android needs this: on iOS the location task keeps the timers running. */
export function createNativeKeepAlive(): KeepAlivePort {
  // A start from the background can be refused after the library has reported success.
  let doubtful = false;

  return {
    needsLocation: Platform.OS === 'ios',

    async setRunning(running) {
      if (Platform.OS !== 'android') return;
      const inFront = AppState.currentState === 'active';
      if (BackgroundService.isRunning() && (!running || (doubtful && inFront))) {
        await BackgroundService.stop();
      }
      if (!running || BackgroundService.isRunning()) return;

      doubtful = !inFront;
      await BackgroundService.start(holdOn, {
        taskName: 'AnchorWatch',
        taskTitle: t('common.backgroundTasks.anchor'),
        taskDesc: t('alarm.keptAwake'),
        taskIcon: { name: NOTIFICATION_ICON, type: 'drawable' },
        foregroundServiceType: ['specialUse'],
      });
    },
  };
}
