import { copyFileSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

import Papa from 'papaparse';

import { openForecastSource } from '../../server/weather/open';
import { turnDeg } from '../../src/domain/angles';
import { onePlace } from '../../src/domain/weather/lattice';
import { createTestLogger } from '../support/relayLogger';
import { referencePath } from './data';
import { decode, createForecastDirectory, gribSet } from './gribTools';

const ATLANTIC = 'sailor-north-atlantic-2023031206.grb';
const PACIFIC = 'sailor-pacific-2017101606.grb';
const GLOBAL = 'gfs-2p5-all4-multifield-2011011012-f120.grib2';
const ARCTIC = 'gfswave-arctic-wind-wide-jpeg2000-2026062000.grib2';

const knots = (mps) => (mps * 3600) / 1852;
const OURS = {
  '10u': ['eastwardKn', knots],
  '10v': ['northwardKn', knots],
  '2t': ['tempC', (kelvin) => kelvin - 273.15],
  msl: ['pressureHpa', (pascals) => pascals / 100],
  prmsl: ['pressureHpa', (pascals) => pascals / 100],
  swh: ['waveM', (metres) => metres],
};

const sample = (name) => referencePath('grib', name);

const expectedRows = (name) =>
  Papa.parse(readFileSync(sample(`expected/${name}.csv`), 'utf8'), {
    header: true,
    dynamicTyping: true,
  }).data.filter((row) => row.shortName in OURS);

test.each(readdirSync(sample('expected')).map((name) => name.replace(/\.csv$/, '')))(
  'the store agrees with ecCodes on %s',
  async (name) => {
    const { fields, close } = await decode(sample(name));
    expect.hasAssertions();
    for (const row of expectedRows(name)) {
      const [quantity, convert] = OURS[row.shortName];
      const field = fields.find((f) => f.quantity === quantity && f.validMs === +row.validTime);
      const [value] = field.at(onePlace(row));
      if (row.value === null) expect(value).toBeNaN();
      else expect(Math.abs(value - convert(row.value))).toBeLessThan(0.01);
    }
    await close();
  },
);

async function expectAnswersOf(name, directory) {
  const rows = expectedRows(name);
  expect(rows.length).toBeGreaterThan(50);
  for (const { shortName, lat, lon, validTime, value, index } of rows) {
    const { body } = await directory.ask({ lat, lon, time: validTime.toISOString() }).expect(200);
    const [quantity, convert] = OURS[shortName];
    const northward = rows.find(
      (row) => row.shortName === '10v' && row.index === index && +row.validTime === +validTime,
    )?.value;
    if (shortName === '10u' && northward !== undefined) {
      const fromDeg = (Math.atan2(-value, -northward) * 180) / Math.PI;
      expect(body.windKn).toBeCloseTo(knots(Math.hypot(value, northward)), 1);
      expect(turnDeg(fromDeg, body.windFromDeg)).toBeCloseTo(0, 0);
    } else if (value === null) expect(body[quantity]).toBeNull();
    else if (!shortName.startsWith('10')) expect(body[quantity]).toBeCloseTo(convert(value), 1);
  }
}

test('one directory of several regions and years answers for each over HTTP', async () => {
  const directory = createForecastDirectory();
  for (const name of [ATLANTIC, PACIFIC, GLOBAL]) copyFileSync(sample(name), directory.path(name));
  await directory.load();
  for (const name of [ATLANTIC, PACIFIC, GLOBAL]) await expectAnswersOf(name, directory);
  await directory.ask({ lat: -30, lon: -20, time: '2023-03-12T06:00:00Z' }).expect(404);
  await directory.ask({ lat: 40, lon: -40, time: '2020-01-01T00:00:00Z' }).expect(404);
});

test.each([
  [PACIFIC, '-s swapScanningY=1'],
  [PACIFIC, '-s swapScanningX=1'],
  [GLOBAL, '-r -s packingType=grid_jpeg'],
  [GLOBAL, '-r -s packingType=grid_ccsds'],
])('%s gives the same answers after grib_set %s', async (name, settings) => {
  const directory = createForecastDirectory();
  gribSet(settings, sample(name), directory.path('-a saved forecast (1).GRB'));
  await directory.load();
  await expectAnswersOf(name, directory);
});

test('unusable files are named, and a file cut short leaves its last good forecast', async () => {
  const directory = createForecastDirectory();
  writeFileSync(directory.path('pacific.grb'), readFileSync(sample(PACIFIC)));
  await directory.load();
  writeFileSync(directory.path('pacific.grb'), readFileSync(sample(ATLANTIC)).subarray(0, 500_000));
  writeFileSync(directory.path('page.grb'), '<html>Not found</html>');
  writeFileSync(directory.path('empty.grb'), '');
  copyFileSync(sample(ARCTIC), directory.path('arctic.grib2'));
  await directory.load();
  expect(directory.lines.filter((line) => line.startsWith('Skipped'))).toEqual([
    expect.stringMatching(/arctic.grib2: the grid type polar_stereographic is unsupported/),
    expect.stringMatching(/empty.grb: it is not a GRIB file/),
    expect.stringMatching(/pacific.grb: it is damaged or incomplete/),
    expect.stringMatching(/page.grb: it is not a GRIB file/),
  ]);
  await expectAnswersOf(PACIFIC, directory);
});

test('a source opened from its settings notices a new file by itself', async () => {
  const directory = createForecastDirectory();
  const source = openForecastSource({ FORECAST_DIR: directory.path() }, createTestLogger().logger);
  await setTimeout(300);
  copyFileSync(sample(PACIFIC), directory.path(PACIFIC));
  while (source.newestRunMs(0) === null) await setTimeout(100);
  expect(source.newestRunMs(0)).toBe(Date.UTC(2017, 9, 16, 6));
  await source.close();
});
