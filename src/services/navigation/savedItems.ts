import {
  createRoute,
  getRouteContentKey,
  MAX_ROUTE_POINTS,
  routeSchema,
  type Route,
  type RouteDraft,
} from '../../domain/navigation/route';
import {
  createWaypoint,
  getWaypointContentKey,
  MAX_WAYPOINTS,
  waypointSchema,
  type Waypoint,
  type WaypointDraft,
} from '../../domain/navigation/waypoint';
import type { ServiceContext } from '../serviceContext';
import { createCollection } from './collection';

export const createWaypoints = (context: ServiceContext) =>
  createCollection<WaypointDraft, Waypoint>(context, context.stores.waypoints, {
    name: 'waypoints',
    itemSchema: waypointSchema,
    createItem: createWaypoint,
    getContentKey: getWaypointContentKey,
    getSize: (waypoints) => waypoints.length,
    maxSize: MAX_WAYPOINTS,
  });

export const createRoutes = (context: ServiceContext) =>
  createCollection<RouteDraft, Route>(context, context.stores.routes, {
    name: 'routes',
    itemSchema: routeSchema,
    createItem: createRoute,
    getContentKey: getRouteContentKey,
    getSize: (routes) => routes.reduce((pointCount, { points }) => pointCount + points.length, 0),
    maxSize: MAX_ROUTE_POINTS,
  });
