import type { ClockPort } from '../../ports/clock';
import type { FilesPort } from '../../ports/files';
import type { LogCategory, LogFields, LoggerPort } from '../../ports/logger';
import { createSerialQueue } from '../serialQueue';
import { describeError } from './describeError';
import { createLogFile, LOG_PATH } from './logFile';
import { createRepeatLimiter, type LogEntry } from './repeatLimiter';

const MAX_EVENTS_PER_WINDOW = 10;
const MAX_ERRORS_PER_WINDOW = 1;
const LEADING_TIMESTAMP = /^\d{4}-\d\d-\d\dT[\d:.]+Z/;

/** Buffers entries in memory until `flush`, which the app calls periodically. */
export function createFileLogger(files: FilesPort, clock: ClockPort): LoggerPort {
  const file = createLogFile(files);
  const fileQueue = createSerialQueue();
  const repeatLimiter = createRepeatLimiter(bufferEntry);
  let droppedCount = 0;

  function bufferEntry({ timeMs, category, event, fields }: LogEntry): void {
    const line = `${new Date(timeMs).toISOString()} ${category} ${event} ${JSON.stringify(fields)}`;
    if (!file.bufferLine(line)) droppedCount += 1;
  }

  function logEvent(category: LogCategory, event: string, fields: LogFields = {}): void {
    const entry = { timeMs: clock.nowMs(), category, event, fields };
    repeatLimiter.addEntry(entry, MAX_EVENTS_PER_WINDOW);
  }

  function logError(category: LogCategory, operation: string, error: unknown): void {
    const entry = { timeMs: clock.nowMs(), category, event: 'error', fields: { operation } };
    try {
      Object.assign(entry.fields, describeError(error));
    } catch {
      Object.assign(entry.fields, { cause: 'unreadable error object' });
    }
    repeatLimiter.addEntry(entry, MAX_ERRORS_PER_WINDOW);
  }

  async function writeEntries(): Promise<void> {
    try {
      await file.writePendingText();
      if (droppedCount === 0) return;
      logEvent('storage', 'log entries dropped', { droppedCount });
      droppedCount = 0;
      await file.writePendingText();
    } catch (error) {
      logError('storage', 'write log', error);
    }
  }

  async function flush(): Promise<void> {
    repeatLimiter.closeWindowIfDue(clock.nowMs());
    if (file.hasPendingText()) await fileQueue.add(writeEntries);
  }

  return {
    logEvent,
    logError,
    createErrorHandler: (category, operation) => (error) => logError(category, operation, error),
    flush,
    readLog: () => fileQueue.add(file.readText),

    async readLastWrittenTimeMs() {
      const lines = await fileQueue.add(file.readLastLines);
      const timestamp = lines.flatMap((line) => line.match(LEADING_TIMESTAMP) ?? []).at(-1);
      return timestamp ? Date.parse(timestamp) : null;
    },

    async prepareFile() {
      repeatLimiter.closeWindow(clock.nowMs());
      await flush();
      const isComplete = !file.hasPendingText();
      const sizeBytes = await fileQueue.add(file.readSizeBytes);
      return sizeBytes > 0 ? { path: LOG_PATH, isComplete } : null;
    },
  };
}
