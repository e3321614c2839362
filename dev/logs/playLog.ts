import type { ClockPort } from '../../src/ports/clock';
import type { Dispose } from '../../src/ports/dispose';
import type { LogRow } from './readLog';
import { scheduleRows } from './scheduleRows';

/**
 * Hands over each row as long after the first as it was logged, starting now. A row whose time
 * repeats or goes back follows at once, with its time as logged.
 */
export function playLog(
  rows: readonly LogRow[],
  clock: ClockPort,
  onRow: (row: LogRow, index: number) => void,
): Dispose {
  const schedule = scheduleRows(rows);
  const logAheadMs = (schedule[0]?.arrivalMs ?? 0) - clock.monoMs();
  let next = 0;
  let cancel: Dispose = () => {};

  function playDueRows(): void {
    for (let entry = schedule[next]; entry; entry = schedule[next]) {
      const waitMs = Math.round(entry.arrivalMs - logAheadMs - clock.monoMs());
      if (waitMs > 0) {
        cancel = clock.after(waitMs, playDueRows);
        return;
      }
      onRow(entry.row, next);
      next += 1;
    }
  }

  playDueRows();
  return () => cancel();
}
