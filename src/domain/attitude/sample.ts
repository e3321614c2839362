import { magnitude, type Vector } from './vector';

export const SCREEN_TURNS = [0, 90, 180, 270] as const;

export interface MotionSample {
  /** Points down, in m/s². */
  gravity: Vector;
  /** In µT; null on a phone with no compass. */
  field: Vector | null;
  /** How far the phone has been turned anticlockwise from portrait, as its display shows it. */
  screenDeg: (typeof SCREEN_TURNS)[number];
}

const LEAST_GRAVITY_MPS2 = 1;

/** False for the zeros of a sensor that is still starting, and for values that are not numbers. */
export function hasGravity({ gravity }: MotionSample): boolean {
  const mps2 = magnitude(gravity);
  return Number.isFinite(mps2) && mps2 >= LEAST_GRAVITY_MPS2;
}
