import type { OverlaySymbol } from '../../../../domain/chart/overlay';
import type { Sign, Topmark } from '../../../../domain/seamarks/seamark';
import { disc, polygon, spokes, type Drawing } from './drawing';

const coneUp = (foot: number) => `M-4 ${foot}h8l-4 -6.5Z`;
const coneDown = (foot: number) => `M0 ${foot}l4 -6.5h-8Z`;
const UPPER = -9.2;

/** Each stands on the origin. */
export const TOPMARK_DRAWINGS: Record<Topmark, Drawing> = {
  can: { fill: 'M-3.8 0h7.6v-7.6h-7.6Z' },
  coneUp: { fill: 'M-5 0h10l-5 -8.6Z' },
  coneDown: { fill: 'M0 0l5 -8.6h-10Z' },
  north: { fill: coneUp(0) + coneUp(UPPER + 1) },
  east: { fill: coneDown(0) + coneUp(UPPER - 0.6) },
  south: { fill: coneDown(0) + coneDown(UPPER + 1) },
  west: { fill: coneUp(0) + coneDown(UPPER + 1.4) },
  sphere: { fill: disc(0, -3.6, 3.6) },
  twoSpheres: { fill: disc(0, -2.9, 2.9) + disc(0, -11.2, 2.9) },
  saltire: { stroke: 'M-3.6 -0.6l7.2 -7.2M3.6 -0.6l-7.2 -7.2', strokeWidth: 1.8 },
  cross: { stroke: 'M0 -0.6v-8M-4 -4.6h8', strokeWidth: 1.8 },
  diamond: { fill: 'M0 0l5 -5l-5 -5l-5 5Z' },
};

const star = (radius: number) =>
  polygon(
    spokes(10).map(({ x, y }, index) => {
      const reach = index % 2 ? radius * 0.42 : radius;
      return [x * reach, y * reach];
    }),
  );

/** The dotted line that a chart draws around a danger. */
const dangerLine = (halfWidth: number, halfHeight: number, dots: number) =>
  spokes(dots)
    .map(({ x, y }) => disc(x * halfWidth, y * halfHeight, 0.95))
    .join('');

const SUNKEN_HULL = 'M-8 0h16M0 -5v10M-4.6 -3v6M4.6 -3v6';
const ROCK = 'M-5.5 0h11M0 -5.5v11';
const ROCK_DOTS = [-3.4, 3.4].flatMap((x) => [-3.4, 3.4].map((y) => disc(x, y, 1.2))).join('');
export const ANCHOR = `${disc(0, -8, 2)}M0 -6v15M-4.5 -3h9M-8 3q1.5 6 8 6q6.5 0 8 -6`;

/** After INT 1, sections K, N, P and Q. */
export const SIGN_DRAWINGS: Record<Sign, Drawing> = {
  majorLight: { fill: star(10.5) + disc(0, 0, 2) },
  minorLight: { fill: star(7.5) },
  wreck: { stroke: SUNKEN_HULL },
  dangerousWreck: { stroke: SUNKEN_HULL, fill: dangerLine(12.5, 9, 18) },
  visibleWreck: { fill: 'M-7 0l-4 -9l19 6.5v2.5Z', stroke: 'M-11 0h22M-1 -5l3 -8' },
  rock: { stroke: ROCK, fill: dangerLine(10, 10, 16) },
  rockAwash: { stroke: ROCK, fill: ROCK_DOTS + dangerLine(10, 10, 16) },
  dryingRock: { stroke: 'M-7 0h14M-3.5 -6l7 12M3.5 -6l-7 12' },
  obstruction: { fill: dangerLine(8, 8, 13) },
  mooringBuoy: {
    fill: 'M-7 0v-4q0 -3 3 -3h8q3 0 3 3v4Z',
    stroke: `M-10 0h20${disc(0, -9.6, 2.3)}`,
    strokeWidth: 1.4,
  },
  mooringPost: { stroke: 'M-4 -4h8v8h-8Z', fill: disc(0, 0, 1.3) },
  anchorage: { stroke: ANCHOR, strokeWidth: 1.8 },
  plain: { stroke: disc(0, 0, 5), fill: disc(0, 0, 1.5) },
};

/** A rock that is always dry. Tiles give it the symbol `dryingRock`, which every release can draw. */
export const ISLET_DRAWING: Drawing = { fill: 'M-6 2l1.5 -5l4 -2l5 1.5l2 4.5l-3 4h-6Z' };

/** The parts that buoys, beacons and lights share. */
export const PART_DRAWINGS = {
  waterline: { stroke: 'M-10.5 0.4h21', strokeWidth: 1.4 },
  flare: { fill: 'M2.5 3L15 10.2A4 4 0 1 1 9.6 15.6Z' },
} satisfies Record<string, Drawing>;

const LIFEBUOY_BANDS = 'M4 -4l3 -3M4 4l3 3M-4 4l-3 3M-4 -4l-3 -3';

export const OVERLAY_DRAWINGS: Record<OverlaySymbol, Drawing> = {
  boat: { fill: 'M0 -16C6 -9 8.5 0 6 13H-6C-8.5 0 -6 -9 0 -16Z' },
  arrow: { fill: 'M0 -12L6 -1L1.5 -2.6L1.1 12H-1.1L-1.5 -2.6L-6 -1Z' },
  anchor: { stroke: ANCHOR, strokeWidth: 2.4 },
  lifebuoy: { stroke: disc(0, 0, 10.5) + disc(0, 0, 5) + LIFEBUOY_BANDS, strokeWidth: 2.6 },
  tide: {
    fill: 'M0 -7.5l3.8 4.4h-2.8v3.4h-2v-3.4h-2.8Z',
    stroke: 'M-6 3.8q1.5 -2.2 3 0q1.5 2.2 3 0q1.5 -2.2 3 0q1.5 2.2 3 0',
    strokeWidth: 1.7,
  },
  crosshair: { stroke: 'M0 -5v-8M5 0h8M0 5v8M-5 0h-8', strokeWidth: 2.2, fill: disc(0, 0, 1.5) },
};
