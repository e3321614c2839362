import type { ClockPort } from '../../src/ports/clock';
import type { FilesPort } from '../../src/ports/files';
import type { LoggerPort } from '../../src/ports/logger';
import { createFileLogger } from '../../src/services/diagnostics/fileLogger';
import { createObservedLogger } from '../headless/observedLogger';

/** What the simulator's faults and the user's cancellations raise, as `name: message`. */
const EXPECTED_ERRORS = {
  fullDisk: /ENOSPC/,
  network: /^(Axios|AsyncRequire)Error|Failed to fetch|is out of reach|answered \d{3}/,
  timeout: /^TimeoutError|No result within/,
  cancellation: /^(Abort|Canceled)Error|was cancelled/,
  damagedData: /^\$?ZodError|^SyntaxError.*JSON|unknown version|has lost its file/,
};

function printUnexpectedError(error: unknown, operation: string): void {
  const { name, message } = Object(error);
  const text = `${name}: ${message}`;
  const isExpected = Object.values(EXPECTED_ERRORS).some((pattern) => pattern.test(text));
  if (!isExpected) console.error(operation, error);
}

/** Also prints unexpected errors to the console, where they fail a browser test. */
export const createBrowserLogger = (files: FilesPort, clock: ClockPort): LoggerPort =>
  createObservedLogger(createFileLogger(files, clock), printUnexpectedError);
