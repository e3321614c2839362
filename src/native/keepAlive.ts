import { AppRegistry, AppState, Platform } from 'react-native';
import BackgroundService from 'react-native-background-actions';

import { onLanguageChange, t } from '../i18n';
import type { KeepAlivePort } from '../ports/keepAlive';
import type { LoggerPort } from '../ports/logger';
import { NOTIFICATION_ICON } from './notificationContent';

/** The library names each task with this prefix and the count of starts in its process. */
const TASK_NAME_PREFIX = 'AnchorWatch';
/** A redelivered task with a higher count ends at once, and the app starts a new service. */
const MAX_START_COUNT = 200;

const getNotificationTexts = () => ({
  taskTitle: t('common.backgroundTasks.anchor'),
  taskDesc: t('alarm.keptAwake'),
});

/** Only Android needs this: on iOS the location task keeps the timers running. */
export function createNativeKeepAlive(logger: LoggerPort) {
  /** Null until the app has loaded its state. */
  let isRequired: boolean | null = null;
  /** Null unless the service's task is running. The library's `isRunning` is only a flag. */
  let startedIn: 'foreground' | 'background' | null = null;
  let confirmStart = () => {};
  const taskResolvers: (() => void)[] = [];

  /** Android runs timers, under a wake lock, for as long as this is pending. */
  async function runServiceTask(): Promise<void> {
    if (isRequired === false) return;
    startedIn = AppState.currentState === 'active' ? 'foreground' : 'background';
    logger.logEvent('background', 'keep-alive started', { startedIn });
    confirmStart();
    await new Promise<void>((resolve) => taskResolvers.push(resolve));
  }

  async function startService(): Promise<void> {
    // One that started in the background can stop itself unnoticed, so the foreground restarts it.
    const shouldRestart = startedIn === 'background' && AppState.currentState === 'active';
    if (startedIn !== null && !shouldRestart) return;
    startedIn = null;
    if (BackgroundService.isRunning()) await BackgroundService.stop();

    const taskStarted = new Promise<void>((resolve) => (confirmStart = resolve));
    await BackgroundService.start(runServiceTask, {
      taskName: TASK_NAME_PREFIX,
      ...getNotificationTexts(),
      taskIcon: { name: NOTIFICATION_ICON, type: 'drawable' },
      foregroundServiceType: ['specialUse'],
    });
    // Android can still refuse after `start` resolves. The caller's timeout then reports it.
    await taskStarted;
  }

  async function stopService(): Promise<void> {
    startedIn = null;
    // The library cannot stop a redelivered service, which stops itself when its task ends.
    for (const resolveTask of taskResolvers.splice(0)) resolveTask();
    if (BackgroundService.isRunning()) await BackgroundService.stop();
  }

  onLanguageChange(() => {
    if (startedIn === null || !BackgroundService.isRunning()) return;
    BackgroundService.updateNotification(getNotificationTexts()).catch(
      logger.createErrorHandler('background', 'update keep-alive notification'),
    );
  });

  const port: KeepAlivePort = {
    needsLocation: Platform.OS === 'ios',

    async setRunning(shouldRun) {
      if (Platform.OS !== 'android') return;
      isRequired = shouldRun;
      await (shouldRun ? startService() : stopService());
    },
  };

  return {
    ...port,

    /**
     * Must be called as the entry point loads. After a kill, Android redelivers the service under its
     * old task name, and React Native ends a task whose name is not registered.
     */
    registerRedeliveredTasks(): void {
      if (Platform.OS !== 'android') return;
      for (let count = 1; count <= MAX_START_COUNT; count += 1) {
        AppRegistry.registerHeadlessTask(`${TASK_NAME_PREFIX}${count}`, () => runServiceTask);
      }
    },
  };
}
