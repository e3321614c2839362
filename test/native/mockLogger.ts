export function createMockLogger() {
  const logError = jest.fn();
  return {
    logEvent: jest.fn(),
    logError,
    createErrorHandler: (category, operation) => (error) => logError(category, operation, error),
    flush: jest.fn(async () => {}),
  };
}
