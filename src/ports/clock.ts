import type { Stop } from './stop';

export interface ClockPort {
  /** Wall time in ms since 1970. The user or the network may change it at any moment. */
  nowMs(): number;
  /**
   * Monotonic time in ms. Its origin is arbitrary, so never store it. It does not advance while the
   * device is suspended, so it understates an interval during which no duty was held.
   */
  monoMs(): number;
  after(delayMs: number, run: () => void): Stop;
  every(periodMs: number, run: () => void): Stop;
  /** Lets presses, fixes and timers through in the middle of long work. */
  breathe(): Promise<void>;
}
