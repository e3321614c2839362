/** Keeps timers running with the screen off, on a platform where background GPS does not. */
export interface KeepAlivePort {
  /** Here only background GPS keeps timers running: without location, the screen must stay on. */
  needsLocation?: boolean;
  /** Starting works only in the foreground. Asking for the present state does nothing. */
  setRunning(running: boolean): Promise<void>;
}
