import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import fc from 'fast-check';

import { assertNotCompressed } from '../../../server/weather/grib/compression';
import { hasEcCodes } from '../../../server/weather/grib/ecCodes';
import { openForecastSource } from '../../../server/weather/open';
import { getForecastAgeS } from '../../../server/weather/source';
import { watchForecastDirectory } from '../../../server/weather/store/directoryWatcher';
import { openScratch, encodeValue } from '../../../server/weather/store/scratch';
import { createForecastStore } from '../../../server/weather/store/forecastStore';
import { createTestLogger } from '../../support/relayLogger';
import { BREEZE, CALIFORNIA, hour, runOf } from './fields';

jest.mock('../../../server/weather/grib/ecCodes');

let directory;
beforeEach(() => void (directory = mkdtempSync(join(tmpdir(), 'forecasts-'))));
afterEach(() => rmSync(directory, { recursive: true, force: true }));

const HERE = { lats: [35], lons: [-125] };

/** A watched directory whose files hold JSON in place of GRIB. */
function watched() {
  const forecastStore = createForecastStore();
  const { logger, messages } = createTestLogger();
  const close = jest.fn();
  const decode = jest.fn(async (path) => {
    const { run, tempC } = JSON.parse(readFileSync(path, 'utf8'));
    return { fields: runOf({ ...BREEZE, tempC }, { run }), close };
  });
  const files = watchForecastDirectory(directory, forecastStore, decode, logger);
  return {
    ...{ forecastStore, messages, close, decode },
    put: (name, content) => writeFileSync(join(directory, name), JSON.stringify(content)),
    tempC: () =>
      forecastStore.withForecast((forecast) => forecast.read(HERE, hour(3))?.frame.tempC[0]),
    async scan(times = 4) {
      for (let done = 0; done < times; done += 1) await files.scan();
    },
  };
}

async function withOldRun() {
  const store = watched();
  store.put('old.grb', { run: -6, tempC: 10 });
  await store.scan();
  return store;
}

test('a new run goes into service only once all its files have arrived, each read once', async () => {
  const store = await withOldRun();
  for (const step of [0, 3, 6, 9, 12]) {
    store.put(`new.f${step}`, { run: 0, tempC: 20 });
    store.put(`new.f${step}.idx`, 'an inventory');
    await store.scan(1);
    expect(await store.tempC()).toBe(10);
  }
  await store.scan();
  expect(await store.tempC()).toBe(20);
  expect(store.decode).toHaveBeenCalledTimes(6);
  expect(getForecastAgeS(store.forecastStore, hour(1))).toBe(3600);
});

test('a file that keeps growing is not read, and does not hold the others back for ever', async () => {
  const store = watched();
  store.put('whole.grb', { run: 0, tempC: 20 });
  for (let size = 1; size <= 125; size += 1) {
    store.put('growing.grb', 'x'.repeat(size));
    await store.scan(1);
  }
  expect(store.decode).toHaveBeenCalledTimes(1);
  expect(await store.tempC()).toBe(20);
});

test.each(['old.grb', 'new.grb'])('a damaged %s leaves the last good forecast', async (name) => {
  const store = await withOldRun();
  rmSync(join(directory, 'old.grb'));
  store.put(name, null);
  await store.scan(10);
  expect(await store.tempC()).toBe(10);
  expect(store.messages.filter((line) => line.includes(name))).toHaveLength(1);

  store.put(name, { run: 0, tempC: 20 });
  await store.scan();
  expect(await store.tempC()).toBe(20);
  expect(store.close).toHaveBeenCalledTimes(1);
});

test('a damaged replacement leaves the last good forecast when a wave file remains', async () => {
  const store = await withOldRun();
  const fallbackWind = runOf({ eastwardKn: 5, northwardKn: 0 }, { isFallback: true });
  const fields = [...runOf({ waveM: 2 }), ...fallbackWind];
  store.decode.mockResolvedValueOnce({ fields, close: store.close });
  store.put('waves.grb', {});
  await store.scan();

  rmSync(join(directory, 'old.grb'));
  store.put('new.grb', null);
  await store.scan(10);
  expect(await store.tempC()).toBe(10);
});

test('a forecast without wind is logged as the cause of 404 responses', async () => {
  const store = watched();
  const fields = runOf({ tempC: 15 });
  store.decode.mockResolvedValue({ fields, close: store.close });
  store.put('temperature.grb', {});
  await store.scan();
  expect(store.messages.at(-1)).toMatch(/404.*wind/);
});

test('the error for a compressed file says how to unpack it', async () => {
  const path = join(directory, 'run.grb');
  writeFileSync(path, gzipSync('GRIB'));
  await expect(assertNotCompressed(path)).rejects.toThrow('unpack it with gunzip');
});

test('a file that failed on a full disk is tried again', async () => {
  const store = watched();
  store.decode.mockRejectedValueOnce(Object.assign(new Error('no space'), { code: 'ENOSPC' }));
  store.put('run.grb', { run: 0, tempC: 20 });
  await store.scan(310);
  expect(await store.tempC()).toBe(20);
});

test('a removed file leaves service, but a directory that cannot be read changes nothing', async () => {
  const store = await withOldRun();
  store.put('new.grb', { run: 0, tempC: 20 });
  await store.scan();
  rmSync(join(directory, 'new.grb'));
  await store.scan();
  rmSync(directory, { recursive: true });
  await store.scan();
  expect(await store.tempC()).toBe(10);
  expect(store.messages.at(-1)).toMatch(/Cannot read FORECAST_DIR/);
});

test('a swap waits for the requests that still read the old files', async () => {
  const { forecastStore, close } = await withOldRun();
  let swapped;
  await forecastStore.withForecast(async () => {
    await null;
    swapped = forecastStore.swap([]);
    await new Promise(setImmediate);
    expect(close).not.toHaveBeenCalled();
  });
  await swapped;
  expect(close).toHaveBeenCalled();
});

test('fields come back from disk to within 0.01, and unknown stays unknown', async () => {
  const scratch = await openScratch();
  const lattice = { ...CALIFORNIA, rows: 3, cols: 1 };
  const pressure = fc.double({ min: 860, max: 1090, noNaN: true });
  const roundTrip = fc.asyncProperty(pressure, async (hpa) => {
    const nodes = Int16Array.from([NaN, 1e9, hpa], (each) => encodeValue('pressureHpa', each));
    const field = await scratch.add({ quantity: 'pressureHpa', lattice }, nodes);
    const [unknown, absurd, back] = field.at({ lats: [30, 31, 32], lons: [-130] });
    expect([unknown, absurd]).toEqual([NaN, NaN]);
    expect(Math.abs(back - hpa)).toBeLessThan(0.01);
  });
  await fc.assert(roundTrip, { seed: 6, numRuns: 50 });
  await scratch.close();
});

test.each([
  [{}, /FORECAST_DIR is not set/],
  [{ FORECAST_DIR: 'forecasts' }, /ecCodes is not installed/],
])('with %j and no ecCodes the source is empty, and says why', async (env, why) => {
  hasEcCodes.mockResolvedValue(false);
  const { logger, messages } = createTestLogger();
  const source = openForecastSource(env, logger);
  await new Promise(setImmediate);
  expect(messages[0]).toMatch(why);
  expect(await source.withForecast((forecast) => forecast.read(HERE, hour(0)))).toBeNull();
  expect(getForecastAgeS(source, hour(0))).toBeNull();
  await source.close();
});

test.each([
  [{ FORECAST_DIR: 'forecasts', FORECAST_SOURCE_URL: 'mirror' }, /^FORECAST_SOURCE_URL/],
  [{ FORECAST_SOURCE_URL: 'https://mirror.invalid' }, /^FORECAST_DIR/],
  [{ FORECAST_GFS_TEMPLATE: 'gfs.{date}' }, /^FORECAST_GFS_TEMPLATE: must hold/],
])('the settings %j are refused by name', (env, message) => {
  expect(() => openForecastSource(env, createTestLogger().logger)).toThrow(message);
});

test('starts without downloads when the mirror URL has a password, and does not log it', async () => {
  hasEcCodes.mockResolvedValue(true);
  const { logger, messages } = createTestLogger();
  const env = {
    FORECAST_DIR: directory,
    FORECAST_SOURCE_URL: 'https://user:secret@mirror.invalid',
  };
  const source = openForecastSource(env, logger);
  await new Promise(setImmediate);
  await source.close();
  expect(messages).toEqual([
    'Downloads are off: FORECAST_SOURCE_URL must not contain a user name or password.',
  ]);
});
