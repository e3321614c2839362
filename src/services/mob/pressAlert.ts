import { hasWatchTask } from '../../store/backgroundTasksStore';
import type { AlarmService } from '../alarm';
import { getAlertDefinition } from '../alarm/alertTable';
import type { FeatureContext } from '../featureContext';

/** A press on the notification comes just before the app opens, which may need an unlock. */
const MAX_SOUND_DELAY_MS = 15_000;

/** The short alarm that tells the whole crew of a MOB press. */
export function createPressAlert(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, elapsedClock, ticker, subscribeToSelector, addCleanup } = context;
  /** Null unless a press is waiting to sound. */
  let latestStartMs: number | null = null;
  /** Null while the alert is not active. */
  let endMs: number | null = null;

  /** Without a watch task, Android stops timers in the background and nothing would end the sound. */
  function areTimersRunning(): boolean {
    const { activeTasks, isRefused } = stores.backgroundTasks.getState();
    return stores.device.getState().foreground || (hasWatchTask(activeTasks) && !isRefused);
  }

  function stopSound(): void {
    endMs = null;
    alarm.clearAlert('mob');
  }

  function startSound(): void {
    endMs = elapsedClock.getElapsedMs() + getAlertDefinition('mob').soundDurationMs;
    alarm.raiseAlert({ kind: 'mob' });
  }

  function updateSound(): void {
    if (endMs !== null && (!areTimersRunning() || elapsedClock.getElapsedMs() >= endMs))
      stopSound();
    if (latestStartMs === null || !areTimersRunning()) return;
    const isTimely = elapsedClock.getElapsedMs() <= latestStartMs;
    latestStartMs = null;
    if (isTimely) startSound();
  }

  return {
    startAlert(): void {
      stopSound();
      adapters.haptics.alert();
      latestStartMs = elapsedClock.getElapsedMs() + MAX_SOUND_DELAY_MS;
      updateSound();
    },

    start(): void {
      addCleanup(ticker.onTick(updateSound));
      subscribeToSelector(stores.device, (device) => device.foreground, updateSound);
    },
  };
}
