import { AppState } from 'react-native';

import type { ClockPort } from '../ports/clock';

/** A smaller step of the wall clock delays no timer enough to matter. */
const MIN_SETBACK_MS = 500;

/**
 * React Native's iOS timers compare wall dates, so setting the clock back stalls them all. The next
 * read of wall time, which every fix and relay message causes, detects that and restarts them.
 */
export function createNativeClock(): ClockPort {
  const restartCallbacks = new Set<() => void>();
  let wallOffsetMs = Date.now() - performance.now();

  function restartTimersAfterSetback(): void {
    const previousOffsetMs = wallOffsetMs;
    wallOffsetMs = Date.now() - performance.now();
    if (previousOffsetMs - wallOffsetMs < MIN_SETBACK_MS) return;
    for (const restartTimer of restartCallbacks) restartTimer();
  }

  const startTimer: ClockPort['after'] = (delayMs, run) => {
    restartTimersAfterSetback();
    const dueMs = performance.now() + delayMs;
    let timer = setTimeout(fireTimer, delayMs);

    function restartTimer(): void {
      clearTimeout(timer);
      timer = setTimeout(fireTimer, Math.max(0, dueMs - performance.now()));
    }

    function cancelTimer(): void {
      clearTimeout(timer);
      restartCallbacks.delete(restartTimer);
    }

    function fireTimer(): void {
      restartCallbacks.delete(restartTimer);
      run();
    }

    restartCallbacks.add(restartTimer);
    return cancelTimer;
  };

  return {
    nowMs() {
      restartTimersAfterSetback();
      return Date.now();
    },
    monoMs: () => performance.now(),
    after: startTimer,
    every(periodMs, run) {
      let cancelTimer = startTimer(periodMs, runAndRepeat);
      function runAndRepeat(): void {
        cancelTimer = startTimer(periodMs, runAndRepeat);
        run();
      }
      return () => cancelTimer();
    },
    // Android may freeze timers in the background, and work that waited for one would never end.
    yieldToEventLoop: () =>
      AppState.currentState === 'background'
        ? Promise.resolve()
        : new Promise((resolve) => startTimer(0, resolve)),
  };
}
