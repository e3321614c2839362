import { createNativeClock } from '../../src/native/clock';
import { logUncaughtErrors } from '../../src/native/uncaughtErrors';
import { createMockLogger } from './mockLogger';

jest.useFakeTimers();

const error = new Error('unexpected');
let logger, defaultHandler;

beforeEach(() => {
  logger = createMockLogger();
  defaultHandler = jest.fn();
  globalThis.HermesInternal = { enablePromiseRejectionTracker: jest.fn() };
  globalThis.ErrorUtils.setGlobalHandler(defaultHandler);
  logUncaughtErrors(createNativeClock(), logger);
});

test('logs a fatal exception, and waits at most 1 s for the write before the crash', async () => {
  logger.flush.mockReturnValue(new Promise(() => {}));
  globalThis.ErrorUtils.getGlobalHandler()(error, true);
  expect(logger.logError).toHaveBeenCalledWith('app', 'fatal exception', error);
  await jest.advanceTimersByTimeAsync(999);
  expect(defaultHandler).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(defaultHandler).toHaveBeenCalledWith(error, true);
});

test('logs an unhandled rejection', () => {
  const [{ onUnhandled }] = globalThis.HermesInternal.enablePromiseRejectionTracker.mock.lastCall;
  onUnhandled(1, error);
  expect(logger.logError).toHaveBeenCalledWith('app', 'unhandled rejection', error);
});
