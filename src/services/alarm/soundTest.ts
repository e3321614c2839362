import type { FeatureContext } from '../featureContext';
import type { AlarmService } from '.';
import { isAnchorAlarm } from './alertTable';

const TEST_DURATION_MS = 4000;

/** Plays the real siren, vibration and notification for `TEST_DURATION_MS`. */
export function createSoundTest(context: FeatureContext, alarm: AlarmService) {
  const { stores, elapsedClock, ticker, backgroundTasks, addCleanup } = context;
  /** Null while no test is running. */
  let endMs: number | null = null;

  function stopTest(): void {
    endMs = null;
    alarm.clearAlert('sound-test');
  }

  function handleTick(): void {
    if (endMs === null) return;
    const isOver = elapsedClock.getElapsedMs() >= endMs;
    const hasRealAlarm = stores.alarm.getState().activeAlerts.some(isAnchorAlarm);
    if (isOver || !backgroundTasks.areTimersRunning() || hasRealAlarm) stopTest();
  }

  return {
    startTest(): void {
      endMs = elapsedClock.getElapsedMs() + TEST_DURATION_MS;
      alarm.raiseAlert({ kind: 'sound-test' });
    },
    stopTest,
    start: (): void => addCleanup(ticker.onTick(handleTick)),
  };
}
