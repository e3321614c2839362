export type LogCategory =
  | 'alarm'
  | 'app'
  | 'background'
  | 'chart'
  | 'device'
  | 'position'
  | 'relay'
  | 'screen'
  | 'storage'
  | 'timer'
  | 'tracks'
  | 'weather';

/** Never a position, a name, a pairing code or a secret. */
export type LogFields = Record<string, string | number | boolean | null>;

/** The diagnostics log. No method throws or rejects, except `readLog`. */
export interface LoggerPort {
  logEvent(category: LogCategory, event: string, fields?: LogFields): void;
  logError(category: LogCategory, operation: string, error: unknown): void;
  /** Returns a rejection handler that calls `logError`. */
  createErrorHandler(category: LogCategory, operation: string): (error: unknown) => void;
  /** Resolves once every entry so far has been written, or has failed to be. */
  flush(): Promise<void>;
  /** All retained entries, oldest first. */
  readLog(): Promise<string>;
}
