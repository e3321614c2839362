import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

import { readLog } from '../../dev/logs/readLog';
import { replay } from '../../dev/replay/replay';
import { M_PER_NM } from '../../src/domain/units';
import { startRecording } from '../support/tracks';
import { referencePath } from './data';

const WINDOW_MS = 300_000;
const STILL = [
  'still-harbour-geneva',
  'still-moored-baltic-10s',
  'still-receiver-land',
  'still-receiver-tomales',
];

const logOf = (name) => readLog(readFileSync(referencePath('logs', `${name}.csv`), 'utf8'));
const withoutSog = (rows) => rows.map((row) => ({ ...row, sogKn: null, cogDeg: null }));
const metres = ({ figures }) => figures.distanceNm * M_PER_NM;

/** Validates against the schema, and gives the GPX that GPSBabel writes after reading it. */
function throughOutsideTools(input) {
  const run = (tool, ...args) =>
    execFileSync(tool, args, { input, encoding: 'utf8', stdio: 'pipe', maxBuffer: 1e8 });
  run('xmllint', '--noout', '--nonet', '--schema', referencePath('gpx/gpx-1.1.xsd'), '-');
  return run('gpsbabel', '-w', '-t', '-i', 'gpx', '-f', '-', '-o', 'gpx', '-F', '-');
}

describe.each([
  ['as logged', (rows) => rows],
  ['with no speed from the receiver', withoutSog],
])('%s', (_, vary) => {
  test.each([
    ['underway-brittany-passage', 59_194, 0.01],
    ['underway-baltic-10s', 69_051, 0.01],
    ['underway-figure8-heel', 1371, 0.01],
    ['phone-walk-pixel6', 626, 0.03],
  ])('%s is %i m long, and its export is valid', async (name, lengthM, within) => {
    const rows = logOf(name);
    const replayed = await replay(vary(rows));
    const { points, maxSogKn } = replayed.figures;
    const loggedMaxKn = rows.reduce((most, { sogKn }) => Math.max(most, sogKn), 0);
    expect(Math.abs(metres(replayed) / lengthM - 1)).toBeLessThan(within);
    expect(maxSogKn).toBeGreaterThan(0.9 * loggedMaxKn);
    expect(maxSogKn).toBeLessThan(loggedMaxKn + 1);
    expect(throughOutsideTools(await replayed.exportGpx()).match(/<trkpt/g)).toHaveLength(points);
  });

  test('the stationary logs total at most 250 m, and at most 30 m besides Havel', async () => {
    let totalM = 0;
    for (const name of STILL) totalM += metres(await replay(vary(logOf(name))));
    expect(totalM).toBeLessThanOrEqual(30);
    totalM += metres(await replay(vary(logOf('still-anchored-havel'))));
    expect(totalM).toBeLessThanOrEqual(250);
  });

  test.each([
    ['block-with-stops', { distanceNm: expect.closeTo(0.16, 2) }],
    ['slow-out-and-back', { distanceNm: expect.closeTo(0.16, 2) }],
    ['short-walk', { avgKn: expect.closeTo(2.7, 1), maxSogKn: expect.closeTo(2.7, 0) }],
    ['coarse-ahead-sailing', { distanceNm: expect.closeTo(1, 2), segments: 1 }],
    ['ten-second-jump', { distanceNm: expect.closeTo(0.2, 2), segments: 1 }],
  ])('the case %s gives its expected figures', async (name, expected) => {
    const rows = readLog(readFileSync(referencePath('cases/fixes', `${name}.csv`), 'utf8'));
    expect((await replay(vary(rows))).figures).toMatchObject(expected);
  });

  test('Start at any moment of a stationary log seldom gives over three more points', async () => {
    const busy = [];
    for (const rows of STILL.map(logOf).map(vary)) {
      for (let fromMs = rows[0].timeMs; fromMs + WINDOW_MS < rows.at(-1).timeMs; fromMs += 30_000) {
        const part = rows.filter(({ timeMs }) => timeMs >= fromMs && timeMs < fromMs + WINDOW_MS);
        busy.push((await replay(part)).figures.points > 1 + 3);
      }
    }
    expect(busy.filter(Boolean).length / busy.length).toBeLessThan(0.01);
  });
});

test('an export across 180°, with a gap, a MOB point and an awkward name, is valid', async () => {
  const harness = await startRecording();
  harness.at = { lat: -16.8, lon: 179.998 };
  harness.services.tracks.renameTrack(harness.track().id, 'Fjörd <&> "⛵" ../x');
  await harness.sail(120);
  harness.services.mob.press();
  harness.services.mob.hide();
  await harness.wait(90);
  await harness.sail(30);
  const { points } = await harness.stop();

  const readBack = throughOutsideTools(await harness.exportGpx());
  expect(readBack.match(/<trkpt/g)).toHaveLength(points);
  expect(readBack.match(/<trkseg/g)).toHaveLength(2);
  expect(readBack).toMatch(/<wpt lat="-16\.8\d*" lon="-179\.99[^]*<name>MOB 1</);
  expect(readBack).toMatch(/<trkpt[^>]*lon="179\.99[^]*<trkpt[^>]*lon="-179\.99/);
  expect(readBack).toContain('<name>Fjörd &lt;&amp;&gt; &quot;⛵&quot; ../x</name>');
});

test.each([
  ['control characters', 'a\u0000\u0008\u001b\uffffb', 'ab'],
  ['lone surrogates', 'a\udc00\ud83db', 'ab'],
  ['120 emoji', '👩🏽‍✈️'.repeat(120), '👩🏽‍✈️'.repeat(120)],
  ['right-to-left text', '\u200fرحلة ٣ שייט', '\u200fرحلة ٣ שייט'],
  ['XML markup', ']]> <!-- &amp;', ']]&gt; &lt;!-- &amp;amp;'],
])('a name with %s gives a valid export', async (_, name, expectedXml) => {
  const harness = await startRecording();
  harness.services.tracks.renameTrack(harness.track().id, name);
  await harness.sail(11);
  expect(throughOutsideTools(await harness.exportGpx())).toContain(`<name>${expectedXml}</name>`);
});
