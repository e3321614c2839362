import type { GpxRoute, GpxWaypoint } from '../../../src/domain/gpx/contentBuilder';
import { createGpxReader } from '../../../src/domain/gpx/reader';
import { parseTime } from '../../../src/domain/gpx/values';
import type { ImportError } from '../../../src/domain/importError';
import type { TrackPoint } from '../../../src/domain/track/track';

const NAMESPACE = 'http://www.topografix.com/GPX/1/1';

function readGpx(content: string | Buffer, chunkBytes = Infinity) {
  const bytes = new Uint8Array(Buffer.from(content));
  const waypoints: GpxWaypoint[] = [];
  const routes: GpxRoute[] = [];
  const segments: TrackPoint[][] = [];
  const trackNames: string[] = [];
  const reader = createGpxReader({
    onWaypoint: (waypoint) => waypoints.push(waypoint),
    onRoute: (route) => routes.push(route),
    onTrackPoint: (point, isStart) =>
      isStart ? segments.push([point]) : segments.at(-1)!.push(point),
    onTrackEnd: (name) => trackNames.push(name),
  });
  reader.readChunk(bytes.subarray(0, 256));
  for (let offset = 256; offset < bytes.length; offset += chunkBytes) {
    reader.readChunk(bytes.subarray(offset, offset + chunkBytes));
  }
  return { skipped: reader.finishReading(), waypoints, routes, segments, trackNames };
}

function getFailure(content: string | Buffer) {
  try {
    readGpx(content);
    return null;
  } catch (error) {
    return (error as ImportError).failure;
  }
}

const createWaypointFile = (name: string, encoding = 'UTF-8') =>
  `<?xml version="1.0" encoding="${encoding}"?><gpx>${' '.repeat(256)}<wpt lat="1" lon="2"><name>${name}</name></wpt></gpx>`;

test.each([
  ['NUL bytes', '\0'.repeat(600)],
  ['Ctrl-Z', '\r\n\x1a'],
])('ignores %s after the end of the file', (_title, padding) => {
  expect(readGpx(createWaypointFile('Cove') + padding, 100).waypoints).toMatchObject([
    { name: 'Cove' },
  ]);
});

test('reads waypoints, routes and the segments of a track', () => {
  const content = readGpx(`<gpx xmlns="${NAMESPACE}"><metadata><name>File</name></metadata>
    <wpt lat="1" lon="2"><name> Cove </name><cmt>Mud</cmt><desc>4 m</desc></wpt>
    <rte><name>Out</name><rtept lat="3" lon="4"><name>A</name></rtept><rtept lat="5" lon="6"/></rte>
    <trk><trkseg><trkpt lat="7" lon="8"><time>2026-06-20T10:00:00Z</time></trkpt></trkseg><trkseg/>
    <trkseg><trkpt lon="0" lat="0"/></trkseg><name>Sail</name></trk></gpx>`);
  expect(content).toMatchObject({
    waypoints: [{ lat: 1, lon: 2, name: 'Cove', note: '4 m\nMud' }],
    routes: [
      {
        name: 'Out',
        points: [
          { lat: 3, lon: 4, name: 'A' },
          { lat: 5, lon: 6, name: '' },
        ],
      },
    ],
    segments: [[{ lat: 7, lon: 8, t: '2026-06-20T10:00:00.000Z' }], [{ lat: 0, lon: 0 }]],
    trackNames: ['Sail'],
  });
});

test.each([
  [
    'a prefixed root',
    `<g:gpx xmlns:g="${NAMESPACE}"><g:wpt lat="1" lon="2"><g:name>A</g:name></g:wpt></g:gpx>`,
  ],
  [
    'a prefix declared on an item',
    `<gpx><g:wpt xmlns:g="${NAMESPACE}" lat="1" lon="2"><g:name>A</g:name></g:wpt></gpx>`,
  ],
  [
    'an empty namespace',
    `<gpx xmlns="${NAMESPACE}"><wpt xmlns="" lat="1" lon="2"><name>A</name></wpt></gpx>`,
  ],
  ['CDATA', '<gpx><wpt lat="1" lon="2"><name> <![CDATA[A]]> </name></wpt></gpx>'],
  [
    'a blank first line',
    '\r\n<?xml version="1.0"?><gpx><wpt lat="1" lon="2"><name>A</name></wpt></gpx>',
  ],
  ['other number forms', `<gpx><wpt lat=' +1,0 ' lon="0.2E1"><name>&#65;</name></wpt></gpx>`],
  [
    'a foreign name',
    '<gpx><wpt lat="1" lon="2"><x:name>B</x:name><name xmlns="urn:x">C</name><name>A</name></wpt></gpx>',
  ],
  [
    'a commented item',
    '<gpx><!-- <wpt lat="3" lon="4"/> --><wpt lat="1" lon="2"><name>A</name></wpt></gpx>',
  ],
  [
    'look-alikes in extensions',
    '<gpx><wpt lat="1" lon="2"><extensions><name>B</name></extensions><name>A</name></wpt><extensions><wpt lat="3" lon="4"/></extensions></gpx>',
  ],
])('reads a file with %s', (_title, content) => {
  expect(readGpx(content).waypoints).toEqual([{ lat: 1, lon: 2, name: 'A', note: '' }]);
});

test.each([
  ['UTF-8 with a BOM', 'Île ⛵', Buffer.from(`\ufeff${createWaypointFile('Île ⛵')}`)],
  [
    'UTF-16 with a BOM',
    'Île 🐳',
    Buffer.from(`\ufeff${createWaypointFile('Île 🐳', 'UTF-16')}`, 'utf16le'),
  ],
  ['UTF-16BE', 'Île', Buffer.from(createWaypointFile('Île', 'UTF-16BE'), 'utf16le').swap16()],
  ['ISO-8859-1', 'Île', Buffer.from(createWaypointFile('Île', 'ISO-8859-1'), 'latin1')],
  ['Shift_JIS', '港', Buffer.from(createWaypointFile('\x8d\x60', 'Shift_JIS'), 'latin1')],
])('decodes %s, cut at every byte', (_title, expected, bytes) => {
  expect(readGpx(bytes, 1).waypoints[0]!.name).toBe(expected);
});

test.each([
  ['2026-06-20T10:00:00', '2026-06-20T10:00:00.000Z'],
  ['2026-06-20 10:00:00,5', '2026-06-20T10:00:00.500Z'],
  ['2026-06-20T10:00:00.1234567Z', '2026-06-20T10:00:00.123Z'],
  ['2026-06-20T12:30:00+0230', '2026-06-20T10:00:00.000Z'],
  ['2026-06-20T03:00:00-07', '2026-06-20T10:00:00.000Z'],
  ['2026-01-31T10:00:00Z', '2026-01-31T10:00:00.000Z'],
  ['2026-13-20T10:00:00Z', null],
  ['0001-01-01T00:00:00Z', null],
  ['01/02/2026 10:00', null],
])('parses the time %s', (text, expected) => {
  expect(parseTime(text)).toBe(expected);
});

test('counts what it skips', () => {
  const { skipped, segments } = readGpx(`<gpx><wpt lat="" lon="2"/><wpt lat="91" lon="2"/><rte/>
    <trk><trkseg><trkpt lat="1"/></trkseg></trk>
    <trk><trkseg><trkpt lat="1" lon="2"><time>noon</time></trkpt></trkseg></trk></gpx>`);
  expect(skipped).toEqual({ invalidPositions: 3, invalidTimes: 1, emptyRoutes: 1, emptyTracks: 1 });
  expect(segments).toEqual([[{ lat: 1, lon: 2 }]]);
});

test.each([
  ['white space only', ' \n', { code: 'empty' }],
  ['KML', '<kml/>', { code: 'notGpx' }],
  ['a JPEG', Buffer.from('ffd8ffe000104a464946', 'hex'), { code: 'notGpx' }],
  ['a cut-off file', '<gpx><wpt lat="1" lon="2"/>', { code: 'truncated' }],
  ['crossed tags', '<gpx>\n<trk>\n</rte></gpx>', { code: 'malformed', line: 3 }],
  [
    'a bare ampersand',
    '<gpx>\n<trk><name>A & B</name>\n</trk></gpx>',
    { code: 'malformed', line: 2 },
  ],
  ['NUL bytes inside the root', '<gpx>\n\0\0</gpx>', { code: 'malformed', line: 2 }],
  ['a second file after padding', '<gpx/>\0\n<gpx/>', { code: 'malformed', line: 2 }],
  ['two joined files', '<gpx/>\n<gpx/>', { code: 'malformed', line: 2 }],
  [
    'an unknown encoding',
    createWaypointFile('A', 'EBCDIC'),
    { code: 'encoding', encoding: 'EBCDIC' },
  ],
  [
    'UTF-8 that is declared as UTF-16',
    createWaypointFile('A', 'utf-16'),
    { code: 'encoding', encoding: 'utf-16' },
  ],
  [
    'a false encoding',
    Buffer.from(createWaypointFile('Île'), 'latin1'),
    { code: 'encoding', encoding: 'UTF-8' },
  ],
])('refuses %s', (_title, content, expected) => {
  expect(getFailure(content)).toEqual(expected);
});
