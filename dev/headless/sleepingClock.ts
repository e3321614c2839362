import type { ClockPort } from '../../src/ports/clock';
import type { Dispose } from '../../src/ports/dispose';

/** Stray wake-ups from deep sleep: the phone is awake for the last `awakeS` of every `periodS`. */
export interface WakePattern {
  awakeS: number;
  periodS: number;
}

interface Timer {
  dueMs: number;
  periodMs: number | null;
  run: () => void;
  cancel?: Dispose;
}

/**
 * The clock that an app sees on a phone that can enter deep sleep. Its timers and monotonic time
 * stop during sleep, while wall time and everything else on `worldClock` continue.
 */
export function createSleepingClock(worldClock: ClockPort) {
  const timers = new Set<Timer>();
  const wakeCallbacks: (() => void)[] = [];
  let sleptMs = 0;
  /** On `worldClock`. Null while awake. */
  let asleepSinceMs: number | null = null;
  let wakePattern: WakePattern | null = null;
  let cancelPhase: Dispose | undefined;

  const isAsleep = () => asleepSinceMs !== null;
  const getMonoMs = () => (asleepSinceMs ?? worldClock.monoMs()) - sleptMs;

  function startTimer(timer: Timer): void {
    if (isAsleep()) return;
    timer.cancel = worldClock.after(timer.dueMs - getMonoMs(), () => {
      if (timer.periodMs === null) {
        timers.delete(timer);
      } else {
        timer.dueMs += timer.periodMs;
        startTimer(timer);
      }
      timer.run();
    });
  }

  function addTimer(delayMs: number, periodMs: number | null, run: () => void): Dispose {
    const timer: Timer = { dueMs: getMonoMs() + delayMs, periodMs, run };
    timers.add(timer);
    startTimer(timer);
    return () => {
      timers.delete(timer);
      timer.cancel?.();
    };
  }

  function exitSleep(): void {
    if (asleepSinceMs === null) return;
    sleptMs += worldClock.monoMs() - asleepSinceMs;
    asleepSinceMs = null;
    timers.forEach(startTimer);
    for (const callback of wakeCallbacks.splice(0)) callback();
  }

  function enterSleep(pattern: WakePattern): void {
    asleepSinceMs = worldClock.monoMs();
    for (const timer of timers) timer.cancel?.();
    cancelPhase = worldClock.after((pattern.periodS - pattern.awakeS) * 1000, () => {
      exitSleep();
      cancelPhase = worldClock.after(pattern.awakeS * 1000, () => enterSleep(pattern));
    });
  }

  const port: ClockPort = {
    nowMs: () => worldClock.nowMs(),
    monoMs: getMonoMs,
    after: (delayMs, run) => addTimer(delayMs, null, run),
    every: (periodMs, run) => addTimer(periodMs, periodMs, run),
    yieldToEventLoop: () => worldClock.yieldToEventLoop(),
  };

  return {
    ...port,
    isAsleep,

    async waitUntilAwake(): Promise<void> {
      if (isAsleep()) await new Promise<void>((resolve) => wakeCallbacks.push(resolve));
    },

    /** A pattern starts deep sleep now, and null ends it. */
    setWakePattern(pattern: WakePattern | null): void {
      if (pattern === wakePattern) return;
      wakePattern = pattern;
      cancelPhase?.();
      exitSleep();
      if (pattern) enterSleep(pattern);
    },
  };
}
