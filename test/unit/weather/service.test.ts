import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { viewportOf } from '../../../src/domain/chart/camera';
import { HOUR_MS } from '../../../src/domain/weather/frame';
import { extractPointForecast, getConditions } from '../../../src/domain/weather/pointForecast';
import { getUsableForecast } from '../../../src/store/weatherStore';
import { BAY, settle, startHarness } from '../../support/harness';

const BOSTON = { lat: 42.3, lon: -70.6 };
const SOLENT = { lat: 50.8, lon: -1.3 };

/** The app with its chart on show, the wind layer on, and a spy on the weather port. */
async function charting(options) {
  const harness = await startHarness(options);
  const chart = Object.assign(harness, {
    answer: harness.adapters.weather.grid,
    grid: jest.spyOn(harness.adapters.weather, 'grid'),
    drawn: () => getUsableForecast(harness.state('weather'), 'inView'),
    getErrorCode: () => harness.state('weather').inView.errorCode,
    files: () => harness.adapters.files.list('weather'),
    async look(center = BAY, zoom = 12, waitS = 1) {
      const view = viewportOf({ center, zoom, bearingDeg: 0 }, { width: 390, height: 700 });
      chart.leave = harness.services.weather.keepCurrent();
      harness.services.weather.setViewport(view);
      await settle();
      await harness.wait(waitS);
    },
    async jump(byMs) {
      harness.clock.setWall(harness.clock.nowMs() + byMs);
      await harness.wait(2);
    },
  });
  if (!options?.records) harness.services.weather.chooseLayer('wind');
  return chart;
}

test('a request names whole-degree cells, the same from anywhere in the bay', async () => {
  for (const center of [BAY, { lat: 37.61, lon: -122.23 }]) {
    const chart = await charting();
    await chart.look(center, 16);
    expect(chart.grid.mock.calls).toEqual([
      [{ south: 36, west: -124, stepDeg: 0.25, rows: 13, cols: 13 }, Date.UTC(2026, 5, 20, 18)],
    ]);
  }
});

test('a request does not reveal that the boat is at the corner of a cell', async () => {
  const chart = await charting();
  await chart.look({ lat: 37.9999, lon: -122.0001 }, 17);
  const [area] = chart.grid.mock.calls[0];
  expect(area).toEqual({ south: 36, west: -124, stepDeg: 0.25, rows: 13, cols: 13 });
});

test('the slider, another layer, a tap and a short pan make no request', async () => {
  const chart = await charting();
  await chart.look();
  chart.services.weather.chooseTime(chart.clock.nowMs() + 50 * HOUR_MS);
  chart.services.weather.chooseLayer('pressure');
  chart.services.weather.selectPoint(BAY);
  await chart.look({ lat: 37.5, lon: -123.2 }, 10);
  expect(chart.grid).toHaveBeenCalledTimes(1);
});

test('nothing is asked for on the way, with the layer off, or out of sight', async () => {
  const chart = await charting();
  await chart.look(BOSTON, 12, 0);
  await chart.look(BAY);
  await chart.set({ foreground: false });
  await chart.jump(4 * HOUR_MS);
  chart.leave();
  await chart.set({ foreground: true });
  await chart.wait(2);
  chart.services.weather.chooseLayer('off');
  await chart.look(BOSTON);
  expect(chart.grid).toHaveBeenCalledTimes(1);
});

test('a forecast is used for three hours, then fetched again', async () => {
  const chart = await charting();
  await chart.look();
  await chart.jump(3 * HOUR_MS - 5000);
  expect(chart.grid).toHaveBeenCalledTimes(1);
  await chart.wait(5);
  expect(chart.grid).toHaveBeenCalledTimes(2);
  expect(await chart.files()).toHaveLength(1);

  await chart.jump(-HOUR_MS);
  expect(chart.grid).toHaveBeenCalledTimes(3);
});

test('it lasts over a restart offline; expired, it is offered for as long as it reaches', async () => {
  const chart = await charting();
  await chart.look();
  const fetched = chart.drawn();
  await chart.set({ connected: false });
  await chart.restart();
  await chart.look();
  expect(chart.drawn()).toEqual(fetched);

  await chart.jump(3 * HOUR_MS);
  expect(chart.drawn()).toBeNull();
  expect(chart.state('weather').inView).toMatchObject({ expired: true, errorCode: 'offline' });
  chart.services.weather.acceptExpired();
  expect(chart.drawn()).toEqual(fetched);

  await chart.jump(120 * HOUR_MS);
  expect(chart.state('weather').inView).toMatchObject({ forecast: null, errorCode: 'offline' });
  await chart.set({ connected: true });
  await chart.wait(1);
  expect(chart.state('weather')).toMatchObject({
    acceptsExpired: false,
    inView: { errorCode: null },
  });
});

test('a failed call gives its cause, and is repeated after 30 s or on request', async () => {
  const chart = await charting();
  chart.grid.mockResolvedValueOnce('unreachable').mockResolvedValueOnce('faulty');
  await chart.look(BAY, 12, 29);
  expect(chart.getErrorCode()).toBe('unreachable');
  await chart.wait(4);
  expect(chart.getErrorCode()).toBe('faulty');
  chart.services.weather.retryRequests();
  await chart.wait(1);
  expect(chart.drawn()).not.toBeNull();

  await chart.look(SOLENT);
  expect([chart.drawn(), chart.getErrorCode()]).toEqual([null, 'noCoverage']);
});

test('a forecast that has run out on the relay is neither drawn nor kept', async () => {
  const chart = await charting();
  chart.grid.mockImplementation((area) => chart.answer(area, Date.UTC(2023, 2, 12)));
  await chart.look();
  expect([chart.drawn(), chart.getErrorCode(), await chart.files()]).toEqual([null, 'ended', []]);
});

test.each(['a forecast', 'a failure'])(
  '%s that arrives late replaces no newer one',
  async (late) => {
    const chart = await charting();
    let arrive;
    chart.grid.mockReturnValueOnce(new Promise((resolve) => (arrive = resolve)));
    await chart.look(BAY, 5);
    await chart.look(BAY, 12);
    const { inView } = chart.state('weather');
    arrive(late === 'a failure' ? 'unreachable' : chart.answer(...chart.grid.mock.calls[0]));
    await chart.wait(2);
    expect(inView.forecast.area.stepDeg).toBe(0.25);
    expect(chart.state('weather').inView).toBe(inView);
  },
);

test('a slow response does not replace a newer response for the same area', async () => {
  const chart = await charting();
  let resolveSlowResponse;
  chart.grid.mockReturnValueOnce(new Promise((resolve) => (resolveSlowResponse = resolve)));
  await chart.look(BAY);
  await chart.look(BOSTON, 12, 0);
  await chart.look(BAY);
  const newerFetchedMs = chart.drawn().fetchedMs;

  resolveSlowResponse(await chart.answer(...chart.grid.mock.calls[0]));
  await chart.wait(2);
  expect(chart.drawn().fetchedMs).toBe(newerFetchedMs);
});

test('a tap at ocean zoom is read from the finest grid, and offline a coarse one serves', async () => {
  const chart = await charting();
  await chart.look(BAY, 3);
  chart.services.weather.selectPoint(BAY);
  await chart.wait(1);
  expect(chart.drawn().area.stepDeg).toBeGreaterThan(1);
  expect(chart.state('weather').atPoint.forecast.area.stepDeg).toBe(0.25);

  await chart.set({ connected: false });
  await chart.look({ lat: 33, lon: -125 }, 12);
  expect([chart.drawn().area.stepDeg > 1, chart.getErrorCode()]).toEqual([true, null]);
});

test('the cache keeps to 16 MB by dropping the oldest', async () => {
  const chart = await charting();
  const nameOf = (age) => `${chart.clock.nowMs() - age}_${Date.UTC(2027, 0)}_${age}_0_1_2_2.json`;
  const names = [1, 2, 3].map(nameOf);
  for (const name of names) await chart.adapters.files.write(`weather/${name}`, ' '.repeat(7e6));
  await chart.look();
  const left = (await chart.files()).map(({ name }) => name);
  expect(left).toEqual([names[0], names[1], expect.stringContaining('_36_-124_')]);
});

test('a damaged file is fetched anew, and a full disk only costs the saved copy', async () => {
  const chart = await charting();
  await chart.look();
  await chart.adapters.files.write(`weather/${(await chart.files())[0].name}`, '{"version":1,"gr');
  await chart.restart();
  await chart.set({ diskFull: true });
  await chart.look();
  expect(chart.grid).toHaveBeenCalledTimes(2);
  expect(chart.drawn()).not.toBeNull();
  expect(chart.notices()).toContainEqual(expect.stringMatching(/Could not save the forecast/));
});

test('a chosen time that the clock overtakes becomes now', async () => {
  const chart = await charting();
  await chart.look();
  chart.services.weather.chooseTime(chart.clock.nowMs() + HOUR_MS);
  await chart.jump(HOUR_MS);
  expect(chart.state('weather').chosenMs).toBeNull();
});

test('the layer and the forecast stored by version 1 still open', async () => {
  const stored = (path) => join(__dirname, '../../fixtures/stored/v1', path);
  const records = { weather: readFileSync(stored('records/weather.json'), 'utf8') };
  const chart = await charting({ records, conditions: { connected: false } });
  const path = `weather/${readdirSync(stored('files/weather'))[0]}`;
  await chart.adapters.files.write(path, readFileSync(stored(`files/${path}`), 'utf8'));
  await chart.look();
  expect(
    getConditions(
      extractPointForecast(chart.drawn(), { lat: 37, lon: -123 }),
      Date.UTC(2026, 5, 20, 19),
    ),
  ).toEqual({
    windKn: 13,
    windFromDeg: 270,
    gustKn: 18,
    waveM: 1.5,
    tempC: 15,
    pressureHpa: expect.closeTo(1015.2),
  });
});
