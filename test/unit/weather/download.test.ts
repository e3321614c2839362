import { cpSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { findByteRanges } from '../../../server/weather/download/inventory';
import { createUrlTemplates } from '../../../server/weather/download/products';
import { startMirror } from '../../support/forecastMirror';

const GFS = `
1:0:d=2026062006:PRMSL:mean sea level:anl:
2:100:d=2026062006:TMP:2 mb:anl:
3:250:d=2026062006:TMP:2 m above ground:anl:
4:400:d=2026062006:APTMP:2 m above ground:anl:
5.1:500:d=2026062006:UGRD:10 m above ground:anl:
5.2:500:d=2026062006:VGRD:10 m above ground:anl:`;
const INVENTORIES = {
  gfs: () => GFS,
  gfswave: () => '1:0:d=2026062006:HTSGW:surface:anl:\n2:90:d=2026062006:PERPW:surface:anl:',
};

const whole = (run) => ({ [`lubberline-gfs-${run}`]: 41, [`lubberline-gfswave-${run}`]: 41 });

let mirror;
beforeEach(async () => {
  mirror = await startMirror(INVENTORIES);
  mirror.lastSteps = { 2026062006: 120 };
});
afterEach(() => mirror.close());

test('an inventory of another run, or one cut short, gives no ranges', () => {
  const requestedFields = { required: ['TMP:2 m above ground'], optional: ['GUST:surface'] };
  expect(findByteRanges(GFS, '2026062006', requestedFields)).toEqual([{ start: 250, end: 400 }]);
  expect(findByteRanges(GFS, '2026062012', requestedFields)).toBeNull();
  expect(findByteRanges(GFS.slice(0, 90), '2026062006', requestedFields)).toBeNull();
});

test.each([false, true])('only our fields are kept; Range ignored: %s', async (ignoresRange) => {
  Object.assign(mirror, { ignoresRange, lastSteps: { 2026062006: 0 } });
  await mirror.refresh();
  expect(mirror.fieldsIn('lubberline-gfs-2026062006/f000.grib2')).toEqual([
    'PRMSL:mean sea level',
    'TMP:2 m above ground',
    'VGRD:10 m above ground',
  ]);
  const fetches = mirror.requests.filter((url) => url === '/gfs/2026062006/000');
  expect(fetches).toHaveLength(ignoresRange ? 1 : 3);
});

test('a half-published run waits; once whole, it replaces only what the relay downloaded', async () => {
  mirror.lastSteps[2026062012] = 60;
  await mirror.refresh();
  expect(mirror.shown()).toEqual(whole(2026062006));

  mirror.requests.length = 0;
  expect(await mirror.refresh()).toBe(600_000);
  expect(mirror.requests).toHaveLength(2);

  mkdirSync(join(mirror.directory, 'lubberline-gfs-2026061900'));
  writeFileSync(join(mirror.directory, 'lubberline-gfs-2026061900/f000.grib2'), 'mine');
  writeFileSync(join(mirror.directory, 'lubberline-gfs-2026062006/f001.grib2'), 'mine');
  mirror.lastSteps[2026062012] = 120;
  await mirror.refresh();
  expect(mirror.shown()).toEqual({
    ...whole(2026062012),
    'lubberline-gfs-2026061900': 1,
    'lubberline-gfs-2026062006': 1,
  });
});

test('with no whole run to be had, the first steps of one are served', async () => {
  mirror.lastSteps = { 2026062012: 6 };
  await mirror.refresh();
  expect(mirror.shown()['lubberline-gfs-2026062012']).toBe(3);
});

test('failures back off, show nothing of the run, and lose no finished step', async () => {
  mirror.fault = (req, res) => req.url.endsWith('/060') && res.writeHead(503).end();
  const waits = [await mirror.refresh(), await mirror.refresh(), await mirror.refresh()];
  expect(waits).toEqual([2000, 4000, 8000]);
  expect(mirror.shown()).toEqual({});
  expect(mirror.logged[0]).toMatch(/Could not download gfs.*503/);

  mirror.fault = null;
  await mirror.refresh();
  expect(mirror.shown()).toEqual(whole(2026062006));
  expect(mirror.requests.filter((url) => url === '/gfs/2026062006/120.idx')).toHaveLength(1);
});

test.each([
  ['an error page', (res) => res.end('<html>'.repeat(200))],
  ['a file that is still growing', (res) => res.writeHead(206).end('GRIB')],
])('%s is never kept as a forecast', async (_, answer) => {
  mirror.fault = (req, res) => !req.url.endsWith('.idx') && answer(res);
  await mirror.refresh();
  expect(readdirSync(mirror.directory)).toEqual([]);
  expect(mirror.logged[0]).toMatch(/Check FORECAST_SOURCE_URL/);
});

test('a mirror that falls silent in the middle of an answer times out', async () => {
  mirror.close();
  mirror = await startMirror(INVENTORIES, { timeoutMs: 100 });
  mirror.fault = (_req, res) => res.write('1:0');
  expect(await mirror.refresh()).toBe(2000);
  expect(mirror.logged[0]).toMatch(/no answer for 0.1 s/);
});

test('a run downloaded by version 1 is recognised and removed', async () => {
  cpSync(join(__dirname, '../../fixtures/stored/v1/forecasts'), mirror.directory, {
    recursive: true,
  });
  writeFileSync(join(mirror.directory, 'lubberline-gfs-2026061918/f120.grib2'), 'old');
  mirror.lastSteps = { 2026062006: 0 };
  await mirror.refresh();
  expect(readdirSync(mirror.directory)).toEqual(Object.keys(whole(2026062006)));
});

test('requests are paced', async () => {
  mirror.close();
  mirror = await startMirror(INVENTORIES, { requestIntervalMs: 25 });
  const startMs = performance.now();
  await mirror.refresh();
  const meanIntervalMs = (performance.now() - startMs) / (mirror.requests.length - 1);
  expect(meanIntervalMs).toBeGreaterThan(23);
});

test.each([403, 429])(
  'a block with status %i is logged, and pauses the download',
  async (status) => {
    mirror.fault = (_req, res) => mirror.requests.length > 20 && res.writeHead(status).end();
    expect(await mirror.refresh()).toBe(600_000);
    expect(mirror.logged).toEqual([
      expect.stringContaining(`blocking this host (HTTP status ${status})`),
    ]);
    expect(mirror.requests.length).toBeLessThanOrEqual(22);
  },
);

test('a block from the first request is not logged as a missing run', async () => {
  mirror.fault = (_req, res) => res.writeHead(403).end();
  await mirror.refresh();
  expect(mirror.logged).toEqual(Array(2).fill(expect.stringMatching(/403.*blocking this host/)));
});

test('a 403 for one run alone is logged as not published', async () => {
  mirror.fault = (req, res) => req.url.includes('2026062012') && res.writeHead(403).end();
  await mirror.refresh();
  await mirror.refresh();
  expect(mirror.logged).toEqual([
    'Downloaded the gfs run 2026062006.',
    'Downloaded the gfswave run 2026062006.',
    'The gfs run after 2026062006 is not published yet.',
    'The gfswave run after 2026062006 is not published yet.',
  ]);
});

test("a mirror with only GFS v17's paths is found without a setting", async () => {
  const v17Paths = {
    gfs: '/gfs.20260620/06/products/atmos/grib2/0p25/gfs.t06z.pres_a.0p25.f',
    gfswave: '/gfs.20260620/06/products/wave/gridded/global.0p25/gfs.t06z.global.0p25.f',
  };
  mirror.close();
  mirror = await startMirror(INVENTORIES, {
    createTemplates: (url) => createUrlTemplates(url, {}),
  });
  mirror.lastSteps = { 2026062006: 120 };
  mirror.fault = (req) => {
    for (const [product, path] of Object.entries(v17Paths))
      req.url = req.url.replace(new RegExp(`${path}(\\d{3}).grib2`), `/${product}/2026062006/$1`);
  };
  await mirror.refresh();
  expect(mirror.shown()).toEqual(whole(2026062006));
  // One for each run that was tried, not one for each step.
  expect(mirror.requests.filter((url) => url.includes('pgrb2'))).toHaveLength(2);
});
