// eslint-disable-next-line @typescript-eslint/no-restricted-imports -- This is the wrapper.
import { ErrorBoundary, type ErrorBoundaryProps } from 'react-error-boundary';

import { useApp } from '../hooks/useApp';

type Props = ErrorBoundaryProps & {
  /** Identifies the guarded view in the diagnostics log. Never pass text that the user entered. */
  viewName: string;
};

/** An error boundary that records what it catches in the diagnostics log. */
export function LoggingErrorBoundary({ viewName, onError, ...boundaryProps }: Props) {
  const { logger } = useApp().adapters;
  return (
    <ErrorBoundary
      {...boundaryProps}
      onError={(error, info) => {
        logger.logError('screen', `render ${viewName}`, error);
        onError?.(error, info);
      }}
    />
  );
}
