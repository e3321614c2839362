import type { Fix } from '../domain/fix/fix';
import type { Dispose } from './dispose';

/** `coarse` is for a watcher: just enough to keep the process awake where the platform needs that. */
export type BackgroundGps = 'off' | 'coarse' | 'precise';

export interface PositionPort {
  /** Fixes while the app is on screen. */
  watch(onFixes: (fixes: Fix[]) => void): Dispose;
  /**
   * Starts or stops the background task, whose fixes the entry point hands to the feed. Starting
   * works only in the foreground.
   */
  setBackground(mode: BackgroundGps): Promise<void>;
}
