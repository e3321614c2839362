import { toRad, wrap360 } from '../angles';
import type { EarthField } from '../variation';
import { dampDirection, followedShare } from './damping';
import { assumedFrame, sitsInMount, type Mount } from './frame';
import type { HeadingQuality } from './headingQuality';
import { isDisturbed } from './interference';
import { readAttitude, type AttitudeReading } from './reading';
import { updateRotation, type RotationState } from './rotation';
import type { MotionSample } from './sample';
import { between, dot, unit, type Vector } from './vector';

const DIGITS_DAMPING_MS = 400;
/** Long enough that the finger on "Set level" does not tip the result. */
const LEVEL_DAMPING_MS = 700;
/** A larger change is the phone being moved, and where it was before must not count. */
const LEVEL_RESTART_THRESHOLD_DEG = 3;
const INTERFERENCE_HOLD_MS = 2000;

/** What an unbroken run of samples has shown so far. */
export interface AttitudeRun {
  monoMs: number;
  rotation: RotationState;
  latest: AttitudeReading;
  damped: { hdgMagDeg: number | null; heelDeg: number; gravity: Vector };
  disturbedMs: number;
  offMount: boolean;
}

interface RunContext {
  mount: Mount | null;
  earth: EarthField | null;
  /** As of the previous sample, which may belong to an earlier run. */
  rotation: RotationState | null;
}

function dampGravity(before: Vector, gravity: Vector, elapsedMs: number): Vector {
  const hasMoved = dot(unit(before), unit(gravity)) < Math.cos(toRad(LEVEL_RESTART_THRESHOLD_DEG));
  return hasMoved ? gravity : between(before, gravity, followedShare(elapsedMs, LEVEL_DAMPING_MS));
}

export function extendRun(
  run: AttitudeRun | null,
  sample: MotionSample,
  monoMs: number,
  { mount, earth, rotation: previousRotation }: RunContext,
): AttitudeRun {
  const { gravity, screenDeg } = sample;
  const down = unit(gravity);
  const hasInterference = isDisturbed(sample, earth);
  const trustedSample = hasInterference ? { ...sample, field: null } : sample;
  const rotation = updateRotation(previousRotation, trustedSample, monoMs, mount);
  const offMount =
    mount !== null &&
    (rotation.mountTurn === 'certain' || !sitsInMount(mount, down, screenDeg, !run?.offMount));
  const frame = mount && !offMount ? mount : assumedFrame(down, rotation.bowScreenDeg);
  const latest = readAttitude(sample, frame);
  const before = run?.damped ?? { ...latest, gravity };
  const elapsedMs = run ? monoMs - run.monoMs : 0;
  const fraction = followedShare(elapsedMs, DIGITS_DAMPING_MS);
  return {
    monoMs,
    rotation,
    latest,
    damped: {
      hdgMagDeg: dampDirection(before.hdgMagDeg, latest.hdgMagDeg, fraction),
      heelDeg: before.heelDeg + (latest.heelDeg - before.heelDeg) * fraction,
      gravity: dampGravity(before.gravity, gravity, elapsedMs),
    },
    disturbedMs: hasInterference ? monoMs : (run?.disturbedMs ?? -Infinity),
    offMount,
  };
}

export const getDigits = ({ damped, offMount }: AttitudeRun) => ({
  hdgMagDeg: damped.hdgMagDeg === null ? null : wrap360(Math.round(damped.hdgMagDeg)),
  // Rounding a slight heel to port gives -0.
  heelDeg: Math.round(damped.heelDeg) || 0,
  offMount,
});

export function getHeadingQuality(run: AttitudeRun, hasCogMismatch: boolean): HeadingQuality {
  if (run.monoMs - run.disturbedMs < INTERFERENCE_HOLD_MS) return 'interference';
  if (run.damped.hdgMagDeg === null) return 'noCompass';
  if (hasCogMismatch) return 'cogMismatch';
  if (run.offMount) return 'offMount';
  return run.rotation.mountTurn === 'suspected' ? 'turned' : 'good';
}
