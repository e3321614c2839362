import { toRad } from '../../../../domain/angles';
import { BUOY_BODIES, type Body, type Pattern } from '../../../../domain/seamarks/seamark';
import { polygon, type Drawing } from './drawing';

/** Half of a body's outline, from the waterline up. */
type Profile = (readonly [height: number, halfWidth: number])[];

const BALL: Profile = Array.from({ length: 13 }, (_, step) => {
  const angle = toRad(-30 + step * 10);
  return [4 + 8 * Math.sin(angle), 8 * Math.cos(angle)];
});

/** The shapes of the international chart legend, INT 1, section Q. */
// prettier-ignore
const PROFILES: Record<Body, Profile> = {
  can: [[0, 6.5], [12, 6.5]],
  cone: [[0, 7.5], [5, 6.2], [10, 3.7], [15, 0]],
  sphere: BALL,
  pillar: [[0, 7.5], [4, 4.8], [16, 2.4]],
  spar: [[0, 2.2], [18, 2.2]],
  barrel: [[0, 7], [2, 8.5], [5, 9], [8, 8.5], [10, 7]],
  float: [[0, 7.5], [6, 10], [6, 3], [13, 2]],
  stake: [[0, 2], [14, 2]],
  tower: [[0, 6.5], [16, 4.2]],
};

/** What floats leans; what is built on the bottom stands upright. */
export const leanDeg = (body: Body): number => (BUOY_BODIES.some((buoy) => buoy === body) ? 14 : 0);

const heightOf = (body: Body): number => Math.max(...PROFILES[body].map(([height]) => height));

/** How far along the leaning body the foot of its topmark is. */
export const topmarkRise = (body: Body): number =>
  Math.round(heightOf(body) / Math.cos(toRad(leanDeg(body))) + 3);

function slice(profile: Profile, from: number, to: number): Profile {
  const cutAt = (cut: number): Profile =>
    profile.flatMap(([top, topWidth], index) => {
      const [bottom, bottomWidth] = profile[index - 1] ?? [top, topWidth];
      if (cut <= bottom || cut > top) return [];
      return [[cut, bottomWidth + ((topWidth - bottomWidth) * (cut - bottom)) / (top - bottom)]];
    });
  return [...cutAt(from), ...profile.filter(([at]) => at > from && at < to), ...cutAt(to)];
}

function partOf(body: Body, pattern: Pattern): Profile {
  const height = heightOf(body);
  switch (pattern) {
    case 'foot':
      return slice(PROFILES[body], -Infinity, height * 0.45);
    case 'band':
      return slice(PROFILES[body], height * 0.3, height * 0.66);
    case 'stripe':
      return PROFILES[body].map(([at, halfWidth]) => [at, halfWidth * 0.4]);
  }
}

/** A whole body, or the part of it that a pattern paints in the second colour. */
export function drawBody(body: Body, pattern?: Pattern): Drawing {
  const profile = pattern ? partOf(body, pattern) : PROFILES[body];
  const lean = Math.tan(toRad(leanDeg(body)));
  const side = (sign: number) =>
    profile.map(([height, halfWidth]) => [sign * halfWidth + height * lean, -height] as const);
  return { fill: polygon([...side(-1), ...side(1).reverse()]) };
}
