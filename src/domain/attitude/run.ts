import { toRad, wrap360 } from '../angles';
import type { EarthField } from '../variation';
import { dampDirection, followedShare } from './damping';
import { sitsInMount, type Mount } from './frame';
import { isDisturbed } from './interference';
import { readAttitude, type AttitudeReading } from './reading';
import type { MotionSample } from './sample';
import { between, dot, unit, type Vector } from './vector';

const DIGITS_DAMPING_MS = 400;
/** Long enough that the finger on "Set level" does not tip the result. */
const LEVEL_DAMPING_MS = 700;
/** A larger change is the phone being moved, and where it was before must not count. */
const LEVEL_RESTARTS_DEG = 3;
const INTERFERENCE_LINGERS_MS = 2000;

/** What an unbroken run of samples has shown so far. */
export interface AttitudeRun {
  monoMs: number;
  screenDeg: MotionSample['screenDeg'];
  latest: AttitudeReading;
  damped: { hdgMagDeg: number | null; heelDeg: number; gravity: Vector };
  disturbedMs: number;
  offMount: boolean;
}

function steadyGravity(before: Vector, gravity: Vector, elapsedMs: number): Vector {
  const moved = dot(unit(before), unit(gravity)) < Math.cos(toRad(LEVEL_RESTARTS_DEG));
  return moved ? gravity : between(before, gravity, followedShare(elapsedMs, LEVEL_DAMPING_MS));
}

export function extendRun(
  run: AttitudeRun | null,
  sample: MotionSample,
  monoMs: number,
  { mount, earth }: { mount: Mount | null; earth: EarthField | null },
): AttitudeRun {
  const { gravity, screenDeg } = sample;
  const offMount = !!mount && !sitsInMount(mount, unit(gravity), screenDeg, !run?.offMount);
  const latest = readAttitude(sample, offMount ? null : mount);
  const before = run?.damped ?? { ...latest, gravity };
  const elapsedMs = run ? monoMs - run.monoMs : 0;
  const share = followedShare(elapsedMs, DIGITS_DAMPING_MS);
  return {
    monoMs,
    screenDeg,
    latest,
    damped: {
      hdgMagDeg: dampDirection(before.hdgMagDeg, latest.hdgMagDeg, share),
      heelDeg: before.heelDeg + (latest.heelDeg - before.heelDeg) * share,
      gravity: steadyGravity(before.gravity, gravity, elapsedMs),
    },
    disturbedMs: isDisturbed(sample, earth) ? monoMs : (run?.disturbedMs ?? -Infinity),
    offMount,
  };
}

export const digitsOf = ({ damped, monoMs, disturbedMs, offMount }: AttitudeRun) => ({
  hdgMagDeg: damped.hdgMagDeg === null ? null : wrap360(Math.round(damped.hdgMagDeg)),
  // Rounding a slight heel to port gives -0.
  heelDeg: Math.round(damped.heelDeg) || 0,
  interference: monoMs - disturbedMs < INTERFERENCE_LINGERS_MS,
  noCompass: damped.hdgMagDeg === null,
  offMount,
});
