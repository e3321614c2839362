import express from 'express';

import { serve } from '../../../server/serve';
import { createRelayClient } from '../../../src/services/relayClient';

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
