import type { Dispose } from './dispose';

export interface ClockPort {
  /** Wall time in ms since 1970. The user or the network may change it at any moment. */
  nowMs(): number;
  /**
   * Monotonic time in ms. Its origin is arbitrary, so never store it. It does not advance while the
   * device is in deep sleep; `elapsedClock` on the service context counts that time too.
   */
  monoMs(): number;
  after(delayMs: number, run: () => void): Dispose;
  every(periodMs: number, run: () => void): Dispose;
  /** Lets presses, fixes and timers through in the middle of long work. */
  yieldToEventLoop(): Promise<void>;
}
