import { toDeg, toRad, turnDeg, wrap360 } from '../../src/domain/angles';
import { bearingDeg, destination, distanceM, type LatLon } from '../../src/domain/geodesy';
import { MPS_PER_KN } from '../../src/domain/units';
import { swell } from './noise';
import type { Helm, World } from './world';

/** The boat as it really is, apart from what the waves add. */
export interface Boat extends LatLon {
  /** Degrees true. */
  headingDeg: number;
  /** Through the water. */
  speedKn: number;
  /** Positive to starboard. */
  heelDeg: number;
  /** How many marks of a course it has rounded. */
  rounded: number;
  anchor: LatLon | null;
}

const TURN_DEG_PER_S = 9;
const CLOSE_HAULED_DEG = 43;
const HULL_SPEED_KN = 7.6;
const LEEWAY_PER_HEEL = 0.2;
const ROUNDING_M = 60;
const SWING_M_PER_S = 0.25;

const clampMagnitude = (value: number, most: number) => Math.max(-most, Math.min(most, value));

/** A cruising yacht's polar: stopped head to wind, fastest on a reach, a little slower on a run. */
function getSailingSpeedKn(windKn: number, offWindDeg: number): number {
  const pointing = Math.min(1, Math.max(0, (offWindDeg - 10) / 42));
  const running = 1 - 0.2 * Math.max(0, (offWindDeg - 110) / 70);
  return HULL_SPEED_KN * Math.tanh(windKn / 9) * pointing * running;
}

function steer(boat: Boat, helm: Helm<'steer'>, { wind, tide }: World): Boat {
  const headingDeg = wrap360(
    boat.headingDeg + clampMagnitude(turnDeg(boat.headingDeg, helm.headingDeg), TURN_DEG_PER_S),
  );
  const speedKn = boat.speedKn + (helm.speedKn - boat.speedKn) / 7;
  const windAngle = toRad(turnDeg(headingDeg, wind.fromDeg));
  const pressureDeg = -wind.speedKn * Math.sin(windAngle) * (1 + 0.8 * Math.cos(windAngle));
  const sailHeelDeg = clampMagnitude(pressureDeg * Math.min(1, speedKn / 4), 35);
  const heelDeg = boat.heelDeg + ((helm.heelDeg ?? sailHeelDeg) - boat.heelDeg) / 2;
  const leewayDeg = helm.heelDeg === undefined ? heelDeg * LEEWAY_PER_HEEL : 0;
  const throughWater = destination(boat, headingDeg + leewayDeg, speedKn * MPS_PER_KN);
  const overGround = destination(throughWater, tide.towardDeg, tide.speedKn * MPS_PER_KN);
  return { ...boat, ...overGround, headingDeg, speedKn, heelDeg, anchor: null };
}

function sailCourse(boat: Boat, { marks, laneM }: Helm<'course'>, world: World): Boat {
  const { fromDeg, speedKn: windKn } = world.wind;
  const markAt = (count: number) => marks.at(count % marks.length) ?? marks[0];
  const mark = markAt(boat.rounded);
  const toGoM = distanceM(boat, mark);
  let headingDeg = bearingDeg(boat, mark);

  if (Math.abs(turnDeg(fromDeg, headingDeg)) < CLOSE_HAULED_DEG) {
    const legDeg = bearingDeg(markAt(boat.rounded - 1), mark);
    const leftOfLegM = toGoM * Math.sin(toRad(turnDeg(legDeg, headingDeg)));
    const side = Math.abs(leftOfLegM) > laneM ? leftOfLegM : turnDeg(fromDeg, boat.headingDeg);
    headingDeg = fromDeg + (side < 0 ? -CLOSE_HAULED_DEG : CLOSE_HAULED_DEG);
  }
  const speedKn = getSailingSpeedKn(windKn, Math.abs(turnDeg(boat.headingDeg, fromDeg)));
  const rounded = boat.rounded + (toGoM < ROUNDING_M ? 1 : 0);
  return steer({ ...boat, rounded }, { mode: 'steer', headingDeg, speedKn }, world);
}

function lieToAnchor(boat: Boat, { rodeM, dragKn }: Helm<'anchor'>, { wind }: World, atS: number) {
  const downwindDeg = wind.fromDeg + 180;
  const wasAt = boat.anchor ?? boat;
  const outM = distanceM(wasAt, boat);
  const lyingDeg = boat.anchor ? bearingDeg(wasAt, boat) : downwindDeg;
  const sheerDeg = 14 * swell(atS, 170);
  // The chain lifts and straightens as the wind rises.
  const stretchM = rodeM * (0.6 + 0.4 * Math.tanh(wind.speedKn / 15));
  const swingDeg = toDeg(SWING_M_PER_S / Math.max(1, outM));
  const anchor = destination(wasAt, downwindDeg, dragKn * MPS_PER_KN);
  const position = destination(
    anchor,
    lyingDeg + clampMagnitude(turnDeg(lyingDeg, downwindDeg + sheerDeg), swingDeg),
    outM + clampMagnitude((stretchM - outM) / 10, SWING_M_PER_S),
  );
  const turn = clampMagnitude(turnDeg(boat.headingDeg, wind.fromDeg + 1.5 * sheerDeg), 1.5);
  const headingDeg = wrap360(boat.headingDeg + turn);
  return { ...boat, ...position, anchor, headingDeg, speedKn: 0, heelDeg: boat.heelDeg / 2 };
}

/** The boat one second later. */
export function moveBoat(boat: Boat, world: World, atS: number): Boat {
  const { helm, wind } = world;
  const gusting = {
    ...world,
    wind: {
      fromDeg: wind.fromDeg + 5 * swell(atS, 140),
      speedKn: wind.speedKn * (1 + 0.2 * swell(atS, 47)),
    },
  };
  if (helm.mode === 'course') return sailCourse(boat, helm, gusting);
  if (helm.mode === 'anchor') return lieToAnchor(boat, helm, gusting, atS);
  return steer(boat, helm, gusting);
}
