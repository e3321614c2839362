import type { Dispose } from './dispose';

export interface DisplayPort {
  keepAwake(tag: string): Dispose;
  /** From 0 to 1; null hands the brightness back to the phone. */
  setBrightness(level: number | null): void;
  /** `hidden` is for the Red theme, since the system draws its bars only in white or black. */
  setSystemBars(bars: 'light' | 'dark' | 'hidden', background: string): void;
}
