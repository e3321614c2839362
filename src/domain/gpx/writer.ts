import type { LatLon } from '../geodesy';
import type { Route, RoutePoint } from '../navigation/route';
import { isPoint, type Entry } from '../track/pointsFile';
import { removeLoneSurrogates } from '../track/surrogates';
import { isWithinTrim, roundPosition, type Track } from '../track/track';

export const GPX_MIME_TYPE = 'application/gpx+xml';
export const GPX_FOOTER = '</gpx>\n';

const NAMESPACE = 'http://www.topografix.com/GPX/1/1';
const ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;' };

/** XML 1.0 has no way to write control characters. */
const NOT_XML = /[^\t\n\r\u0020-\ufffd]/g;

const escapeXml = (text: string) =>
  removeLoneSurrogates(text)
    .replace(NOT_XML, '')
    .replace(/[&<>"]/g, (character) => ENTITIES[character] ?? character);

/** GPX takes no exponent, which a plain number would have within a metre of the equator. */
const formatCoordinates = ({ lat, lon }: LatLon) =>
  `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;

/** One line for each text that is not empty, in the order of the keys. */
const formatChildren = (textsByTag: Record<string, string | undefined>) =>
  Object.entries(textsByTag)
    .map(([tag, text]) => (text ? `    <${tag}>${escapeXml(text)}</${tag}>\n` : ''))
    .join('');

/** After it, GPX 1.1 requires all waypoints, then all routes, then all tracks. */
export const formatGpxHeader = (creator: string, name: string, time: string): string =>
  `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${escapeXml(creator)}" xmlns="${NAMESPACE}" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="${NAMESPACE} ${NAMESPACE}/gpx.xsd">
  <metadata>
${formatChildren({ name, time })}  </metadata>
`;

interface WaypointFields extends LatLon {
  name: string;
  note: string;
  time?: string;
  symbol?: string;
}

export function formatGpxWaypoint(waypoint: WaypointFields): string {
  const { time, name, note, symbol } = waypoint;
  const children = formatChildren({ time, name, desc: note, sym: symbol });
  return `  <wpt ${formatCoordinates(roundPosition(waypoint))}>\n${children}  </wpt>\n`;
}

function formatRoutePoint(point: RoutePoint): string {
  const name = point.name ? `<name>${escapeXml(point.name)}</name>` : '';
  return `    <rtept ${formatCoordinates(point)}>${name}</rtept>\n`;
}

/** Yields a route in short parts. */
export function* generateGpxRoute({ name, note, points }: Route): Generator<string> {
  yield `  <rte>\n${formatChildren({ name, desc: note })}`;
  for (const point of points) yield formatRoutePoint(point);
  yield '  </rte>\n';
}

/** Writes a `trk` in parts: its start, each batch of its file's entries, then its end. */
export function createGpxTrackWriter({ name, trim }: Track) {
  let isSegmentOpen = false;
  let nextIndex = 0;
  let pointCount = 0;

  function closeSegment(): string {
    const closing = isSegmentOpen ? '    </trkseg>\n' : '';
    isSegmentOpen = false;
    return closing;
  }

  function formatEntry(entry: Entry): string {
    if (!isPoint(entry)) return entry.segment ? closeSegment() : '';
    if (!isWithinTrim(nextIndex++, trim)) return '';
    const opening = isSegmentOpen ? '' : '    <trkseg>\n';
    isSegmentOpen = true;
    pointCount += 1;
    const time = entry.t ? `<time>${entry.t}</time>` : '';
    return `${opening}      <trkpt ${formatCoordinates(entry)}>${time}</trkpt>\n`;
  }

  return {
    getPointCount: () => pointCount,
    formatStart: () => `  <trk>\n${formatChildren({ name })}`,
    formatEntries: (entries: Entry[]) => entries.map(formatEntry).join(''),
    formatEnd: () => `${closeSegment()}  </trk>\n`,
  };
}
