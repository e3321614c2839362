import type { LoggerPort } from '../../src/ports/logger';

/** A logger that also passes each error, unredacted, to `onError`. */
export function createObservedLogger(
  logger: LoggerPort,
  onError: (error: unknown, operation: string) => void,
): LoggerPort {
  const logError: LoggerPort['logError'] = (category, operation, error) => {
    logger.logError(category, operation, error);
    onError(error, operation);
  };
  return {
    ...logger,
    logError,
    createErrorHandler: (category, operation) => (error) => logError(category, operation, error),
  };
}
