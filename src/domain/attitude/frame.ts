import * as z from 'zod/mini';

import { toDeg } from '../angles';
import { SCREEN_TURNS, type MotionSample } from './sample';
import { cross, dot, magnitude, scaled, unit, type Vector } from './vector';

type ScreenDeg = MotionSample['screenDeg'];

/** Two of the boat's axes as unit vectors in the phone's. The third, to the keel, follows. */
export interface BoatFrame {
  bow: Vector;
  starboard: Vector;
}

const axisSchema = z
  .object({ x: z.number(), y: z.number(), z: z.number() })
  .check(z.refine((axis) => Math.abs(magnitude(axis) - 1) < 0.001));

/** What "Set level" records. */
export const mountSchema = z.object({
  bow: axisSchema,
  starboard: axisSchema,
  screenDeg: z.literal(SCREEN_TURNS),
  setAt: z.iso.datetime(),
});

export type Mount = z.infer<typeof mountSchema>;

export const DISPLAY_AXES: Record<ScreenDeg, { right: Vector; top: Vector }> = {
  0: { right: { x: 1, y: 0, z: 0 }, top: { x: 0, y: 1, z: 0 } },
  90: { right: { x: 0, y: -1, z: 0 }, top: { x: 1, y: 0, z: 0 } },
  180: { right: { x: -1, y: 0, z: 0 }, top: { x: 0, y: -1, z: 0 } },
  270: { right: { x: 0, y: 1, z: 0 }, top: { x: -1, y: 0, z: 0 } },
};

/** A display that leans further than this is on its side with its rotation locked. */
const ON_ITS_SIDE_DEG = { underWay: 60, upright: 35 };

/**
 * Past these the phone has been moved, since a boat does not lie so. A turned display makes that
 * likelier but proves nothing: heel alone turns the display of a flat phone.
 */
const MOUNT_LIMITS = {
  asLevelled: { leave: { trimDeg: 25, heelDeg: 70 }, rejoin: { trimDeg: 15, heelDeg: 50 } },
  turned: { leave: { trimDeg: 12, heelDeg: 45 }, rejoin: { trimDeg: 8, heelDeg: 15 } },
};

/** How far a direction points below the horizon, from -90 to 90. */
export const dipDeg = (direction: Vector, down: Vector): number =>
  toDeg(Math.atan2(dot(direction, down), magnitude(cross(direction, down))));

/** The roll about the bow axis; positive to starboard. */
export const heelIn = ({ bow, starboard }: BoatFrame, down: Vector): number =>
  toDeg(Math.atan2(dot(down, starboard), dot(down, cross(bow, starboard))));

/**
 * The frame of a screen that faces aft, up or anywhere between. Its left-to-right axis lies
 * athwartships at any tilt and any heel, so the bow is the level direction square to that axis.
 */
export function assumedFrame(
  down: Vector,
  screenDeg: ScreenDeg,
  onItsSideDeg = ON_ITS_SIDE_DEG.underWay,
): BoatFrame {
  const { right, top } = DISPLAY_AXES[screenDeg];
  const leanDeg = dipDeg(right, down);
  const starboard = Math.abs(leanDeg) > onItsSideDeg ? scaled(top, Math.sign(leanDeg)) : right;
  return { starboard, bow: unit(cross(starboard, down)) };
}

/** The frame in which the boat, as she lies now, has neither heel nor trim. */
export function levelMount(down: Vector, screenDeg: ScreenDeg, nowMs: number): Mount {
  const { bow } = assumedFrame(down, screenDeg, ON_ITS_SIDE_DEG.upright);
  return { bow, starboard: cross(down, bow), screenDeg, setAt: new Date(nowMs).toISOString() };
}

/** Whether the phone lies as it was levelled, give or take the motion of the boat. */
export function sitsInMount(
  mount: Mount,
  down: Vector,
  screenDeg: ScreenDeg,
  satBefore: boolean,
): boolean {
  const limits = MOUNT_LIMITS[screenDeg === mount.screenDeg ? 'asLevelled' : 'turned'];
  const { trimDeg, heelDeg } = satBefore ? limits.leave : limits.rejoin;
  return Math.abs(dipDeg(mount.bow, down)) <= trimDeg && Math.abs(heelIn(mount, down)) <= heelDeg;
}
