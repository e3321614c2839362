import * as Location from 'expo-location';
import * as TaskManager from 'expo-task-manager';
import { AppState, Platform } from 'react-native';

import type { Fix } from '../domain/fix/fix';
import { t } from '../i18n';
import type { ClockPort } from '../ports/clock';
import type { Dispose } from '../ports/dispose';
import type { LoggerPort } from '../ports/logger';
import type { BackgroundGps, PositionPort } from '../ports/position';
import { createSerialQueue } from '../services/serialQueue';
import { createFixSourceSelector } from './fixSourceSelector';
import { startGpsListener } from './gpsListener';
import { toFixes } from './locationFix';

type FixHandler = (fixes: Fix[]) => Promise<void>;
type TaskEvent = TaskManager.TaskManagerTaskBody<{ locations?: Location.LocationObject[] } | null>;

const TASK_NAME = 'lubberline-position';
const RETRY_DELAY_MS = 3000;
/** Each delivery to the task is a JobScheduler job, which Android 16 rations. */
const ANDROID_BATCH_PERIOD_MS = 30_000;
/** The interval between fixes where Android cannot batch them. Three take as long as one batch. */
const UNBATCHED_INTERVAL_MS = ANDROID_BATCH_PERIOD_MS / 3;

/** Every other accuracy carries a distance filter on Android, which would silence a boat at anchor. */
const EVERY_SECOND = { accuracy: Location.Accuracy.BestForNavigation, timeInterval: 1000 };

const getTaskOptions = (mode: BackgroundGps): Location.LocationTaskOptions => ({
  ...(mode === 'coarse' ? { accuracy: Location.Accuracy.Balanced } : EVERY_SECOND),
  ...(Platform.OS === 'android' && { deferredUpdatesInterval: ANDROID_BATCH_PERIOD_MS }),
  activityType: Location.ActivityType.OtherNavigation,
  pausesUpdatesAutomatically: false,
  showsBackgroundLocationIndicator: true,
  foregroundService: {
    notificationTitle: t('common.appName'),
    notificationBody: t('common.backgroundTasks.gps'),
    killServiceOnDestroy: false,
  },
});

/**
 * expo-location batches only after an activity has paused, so in a process that Android revived each
 * fix is a job. The task then takes fewer fixes, and the listener still has every second's. Options
 * can change in the background only without `foregroundService`, which leaves a running service alone.
 */
async function throttleTask(): Promise<void> {
  const { granted } = await Location.getBackgroundPermissionsAsync();
  if (!granted || AppState.currentState !== 'background') return;
  const options = { ...EVERY_SECOND, timeInterval: UNBATCHED_INTERVAL_MS };
  await Location.startLocationUpdatesAsync(TASK_NAME, options);
}

function createTaskController(): (mode: BackgroundGps) => Promise<void> {
  /** False while the task is the one that an earlier process registered, with its options. */
  let isConfigured = false;

  return async (mode) => {
    const isRegistered = await Location.hasStartedLocationUpdatesAsync(TASK_NAME);
    // Android rejects `foregroundService` in the background; iOS applies the new options.
    const canRestart = Platform.OS === 'ios' || AppState.currentState !== 'background';
    if (mode === 'off') {
      if (isRegistered) await Location.stopLocationUpdatesAsync(TASK_NAME);
    } else if (!isRegistered || canRestart) {
      // "Registered" does not mean "running", so start again whenever the platform allows it.
      await Location.startLocationUpdatesAsync(TASK_NAME, getTaskOptions(mode));
      isConfigured = true;
    } else if (!isConfigured) {
      await throttleTask();
      isConfigured = true;
    }
  };
}

/** An error ends the stream permanently on iOS, so it is reopened. */
function startForegroundWatch(
  clock: ClockPort,
  logger: LoggerPort,
  onLocation: Location.LocationCallback,
): Dispose {
  let subscription: Promise<Location.LocationSubscription | void>;
  let cancelRetry: Dispose = () => {};
  let isStopped = false;

  function closeWatch(): void {
    cancelRetry();
    subscription
      .then((opened) => opened?.remove())
      .catch(logger.createErrorHandler('position', 'close foreground watch'));
  }

  function handleError(error: unknown): void {
    logger.logError('position', 'watch in foreground', error);
    closeWatch();
    if (!isStopped) cancelRetry = clock.after(RETRY_DELAY_MS, openWatch);
  }

  function openWatch(): void {
    const options = { ...EVERY_SECOND, mayShowUserSettingsDialog: false };
    subscription = Location.watchPositionAsync(options, onLocation, handleError).catch(handleError);
  }

  openWatch();
  return () => {
    isStopped = true;
    closeWatch();
  };
}

export function createNativePosition(clock: ClockPort, logger: LoggerPort) {
  const { selectFixes, markStopped } = createFixSourceSelector(clock, logger);
  const setTaskMode = createTaskController();
  const listenerQueue = createSerialQueue();
  const handleDeliveryError = logger.createErrorHandler('position', 'deliver background fixes');
  let onBackgroundFixes: FixHandler = async () => {};
  let stopListener: Dispose | null = null;
  /** Null until the app has loaded its state. */
  let requestedMode: BackgroundGps | null = null;
  let releaseRuntime: Dispose | null = null;

  function handleListenerFixes(fixes: Fix[]): void {
    const selected = selectFixes('listener', fixes);
    if (selected.length > 0) onBackgroundFixes(selected).catch(handleDeliveryError);
  }

  async function updateListener(): Promise<void> {
    if (Platform.OS === 'android' && requestedMode === 'precise') {
      stopListener ??= await startGpsListener(clock, logger, handleListenerFixes);
    } else {
      stopListener?.();
      stopListener = null;
    }
  }

  async function handleTaskEvent({ data, error }: TaskEvent): Promise<void> {
    if (error) logger.logError('position', 'run background task', new Error(error.message));
    const selected = selectFixes('task', toFixes(data?.locations ?? []));
    await onBackgroundFixes(selected).catch(handleDeliveryError);
    // Android destroys a runtime with no activity 2 s after its last event ends, so one event stays
    // pending. Its job still ends after 15 s.
    if (Platform.OS === 'android' && requestedMode !== 'off' && !releaseRuntime) {
      await new Promise<void>((resolve) => (releaseRuntime = resolve));
    }
  }

  const port: PositionPort = {
    watch(onFixes) {
      const stopWatch = startForegroundWatch(clock, logger, (location) =>
        onFixes(selectFixes('watch', toFixes([location]))),
      );
      return () => {
        stopWatch();
        markStopped('watch');
      };
    },

    async setBackground(mode) {
      requestedMode = mode;
      if (mode === 'off') {
        releaseRuntime?.();
        releaseRuntime = null;
      }
      // An Android watcher is kept awake by its own service, and needs no GPS.
      const taskMode = mode === 'coarse' && Platform.OS === 'android' ? 'off' : mode;
      await Promise.all([setTaskMode(taskMode), listenerQueue.add(updateListener)]);
    },
  };

  return {
    ...port,

    /**
     * Sets the handler for the task's and the listener's fixes. Must be called as the entry point
     * loads: a task that is undefined when its event arrives is unregistered.
     */
    defineTask(onFixes: FixHandler): void {
      onBackgroundFixes = onFixes;
      TaskManager.defineTask(TASK_NAME, handleTaskEvent);
    },
  };
}
