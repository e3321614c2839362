import { replay } from '../../../dev/replay/replay';
import { destination } from '../../../src/domain/geodesy';
import { MPS_PER_KN } from '../../../src/domain/units';
import { BAY } from '../../support/harness';

const START_MS = Date.UTC(2019, 8, 13, 17);
const ANCHOR = { ...BAY, radiusM: 20 };

const rowAt = (s, kn) => ({
  timeMs: START_MS + s * 1000,
  ...destination(BAY, 0, s * kn * MPS_PER_KN),
  accM: null,
  sogKn: kn,
  cogDeg: null,
});
const logOf = (seconds, kn) => Array.from({ length: seconds + 1 }, (_, s) => rowAt(s, kn));

test('ten minutes at 6 kn are a mile, whatever rows are repeated or late', async () => {
  const rows = logOf(600, 6);
  rows.splice(200, 0, rows[199], rows[150]);
  expect((await replay(rows)).figures).toEqual({
    points: 121,
    segments: 1,
    distanceNm: 1,
    avgKn: 6,
    maxSogKn: 6,
  });
});

test.each([
  ['holds', logOf(600, 0), []],
  ['drags', logOf(600, 1), [{ t: '2019-09-13T17:00:41.000Z', cause: 'dragging' }]],
  [
    'loses her fix',
    [...logOf(30, 0), rowAt(200, 0)],
    [{ t: '2019-09-13T17:01:30.000Z', cause: 'no-fix' }],
  ],
])('a boat that %s at anchor', async (_, rows, alarms) => {
  expect((await replay(rows, ANCHOR)).figures.alarms).toEqual(alarms);
});

test('a log that ends in an alarm still exports', async () => {
  const { figures, exportGpx } = await replay(logOf(120, 6), ANCHOR);
  expect((await exportGpx()).match(/<trkpt/g)).toHaveLength(figures.points);
});

test.each([
  { rowIndex: 0, year: 1980 },
  { rowIndex: 300, year: 2038 },
])('row $rowIndex dated $year does not affect the other rows', async ({ rowIndex, year }) => {
  const rows = logOf(600, 6);
  rows[rowIndex].timeMs = Date.UTC(year, 0);
  expect((await replay(rows)).figures.distanceNm).toBeCloseTo(1, 1);
});
