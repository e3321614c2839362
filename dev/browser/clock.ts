import type { ClockPort } from '../../src/ports/clock';
import type { Dispose } from '../../src/ports/dispose';
import { createManualClock } from '../headless/clock';

/** Timers that are overdue run in bursts, so that the page still answers. */
const LONGEST_BURST_MS = 50;

/** Unlike a timer, a message is neither delayed when nested nor throttled in a hidden window. */
const nextTask = () =>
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
  let runningTimers = false;
  let wake: ReturnType<typeof setTimeout> | undefined;

  const pacedMs = () => pace.fromMs + (performance.now() - pace.realMs) * pace.speed;

  function monoMs(): number {
    return (latestMs = Math.max(latestMs, runningTimers ? timers.monoMs() : pacedMs()));
  }

  // In a hidden tab, a timer that is set by another timer runs only once a minute.
  const onAlarm = () => (globalThis.document?.hidden ? void nextTask().then(catchUp) : catchUp());

  function setAlarm(): void {
    clearTimeout(wake);
    const waitMs = (timers.nextDueMs() - pacedMs()) / pace.speed;
    if (Number.isFinite(waitMs)) wake = setTimeout(onAlarm, Math.ceil(waitMs));
  }

  function setPace(speed: number, fromMs: number): void {
    pace = { speed, fromMs, realMs: performance.now() };
    setAlarm();
  }

  function runTimersUntil(untilMs: number): void {
    runningTimers = true;
    try {
      timers.advance(Math.max(0, Math.ceil(untilMs - timers.monoMs())));
    } finally {
      runningTimers = false;
    }
  }

  function catchUp(): void {
    const untilMs = pacedMs();
    const giveUpAtMs = performance.now() + LONGEST_BURST_MS;
    try {
      while (timers.nextDueMs() <= untilMs && performance.now() < giveUpAtMs) {
        runTimersUntil(timers.nextDueMs());
      }
    } finally {
      const behind = timers.nextDueMs() <= untilMs;
      if (behind && pace.speed > 1) setPace(pace.speed, timers.monoMs());
      else setAlarm();
    }
  }

  function scheduleTimer(dueMs: number, run: () => void): Dispose {
    const soonest = dueMs < timers.nextDueMs();
    const stop = timers.after(dueMs - timers.monoMs(), run);
    if (soonest && !runningTimers) setAlarm();
    return stop;
  }

  const port: ClockPort = {
    monoMs,
    nowMs: () => Math.floor(timers.nowMs() - timers.monoMs() + monoMs()),
    after: (delayMs, run) => scheduleTimer(monoMs() + delayMs, run),
    every(periodMs, run) {
      let dueMs = monoMs() + periodMs;
      let stop = scheduleTimer(dueMs, function repeat() {
        dueMs += periodMs;
        stop = scheduleTimer(dueMs, repeat);
        run();
      });
      return () => stop();
    },
    yieldToEventLoop: nextTask,
  };

  return {
    ...port,
    onWallJump: timers.onWallJump,
    setSpeed: (speed: number) => setPace(speed, monoMs()),
    setWall: (nowMs: number) => timers.setWall(nowMs - monoMs() + timers.monoMs()),

    /** Skips ahead. Each timer runs at its moment, and promises and renders after each second. */
    async advance(elapsedMs: number): Promise<void> {
      for (let leftMs = elapsedMs; leftMs > 0; leftMs -= 1000) {
        runTimersUntil(monoMs() + Math.min(leftMs, 1000));
        setPace(pace.speed, timers.monoMs());
        await nextTask();
      }
    },
  };
}
