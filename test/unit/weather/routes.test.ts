import express from 'express';
import request from 'supertest';

import { createMadeUpForecast } from '../../../dev/weather/madeUpForecast';
import { gridAnswer } from '../../../server/weather/answers';
import { createWeatherRoutes } from '../../../server/weather/routes';
import { createForecast } from '../../../server/weather/store/runs';
import { createForecastStore } from '../../../server/weather/store/forecastStore';
import { openForecast } from '../../../src/domain/weather/forecast';
import { extractPointForecast, getConditions } from '../../../src/domain/weather/pointForecast';
import { weatherGridSchema } from '../../../src/domain/weather/wire';
import { BREEZE, CALIFORNIA, hour, runOf } from './fields';

const iso = (hours) => new Date(hour(hours)).toISOString();
const AREA = { south: 36, west: -124, stepDeg: 0.5, rows: 3, cols: 4 };

function clientOf(source) {
  const app = express().use(createWeatherRoutes(source, () => hour(4)));
  return {
    get: (path) => request(app).get(path),
    point: (lat = 35, lon = -125, hours = 3) =>
      request(app)
        .get('/weather')
        .query({ lat, lon, time: iso(hours) }),
    grid: (query = {}) =>
      request(app)
        .get('/weather/grid')
        .query({ ...AREA, ...query }),
  };
}

function serving(...runs) {
  const store = createForecastStore();
  void store.swap(runs.map((fields) => ({ fields })));
  return clientOf(store);
}

describe('GET /weather', () => {
  test('interpolates in space and time, and gives null for what no file holds', async () => {
    const relay = serving(runOf({ ...BREEZE, tempC: (row, col, at) => row + col / 10 + at }));
    expect((await relay.point(32.5, -127.5, 1.5).expect(200)).body).toEqual({
      lat: 32.5,
      lon: -127.5,
      validTime: iso(1.5),
      windKn: 10,
      windFromDeg: 270,
      gustKn: null,
      waveM: null,
      tempC: 4.25,
      pressureHpa: null,
      issuedAt: iso(0),
      fetchedAt: iso(4),
    });
  });

  test('a wind that veers from NW to NE passes through north, not south', async () => {
    const relay = serving(
      runOf({ tempC: 9, northwardKn: -8, eastwardKn: (_r, _c, at) => 9 - 6 * at }),
    );
    expect((await relay.point(35, -125, 1.5)).body).toMatchObject({ windKn: 8, windFromDeg: 0 });
  });

  test('waves keep their height up to the shore and are null beyond it', async () => {
    const relay = serving(runOf({ ...BREEZE, waveM: (_row, col) => (col <= 5 ? 2 : NaN) }));
    expect((await relay.point(35, -124.6)).body.waveM).toBe(2);
    expect((await relay.point(35, -124.4)).body.waveM).toBeNull();
  });

  test('a global grid has no seam', async () => {
    const lattice = { south: -90, west: 0, latStepDeg: 10, lonStepDeg: 10, rows: 19, cols: 36 };
    const relay = serving(runOf({ ...BREEZE, tempC: (_row, col) => col }, { lattice }));
    expect((await relay.point(0, -5)).body.tempC).toBe(17.5);
    for (const lon of [180, -180]) expect((await relay.point(90, lon)).body.tempC).toBe(18);
  });

  test('is 404 outside the area and outside the steps', async () => {
    const relay = serving(runOf(BREEZE, { hours: [0, 3, 48] }));
    expect((await relay.point(41, -125).expect(404)).body.error).toBe('no-coverage');
    for (const hours of [-1, 20, 49]) await relay.point(35, -125, hours).expect(404);
  });

  test('needs only wind', async () => {
    const relay = serving(runOf({ eastwardKn: 5, northwardKn: 0 }));
    expect((await relay.point()).body).toMatchObject({ windKn: 5, windFromDeg: 270, tempC: null });
  });

  test('combines gust components from different files', async () => {
    const relay = serving(runOf({ ...BREEZE, gustEastwardKn: -12 }), runOf({ gustNorthwardKn: 9 }));
    expect((await relay.point()).body.gustKn).toBe(15);
  });

  test('gives no gust from one component', async () => {
    const relay = serving(runOf({ ...BREEZE, gustEastwardKn: 12 }));
    expect((await relay.point()).body.gustKn).toBeNull();
  });

  test('does not interpolate from a gust of 0 at hour 0', async () => {
    const relay = serving(runOf({ ...BREEZE, gustKn: (_row, _col, hours) => (hours ? 15 : 0) }));
    expect((await relay.point(35, -125, 1)).body.gustKn).toBeNull();
    expect((await relay.point(35, -125, 3)).body.gustKn).toBe(15);
  });

  test.each([
    ['lon=-125', /^lat must/],
    ['lat=&lon=-125', /^lat must/],
    ['lat=91&lon=-125', /-90 to 90/],
    ['lat=35&lat=36&lon=-125', /^lat must/],
    ['lat=35&lon=0x10', /^lon must/],
    ['lat=35&lon=-125&time=tomorrow', /ISO 8601/],
    ['lat=35&lon=-125&time=2026-06-20T03:00:00', /zone/],
    ['lat=35&lon=-125&time=2026-02-30T03:00:00Z', /ISO 8601/],
  ])('refuses %s', async (query, message) => {
    const { body } = await serving(runOf(BREEZE)).get(`/weather?${query}`).expect(400);
    expect(body).toEqual({ error: 'bad-request', message: expect.stringMatching(message) });
  });

  test.each(['', '&time=2026-06-20T04:00Z', '&time=2026-06-20T06:00:00+02:00'])(
    'reads the time in "%s"',
    async (query) => {
      const { body } = await serving(runOf(BREEZE)).get(`/weather?lat=35&lon=-125${query}`);
      expect(body.validTime).toBe(iso(4));
    },
  );
});

describe('among several runs', () => {
  const older = runOf({ ...BREEZE, gustKn: 12, waveM: 1 }, { run: -6, hours: [0, 3, 6, 9] });

  test('the newest answers where and when it reaches, and the older elsewhere', async () => {
    const newer = runOf({ ...BREEZE, eastwardKn: 30 }, { lattice: { ...CALIFORNIA, rows: 7 } });
    const relay = serving(older, newer);
    expect((await relay.point()).body).toMatchObject({ windKn: 30, gustKn: null, waveM: 1 });
    expect((await relay.point(39)).body).toMatchObject({ windKn: 10, issuedAt: iso(-6) });
    expect((await relay.point(35, -125, 8)).body).toMatchObject({ windKn: 10, gustKn: 12 });
  });

  test('one without both wind components does not mix into a whole one', async () => {
    const relay = serving(older, runOf({ eastwardKn: 30, waveM: 4 }));
    expect((await relay.point()).body).toMatchObject({ windKn: 10, waveM: 1 });
  });

  test('a newer wind-only run keeps the older temperature, which a 1.0 app needs', async () => {
    const relay = serving(older, runOf({ eastwardKn: 30, northwardKn: 0 }));
    const [step] = (await relay.grid({ rows: 1, cols: 1 })).body.steps;
    expect(step).toMatchObject({ eastwardKn: [300], tempC: [150] });
  });

  test("a wave model's wind is used only where no other run has any", async () => {
    const fallback = runOf(
      { eastwardKn: 30, northwardKn: 0 },
      { hours: [0, 12], isFallback: true },
    );
    const relay = serving(older, fallback);
    expect((await relay.point()).body).toMatchObject({ windKn: 10, gustKn: 12 });
    expect((await relay.point(35, -125, 12)).body.windKn).toBe(30);
  });

  test('one that changes its grid is interpolated across the change', async () => {
    const lattice = { ...CALIFORNIA, latStepDeg: 2, lonStepDeg: 2 };
    const relay = serving(runOf(BREEZE), runOf({ ...BREEZE, tempC: 21 }, { lattice, hours: [12] }));
    expect((await relay.point(35, -125, 8)).body.tempC).toBe(17);
  });

  test('the finer of two grids of one run answers', async () => {
    const lattice = { ...CALIFORNIA, latStepDeg: 0.5, lonStepDeg: 0.5 };
    const relay = serving(runOf(BREEZE), runOf({ ...BREEZE, tempC: 20 }, { lattice }));
    expect((await relay.point(32, -128)).body.tempC).toBe(20);
  });
});

describe('GET /weather/grid', () => {
  test('gives the steps from the one in force, and stops at a gap in the forecasts', async () => {
    const relay = serving(runOf(BREEZE, { hours: [-500, 0, 3, 6, 9, 500] }));
    const times = async (query) => (await relay.grid(query)).body.steps.map((s) => s.validTime);
    expect(await times({})).toEqual([3, 6, 9].map(iso));
    expect(await times({ time: iso(-2) })).toEqual([0, 3, 6, 9].map(iso));
    expect(await times({ time: iso(900) })).toEqual([iso(500)]);
  });

  test('is compressed, and reads on the phone as the single samples do', async () => {
    const relay = clientOf(createMadeUpForecast());
    const { body } = await relay.grid().expect('Content-Encoding', 'gzip');
    const forecast = openForecast(weatherGridSchema.parse(body), 0);
    const sample = (await relay.point(36.5, -123, 48)).body;
    const found = getConditions(extractPointForecast(forecast, sample), hour(48));
    for (const [name, value] of Object.entries(found))
      expect(Math.abs(value - sample[name])).toBeLessThan(name === 'windFromDeg' ? 1 : 0.1);
  });

  test('carries gusts, and is readable without temperature', async () => {
    const { body } = await serving(runOf({ eastwardKn: 10, northwardKn: 0, gustKn: 16 })).grid();
    const forecast = openForecast(weatherGridSchema.parse(body), 0);
    const conditions = getConditions(
      extractPointForecast(forecast, { lat: 36.5, lon: -123 }),
      hour(4),
    );
    expect(conditions).toMatchObject({ windKn: 10, gustKn: 16, tempC: null });
  });

  test('yields to the event loop after each step', async () => {
    const yieldToEventLoop = jest.fn();
    const forecast = createForecast(runOf(BREEZE, { hours: [0, 3, 6] }));
    await gridAnswer(forecast, AREA, hour(0), yieldToEventLoop);
    expect(yieldToEventLoop).toHaveBeenCalledTimes(3);
  });

  test('is capped, and 404 with no coverage', async () => {
    const relay = clientOf(createMadeUpForecast());
    expect((await relay.grid({ rows: 99, cols: 99 }).expect(400)).body.message).toMatch(/at most/);
    for (const bad of [{ rows: 1.5 }, { stepDeg: 0 }, { south: 90 }])
      await relay.grid(bad).expect(400);
    await relay.grid({ south: 50, west: -5 }).expect(404);
  });
});
