import {
  createGpxTrackWriter,
  formatGpxHeader,
  formatGpxWaypoint,
  generateGpxRoute,
  GPX_FOOTER,
} from '../../domain/gpx/writer';
import type { Route } from '../../domain/navigation/route';
import type { Waypoint } from '../../domain/navigation/waypoint';
import { hasLine, type Track, type TrackMobMark } from '../../domain/track/track';
import { t } from '../../i18n';
import type { PointsFiles } from '../tracks/pointsFiles';
import type { ExportOutput } from './fileExport';
import { createTrackReader } from './trackReader';

export interface GpxContent {
  name: string;
  /** ISO 8601 in UTC. */
  time: string;
  waypoints?: Waypoint[];
  routes?: Route[];
  tracks?: Track[];
}

const formatMobMark = (mark: TrackMobMark) =>
  formatGpxWaypoint({
    ...mark,
    time: mark.at,
    name: `MOB ${mark.number}`,
    note: mark.approximate ? 'Man overboard (approximate position)' : 'Man overboard',
    symbol: 'Man Overboard',
  });

/**
 * Writes GPX 1.1, the same in every language, and resolves to the number of track points. Rejects if
 * a track's line is lost.
 */
export async function writeGpx(
  output: ExportOutput,
  readEntries: PointsFiles['readEntries'],
  { name, time, waypoints = [], routes = [], tracks = [] }: GpxContent,
): Promise<number> {
  const readTrack = createTrackReader(readEntries, tracks, output);
  let totalPointCount = 0;

  await output.writeText(formatGpxHeader(t('common.appName'), name, time));
  for (const waypoint of waypoints) await output.writeText(formatGpxWaypoint(waypoint));
  for (const track of tracks) await output.writeText(track.waypoints.map(formatMobMark).join(''));
  for (const route of routes) {
    for (const text of generateGpxRoute(route)) await output.writeText(text);
  }
  for (const track of tracks) {
    const writer = createGpxTrackWriter(track);
    await output.writeText(writer.formatStart());
    await readTrack(track, (entries) => output.writeText(writer.formatEntries(entries)));
    await output.writeText(writer.formatEnd());
    const pointCount = writer.getPointCount();
    if (hasLine(track) && !hasLine({ points: pointCount })) {
      throw new Error(`Points file has pointCount=${pointCount}, expected ${track.points}`);
    }
    totalPointCount += pointCount;
  }
  await output.writeText(GPX_FOOTER);
  return totalPointCount;
}
