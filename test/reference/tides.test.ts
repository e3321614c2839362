import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import Papa from 'papaparse';

import { referencePath } from './data';

const MAX_TIME_ERROR_MS = 10 * 60_000;
const MAX_HEIGHT_ERROR_M = 0.05;

const rows = Papa.parse(readFileSync(referencePath('tides/noaa-high-low.csv'), 'utf8'), {
  header: true,
  skipEmptyLines: true,
}).data;

test.each([...new Set(rows.map((row) => row.station))])(
  "npm run tides matches NOAA's table for %s",
  (stationId) => {
    const expected = rows.filter((row) => row.station === stationId);
    const from = new Date(Date.parse(expected[0].t) - MAX_TIME_ERROR_MS).toISOString();
    const to = new Date(Date.parse(expected.at(-1).t) + MAX_TIME_ERROR_MS).toISOString();
    const args = [`--at=${expected[0].lat},${expected[0].lon}`, `--from=${from}`, `--to=${to}`];

    const { station, extremes } = JSON.parse(
      execFileSync('npm', ['run', '-s', 'tides', '--', ...args], { encoding: 'utf8' }),
    );

    expect(station).toBe(stationId);
    expect(extremes.map(({ high }) => high)).toEqual(expected.map(({ kind }) => kind === 'high'));
    extremes.forEach(({ t, heightM }, index) => {
      const timeErrorMs = Math.abs(Date.parse(t) - Date.parse(expected[index].t));
      expect(timeErrorMs).toBeLessThanOrEqual(MAX_TIME_ERROR_MS);
      expect(Math.abs(heightM - expected[index].heightM)).toBeLessThanOrEqual(MAX_HEIGHT_ERROR_M);
    });
  },
);
