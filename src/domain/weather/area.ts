import { wrap180, wrap360 } from '../angles';
import { getBoundsCenter, type Bounds } from '../chart/bounds';
import { circlesGlobe, type Lattice, type Places } from './lattice';

/** The nodes that a forecast grid is asked for. */
export interface Area {
  south: number;
  west: number;
  stepDeg: number;
  rows: number;
  cols: number;
}

/** Keeps five days of three-hourly steps under 100 KB on the wire. */
export const MAX_AREA_NODES = 300;

export const latticeOf = ({ stepDeg, ...area }: Area): Lattice => ({
  ...area,
  latStepDeg: stepDeg,
  lonStepDeg: stepDeg,
});

/** Longitudes run on past 180°. */
export const nodesOf = ({ south, west, stepDeg, rows, cols }: Area): Places => ({
  lats: Array.from({ length: rows }, (_, row) => south + row * stepDeg),
  lons: Array.from({ length: cols }, (_, col) => west + col * stepDeg),
});

/** Multiples of the 0.25° of GFS, so that nodes fall on the model's own. */
const STEPS_DEG = [
  0.25, 0.5, 0.75, 1, 1.25, 1.5, 2, 2.5, 3, 3.75, 4.5, 6, 7.5, 9, 11.25, 15,
] as const;

const WORLD: Area = { south: -90, west: -180, stepDeg: 18, rows: 11, cols: 20 };

function areaAround(bounds: Bounds, stepDeg: number, marginCells: number): Area {
  // Corners snap to cells of a degree or more, so a request tells no more of where the boat is.
  const cellDeg = stepDeg * Math.ceil(1 / stepDeg);
  const below = (deg: number) => (Math.floor(deg / cellDeg) - marginCells) * cellDeg;
  const above = (deg: number) => (Math.floor(deg / cellDeg) + 1 + marginCells) * cellDeg;
  const south = Math.max(-90, below(bounds.south));
  const west = below(bounds.west);
  return {
    south,
    west: wrap180(west),
    stepDeg,
    rows: (Math.min(90, above(bounds.north)) - south) / stepDeg + 1,
    cols: Math.min(360, above(bounds.east) - west + stepDeg) / stepDeg,
  };
}

/** The center of `bounds`, as bounds of zero size. */
export function getCenterBounds(bounds: Bounds): Bounds {
  const { lat, lon } = getBoundsCenter(bounds);
  return { south: lat, north: lat, west: lon, east: lon };
}

/** The finest area that holds some bounds, with room to pan where the cap allows. */
export function areaFor(bounds: Bounds): Area {
  // An area sized to small bounds would reveal when the boat is on a cell boundary.
  const centerArea = areaAround(getCenterBounds(bounds), STEPS_DEG[0], 1);
  if (encloses(centerArea, bounds)) return centerArea;

  for (const stepDeg of STEPS_DEG) {
    for (const marginCells of [1, 0]) {
      const area = areaAround(bounds, stepDeg, marginCells);
      if (area.rows * area.cols <= MAX_AREA_NODES) return area;
    }
  }
  return WORLD;
}

export function encloses(area: Area, { west, south, east, north }: Bounds): boolean {
  const eastOffsetDeg = wrap360(west - area.west) + east - west;
  return (
    south >= area.south &&
    north <= area.south + (area.rows - 1) * area.stepDeg &&
    (circlesGlobe(latticeOf(area)) || eastOffsetDeg <= (area.cols - 1) * area.stepDeg)
  );
}

export const areaKey = ({ south, west, stepDeg, rows, cols }: Area): string =>
  [south, west, stepDeg, rows, cols].join('_');
