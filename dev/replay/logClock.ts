import { createManualClock } from '../headless/clock';
import type { BlankRow, LogRow } from '../logs/readLog';
import type { ScheduledRow } from '../logs/scheduleRows';

/** Longer than every timeout of the recorder and the anchor watch. The rest of a gap is skipped. */
const MAX_SIMULATED_GAP_MS = 600_000;

/** The phone's clock during a replay of `schedule`. */
export function createLogClock(schedule: ScheduledRow<LogRow | BlankRow>[]) {
  const clock = createManualClock(schedule[0]?.arrivalMs);
  const seenRows = new Set<string>();

  function advanceToTime(timeMs: number): void {
    const gapMs = timeMs - clock.nowMs();
    if (gapMs > 0) clock.advance(Math.min(gapMs, MAX_SIMULATED_GAP_MS));
    if (Math.abs(gapMs) > MAX_SIMULATED_GAP_MS) clock.setWall(timeMs);
  }

  /** Whether the log goes on from the earlier `arrivalMs` at `index`, as opposed to a few late rows. */
  function isClockSetBack(index: number, arrivalMs: number): boolean {
    const nowMs = clock.nowMs();
    let previousMs = arrivalMs;
    let rowCount = 1;
    for (; previousMs < nowMs; rowCount += 1) {
      const nextMs = schedule[index + rowCount]?.arrivalMs;
      if (nextMs === undefined) break;
      if (nextMs < previousMs || nextMs - previousMs >= nowMs - arrivalMs) return false;
      previousMs = nextMs;
    }
    return rowCount > 3;
  }

  return {
    clock,
    advanceToTime,

    /** Call with each entry of `schedule` and its index, in order. */
    advanceToRow({ row, arrivalMs }: ScheduledRow<LogRow | BlankRow>, index: number): void {
      const rowKey = JSON.stringify(row);
      if (!seenRows.has(rowKey) && isClockSetBack(index, arrivalMs)) {
        const intervalMs = (schedule[index + 1]?.arrivalMs ?? arrivalMs) - arrivalMs;
        advanceToTime(clock.nowMs() + intervalMs);
        clock.setWall(arrivalMs);
      }
      seenRows.add(rowKey);
      advanceToTime(arrivalMs);
    },
  };
}
