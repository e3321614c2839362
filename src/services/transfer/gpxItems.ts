import { v4 as uuid } from 'uuid';

import type { LatLon } from '../../domain/geodesy';
import type { GpxHandlers } from '../../domain/gpx/contentBuilder';
import { createRoute, getRouteContentKey } from '../../domain/navigation/route';
import { createWaypoint, getWaypointContentKey } from '../../domain/navigation/waypoint';
import { roundPosition } from '../../domain/track/track';
import { t } from '../../i18n';
import type { Stores } from '../../store';
import { createDuplicateCheck, type ImportBatch } from './importBatch';

/** Returns a function that gives the next numbered name that no stored item has. */
export function createNameGenerator(
  storedItems: { name: string }[],
  formatName: (number: number) => string,
) {
  const isNameTaken = createDuplicateCheck(storedItems, ({ name }) => name);
  let number = 0;
  return (): string => {
    let name: string;
    do name = formatName(++number);
    while (isNameTaken({ name }));
    return name;
  };
}

const getPositionKey = ({ lat, lon }: LatLon) => `${lat},${lon}`;

/** Adds new waypoints and routes to `batch`. An unnamed one is compared by its positions alone. */
export function createGpxItemHandlers(
  stores: Stores,
  batch: ImportBatch,
  createdAt: string,
): GpxHandlers {
  const waypoints = stores.waypoints.getState().items;
  const routes = stores.routes.getState().items;
  const { tracks, recording } = stores.tracks.getState();
  // A track's export lists its MOB marks as waypoints.
  const mobMarks = [recording, ...tracks].flatMap((track) => track?.waypoints ?? []);

  const isMobMark = createDuplicateCheck(mobMarks.map(roundPosition), getPositionKey);
  const hasWaypoint = createDuplicateCheck(waypoints, getWaypointContentKey);
  const hasWaypointPosition = createDuplicateCheck(waypoints, getPositionKey);
  const hasRoute = createDuplicateCheck(routes, getRouteContentKey);
  const hasRoutePositions = createDuplicateCheck(routes, ({ points }) =>
    points.map(getPositionKey).join(' '),
  );
  const generateWaypointName = createNameGenerator(waypoints, (number) =>
    t('waypoints.defaultName', { number }),
  );
  const generateRouteName = createNameGenerator(routes, (number) =>
    t('routes.defaultName', { number }),
  );

  return {
    onWaypoint(draft) {
      const waypoint = createWaypoint(draft, { id: uuid(), createdAt });
      const isStored = waypoint.name ? hasWaypoint(waypoint) : hasWaypointPosition(waypoint);
      if (isStored || isMobMark(waypoint)) batch.duplicateCounts.waypoints += 1;
      else batch.waypoints.push({ ...waypoint, name: waypoint.name || generateWaypointName() });
    },

    onRoute(draft) {
      const route = createRoute(draft, { id: uuid(), createdAt });
      const isStored = route.name ? hasRoute(route) : hasRoutePositions(route);
      if (isStored) batch.duplicateCounts.routes += 1;
      else batch.routes.push({ ...route, name: route.name || generateRouteName() });
    },
  };
}
