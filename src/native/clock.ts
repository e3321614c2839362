import { AppState } from 'react-native';

import type { ClockPort } from '../ports/clock';

export const createNativeClock = (): ClockPort => ({
  nowMs: () => Date.now(),
  monoMs: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
  every(periodMs, run) {
    const timer = setInterval(run, periodMs);
    return () => clearInterval(timer);
  },
  // Android may freeze timers in the background, and work that waited for one would never end.
  yieldToEventLoop: () =>
    AppState.currentState === 'background'
      ? Promise.resolve()
      : new Promise((resume) => setTimeout(resume)),
});
