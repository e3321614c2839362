import type { ClockPort } from '../../src/ports/clock';
import type { Dispose } from '../../src/ports/dispose';
import { createManualClock } from '../headless/clock';

/** Timers that are overdue run in bursts, so that the page still answers. */
const MAX_BURST_MS = 50;

/** Unlike a timer, a message is neither delayed when nested nor throttled in a hidden window. */
const waitForNextTask = () =>
  new Promise<void>((resolve) => {
    const { port1, port2 } = new MessageChannel();
    port1.onmessage = () => resolve(port1.close());
    port2.postMessage(null);
  });

/** A clock that follows real time at a chosen speed. At 0 it moves only when advanced. */
export function createPacedClock(startMs: number, startSpeed: number) {
  const timers = createManualClock(startMs);
  let pace = { speed: startSpeed, fromMs: 0, realMs: performance.now() };
  let latestMs = 0;
  let isRunningTimers = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  const getPacedMs = () => pace.fromMs + (performance.now() - pace.realMs) * pace.speed;

  function monoMs(): number {
    return (latestMs = Math.max(latestMs, isRunningTimers ? timers.monoMs() : getPacedMs()));
  }

  // In a hidden tab, a timer that is set by another timer runs only once a minute.
  const handleTimeout = () =>
    globalThis.document?.hidden ? void waitForNextTask().then(runDueTimers) : runDueTimers();

  function scheduleTimeout(): void {
    clearTimeout(timeoutId);
    const waitMs = (timers.nextDueMs() - getPacedMs()) / pace.speed;
    if (Number.isFinite(waitMs)) timeoutId = setTimeout(handleTimeout, Math.ceil(waitMs));
  }

  function setPace(speed: number, fromMs: number): void {
    pace = { speed, fromMs, realMs: performance.now() };
    scheduleTimeout();
  }

  function runTimersUntil(untilMs: number): void {
    isRunningTimers = true;
    try {
      timers.advance(Math.max(0, Math.ceil(untilMs - timers.monoMs())));
    } finally {
      isRunningTimers = false;
    }
  }

  function runDueTimers(): void {
    const untilMs = getPacedMs();
    const deadlineMs = performance.now() + MAX_BURST_MS;
    try {
      while (timers.nextDueMs() <= untilMs && performance.now() < deadlineMs) {
        runTimersUntil(timers.nextDueMs());
      }
    } finally {
      const isBehind = timers.nextDueMs() <= untilMs;
      if (isBehind && pace.speed > 1) setPace(pace.speed, timers.monoMs());
      else scheduleTimeout();
    }
  }

  function scheduleTimer(dueMs: number, run: () => void): Dispose {
    const isEarliest = dueMs < timers.nextDueMs();
    const stop = timers.after(dueMs - timers.monoMs(), run);
    if (isEarliest && !isRunningTimers) scheduleTimeout();
    return stop;
  }

  const port: ClockPort = {
    monoMs,
    nowMs: () => Math.floor(timers.nowMs() - timers.monoMs() + monoMs()),
    after: (delayMs, run) => scheduleTimer(monoMs() + delayMs, run),
    every(periodMs, run) {
      let dueMs = monoMs() + periodMs;
      let stop = scheduleTimer(dueMs, function repeatTimer() {
        dueMs += periodMs;
        stop = scheduleTimer(dueMs, repeatTimer);
        run();
      });
      return () => stop();
    },
    yieldToEventLoop: waitForNextTask,
  };

  return {
    ...port,
    onWallJump: timers.onWallJump,
    setSpeed: (speed: number) => setPace(speed, monoMs()),
    setWall: (nowMs: number) => timers.setWall(nowMs - monoMs() + timers.monoMs()),

    /** Skips ahead. Each timer runs at its moment, and promises and renders after each second. */
    async advance(elapsedMs: number): Promise<void> {
      for (let remainingMs = elapsedMs; remainingMs > 0; remainingMs -= 1000) {
        runTimersUntil(monoMs() + Math.min(remainingMs, 1000));
        setPace(pace.speed, timers.monoMs());
        await waitForNextTask();
      }
    },
  };
}
