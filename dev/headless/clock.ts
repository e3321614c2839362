import type { ClockPort } from '../../src/ports/clock';
import { createEmitter } from '../../src/services/emitter';

interface Timer {
  dueMs: number;
  periodMs: number | null;
  run: () => void;
}

/** A clock that moves only when told to. */
export function createManualClock(startMs = Date.UTC(2026, 5, 20, 18)) {
  const timers = new Set<Timer>();
  const wallJumps = createEmitter(console.error);
  let monoMs = 0;
  let wallOffsetMs = startMs;

  function addTimer(delayMs: number, periodMs: number | null, run: () => void) {
    const timer = { dueMs: monoMs + Math.max(0, delayMs), periodMs, run };
    timers.add(timer);
    return () => void timers.delete(timer);
  }

  function findNextTimer(untilMs: number): Timer | null {
    let next: Timer | null = null;
    for (const timer of timers) {
      if (timer.dueMs <= untilMs && (!next || timer.dueMs < next.dueMs)) next = timer;
    }
    return next;
  }

  const port: ClockPort = {
    nowMs: () => wallOffsetMs + monoMs,
    monoMs: () => monoMs,
    after: (delayMs, run) => addTimer(delayMs, null, run),
    every: (periodMs, run) => addTimer(periodMs, periodMs, run),
    yieldToEventLoop: () => Promise.resolve(),
  };

  return {
    ...port,

    /** When the next timer falls due, on the monotonic clock. */
    nextDueMs: () => findNextTimer(Infinity)?.dueMs ?? Infinity,

    /** Lets time pass, running each timer at its moment. */
    advance(elapsedMs: number): void {
      const untilMs = monoMs + elapsedMs;
      for (let timer = findNextTimer(untilMs); timer; timer = findNextTimer(untilMs)) {
        monoMs = timer.dueMs;
        if (timer.periodMs === null) timers.delete(timer);
        else timer.dueMs += timer.periodMs;
        timer.run();
      }
      monoMs = untilMs;
    },

    /** Sets the phone's clock, as a user or a network would. */
    setWall(nowMs: number): void {
      wallOffsetMs = nowMs - monoMs;
      wallJumps.emit();
    },

    /** Deep sleep: wall time advances while timers and the monotonic clock stand still. */
    sleep(durationMs: number): void {
      wallOffsetMs += durationMs;
      wallJumps.emit();
    },

    onWallJump: wallJumps.on,
  };
}
