import type { ClockPort } from '../../ports/clock';
import type { FilesPort } from '../../ports/files';
import type { LoggerPort } from '../../ports/logger';
import { createSerialQueue } from '../serialQueue';

const LOG_PATH = 'diagnostics/current.log';

export function createFileLogger(files: FilesPort, clock: ClockPort): LoggerPort {
  const writeQueue = createSerialQueue();

  const logEvent: LoggerPort['logEvent'] = (category, event, fields = {}) => {
    const time = new Date(clock.nowMs()).toISOString();
    const line = `${time} ${category} ${event} ${JSON.stringify(fields)}\n`;
    void Promise.allSettled([writeQueue.add(() => files.append(LOG_PATH, line))]);
  };
  const logError: LoggerPort['logError'] = (category, operation, error) =>
    logEvent(category, 'error', { operation, cause: String(error) });

  return {
    logEvent,
    logError,
    createErrorHandler: (category, operation) => (error) => logError(category, operation, error),
    flush: () => writeQueue.onIdle(),
    readLog: async () => (await files.read(LOG_PATH)) ?? '',
  };
}
