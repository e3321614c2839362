import { readFileSync } from 'node:fs';

import { readLog } from '../../dev/logs/readLog';
import { replay } from '../../dev/replay/replay';
import { turnDeg } from '../../src/domain/angles';
import { getCourseUpDeg } from '../../src/domain/chart/follow';
import { referencePath } from './data';

const parseReading = (text) => (text === '' ? null : Number(text));

/** Each row of a log, with the SOG and COG that the tiles show after it. */
async function readTiles(path, changeRow = (row) => row) {
  const rows = readLog(readFileSync(referencePath(`${path}.csv`), 'utf8'));
  const { readings } = await replay(rows.map(changeRow));
  return readings.map(({ sogKn, cogDeg }, index) => ({
    row: rows[index],
    sogKn: parseReading(sogKn),
    cogDeg: parseReading(cogDeg),
  }));
}

test.each([
  'cases/fixes/at-rest-noisy-speed',
  'cases/fixes/at-rest-no-speed',
  'logs/still-harbour-geneva',
  'logs/still-moored-baltic-10s',
  'logs/still-receiver-tomales',
])('%s never shows a COG', async (path) => {
  expect((await readTiles(path)).filter(({ cogDeg }) => cogDeg !== null)).toEqual([]);
});

test('a course-up chart turns at most twice in 25 minutes at anchor on the Havel', async () => {
  const upDirectionsDeg = [0];
  for (const tiles of await readTiles('logs/still-anchored-havel')) {
    const upDeg = getCourseUpDeg(upDirectionsDeg.at(-1), tiles);
    if (upDeg !== upDirectionsDeg.at(-1)) upDirectionsDeg.push(upDeg);
  }
  expect(upDirectionsDeg.length - 1).toBeLessThanOrEqual(2);
});

test.each(['phone-walk-pixel6', 'underway-baltic-10s', 'underway-marquesas-heading'])(
  '%s shows a COG on over 95 in 100 rows at 0.7 kn or more',
  async (name) => {
    const moving = (await readTiles(`logs/${name}`)).filter(({ row }) => row.sogKn >= 0.7);
    const shown = moving.filter(({ cogDeg }) => cogDeg !== null);
    expect(shown.length / moving.length).toBeGreaterThan(0.95);
  },
);

test('from positions alone, SOG and COG follow a figure of eight', async () => {
  const tiles = await readTiles('logs/underway-figure8-heel', (row) => ({ ...row, sogKn: 0 }));
  for (const { row, sogKn, cogDeg } of tiles.slice(10)) {
    expect(Math.abs(sogKn - row.sogKn)).toBeLessThan(0.5);
    expect(Math.abs(turnDeg(row.cogDeg, cogDeg ?? NaN))).toBeLessThan(5);
  }
});
