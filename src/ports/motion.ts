import type { MotionSample } from '../domain/attitude/sample';
import type { Dispose } from './dispose';

export type { Vector } from '../domain/attitude/vector';
export type { MotionSample };

export interface MotionPort {
  /** One watch at a time. A phone may sample more slowly than asked. */
  watch(intervalMs: number, onSample: (sample: MotionSample) => void): Dispose;
}
