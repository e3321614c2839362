import type { ClockPort } from '../ports/clock';
import type { LoggerPort } from '../ports/logger';
import { applyTimeout } from '../services/timeout';

const FLUSH_TIMEOUT_MS = 1000;

interface HermesGlobal {
  HermesInternal?: {
    enablePromiseRejectionTracker(options: {
      allRejections: boolean;
      onUnhandled(id: number, error: unknown): void;
    }): void;
  };
}

/** Logs uncaught exceptions and unhandled rejections, then passes them to React Native's handler. */
export function logUncaughtErrors(clock: ClockPort, logger: LoggerPort): void {
  const defaultHandler = ErrorUtils.getGlobalHandler();

  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logger.logError('app', isFatal ? 'fatal exception' : 'uncaught exception', error);
    // The default handler ends the process on a fatal error, so the entry is written first.
    applyTimeout(logger.flush(), FLUSH_TIMEOUT_MS, clock)
      .catch(logger.createErrorHandler('app', 'flush log'))
      .finally(() => defaultHandler(error, isFatal));
  });

  // React Native tracks rejections only in a debug build.
  (globalThis as HermesGlobal).HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled(_id, error) {
      logger.logError('app', 'unhandled rejection', error);
      defaultHandler(error, false);
    },
  });
}
