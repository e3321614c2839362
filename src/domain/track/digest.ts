import { createLine, type TrackLine } from './line';
import { isPoint, type Entry, type Note } from './pointsFile';
import type { SpeedSample } from './speeds';
import { createTotals } from './totals';
import type { TrackPoint, Waypoint } from './track';

/** What is drawn of a track. Its size is bounded, however many points there are. */
export interface TrackDrawing {
  line: TrackLine;
  speeds: SpeedSample[];
  first: TrackPoint | null;
  last: TrackPoint | null;
}

/**
 * Folds the lines of a points file into everything that the app shows of a track. Recording and
 * reading both go through here, so they cannot disagree.
 */
export function createDigest() {
  const totals = createTotals();
  const line = createLine();
  const notes: Note = {};
  let waypoints: Waypoint[] = [];
  let first: TrackPoint | null = null;
  let last: TrackPoint | null = null;

  function addPoint(point: TrackPoint): void {
    const beginsSegment = notes.segment !== undefined;
    totals.add(point, beginsSegment);
    line.add(point, beginsSegment);
    notes.segment = notes.held = undefined;
    first ??= point;
    last = point;
  }

  function addWaypoint(mob: Waypoint): void {
    waypoints = waypoints.some(({ id }) => id === mob.id)
      ? waypoints.map((waypoint) => (waypoint.id === mob.id ? mob : waypoint))
      : [...waypoints, mob];
  }

  return {
    add(entries: Entry[]): void {
      for (const entry of entries) {
        if (isPoint(entry)) addPoint(entry);
        else if (entry.mob) addWaypoint(entry.mob);
        else Object.assign(notes, entry);
      }
    },
    /** The newest of each kind of note; `held` and `segment` only until a point follows them. */
    notes: notes as Readonly<Note>,
    figures: () => ({ ...totals.read(), waypoints }),
    line: line.read,
    drawing: (): TrackDrawing => ({ line: line.read(), speeds: totals.speeds(), first, last }),
  };
}
