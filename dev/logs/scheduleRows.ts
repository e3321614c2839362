import { isCoarseFix } from '../../src/domain/fix/fix';
import { correctWeekRollover } from '../../src/domain/fix/weekRollover';
import type { LogRow } from './readLog';

interface ScheduledRow {
  row: LogRow;
  /** The time on the phone's clock when `row` arrives. */
  arrivalMs: number;
}

/**
 * Works out when each row reached the phone. That is its own time, except after a GPS week rollover
 * within the log, and for coarse rows that are stamped ahead of the accurate rows after them.
 */
export function scheduleRows(rows: readonly LogRow[]): ScheduledRow[] {
  const endMs = rows.at(-1)?.timeMs ?? 0;
  let previousMs = endMs;
  const schedule = rows.map((row) => {
    previousMs = correctWeekRollover(correctWeekRollover(row.timeMs, previousMs), endMs);
    return { row, arrivalMs: previousMs };
  });

  const accurateRows = schedule.filter(({ row }) => !isCoarseFix(row));
  let accurateCount = 0;
  /** How far the clock of the coarse rows is known to run ahead. */
  let leadMs = 0;
  return schedule.map(({ row, arrivalMs }) => {
    if (!isCoarseFix(row)) {
      accurateCount += 1;
      return { row, arrivalMs };
    }
    const earliestMs = accurateRows[accurateCount - 1]?.arrivalMs ?? -Infinity;
    const latestMs = accurateRows[accurateCount]?.arrivalMs ?? Infinity;
    if (latestMs >= earliestMs) leadMs = Math.max(leadMs, arrivalMs - latestMs);
    return { row, arrivalMs: Math.max(earliestMs, arrivalMs - leadMs) };
  });
}
