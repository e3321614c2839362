import { once } from 'node:events';

import axios from 'axios';
import express from 'express';

import { createMadeUpForecast } from '../../../dev/weather/madeUpForecast';
import { createWeatherRoutes } from '../../../server/weather/routes';
import { byQuantity } from '../../../src/domain/weather/frame';
import { createWeatherClient } from '../../../src/services/weatherClient';

const AREA = { south: 36, west: -124, stepDeg: 0.25, rows: 3, cols: 3 };

async function askThrough(handler, area = AREA) {
  const server = express().use('/relay', handler).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const client = createWeatherClient(`http://127.0.0.1:${server.address().port}/relay/`);
  const answer = await client.grid(area, Date.UTC(2026, 5, 20, 19));
  server.close().closeAllConnections();
  return answer;
}

test('the client brings a grid from the relay, or word that there is none', async () => {
  const relay = createWeatherRoutes(createMadeUpForecast(), Date.now);
  const grid = await askThrough(relay);
  expect([grid.area, grid.steps[0].validTime]).toEqual([AREA, '2026-06-20T18:00:00.000Z']);
  expect(await askThrough(relay, { ...AREA, west: 10 })).toBe('noCoverage');

  grid.steps[0].tempC.pop();
  expect(await askThrough((_req, res) => res.json(grid))).toBe('faulty');
});

test('the query contains only the area and the time', async () => {
  const handler = jest.fn((_req, res) => res.sendStatus(404));
  await askThrough(handler);
  const [request] = handler.mock.calls[0];
  expect(Object.keys(request.query)).toEqual(['south', 'west', 'stepDeg', 'rows', 'cols', 'time']);
});

test.each([
  ['a dropped connection', 'unreachable', (req) => req.socket.destroy()],
  ['a server error', 'faulty', (_req, res) => res.sendStatus(502)],
  ["a marina's sign-in page", 'faulty', (_req, res) => res.send('<html>Sign in</html>')],
])('%s is %s', async (_, refusal, handler) => {
  expect(await askThrough(handler)).toBe(refusal);
});

describe('when the relay answers 503', () => {
  const GRID = {
    area: { ...AREA, rows: 1, cols: 1 },
    steps: [
      {
        validTime: '2026-06-20T18:00:00Z',
        issuedAt: '2026-06-20T12:00:00Z',
        ...byQuantity(() => [1]),
      },
    ],
  };
  let request;
  const requestGrid = () => createWeatherClient('').grid(GRID.area, 0);

  beforeEach(() => {
    jest.useFakeTimers();
    request = jest.spyOn(axios, 'request').mockResolvedValue({ status: 503 });
  });
  afterEach(() => {
    request.mockRestore();
    jest.useRealTimers();
  });

  test('the client retries after 5 to 10 s', async () => {
    const result = requestGrid();
    await jest.advanceTimersByTimeAsync(4999);
    expect(request).toHaveBeenCalledTimes(1);
    request.mockResolvedValue({ status: 200, data: GRID });
    await jest.advanceTimersByTimeAsync(5001);
    expect(await result).toEqual(GRID);
  });

  test('a second 503 is reported as no answer, not as a fault', async () => {
    const result = requestGrid();
    await jest.advanceTimersByTimeAsync(60_000);
    expect(await result).toBe('unreachable');
    expect(request).toHaveBeenCalledTimes(2);
  });
});
