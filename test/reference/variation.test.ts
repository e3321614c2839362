import { readFileSync } from 'node:fs';

import { turnDeg } from '../../src/domain/angles';
import { earthField } from '../../src/domain/variation';
import { referencePath } from './data';

function msOf(decimalYear) {
  const year = Math.floor(decimalYear);
  return Date.UTC(year, 0) + (decimalYear - year) * (Date.UTC(year + 1, 0) - Date.UTC(year, 0));
}

test.each([
  { file: 'WMM2025_FINAL_TEST_VALUES_HIGHPREC.txt', count: 100, variation: 4, dip: 5, nT: 10 },
  { file: 'WMM2025_TEST_VALUE_TABLE_FOR_REPORT.txt', count: 12, variation: 10, dip: 9, nT: 8 },
])('the field agrees with every official row of $file', ({ file, count, variation, dip, nT }) => {
  const rows = readFileSync(referencePath('wmm', file), 'utf8')
    .split('\n')
    .filter((line) => /^\s*\d/.test(line))
    .map((line) => line.trim().split(/\s+/).map(Number));
  expect(rows).toHaveLength(count);

  for (const row of rows) {
    const [year, altitudeKm, lat, lon] = row;
    const field = earthField({ lat, lon }, msOf(year), altitudeKm);
    expect(Math.abs(turnDeg(field.variationDeg, row[variation]))).toBeLessThan(0.02);
    expect(Math.abs(field.dipDeg - row[dip])).toBeLessThan(0.02);
    expect(field.strengthUt).toBeCloseTo(row[nT] / 1000, 2);
  }
});
