import { interpolateLeg } from './leg';
import { isSamePosition, type RoutePoint } from './route';

export const MAX_UNDO_STEPS = 100;

const insertPoint = (points: RoutePoint[], index: number, point: RoutePoint): RoutePoint[] => [
  ...points.slice(0, index),
  point,
  ...points.slice(index),
];

export const removePoint = (points: RoutePoint[], index: number): RoutePoint[] =>
  points.filter((_, otherIndex) => otherIndex !== index);

export const replacePoint = (points: RoutePoint[], index: number, point: RoutePoint) =>
  points.map((other, otherIndex) => (otherIndex === index ? point : other));

export function reorderPoint(points: RoutePoint[], fromIndex: number, toIndex: number) {
  const point = points[fromIndex];
  return point ? insertPoint(removePoint(points, fromIndex), toIndex, point) : points;
}

/** Splits the leg that ends at `index`. The new point takes that index. */
export function insertMidpoint(points: RoutePoint[], index: number): RoutePoint[] {
  const [from, to] = [points[index - 1], points[index]];
  if (!from || !to) return points;
  return insertPoint(points, index, { ...interpolateLeg({ from, to }, 0.5), name: null });
}

export const reversePoints = (points: RoutePoint[]): RoutePoint[] => [...points].reverse();

export const closeLoop = (points: RoutePoint[]): RoutePoint[] => [...points, ...points.slice(0, 1)];

/** True also for a route of fewer than two points. */
export const endsAtStart = (points: RoutePoint[]): boolean =>
  isSamePosition(points[0], points.at(-1));
