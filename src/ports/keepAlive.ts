/** Keeps timers running with the screen off, on a platform where background GPS does not. */
export interface KeepAlivePort {
  /** Starting works only in the foreground. Asking for the present state does nothing. */
  setRunning(running: boolean): Promise<void>;
}
