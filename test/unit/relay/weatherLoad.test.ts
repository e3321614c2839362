import { once } from 'node:events';
import { get } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import { createRelayClient } from '../../../src/services/relayClient';
import { boatMessage, startTestRelay } from '../../support/relay';

const LIMIT = 4;
const STEP_TIMES_MS = [0, 1, 2, 3, 4].map((hours) => hours * 3_600_000);
const GRID_PATH = '/weather/grid?south=36&west=-124&stepDeg=1&rows=2&cols=2&time=1970-01-01T00:00Z';

let relay, forecast, withForecast, releaseForecast, client, pendingResponses;

const getHealth = async () => (await fetch(`${relay.url}/health`)).json();

async function waitForRequestCount(expectedCount) {
  while ((await getHealth()).weatherRequests !== expectedCount) await setTimeout(5);
}

/** After an abort, `fetch` would open an idle connection that delays `relay.close` by seconds. */
async function requestGridStatus(signal) {
  const [response] = await once(get(relay.url + GRID_PATH, { agent: false, signal }), 'response');
  return response.resume().statusCode;
}

// Fills the weather queue with requests that wait for `releaseForecast`.
beforeEach(async () => {
  const released = new Promise((resolve) => (releaseForecast = resolve));
  forecast = { stepTimes: () => STEP_TIMES_MS, read: jest.fn(() => null) };
  withForecast = jest.fn((work) => released.then(() => work(forecast)));
  relay = await startTestRelay({
    limits: { weatherRequests: LIMIT },
    forecasts: { withForecast, newestRunMs: () => null, close() {} },
  });
  client = new AbortController();
  pendingResponses = Promise.allSettled(
    Array.from({ length: LIMIT }, () => requestGridStatus(client.signal)),
  );
  await waitForRequestCount(LIMIT);
});

afterEach(() => {
  releaseForecast();
  return relay.close();
});

test.each([GRID_PATH, '/weather?lat=36&lon=-124'])(
  'a full queue answers 503 to %s',
  async (path) => {
    const response = await fetch(relay.url + path);
    expect([response.status, response.headers.get('Retry-After')]).toEqual([503, '5']);
    expect(await response.json()).toMatchObject({ error: 'weather-busy' });
  },
);

test('only two requests run at a time', () => {
  expect(withForecast).toHaveBeenCalledTimes(2);
});

test('queued requests are answered in the end', async () => {
  releaseForecast();
  expect((await pendingResponses).map(({ value }) => value)).toEqual([404, 404, 404, 404]);
});

test('a full queue shows in /health', async () => {
  expect(await getHealth()).toMatchObject({ status: 'full', saturation: { weatherRequests: 1 } });
});

test('an alarm passes a full queue', async () => {
  const relayClient = createRelayClient(relay.url);
  const { value: credentials } = await relayClient.open();
  await relayClient.send(credentials, boatMessage(1, { state: 'alarm' }));
  expect((await relayClient.read(credentials.code)).value.state).toBe('alarm');
});

describe('after the clients disconnect', () => {
  beforeEach(async () => {
    client.abort();
    await waitForRequestCount(0);
    releaseForecast();
    await Promise.allSettled(withForecast.mock.results.map(({ value }) => value));
  });

  test('queued requests never start', () => expect(withForecast).toHaveBeenCalledTimes(2));

  test('each running request stops after one step', () =>
    expect(forecast.read).toHaveBeenCalledTimes(2));

  test('no error is logged', () => expect(relay.logEntries).toEqual([]));
});

test('a failure is logged with its stack but without its message', async () => {
  forecast.read.mockImplementationOnce(() => {
    throw new RangeError('No value\n    at 37.83121');
  });
  releaseForecast();
  await pendingResponses;
  expect(relay.logEntries).toMatchObject([{ level: 'error', errorName: 'RangeError' }]);
  expect(relay.logEntries[0].stack[0]).toContain('weatherLoad.test.ts');
  expect(JSON.stringify(relay.logEntries)).not.toContain('37.83121');
});
