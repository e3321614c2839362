import { wrap180 } from '../angles';
import type { Lattice, Places } from './lattice';

/** The nodes that a forecast grid is asked for. */
export interface Area {
  south: number;
  west: number;
  stepDeg: number;
  rows: number;
  cols: number;
}

/** Keeps five days of three-hourly steps under 100 KB on the wire. */
export const MAX_AREA_NODES = 320;

export const latticeOf = ({ stepDeg, ...area }: Area): Lattice => ({
  ...area,
  latStepDeg: stepDeg,
  lonStepDeg: stepDeg,
});

export const nodesOf = ({ south, west, stepDeg, rows, cols }: Area): Places => ({
  lats: Array.from({ length: rows }, (_, row) => south + row * stepDeg),
  lons: Array.from({ length: cols }, (_, col) => wrap180(west + col * stepDeg)),
});
