import { turnDeg } from '../angles';
import { dampDirection, followedShare } from './damping';
import { assumedFrame, dipDeg, DISPLAY_AXES, type Mount } from './frame';
import { getAzimuthDeg } from './reading';
import type { MotionSample } from './sample';
import { cross, unit, type Vector } from './vector';

type ScreenDeg = MotionSample['screenDeg'];

/** Within these angles a phone may be lying flat on a boat that pitches and heels. */
const FLAT_LIMITS_DEG = { trim: 25, heel: 50 };
/** To lead its damped value by this much, a direction must turn at over 30° a second: no yacht does. */
const SUDDEN_TURN = { leadDeg: 45, dampingMs: 1500 };
/** A display rotation this soon after the phone was handled is the result of that handling. */
const HANDLING_WINDOW_MS = 5000;
const MAX_SAMPLE_GAP_MS = 2000;

/**
 * Separates a turn of the phone from a rotation of its display alone. Gravity cannot do that for a
 * flat phone, whose display rotates when the boat heels.
 */
export interface RotationState {
  monoMs: number;
  screenDeg: ScreenDeg;
  /** The display rotation whose top edge is taken to point at the bow. */
  bowScreenDeg: ScreenDeg;
  dampedMagDeg: number | null;
  /** When the phone was last raised or turned suddenly. */
  handledMs: number;
  /** Whether a phone that was levelled flat has been turned since. */
  mountTurn: 'none' | 'suspected' | 'certain';
}

function isFlat(down: Vector, screenDeg: ScreenDeg): boolean {
  const { top, right } = DISPLAY_AXES[screenDeg];
  return (
    Math.abs(dipDeg(top, down)) < FLAT_LIMITS_DEG.trim &&
    Math.abs(dipDeg(right, down)) < FLAT_LIMITS_DEG.heel
  );
}

const isFlatMount = (mount: Mount) => isFlat(cross(mount.bow, mount.starboard), mount.screenDeg);

function getBowMagDeg({ gravity, field }: MotionSample, bowScreenDeg: ScreenDeg): number | null {
  const down = unit(gravity);
  return getAzimuthDeg(assumedFrame(down, bowScreenDeg).bow, down, field);
}

/** The state after a period without samples, in which a display rotation cannot be explained. */
function resumeRotation(
  previous: RotationState | null,
  sample: MotionSample,
  monoMs: number,
  flatMount: Mount | null,
): RotationState {
  const { screenDeg } = sample;
  if (previous?.screenDeg === screenDeg) {
    return { ...previous, monoMs, dampedMagDeg: getBowMagDeg(sample, previous.bowScreenDeg) };
  }
  return {
    monoMs,
    screenDeg,
    bowScreenDeg: screenDeg,
    dampedMagDeg: getBowMagDeg(sample, screenDeg),
    handledMs: isFlat(unit(sample.gravity), screenDeg) ? -Infinity : monoMs,
    mountTurn: flatMount && flatMount.screenDeg !== screenDeg ? 'suspected' : 'none',
  };
}

/** Pass a disturbed `sample` with a null field, so that interference is not taken for a turn. */
export function updateRotation(
  previous: RotationState | null,
  sample: MotionSample,
  monoMs: number,
  mount: Mount | null,
): RotationState {
  const flatMount = mount && isFlatMount(mount) ? mount : null;
  if (!previous || monoMs - previous.monoMs > MAX_SAMPLE_GAP_MS) {
    return resumeRotation(previous, sample, monoMs, flatMount);
  }

  const { screenDeg } = sample;
  const magDeg = getBowMagDeg(sample, previous.bowScreenDeg);
  const isSuddenTurn =
    magDeg !== null &&
    previous.dampedMagDeg !== null &&
    Math.abs(turnDeg(previous.dampedMagDeg, magDeg)) > SUDDEN_TURN.leadDeg;
  const isHandled = isSuddenTurn || !isFlat(unit(sample.gravity), previous.bowScreenDeg);
  const handledMs = isHandled ? monoMs : previous.handledMs;
  const next = { ...previous, monoMs, screenDeg, handledMs };

  if (screenDeg !== previous.bowScreenDeg && monoMs - handledMs < HANDLING_WINDOW_MS) {
    return {
      ...next,
      bowScreenDeg: screenDeg,
      dampedMagDeg: getBowMagDeg(sample, screenDeg),
      mountTurn: flatMount && flatMount.screenDeg !== screenDeg ? 'certain' : 'none',
    };
  }
  if (isSuddenTurn) {
    const isFirstTurn = flatMount !== null && previous.mountTurn === 'none';
    const mountTurn = isFirstTurn ? 'suspected' : previous.mountTurn;
    return { ...next, dampedMagDeg: magDeg, mountTurn };
  }
  const fraction = followedShare(monoMs - previous.monoMs, SUDDEN_TURN.dampingMs);
  return { ...next, dampedMagDeg: dampDirection(previous.dampedMagDeg, magDeg, fraction) };
}
