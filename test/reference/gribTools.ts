import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import express from 'express';
import request from 'supertest';

import { decodeGrib } from '../../server/weather/grib/decode';
import { createWeatherRoutes } from '../../server/weather/routes';
import { watchForecastDirectory } from '../../server/weather/store/directoryWatcher';
import { createForecastStore } from '../../server/weather/store/forecastStore';
import { createTestLogger } from '../support/relayLogger';

export const decode = (path) => decodeGrib(path, new AbortController().signal);

const cleanUps = [];
afterEach(() => Promise.all(cleanUps.splice(0).map((cleanUp) => cleanUp())));

/** An empty forecast directory, served over HTTP. `load` takes in whatever the test has put there. */
export function createForecastDirectory() {
  const directory = mkdtempSync(join(tmpdir(), 'forecasts-'));
  const { logger, messages: lines } = createTestLogger();
  const store = createForecastStore();
  const files = watchForecastDirectory(directory, store, decode, logger);
  const server = express().use(createWeatherRoutes(store, Date.now)).listen(0, '127.0.0.1');
  cleanUps.push(async () => {
    server.close();
    await store.close();
    rmSync(directory, { recursive: true });
  });
  return {
    path: (name = '') => join(directory, name),
    lines,
    ask: (query) => request(server).get('/weather').query(query),
    async load() {
      for (let scan = 0; scan < 4; scan += 1) await files.scan();
    },
  };
}

export const gribSet = (options, from, to) =>
  execFileSync('grib_set', [...options.split(' '), from, to], { stdio: 'ignore' });

/** Writes one message for each list of ecCodes settings, starting from ecCodes' own blank one. */
export function writeGrib(path, edition, messages) {
  const samples = execFileSync('codes_info', ['-s']).toString().trim();
  const literal = (value) => (Array.isArray(value) ? `{${value}}` : JSON.stringify(value));
  const rules = messages.flatMap((settings) => [
    ...Object.entries(settings).map(([key, value]) => `set ${key} = ${literal(value)};`),
    'write;',
  ]);
  const blank = join(samples, `regular_ll_sfc_grib${edition}.tmpl`);
  execFileSync('grib_filter', ['-o', path, '-', blank], { input: rules.join('\n') });
}
