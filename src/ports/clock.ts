import type { Stop } from './stop';

export interface ClockPort {
  /** Wall time in ms since 1970. The user or the network may change it at any moment. */
  nowMs(): number;
  /** Time that only runs forward. It starts anew with the process, so never store it. */
  monoMs(): number;
  after(delayMs: number, run: () => void): Stop;
  every(periodMs: number, run: () => void): Stop;
  /** Lets presses, fixes and timers through in the middle of long work. */
  breathe(): Promise<void>;
}
