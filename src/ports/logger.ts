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
  | 'tides'
  | 'timer'
  | 'tracks'
  | 'weather';

/** Never a position, a name, a pairing code or a secret. */
export type LogFields = Record<string, string | number | boolean | null>;

/** The diagnostics log. Only the methods that read the file can reject, and none throws. */
export interface LoggerPort {
  logEvent(category: LogCategory, event: string, fields?: LogFields): void;
  /** `operation` is written as it is. The error's message is reduced to known technical words. */
  logError(category: LogCategory, operation: string, error: unknown): void;
  /** Returns a rejection handler that calls `logError`. */
  createErrorHandler(category: LogCategory, operation: string): (error: unknown) => void;
  /** Resolves once every entry so far has been written, or has failed to be. */
  flush(): Promise<void>;
  /** All retained entries, oldest first. */
  readLog(): Promise<string>;
  /** The wall time of the file's last entry, or null if it has none. */
  readLastWrittenTimeMs(): Promise<number | null>;
  /**
   * Writes what it can, and gives the file's path in the files port, or null if there is no file.
   * `isComplete` is false if the newest entries could not be written.
   */
  prepareFile(): Promise<{ path: string; isComplete: boolean } | null>;
}
