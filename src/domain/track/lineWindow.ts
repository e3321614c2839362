import { toDeg, wrap360 } from '../angles';
import { fromMercator, toMercator, worldPx, type Point } from '../chart/mercator';
import type { LatLon } from '../geodesy';
import { LEVEL_TOLERANCES, type Box, type DetailedLine } from './detailedLine';

/** A square of the chart at `zoom`. Its centre `x`, `y` is in Mercator units. */
export interface LineWindow extends Point {
  zoom: number;
  halfSidePx: number;
}

interface DirectionArrow extends LatLon {
  trueDeg: number;
}

const WINDOW_STEP_PX = 512;
const MAX_ERROR_PX = 0.5;
const ARROW_SPACING_PX = 80;
/** With more points, such as days at anchor logged each second, the next coarser level is drawn. */
const MAX_POINT_COUNT = 20_000;

/** A window that holds the view at any rotation, and changes only after a long pan or a zoom step. */
export function getLineWindow(center: LatLon, viewZoom: number, diagonalPx: number): LineWindow {
  const zoom = Math.floor(viewZoom);
  const step = WINDOW_STEP_PX / worldPx(zoom);
  const { x, y } = toMercator(center);
  return {
    x: Math.round(x / step) * step,
    y: Math.round(y / step) * step,
    zoom,
    halfSidePx: diagonalPx / 2 + WINDOW_STEP_PX,
  };
}

function getWindowBox({ x, y, zoom, halfSidePx }: LineWindow): Box {
  const halfSide = halfSidePx / worldPx(zoom);
  return { min: { x: x - halfSide, y: y - halfSide }, max: { x: x + halfSide, y: y + halfSide } };
}

/** Whether the rectangle with opposite corners `from` and `to` overlaps `box`. */
const overlapsBox = (from: Point, to: Point, { min, max }: Box): boolean =>
  Math.max(from.x, to.x) >= min.x &&
  Math.min(from.x, to.x) <= max.x &&
  Math.max(from.y, to.y) >= min.y &&
  Math.min(from.y, to.y) <= max.y;

function selectLevel(blocks: DetailedLine, zoom: number): number {
  const maxTolerance = MAX_ERROR_PX / worldPx(zoom);
  const level = LEVEL_TOLERANCES.slice(1).filter((tolerance) => tolerance <= maxTolerance).length;
  const pointCount = blocks.reduce((sum, { levels }) => sum + (levels[level]?.length ?? 0), 0);
  return pointCount > MAX_POINT_COUNT ? Math.min(level + 1, LEVEL_TOLERANCES.length - 1) : level;
}

/** The parts of `line` in `window`, on the window's side of 180°, in the detail that its zoom shows. */
export function selectPolylines(line: DetailedLine, window: LineWindow): Point[][] {
  const windowBox = getWindowBox(window);
  const shiftPoint = ({ x, y }: Point, { min, max }: Box): Point => ({
    x: x + Math.round(window.x - (min.x + max.x) / 2),
    y,
  });
  const blocks = line.filter(({ box }) =>
    overlapsBox(shiftPoint(box.min, box), shiftPoint(box.max, box), windowBox),
  );
  const level = selectLevel(blocks, window.zoom);
  const polylines: Point[][] = [];

  for (const { box, levels } of blocks) {
    const points = (levels[level] ?? []).map((point) => shiftPoint(point, box));
    points.forEach((to, index) => {
      const from = points[index - 1];
      if (!from || !overlapsBox(from, to, windowBox)) return;
      const polyline = polylines.at(-1) ?? [];
      const end = polyline.at(-1);
      if (end?.x === from.x && end.y === from.y) polyline.push(to);
      else polylines.push([from, to]);
    });
  }
  return polylines;
}

/**
 * Puts arrows where the line crosses a fixed grid, so that they stay in place as the window moves.
 * Crossings near one grid node share an arrow if they head into the same quadrant.
 */
export function placeArrows(polylines: Point[][], window: LineWindow): DirectionArrow[] {
  const { min, max } = getWindowBox(window);
  const spacing = ARROW_SPACING_PX / worldPx(window.zoom);
  const arrowsByKey = new Map<string, DirectionArrow>();

  function addCrossings(from: Point, to: Point, axis: keyof Point): void {
    const start = Math.max(min[axis], Math.min(from[axis], to[axis])) / spacing;
    const end = Math.min(max[axis], Math.max(from[axis], to[axis])) / spacing;
    for (let gridIndex = Math.ceil(start); gridIndex < end; gridIndex += 1) {
      const fraction = (gridIndex * spacing - from[axis]) / (to[axis] - from[axis]);
      const x = from.x + fraction * (to.x - from.x);
      const y = from.y + fraction * (to.y - from.y);
      const trueDeg = wrap360(toDeg(Math.atan2(to.x - from.x, from.y - to.y)));
      const key = [Math.round(x / spacing), Math.round(y / spacing), Math.floor(trueDeg / 90)];
      arrowsByKey.set(key.join(), { ...fromMercator({ x, y }), trueDeg });
    }
  }

  for (const points of polylines) {
    points.forEach((to, index) => {
      const from = points[index - 1] ?? to;
      addCrossings(from, to, 'x');
      addCrossings(from, to, 'y');
    });
  }
  return [...arrowsByKey.values()];
}
