import type { LogCategory, LogFields } from '../../ports/logger';

const WINDOW_MS = 10 * 60_000;

export interface LogEntry {
  timeMs: number;
  category: LogCategory;
  event: string;
  fields: LogFields;
}

/** Entries that differ only in their numbers count as repeats. */
function getRepeatKey({ category, event, fields }: LogEntry): string {
  const labels = Object.values(fields).filter((value) => typeof value !== 'number');
  return [category, event, ...labels].join('|');
}

/** Limits how often an entry is written in each `WINDOW_MS`, and writes a count of the rest. */
export function createRepeatLimiter(writeEntry: (entry: LogEntry) => void) {
  const writtenCounts = new Map<string, number>();
  const repeats = new Map<string, { lastEntry: LogEntry; repeatCount: number }>();
  let windowStartMs = -Infinity;

  function closeWindow(timeMs: number): void {
    for (const { lastEntry, repeatCount } of repeats.values()) {
      const lastAt = new Date(lastEntry.timeMs).toISOString();
      writeEntry({
        timeMs,
        category: lastEntry.category,
        event: `${lastEntry.event} (repeated)`,
        fields: { ...lastEntry.fields, repeatCount, lastAt },
      });
    }
    repeats.clear();
    writtenCounts.clear();
    windowStartMs = timeMs;
  }

  function closeWindowIfDue(timeMs: number): void {
    if (Math.abs(timeMs - windowStartMs) >= WINDOW_MS) closeWindow(timeMs);
  }

  return {
    closeWindow,
    closeWindowIfDue,

    addEntry(entry: LogEntry, maxCount: number): void {
      closeWindowIfDue(entry.timeMs);
      const key = getRepeatKey(entry);
      const writtenCount = writtenCounts.get(key) ?? 0;
      if (writtenCount < maxCount) {
        writtenCounts.set(key, writtenCount + 1);
        writeEntry(entry);
      } else {
        const repeatCount = (repeats.get(key)?.repeatCount ?? 0) + 1;
        repeats.set(key, { lastEntry: entry, repeatCount });
      }
    },
  };
}
