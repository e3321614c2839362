import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { Fix } from '../domain/fix/fix';
import { t } from '../i18n';
import type { BackgroundGps, PositionPort } from '../ports/position';
import type { Dispose } from '../ports/dispose';
import { toFixes } from './locationFix';

const TASK = 'lubberline-position';
const RETRY_MS = 3000;

/** While the watch has delivered this recently, it is running. */
const WATCH_GAP_MS = 3000;

/** Every other accuracy carries a distance filter on Android, which would silence a boat at anchor. */
const EVERY_SECOND = { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000 };

const taskOptions = (mode: BackgroundGps): Location.LocationTaskOptions => ({
  ...(mode === 'coarse' ? { accuracy: Location.Accuracy.Balanced } : EVERY_SECOND),
  activityType: Location.ActivityType.OtherNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: t('common.appName'),
    notificationBody: t('common.backgroundTasks.gps'),
    killServiceOnDestroy: false,
  },
});

/** An error ends the stream for good on iOS, so it is opened again. */
function watchPosition(onLocation: Location.LocationCallback): Dispose {
  let subscription: Promise<Location.LocationSubscription | void>;
  let retry: ReturnType<typeof setTimeout> | undefined;
  let stopped = false;

  function close() {
    clearTimeout(retry);
    void subscription.then((opened) => opened?.remove());
  }

  function reopen() {
    close();
    if (!stopped) retry = setTimeout(open, RETRY_MS);
  }

  function open() {
    const options = { ...EVERY_SECOND, mayShowUserSettingsDialog: false };
    subscription = Location.watchPositionAsync(options, onLocation, reopen).catch(reopen);
  }

  open();
  return () => {
    stopped = true;
    close();
  };
}

export function createNativePosition() {
  /** The timestamps that the foreground watch has covered without a gap. */
  let watched = { fromMs: 0, toMs: 0 };

  const port: PositionPort = {
    watch: (onFixes) =>
      watchPosition((location) => {
        const timeMs = Math.round(location.timestamp);
        const unbroken = Math.abs(timeMs - watched.toMs) <= WATCH_GAP_MS;
        watched = { fromMs: unbroken ? watched.fromMs : timeMs, toMs: timeMs };
        onFixes(toFixes([location]));
      }),

    async setBackground(requestedMode) {
      // An Android watcher is kept awake by its own service, and needs no GPS.
      const mode = requestedMode === 'coarse' && Platform.OS === 'android' ? 'off' : requestedMode;
      const registered = await Location.hasStartedLocationUpdatesAsync(TASK);
      // Android rejects startLocationUpdatesAsync in the background; iOS applies the new options.
      const canRestart = Platform.OS === 'ios' || AppState.currentState !== 'background';
      if (mode === 'off') {
        if (registered) await Location.stopLocationUpdatesAsync(TASK);
      } else if (!registered || canRestart) {
        // "Registered" does not mean "running", so start again whenever the platform allows it.
        await Location.startLocationUpdatesAsync(TASK, taskOptions(mode));
      }
    },
  };

  return {
    ...port,

    /** Must be called as the entry point loads: a task that is undefined when it fires is dropped. */
    defineTask(onFixes: (fixes: Fix[]) => Promise<void>): void {
      TaskManager.defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, ({ data }) => {
        const fixes = toFixes(data?.locations ?? []);
        // The task lags the watch, and its copies of that time would look like a clock set back.
        const news = fixes.filter(({ timeMs }) => timeMs < watched.fromMs || timeMs > watched.toMs);
        if (fixes.some(({ timeMs }) => timeMs > watched.toMs + WATCH_GAP_MS))
          watched = { fromMs: 0, toMs: 0 };
        return onFixes(news);
      });
    },
  };
}
