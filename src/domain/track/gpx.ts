import type { LatLon } from '../geodesy';
import { isPoint, type Entry } from './pointsFile';
import { removeLoneSurrogates } from './surrogates';
import { hasLine, isWithinTrim, roundPosition, type Track, type TrackMobMark } from './track';

export const GPX_MIME_TYPE = 'application/gpx+xml';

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

interface GpxTexts {
  creator: string;
  describeMobMark(waypoint: TrackMobMark): { name: string; description: string };
}

/** Writes GPX 1.1 in parts: the header, each batch of a file's entries, then the footer. */
export function createGpxWriter(track: Track, { creator, describeMobMark }: GpxTexts) {
  let isSegmentOpen = false;
  let nextIndex = 0;
  let pointCount = 0;

  function formatWaypoint(waypoint: TrackMobMark): string {
    const { name, description } = describeMobMark(waypoint);
    return `  <wpt ${formatCoordinates(roundPosition(waypoint))}>
    <time>${waypoint.at}</time>
    <name>${escapeXml(name)}</name>
    <desc>${escapeXml(description)}</desc>
    <sym>Man Overboard</sym>
  </wpt>
`;
  }

  function closeSegment(): string {
    const closing = isSegmentOpen ? '    </trkseg>\n' : '';
    isSegmentOpen = false;
    return closing;
  }

  function formatEntry(entry: Entry): string {
    if (!isPoint(entry)) return entry.segment ? closeSegment() : '';
    if (!isWithinTrim(nextIndex++, track.trim)) return '';
    const opening = isSegmentOpen ? '' : '    <trkseg>\n';
    isSegmentOpen = true;
    pointCount += 1;
    const time = entry.t ? `<time>${entry.t}</time>` : '';
    return `${opening}      <trkpt ${formatCoordinates(entry)}>${time}</trkpt>\n`;
  }

  return {
    getPointCount: () => pointCount,
    formatHeader: () => `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${escapeXml(creator)}" xmlns="${NAMESPACE}" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="${NAMESPACE} ${NAMESPACE}/gpx.xsd">
  <metadata>
    <name>${escapeXml(track.name)}</name>
    <time>${track.startedAt}</time>
  </metadata>
${track.waypoints.map(formatWaypoint).join('')}  <trk>
    <name>${escapeXml(track.name)}</name>
`,
    formatEntries: (entries: Entry[]) => entries.map(formatEntry).join(''),
    formatFooter(): string {
      if (!hasLine({ points: pointCount })) {
        throw new Error(`A GPX track needs 2 points, got pointCount=${pointCount}`);
      }
      return `${closeSegment()}  </trk>\n</gpx>\n`;
    },
  };
}
