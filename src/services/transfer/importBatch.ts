import { MAX_BEARINGS, type Bearing } from '../../domain/bearing';
import type { GpxSkippedCounts } from '../../domain/gpx/contentBuilder';
import { ImportError, MAX_TRACKS } from '../../domain/importError';
import { MAX_ROUTE_POINTS, type Route } from '../../domain/navigation/route';
import { MAX_WAYPOINTS, type Waypoint } from '../../domain/navigation/waypoint';
import type { Settings } from '../../domain/settings';
import type { Track } from '../../domain/track/track';
import type { Stores } from '../../store';
import type { ImportKind, ImportSummary } from '../../store/importStore';

const PREVIEW_NAME_COUNT = 3;

/** What a file would add. The points of `tracks`, and the anchorages, are in staged files. */
export interface ImportBatch {
  tracks: Track[];
  waypoints: Waypoint[];
  routes: Route[];
  bearings: Bearing[];
  anchorageIds: string[];
  settings: Partial<Settings>;
  duplicateCounts: Record<ImportKind, number>;
  skipped: GpxSkippedCounts | null;
  backupCreatedAt: string | null;
}

export const createEmptyBatch = (): ImportBatch => ({
  tracks: [],
  waypoints: [],
  routes: [],
  bearings: [],
  anchorageIds: [],
  settings: {},
  duplicateCounts: { tracks: 0, waypoints: 0, routes: 0, bearings: 0, anchorages: 0 },
  skipped: null,
  backupCreatedAt: null,
});

/** Turns the chunks of one format into a batch. Both methods throw an `ImportError`. */
export interface BatchReader {
  readChunk(chunk: Uint8Array): void;
  finishReading(): Promise<ImportBatch>;
}

/** Returns a function that tells whether an item has the same key as one of `storedItems`. */
export function createDuplicateCheck<Item>(storedItems: Item[], getKey: (item: Item) => string) {
  let storedKeys: Set<string> | undefined;
  return (item: Item): boolean =>
    (storedKeys ??= new Set(storedItems.map(getKey))).has(getKey(item));
}

const countRoutePoints = (routes: Route[]) =>
  routes.reduce((sum, { points }) => sum + points.length, 0);

/** Throws if `batch` would take a kind of item past its limit. */
export function checkLimits(batch: ImportBatch, stores: Stores): void {
  const exceeds = (newCount: number, storedCount: number, maxCount: number) =>
    newCount > 0 && newCount + storedCount > maxCount;
  const storedRoutePointCount = countRoutePoints(stores.routes.getState().items);
  // A phone can record more tracks than it can import, and its backup must stay restorable.
  const newTrackCount = batch.backupCreatedAt ? 0 : batch.tracks.length;

  if (exceeds(batch.waypoints.length, stores.waypoints.getState().items.length, MAX_WAYPOINTS)) {
    throw new ImportError({ code: 'tooManyWaypoints' });
  }
  if (exceeds(countRoutePoints(batch.routes), storedRoutePointCount, MAX_ROUTE_POINTS)) {
    throw new ImportError({ code: 'tooManyRoutePoints' });
  }
  if (exceeds(batch.bearings.length, stores.bearings.getState().taken.length, MAX_BEARINGS)) {
    throw new ImportError({ code: 'tooManyBearings' });
  }
  if (exceeds(newTrackCount, stores.tracks.getState().tracks.length, MAX_TRACKS)) {
    throw new ImportError({ code: 'tooManyTracks' });
  }
}

const getFirstNames = (items: { name: string }[]) =>
  items.slice(0, PREVIEW_NAME_COUNT).map(({ name }) => name);

export function summarizeBatch(batch: ImportBatch): ImportSummary {
  const { tracks, waypoints, routes, duplicateCounts, skipped, backupCreatedAt } = batch;
  return {
    newCounts: {
      tracks: tracks.length,
      waypoints: waypoints.length,
      routes: routes.length,
      bearings: batch.bearings.length,
      anchorages: batch.anchorageIds.length,
    },
    duplicateCounts,
    firstNames: {
      tracks: getFirstNames(tracks),
      waypoints: getFirstNames(waypoints),
      routes: getFirstNames(routes),
    },
    routePointCount: countRoutePoints(routes),
    trackPointCount: tracks.reduce((sum, { points }) => sum + points, 0),
    trackDistanceNm: tracks.reduce((sum, { distanceNm }) => sum + distanceNm, 0),
    skipped,
    backupCreatedAt,
    changesSettings: Object.keys(batch.settings).length > 0,
  };
}
