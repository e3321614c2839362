import { onLanguageChange, t } from '../i18n';
import type { BackgroundGps } from '../ports/position';
import { BACKGROUND_TASKS, hasWatchTask, type BackgroundTask } from '../store/backgroundTasksStore';
import { lacksLocation } from '../store/permissionsStore';
import { createSerialQueue } from './serialQueue';
import type { ServiceContext } from './serviceContext';
import { applyTimeout } from './timeout';

const NOTIFICATION_ID = 'on-watch';
const ADAPTER_TIMEOUT_MS = 10_000;

function getRequiredGpsMode(tasks: BackgroundTask[]): BackgroundGps {
  if (tasks.length === 0) return 'off';
  return tasks.every((task) => task === 'watcher') ? 'coarse' : 'precise';
}

/**
 * Keeps the app running with the screen off while any task is active: background GPS, timers, and
 * the ongoing notification with its MOB button.
 */
export function createBackgroundTasks(context: ServiceContext) {
  const { adapters, stores, logger, subscribeToSelector, isStopped } = context;
  const { clock, position, keepAlive, notifications } = adapters;
  const serviceQueue = createSerialQueue();
  // Background services can only start while the app is in the foreground, so a slow notification
  // call must not delay them.
  const notificationQueue = createSerialQueue();

  /** Resolves to whether `call` succeeded in time. It never rejects or blocks its queue. */
  async function callAdapter(operation: string, call: () => Promise<void>): Promise<boolean> {
    try {
      await applyTimeout(call(), ADAPTER_TIMEOUT_MS, clock);
      return true;
    } catch (error) {
      logger.logError('background', operation, error);
      return false;
    }
  }

  function describeTask(task: BackgroundTask): string {
    if (task === 'track' && lacksLocation(stores.permissions.getState())) {
      return t('tracks.recording.noLocation');
    }
    if (task === 'track' && stores.tracks.getState().unsaved) return t('tracks.unsaved.title');
    return t(`common.backgroundTasks.${task}`);
  }

  function updateNotification(tasks: BackgroundTask[]): Promise<void> {
    if (tasks.length === 0) return notifications.cancel(NOTIFICATION_ID);
    return notifications.show({
      id: NOTIFICATION_ID,
      kind: 'ongoing',
      title: t('common.backgroundTasks.title'),
      body: tasks.map(describeTask).join(' · '),
      withMob: true,
    });
  }

  function setRefused(isRefused: boolean): void {
    if (isRefused === stores.backgroundTasks.getState().isRefused) return;
    stores.backgroundTasks.setState({ isRefused });
    const text = t('common.backgroundTasks.refused');
    if (!isRefused) context.withdrawNotice(text);
    // A refusal in the background is retried when the app next enters the foreground.
    else if (stores.device.getState().foreground) context.notify({ text, tone: 'warning' });
  }

  async function updateServices(): Promise<void> {
    const { location } = stores.permissions.getState();
    if (isStopped() || !location) return;
    const { activeTasks } = stores.backgroundTasks.getState();
    const gpsMode = location === 'granted' ? getRequiredGpsMode(activeTasks) : 'off';
    const needsTimers = hasWatchTask(activeTasks);
    void notificationQueue.add(() =>
      callAdapter('update ongoing notification', () => updateNotification(activeTasks)),
    );
    const results = await Promise.all([
      callAdapter(`set background GPS mode=${gpsMode}`, () => position.setBackground(gpsMode)),
      callAdapter(`set keep-alive running=${needsTimers}`, () => keepAlive.setRunning(needsTimers)),
    ]);
    setRefused(activeTasks.length > 0 && results.includes(false));
  }

  function enqueueUpdate(): void {
    serviceQueue
      .add(updateServices)
      .catch(logger.createErrorHandler('background', 'update background services'));
  }

  return {
    setActive(task: BackgroundTask, isActive: boolean): void {
      const { activeTasks } = stores.backgroundTasks.getState();
      if (activeTasks.includes(task) === isActive) return;
      stores.backgroundTasks.setState({
        activeTasks: BACKGROUND_TASKS.filter((other) =>
          other === task ? isActive : activeTasks.includes(other),
        ),
      });
    },

    /** Android stops timers in the background unless a watch task is active. */
    areTimersRunning: (): boolean =>
      stores.device.getState().foreground ||
      hasWatchTask(stores.backgroundTasks.getState().activeTasks),

    start(): void {
      subscribeToSelector(stores.backgroundTasks, ({ activeTasks }) => activeTasks, enqueueUpdate);
      subscribeToSelector(stores.permissions, (grants) => grants, enqueueUpdate);
      subscribeToSelector(stores.tracks, ({ unsaved }) => unsaved, enqueueUpdate);
      context.addCleanup(onLanguageChange(enqueueUpdate));
      subscribeToSelector(
        stores.device,
        (device) => device.foreground,
        (foreground) => foreground && enqueueUpdate(),
      );
    },
  };
}

export type BackgroundTasks = ReturnType<typeof createBackgroundTasks>;
