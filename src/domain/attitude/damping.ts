import { turnDeg, wrap360 } from '../angles';

/** The share of a change that a first-order filter has followed after a time. */
export const followedShare = (elapsedMs: number, timeConstantMs: number): number =>
  1 - Math.exp(-elapsedMs / timeConstantMs);

/** Moves a direction part of the short way to a new one. Unknown is taken, and left, at once. */
export const dampDirection = (
  fromDeg: number | null,
  towardDeg: number | null,
  share: number,
): number | null =>
  fromDeg === null || towardDeg === null
    ? towardDeg
    : wrap360(fromDeg + turnDeg(fromDeg, towardDeg) * share);
