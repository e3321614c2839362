import { toDeg, wrap360 } from '../angles';
import { assumedFrame, dipDeg, DISPLAY_AXES, heelIn, type BoatFrame } from './frame';
import type { MotionSample } from './sample';
import { between, cross, dot, magnitude, unit, type Vector } from './vector';

/** What one sample says. Directions are null where the field gives none. */
export interface AttitudeReading {
  /** Where the bow points. */
  hdgMagDeg: number | null;
  /** Positive to starboard. */
  heelDeg: number;
  /** Where "up" on the display leads, in a mount or in the hand. */
  facingMagDeg: number | null;
  /** Where the display's side edges point, for sighting along one. */
  sightMagDeg: number | null;
}

/** The World Magnetic Model's blackout limit: a weaker horizontal field turns no compass. */
const MIN_HORIZONTAL_UT = 2;

/** An edge raised this far points at no landmark, and hands over to the way the phone faces. */
const EDGE_HANDOVER_DEG = { from: 20, to: 30 };

/** The magnetic direction of `direction`, or null if `field` gives none. */
export function getAzimuthDeg(
  direction: Vector,
  down: Vector,
  field: Vector | null,
): number | null {
  if (!field) return null;
  const east = cross(down, field);
  const horizontalUt = magnitude(east);
  if (!Number.isFinite(horizontalUt) || horizontalUt < MIN_HORIZONTAL_UT) return null;
  const north = cross(east, down);
  return wrap360(toDeg(Math.atan2(dot(direction, east), dot(direction, north))));
}

function getSightLine(edge: Vector, facing: Vector, down: Vector): Vector {
  const { from, to } = EDGE_HANDOVER_DEG;
  const raised = (Math.abs(dipDeg(edge, down)) - from) / (to - from);
  return between(edge, facing, Math.max(0, Math.min(1, raised)));
}

export function readAttitude(
  { gravity, field, screenDeg }: MotionSample,
  boat: BoatFrame,
): AttitudeReading {
  const down = unit(gravity);
  const held = assumedFrame(down, screenDeg);
  return {
    hdgMagDeg: getAzimuthDeg(boat.bow, down, field),
    heelDeg: heelIn(boat, down),
    facingMagDeg: getAzimuthDeg(held.bow, down, field),
    sightMagDeg: getAzimuthDeg(
      getSightLine(DISPLAY_AXES[screenDeg].top, held.bow, down),
      down,
      field,
    ),
  };
}
