import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import request from 'supertest';

import { buildRelay, spawnRelay } from '../../../dev/relay/relayProcess';
import { createRelayClient } from '../../../src/services/relayClient';
import { boatMessage } from '../../support/relay';

let directory, bundle, relay;

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'lubberline-relay-'));
  bundle = await buildRelay(directory);
});
afterEach(() => relay?.stop());
afterAll(() => rm(directory, { recursive: true }));

async function startPaired() {
  relay = await spawnRelay(bundle, { TRUST_PROXY: ' 1 ', HOST: '' });
  const client = createRelayClient(relay.url);
  const credentials = (await client.open()).value;
  await client.send(credentials, boatMessage(1));
  return { client, credentials };
}

test.each([
  [{ RELAY_KEY: '' }, /RELAY_KEY: .*32 characters/],
  [{ RELAY_KEY: 'k'.repeat(31) }, /RELAY_KEY: .*32 characters/],
  [{ PORT: '70000', TRUST_PROXY: 'true' }, /PORT: .*65535; TRUST_PROXY: .*number of proxies/],
])('the built relay does not start with %j, and says why', async (settings, expectedMessage) => {
  const starting = spawnRelay(bundle, settings);
  await expect(starting).rejects.toThrow(expectedMessage);
  await expect(starting).rejects.toThrow('Exit code 1');
});

test('it listens on loopback by default, and says so when its port is taken', async () => {
  await startPaired();
  const { hostname, port } = new URL(relay.url);
  expect(hostname).toBe('127.0.0.1');
  await expect(spawnRelay(bundle, { PORT: port })).rejects.toThrow('already in use');
});

test('on SIGTERM it answers the requests that it holds, then exits cleanly', async () => {
  const { client, credentials } = await startPaired();
  const held = client.read(credentials.code, { after: boatMessage(1).sentAt });
  // An out-of-order message releases no request, and its response shows when the watcher has polled.
  while ((await client.send(credentials, boatMessage(0))).value.watcherAgeS === null);
  expect(await relay.stop()).toBe(0);
  expect((await held).value).toMatchObject(boatMessage(1));
});

test('requests, good or bad, put no position, code, secret or address in the log', async () => {
  const { client, credentials } = await startPaired();
  const { watchToken } = (await client.read(credentials.code)).value;
  const headers = { Authorization: `Bearer ${credentials.secret}`, 'X-Forwarded-For': '192.0.2.7' };
  const call = (method, path) => request(relay.url)[method](path).set(headers).type('json');
  const text = JSON.stringify(boatMessage(2));
  await call('put', `/pair/${credentials.code}`).send(text.slice(0, -1)).expect(400);
  await call('put', `/pair/${credentials.code}`).send(text.repeat(50)).expect(413);
  await call('get', `/pair/${credentials.code}%E0`).expect(400);
  await call('get', '/weather?lat=37.83121&lon=-122.44213&time=2026-06-20T23:00:00Z').expect(404);
  for (let i = 0; i < 21; i += 1) await call('get', '/pair/ZZZZZZ');
  await client.end(credentials);
  await relay.stop();

  expect(relay.output()).toContain('Relay stopped');
  const { code, secret } = credentials;
  for (const word of ['37.83121', '122.44213', code, 'ZZZZZZ', secret, watchToken, '192.0.2.7'])
    expect(relay.output()).not.toContain(word);
});

test('every log line is JSON with a level, a time and a message', async () => {
  await startPaired();
  await relay.stop();
  const entries = relay
    .output()
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(entries.at(-1)).toEqual({
    level: 'info',
    time: expect.stringMatching(/^\d{4}-.*Z$/),
    msg: 'Relay stopped',
  });
});
