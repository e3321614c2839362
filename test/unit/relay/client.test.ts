import express from 'express';

import { createHeadlessAdapters } from '../../../dev/headless';
import { createManualClock } from '../../../dev/headless/clock';
import { createFakeDevice } from '../../../dev/headless/fakeDevice';
import { serve } from '../../../server/serve';
import { createRelayClient } from '../../../src/services/relayClient';
import { readLogEntries } from '../../support/diagnostics';

const UNREACHABLE = { ok: false, failure: 'unreachable' };

test.each([
  ["a marina's login page", (res) => res.send('<h1>Welcome to the marina</h1>')],
  ["a proxy's 410", (res) => res.status(410).send('Gone')],
  ["a proxy's 502", (res) => res.status(502).json({ error: 'Bad gateway', message: '' })],
  ['half a report', (res) => res.json({ state: 'armed' })],
  ['a dropped connection', (res) => res.destroy()],
])('%s counts as no answer from the relay', async (_name, respond) => {
  const app = express().use((_req, res) => respond(res));
  const server = await serve({ app, close() {} }, '127.0.0.1', 0);
  const answer = await createRelayClient(server.url).read('7KQ2MX');
  await server.close();
  expect(answer).toEqual(UNREACHABLE);
});

/** Reads once for each of `responders`, and returns the client's logger. */
async function readWithLogger(responders) {
  const { logger } = createHeadlessAdapters(createFakeDevice(createManualClock()));
  const app = express().use((_req, res) => responders.shift()(res));
  const server = await serve({ app, close() {} }, '127.0.0.1', 0);
  const client = createRelayClient(server.url, logger);
  while (responders.length > 0) await client.read('7KQ2MX');
  await server.close();
  return logger;
}

test('logs only the changes of reachability', async () => {
  const logger = await readWithLogger(
    [502, 502, 200].map((status) => (res) => res.sendStatus(status)),
  );
  expect(await readLogEntries(logger, 'reachability')).toEqual([
    { result: 'unreachable', status: 502 },
    { result: 'unreachable', status: 200 },
  ]);
});

test('logs the cause of a failed request', async () => {
  const logger = await readWithLogger([(res) => res.destroy()]);
  expect(await readLogEntries(logger, 'error')).toMatchObject([
    { operation: 'GET pairing', code: 'ECONNRESET' },
  ]);
});
