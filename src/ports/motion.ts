import type { Stop } from './stop';

/** In the phone's own axes: x to the right, y to the top, z out of the screen. */
export interface Vector {
  x: number;
  y: number;
  z: number;
}

export interface MotionSample {
  /** Points down, in m/s². */
  gravity: Vector;
  /** In µT; null on a phone with no compass. */
  field: Vector | null;
  /** How far the phone has been turned anticlockwise from portrait, as its display shows it. */
  screenDeg: 0 | 90 | 180 | 270;
}

export interface MotionPort {
  watch(intervalMs: number, onSample: (sample: MotionSample) => void): Stop;
}
