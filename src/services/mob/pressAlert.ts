import { hasWatchTask } from '../../store/backgroundTasksStore';
import type { AlarmService } from '../alarm';
import { getAlertDefinition } from '../alarm/alertTable';
import type { FeatureContext } from '../featureContext';

/** The short alarm that tells the whole crew of a MOB press. */
export function createPressAlert(context: FeatureContext, alarm: AlarmService) {
  const { adapters, stores, elapsedClock, ticker, addCleanup } = context;
  /** Null while the alert is not active. */
  let endMs: number | null = null;

  function stopAlert(): void {
    endMs = null;
    alarm.clearAlert('mob');
  }

  function stopAlertIfDue(): void {
    if (endMs === null) return;
    // Without a watch task, Android stops timers in the background and nothing would end the sound.
    const { activeTasks, isRefused } = stores.backgroundTasks.getState();
    const areTimersRunning =
      stores.device.getState().foreground || (hasWatchTask(activeTasks) && !isRefused);
    if (!areTimersRunning || elapsedClock.getElapsedMs() >= endMs) stopAlert();
  }

  return {
    startAlert(): void {
      stopAlert();
      adapters.haptics.alert();
      endMs = elapsedClock.getElapsedMs() + getAlertDefinition('mob').soundDurationMs;
      alarm.raiseAlert({ kind: 'mob' });
      stopAlertIfDue();
    },

    start(): void {
      addCleanup(ticker.onTick(stopAlertIfDue));
    },
  };
}
