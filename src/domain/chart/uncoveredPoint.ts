import type { Size } from './camera';
import type { Point } from './mercator';

/** In pixels from the chart's top left corner. */
export interface Rect {
  left: number;
  top: number;
  right: number;
  bottom: number;
}

/** A chart's size, and the rectangles that its panels and controls cover. */
export interface ChartLayout extends Size {
  coveredRects: Rect[];
}

/** Tried in order. The last one just clears the boat's symbol. */
const CLEARANCES_PX = [48, 28, 14];

const expandRect = ({ left, top, right, bottom }: Rect, marginPx: number): Rect => ({
  left: left - marginPx,
  top: top - marginPx,
  right: right + marginPx,
  bottom: bottom + marginPx,
});

const isInsideRect = ({ x, y }: Point, { left, top, right, bottom }: Rect): boolean =>
  left < x && x < right && top < y && y < bottom;

/** Each coordinate of the nearest free point is that of `preferred` or of a rectangle's edge. */
function listCandidates(preferred: Point, layout: ChartLayout, clearancePx: number): Point[] {
  const rects = layout.coveredRects.map((rect) => expandRect(rect, clearancePx));
  const xs = [preferred.x, ...rects.flatMap(({ left, right }) => [left, right])].filter(
    (x) => x >= clearancePx && x <= layout.width - clearancePx,
  );
  const ys = [preferred.y, ...rects.flatMap(({ top, bottom }) => [top, bottom])].filter(
    (y) => y >= clearancePx && y <= layout.height - clearancePx,
  );
  return xs
    .flatMap((x) => ys.map((y) => ({ x, y })))
    .filter((point) => !rects.some((rect) => isInsideRect(point, rect)));
}

/** The point nearest to `preferred` that nothing in `layout` covers, or `preferred` if there is none. */
export function findUncoveredPoint(preferred: Point, layout: ChartLayout): Point {
  const getDistancePx = ({ x, y }: Point) => Math.hypot(x - preferred.x, y - preferred.y);
  for (const clearancePx of CLEARANCES_PX) {
    const [nearest] = listCandidates(preferred, layout, clearancePx).sort(
      (a, b) => getDistancePx(a) - getDistancePx(b),
    );
    if (nearest) return nearest;
  }
  return preferred;
}
