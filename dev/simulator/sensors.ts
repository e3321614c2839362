import { toRad } from '../../src/domain/angles';
import type { earthField } from '../../src/domain/variation';
import type { MotionSample, Vector } from '../../src/ports/motion';
import { createRandom, scatter } from './noise';
import type { World } from './world';

/** Heading is true. Bow up and starboard down are positive. */
export interface Pose {
  headingDeg: number;
  pitchDeg: number;
  heelDeg: number;
}

export type Field = ReturnType<typeof earthField>;

/** Ahead, to the right and down; for the earth, north, east and down. */
type Axes = readonly [number, number, number];

const GRAVITY: Axes = [0, 0, 9.81];
const GRAVITY_NOISE = 0.02;
const FIELD_NOISE_UT = 0.15;

/** A loudspeaker's magnet behind the phone, in µT. */
const STRAY_FIELD: Vector = { x: 95, y: -60, z: 110 };
const NO_FIELD: Vector = { x: 0, y: 0, z: 0 };

/** How far the top of the screen is raised, and how far the bracket leans to starboard. */
const MOUNTS = {
  flat: { raisedDeg: 0, leanDeg: 0 },
  tilted: { raisedDeg: 45, leanDeg: 0 },
  upright: { raisedDeg: 90, leanDeg: 0 },
  askew: { raisedDeg: 60, leanDeg: 8 },
};

/** Two components of a vector, in axes turned from the first toward the second. */
function rotateAxes(first: number, second: number, deg: number): [number, number] {
  const cos = Math.cos(toRad(deg));
  const sin = Math.sin(toRad(deg));
  return [first * cos + second * sin, second * cos - first * sin];
}

function toPhoneAxes(earth: Axes, pose: Pose, { mount, screenDeg }: World): Vector {
  let [ahead, right, down] = earth;
  [ahead, right] = rotateAxes(ahead, right, pose.headingDeg);
  [down, ahead] = rotateAxes(down, ahead, pose.pitchDeg);
  [right, down] = rotateAxes(right, down, pose.heelDeg + MOUNTS[mount].leanDeg);
  [down, ahead] = rotateAxes(down, ahead, MOUNTS[mount].raisedDeg);
  const [x, y] = rotateAxes(right, ahead, screenDeg);
  return { x, y, z: -down };
}

function getFieldAxes({ strengthUt, dipDeg, variationDeg }: Field): Axes {
  const [level, down] = rotateAxes(strengthUt, 0, -dipDeg);
  return [...rotateAxes(level, 0, -variationDeg), down];
}

/** Returns a function that gives what a mounted phone's sensors read. */
export function createSensors(seed: number) {
  const random = createRandom(seed);
  const measure = ({ x, y, z }: Vector, deviation: number, bias = NO_FIELD): Vector => ({
    x: x + bias.x + deviation * scatter(random),
    y: y + bias.y + deviation * scatter(random),
    z: z + bias.z + deviation * scatter(random),
  });

  return (pose: Pose, field: Field, world: World): MotionSample => {
    const { compass, screenDeg } = world;
    const noise = compass === 'perfect' ? 0 : 1;
    const stray = compass === 'disturbed' ? STRAY_FIELD : NO_FIELD;
    return {
      gravity: measure(toPhoneAxes(GRAVITY, pose, world), noise * GRAVITY_NOISE),
      field:
        compass === 'none'
          ? null
          : measure(toPhoneAxes(getFieldAxes(field), pose, world), noise * FIELD_NOISE_UT, stray),
      screenDeg,
    };
  };
}
