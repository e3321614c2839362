import * as z from 'zod/mini';

import { distanceM, type LatLon } from '../geodesy';
import { createLeg, type Leg } from './leg';
import { isSamePosition, routePointSchema, type RoutePoint } from './route';
import { positionShape } from './waypoint';

export const ARRIVAL_RADIUS_M = 50;

/** Larger than `ARRIVAL_RADIUS_M` by more than GPS noise. */
export const DEPARTURE_RADIUS_M = 70;

/** What the boat is being guided along. "Go to" is a route of one point with no `routeName`. */
export const activeRouteSchema = z.object({
  /** The saved waypoint or route whose edits apply here. Guidance continues if it is deleted. */
  sourceId: z.nullable(z.string()),
  routeName: z.nullable(z.string()),
  points: z.array(routePointSchema),
  targetIndex: z.int(),
  /** The start of the leg to the first point. Null until there is a good fix. */
  origin: z.nullable(z.object(positionShape)),
  /** The target's arrival circle counts only after the boat has been `DEPARTURE_RADIUS_M` away. */
  needsDeparture: z.boolean(),
  /** How the last point was reached, once it has been. */
  finish: z.nullable(z.enum(['arrived', 'passed'])),
});

export type ActiveRoute = z.infer<typeof activeRouteSchema>;

/** `arrived` is within `ARRIVAL_RADIUS_M`, and `passed` is abeam at a greater distance. */
export type ArrivalKind = NonNullable<ActiveRoute['finish']>;

export const getTarget = ({ points, targetIndex }: ActiveRoute) => points[targetIndex];

export const getActiveLeg = ({ points, targetIndex, origin }: ActiveRoute): Leg | null =>
  createLeg(points[targetIndex - 1] ?? origin, points[targetIndex]);

export const getNextLeg = ({ points, targetIndex }: ActiveRoute): Leg | null =>
  createLeg(points[targetIndex], points[targetIndex + 1]);

export const isOnLastLeg = ({ points, targetIndex }: ActiveRoute): boolean =>
  targetIndex === points.length - 1;

const isNear = (a: LatLon | null | undefined, b: LatLon | undefined): boolean =>
  !!a && !!b && distanceM(a, b) <= DEPARTURE_RADIUS_M;

export const toLatLon = ({ lat, lon }: LatLon): LatLon => ({ lat, lon });

/** The user's choice of target, which being near that point already must not undo. */
export const selectTarget = (
  route: ActiveRoute,
  targetIndex: number,
  boat: LatLon | null,
): ActiveRoute => ({
  ...route,
  targetIndex,
  needsDeparture: isNear(boat, route.points[targetIndex]),
  finish: null,
});

/** Moves on from a reached target. A route that ends where it starts must be left first. */
export function advanceTarget(route: ActiveRoute, kind: ArrivalKind, boat: LatLon): ActiveRoute {
  if (isOnLastLeg(route)) return { ...route, finish: kind };
  const advanced = { ...route, targetIndex: route.targetIndex + 1 };
  const target = getTarget(advanced);
  const returnsToStart = isOnLastLeg(advanced) && isNear(route.points[0], target);
  return { ...advanced, needsDeparture: returnsToStart && isNear(boat, target) };
}

/** Of the indexes at which `points` has `position`, the nearest to `nearIndex`. */
function findNearestIndex(points: RoutePoint[], position: LatLon | undefined, nearIndex: number) {
  return points
    .flatMap((point, index) => (isSamePosition(point, position) ? index : []))
    .sort((a, b) => Math.abs(a - nearIndex) - Math.abs(b - nearIndex))[0];
}

/** The index in `editedPoints` that continues the active leg. */
export function mapTargetIndex({ points, targetIndex }: ActiveRoute, editedPoints: RoutePoint[]) {
  if (targetIndex === 0) return 0;
  const fromIndex = findNearestIndex(editedPoints, points[targetIndex - 1], targetIndex - 1);
  const toIndex = findNearestIndex(editedPoints, points[targetIndex], targetIndex);
  const lastIndex = editedPoints.length - 1;
  if (fromIndex === undefined) return Math.min(toIndex ?? targetIndex, lastIndex);
  const isReversed = toIndex === fromIndex - 1;
  return isReversed ? fromIndex : Math.min(fromIndex + 1, lastIndex);
}

/** Whether `edited` has the active leg of `route` and, if `route` is finished, also ends there. */
export const hasSameProgress = (route: ActiveRoute, edited: ActiveRoute): boolean =>
  isSamePosition(getTarget(route), getTarget(edited)) &&
  isSamePosition(route.points[route.targetIndex - 1], edited.points[edited.targetIndex - 1]) &&
  (!route.finish || isOnLastLeg(edited));
