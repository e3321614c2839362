import type { LatLon } from '../geodesy';
import { isPoint, type Entry } from './pointsFile';
import { removeLoneSurrogates } from './surrogates';
import { hasLine, roundPosition, type Track, type Waypoint } from './track';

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
const place = ({ lat, lon }: LatLon) => `lat="${lat.toFixed(7)}" lon="${lon.toFixed(7)}"`;

interface Wording {
  creator: string;
  describe(waypoint: Waypoint): { name: string; description: string };
}

/** Writes GPX 1.1 in parts: the head, the body for each run of a file's entries, then the foot. */
export function createGpxWriter(track: Track, { creator, describe }: Wording) {
  let inSegment = false;
  let points = 0;

  function wpt(waypoint: Waypoint): string {
    const { name, description } = describe(waypoint);
    return `  <wpt ${place(roundPosition(waypoint))}>
    <time>${waypoint.at}</time>
    <name>${escapeXml(name)}</name>
    <desc>${escapeXml(description)}</desc>
    <sym>Man Overboard</sym>
  </wpt>
`;
  }

  function closeSegment(): string {
    const closing = inSegment ? '    </trkseg>\n' : '';
    inSegment = false;
    return closing;
  }

  function element(entry: Entry): string {
    if (!isPoint(entry)) return entry.segment ? closeSegment() : '';
    const opening = inSegment ? '' : '    <trkseg>\n';
    inSegment = true;
    points += 1;
    return `${opening}      <trkpt ${place(entry)}><time>${entry.t}</time></trkpt>\n`;
  }

  return {
    head: () => `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="${escapeXml(creator)}" xmlns="${NAMESPACE}" xmlns:xsi="http://www.w3.org/2001/XMLSchema-instance" xsi:schemaLocation="${NAMESPACE} ${NAMESPACE}/gpx.xsd">
  <metadata>
    <name>${escapeXml(track.name)}</name>
    <time>${track.startedAt}</time>
  </metadata>
${track.waypoints.map(wpt).join('')}  <trk>
    <name>${escapeXml(track.name)}</name>
`,
    body: (entries: Entry[]) => entries.map(element).join(''),
    foot(): string {
      if (!hasLine({ points })) throw new Error('A GPX track needs two points');
      return `${closeSegment()}  </trk>\n</gpx>\n`;
    },
  };
}
