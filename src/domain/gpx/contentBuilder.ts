import type { LatLon } from '../geodesy';
import { ImportError } from '../importError';
import { MAX_ROUTE_POINTS } from '../navigation/route';
import { MAX_WAYPOINTS } from '../navigation/waypoint';
import type { TrackPoint } from '../track/track';
import { parsePosition, parseTime } from './values';

/** A missing `name` or `note` is an empty string. */
export interface GpxWaypoint extends LatLon {
  name: string;
  note: string;
}

export interface GpxRoute {
  name: string;
  note: string;
  points: (LatLon & { name: string })[];
}

/** Called in file order. Routes and tracks without a valid point are not reported. */
export interface GpxHandlers {
  onWaypoint?(waypoint: GpxWaypoint): void;
  onRoute?(route: GpxRoute): void;
  onTrackPoint?(point: TrackPoint, isSegmentStart: boolean): void;
  onTrackEnd?(name: string): void;
}

export interface GpxSkippedCounts {
  invalidPositions: number;
  /** Their points are kept, without a time. */
  invalidTimes: number;
  emptyRoutes: number;
  emptyTracks: number;
}

/** An open element with the texts of its children so far. */
export interface GpxElement {
  tagName: string;
  attributes: Record<string, string>;
  texts: Record<string, string | undefined>;
}

function getNote({ desc = '', cmt = '' }: GpxElement['texts']): string {
  return desc.includes(cmt) ? desc : `${desc}\n${cmt}`.trim();
}

/** Turns closed GPX elements into waypoints, routes and track points. */
export function createContentBuilder(handlers: GpxHandlers) {
  const skipped: GpxSkippedCounts = {
    invalidPositions: 0,
    invalidTimes: 0,
    emptyRoutes: 0,
    emptyTracks: 0,
  };
  let routePoints: GpxRoute['points'] = [];
  let waypointCount = 0;
  let routePointCount = 0;
  let hasTrackPoints = false;
  let isSegmentStart = true;

  function addTrackPoint(point: TrackPoint, timeText: string | undefined): void {
    const time = timeText && parseTime(timeText);
    if (time) point.t = time;
    else if (timeText) skipped.invalidTimes += 1;
    handlers.onTrackPoint?.(point, isSegmentStart);
    hasTrackPoints = true;
    isSegmentStart = false;
  }

  function addPoint({ tagName, attributes, texts }: GpxElement): void {
    const position = parsePosition(attributes);
    if (!position) {
      skipped.invalidPositions += 1;
    } else if (tagName === 'trkpt') {
      addTrackPoint(position, texts.time);
    } else if (tagName === 'rtept') {
      if (++routePointCount > MAX_ROUTE_POINTS)
        throw new ImportError({ code: 'tooManyRoutePoints' });
      routePoints.push({ ...position, name: texts.name ?? '' });
    } else {
      if (++waypointCount > MAX_WAYPOINTS) throw new ImportError({ code: 'tooManyWaypoints' });
      handlers.onWaypoint?.({ ...position, name: texts.name ?? '', note: getNote(texts) });
    }
  }

  function finishRoute({ texts }: GpxElement): void {
    if (routePoints.length === 0) skipped.emptyRoutes += 1;
    else handlers.onRoute?.({ name: texts.name ?? '', note: getNote(texts), points: routePoints });
    routePoints = [];
  }

  function finishTrack({ texts }: GpxElement): void {
    if (hasTrackPoints) handlers.onTrackEnd?.(texts.name ?? '');
    else skipped.emptyTracks += 1;
    hasTrackPoints = false;
    isSegmentStart = true;
  }

  return {
    skipped,
    addElement(element: GpxElement): void {
      const { tagName } = element;
      if (tagName === 'trkpt' || tagName === 'rtept' || tagName === 'wpt') addPoint(element);
      else if (tagName === 'trkseg') isSegmentStart = true;
      else if (tagName === 'trk') finishTrack(element);
      else if (tagName === 'rte') finishRoute(element);
    },
  };
}
