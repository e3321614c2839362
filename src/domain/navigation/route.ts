import * as z from 'zod/mini';

import type { LatLon } from '../geodesy';
import { collapseWhitespace, MAX_NAME_LENGTH, truncateText } from '../text';
import { roundPosition } from '../track/track';
import {
  createSavedItem,
  positionShape,
  savedItemShape,
  type ItemIdentity,
  type SavedItemDraft,
} from './waypoint';

/** The limit on the points of all routes together. */
export const MAX_ROUTE_POINTS = 50_000;

/** A route's own copy of a position. An unnamed point is shown by its number. */
export const routePointSchema = z.object({ ...positionShape, name: z.nullable(z.string()) });

export type RoutePoint = z.infer<typeof routePointSchema>;

export const routeSchema = z.object({ ...savedItemShape, points: z.array(routePointSchema) });

export type Route = z.infer<typeof routeSchema>;

export type RoutePointDraft = LatLon & { name?: string | null };

export type RouteDraft = SavedItemDraft & { points: RoutePointDraft[] };

export const createRoutePoint = (draft: RoutePointDraft): RoutePoint => ({
  ...roundPosition(draft),
  name: truncateText(collapseWhitespace(draft.name ?? ''), MAX_NAME_LENGTH) || null,
});

export const createRoute = (draft: RouteDraft, identity: ItemIdentity): Route => ({
  ...createSavedItem(draft, identity),
  points: draft.points.map(createRoutePoint),
});

/** Equal for routes with the same name and the same positions in the same order. */
export const getRouteContentKey = ({ name, points }: Route): string =>
  `${points.map(({ lat, lon }) => `${lat},${lon}`).join(' ')};${name}`;

/** True also if both are undefined. */
export const isSamePosition = (a: LatLon | undefined, b: LatLon | undefined): boolean =>
  a?.lat === b?.lat && a?.lon === b?.lon;
