import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { replay } from '../../dev/replay/replay';
import { bearingDeg, destination, distanceM } from '../../src/domain/geodesy';
import { MPS_PER_KN } from '../../src/domain/units';
import { BAY } from '../support/harness';

const START_MS = Date.UTC(2026, 5, 20, 18);
const ROLLOVER_MS = 1024 * 7 * 24 * 3600_000;

const createRows = (durationS, sogKn = 6) =>
  Array.from({ length: durationS + 1 }, (_, second) => ({
    timeMs: START_MS + second * 1000,
    ...destination(BAY, 0, second * sogKn * MPS_PER_KN),
    accM: 4,
    sogKn,
    cogDeg: 0,
  }));

const shiftRows = (rows, fromIndex, toIndex, shiftMs) =>
  rows.map((row, index) =>
    index >= fromIndex && index < toIndex ? { ...row, timeMs: row.timeMs + shiftMs } : row,
  );

const addCoarseRows = (rows, leadMs) =>
  rows.flatMap((row, index) =>
    index % 2 === 0
      ? [row, { ...row, ...destination(row, 90, 90), accM: 120, timeMs: row.timeMs + leadMs }]
      : [row],
  );

describe.each([5300, 49_300, 90_000])('coarse rows stamped %d ms ahead', (leadMs) => {
  test('leave the track as it is without them', async () => {
    const rows = createRows(200);
    const { figures } = await replay(addCoarseRows(rows, leadMs));
    expect(figures).toEqual((await replay(rows)).figures);
  });

  test('raise no alarm at anchor', async () => {
    const rows = addCoarseRows(createRows(200, 0), leadMs);
    expect((await replay(rows, { ...BAY, radiusM: 40 })).figures.alarms).toEqual([]);
  });
});

test.each([
  [0, 60],
  [60, 121],
])('a week rollover in rows %d to %d leaves the GPX times right', async (fromIndex, toIndex) => {
  const listTimes = async (rows) => (await (await replay(rows)).exportGpx()).match(/<time>.*?</g);
  const rows = createRows(120);
  const rolledRows = shiftRows(rows, fromIndex, toIndex, -ROLLOVER_MS);
  expect(await listTimes(rolledRows)).toEqual(await listTimes(rows));
});

describe('mobTimeMs', () => {
  const rows = createRows(240);
  const truth = rows[100];

  test.each([
    ['at a row', rows, false],
    ['within a gap', rows.filter((_, index) => index <= 60 || index >= 137), true],
    ['before the clock is set back', shiftRows(rows, 102, Infinity, -60_000), false],
  ])('%s marks where the boat was', async (_, logRows, approximate) => {
    const { mob } = (await replay(logRows, undefined, { mobTimeMs: truth.timeMs })).figures;
    expect(distanceM(mob, truth)).toBeLessThan(1);
    expect(mob.approximate).toBe(approximate);
  });
});

describe.each([
  ['across 180°', { lat: -16.8, lon: 179.99 }],
  ['at 70° N', { lat: 70, lon: 19 }],
])('a route %s', (_, start) => {
  const end = destination(start, 90, 2001);
  const route = { name: 'Route', points: [start, { ...end, name: 'End' }] };
  const getFoot = (second) => destination(start, 90, 5 * second);
  // 30 m to the right of the leg, so 50 m from its end is 40 m along it.
  const rows = Array.from({ length: 400 }, (_, second) => ({
    timeMs: START_MS + second * 1000,
    ...destination(getFoot(second), bearingDeg(getFoot(second), end) + 90, 30),
    accM: 4,
    sogKn: null,
    cogDeg: null,
  }));

  test('gives the arrivals', async () => {
    expect((await replay(rows, undefined, { route })).figures.arrivals).toEqual([
      { t: '2026-06-20T18:00:00.000Z', name: 'Point 1' },
      { t: '2026-06-20T18:06:33.000Z', name: 'End' },
    ]);
  });

  test('reaches the first point on the first row of a sparse log', async () => {
    const sparseRows = rows.filter((_, second) => second % 30 === 0);
    const { arrivals } = (await replay(sparseRows, undefined, { route })).figures;
    expect(arrivals).toEqual([{ t: '2026-06-20T18:00:00.000Z', name: 'Point 1' }]);
  });

  test('gives the guidance', async () => {
    const { readings } = await replay(rows, undefined, { route });
    expect(new Set(readings.slice(1, 393).map(({ xteM }) => xteM))).toEqual(new Set([30]));
    expect(readings[100]).toMatchObject({ bearingDeg: 88.9, distanceM: 1501.3 });
  });
});

describe('the command', () => {
  const LOG = `t,lat,lon,sogKn,cogDeg
2026-06-20 18:00:00,50,-4,6.04,7.4
2026-06-20 18:00:01,50.00003,-4,6.04,7.4
2026-06-20 18:00:02,50.00006,-4,6.04,7.4
2026-06-20 18:00:03,,,,
`;
  const ROUTES = `<gpx version="1.1" xmlns="http://www.topografix.com/GPX/1/1">
<rte><rtept lat="50" lon="-4"><name>Start</name></rtept><rtept lat="50.01" lon="-4"/></rte>
<rte><rtept lat="10" lon="10"/></rte></gpx>`;
  let directory;
  beforeAll(() => {
    directory = mkdtempSync(join(tmpdir(), 'replay-'));
    writeFileSync(join(directory, 'log.csv'), LOG);
    writeFileSync(join(directory, 'routes.gpx'), ROUTES);
  });
  afterAll(() => rmSync(directory, { recursive: true }));

  const runReplay = (...options) =>
    spawnSync(process.execPath, ['--import', 'tsx', 'dev/replay/main.ts', 'log.csv', ...options], {
      encoding: 'utf8',
      env: { ...process.env, INIT_CWD: directory },
    });

  test('--mob adds the point', () => {
    const { stdout } = runReplay('--mob=2026-06-20 18:00:02');
    expect(JSON.parse(stdout).mob).toEqual({ lat: 50.00006, lon: -4, approximate: false });
  });

  test('--readings writes what the tiles show after each row', () => {
    runReplay('--readings', 'out.csv');
    expect(readFileSync(join(directory, 'out.csv'), 'utf8')).toBe(`t,sogKn,cogDeg
2026-06-20 18:00:00,6.0,
2026-06-20 18:00:01,6.0,
2026-06-20 18:00:02,6.0,7
2026-06-20 18:00:03,6.0,7
`);
  });

  test('--route follows the first route of the file', () => {
    const { stdout } = runReplay('--route', 'routes.gpx', '--readings', 'out.csv');
    const lines = readFileSync(join(directory, 'out.csv'), 'utf8').split('\n');
    expect(JSON.parse(stdout).arrivals).toEqual([{ t: '2026-06-20T18:00:00.000Z', name: 'Start' }]);
    expect(lines[0]).toBe('t,sogKn,cogDeg,bearingDeg,distanceM,xteM');
    expect(lines[3]).toBe('2026-06-20 18:00:02,6.0,7,0,1105.3,0');
  });

  test.each([
    ['--route=log.csv', 'cannot be read as GPX'],
    ['--mob=noon', "Give a time as in the log's t column"],
    ['--mob=2026-06-20T19:00:00Z', 'the log runs from 2026-06-20T18:00:00.000Z'],
    ['--readings=log.csv', 'would overwrite the log'],
  ])('refuses %s', (option, expectedText) => {
    expect(runReplay(option)).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining(expectedText),
    });
  });
});
