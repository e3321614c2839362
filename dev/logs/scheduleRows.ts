import { isCoarseFix } from '../../src/domain/fix/fix';
import { correctWeekRollover } from '../../src/domain/fix/weekRollover';
import { hasPosition, type BlankRow, type LogRow } from './readLog';

export interface ScheduledRow<Row> {
  row: Row;
  /** The time on the phone's clock when `row` arrives. */
  arrivalMs: number;
}

const isCoarseRow = (row: LogRow | BlankRow) => hasPosition(row) && isCoarseFix(row);

/**
 * Works out when each row reached the phone. That is its own time, except after a GPS week rollover
 * within the log, and for coarse rows that are stamped ahead of the receiver's rows after them.
 */
export function scheduleRows<Row extends LogRow | BlankRow>(
  rows: readonly Row[],
): ScheduledRow<Row>[] {
  const endMs = rows.at(-1)?.timeMs ?? 0;
  let previousMs = endMs;
  const schedule = rows.map((row) => {
    previousMs = correctWeekRollover(correctWeekRollover(row.timeMs, previousMs), endMs);
    return { row, arrivalMs: previousMs };
  });

  const receiverRows = schedule.filter(({ row }) => !isCoarseRow(row));
  let receiverRowCount = 0;
  /** How far the clock of the coarse rows is known to run ahead. */
  let leadMs = 0;
  return schedule.map(({ row, arrivalMs }) => {
    if (!isCoarseRow(row)) {
      receiverRowCount += 1;
      return { row, arrivalMs };
    }
    const earliestMs = receiverRows[receiverRowCount - 1]?.arrivalMs ?? -Infinity;
    const latestMs = receiverRows[receiverRowCount]?.arrivalMs ?? Infinity;
    if (latestMs >= earliestMs) leadMs = Math.max(leadMs, arrivalMs - latestMs);
    return { row, arrivalMs: Math.max(earliestMs, arrivalMs - leadMs) };
  });
}
