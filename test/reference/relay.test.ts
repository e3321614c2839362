import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import { globalAgent } from 'node:https';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { buildRelay, spawnRelay } from '../../dev/relay/relayProcess';
import { createPhone, setWatch } from '../../dev/soak/phone';
import { destination } from '../../src/domain/geodesy';
import { request } from '../../src/services/http';
import { createRelayClient } from '../../src/services/relayClient';
import { BAY } from '../support/harness';

const BOAT_COUNT = 24;

const settings = { TRUST_PROXY: '1' };

let directory, bundle, nginx, nginxUrl, relay, weatherServer;
let weatherRequestCount = 0;
let relays = [];
let fleet = [];

async function findFreePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs the sample configuration as it is, but for its ports and its certificate. */
async function startNginx() {
  const port = await findFreePort();
  const certificate =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -keyout privkey.pem -out fullchain.pem ' +
    '-subj /CN=relay -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', certificate.split(' '), { cwd: directory, stdio: 'pipe' });
  globalAgent.options.ca = await readFile(join(directory, 'fullchain.pem'));

  const sample = (await readFile(join(__dirname, '../../server/nginx.conf'), 'utf8'))
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('127.0.0.1:8787', new URL(relays[0].url).host)
    .replace('127.0.0.1:8788', new URL(relays[1].url).host)
    .replace('127.0.0.1:8789', `127.0.0.1:${weatherServer.address().port}`)
    .replaceAll('/etc/ssl/lubberline', directory);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((kind) => `${kind}_temp_path ${kind};`)
    .join('');
  await writeFile(
    join(directory, 'nginx.conf'),
    `daemon off; worker_processes 2; pid nginx.pid; error_log nginx.log; events {}
     http { access_log nginx.log; ${temporary} ${sample} }`,
  );
  nginx = spawn('nginx', ['-p', directory, '-c', 'nginx.conf', '-e', 'stderr'], {
    stdio: 'inherit',
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });

  nginxUrl = `https://127.0.0.1:${port}`;
  relay = createRelayClient(nginxUrl);
  while (!(await relay.open()).ok && nginx.exitCode === null) await setTimeout(50);
}

/** Advances the phones until `isMet` for every pair, which must be before "Link lost". */
async function advanceUntil(isMet, distM = 0) {
  for (let second = 0; second < 45 && !fleet.every(isMet); second += 1) {
    for (const { boat, watcher } of fleet) {
      [boat, watcher].forEach(({ clock }) => clock.advance(1000));
      boat.emitFix(destination(BAY, 0, distM));
    }
    await setTimeout(1000);
  }
  expect(fleet.filter(isMet)).toHaveLength(BOAT_COUNT);
}

/** Every boat sets a new radius, and its watcher receives it without a sound. */
async function expectRadiusDelivered(radiusM) {
  for (const { boat } of fleet) boat.getApp().services.anchor.setRadius(radiusM);
  await advanceUntil(
    ({ watcher }) =>
      watcher.getApp().stores.watcher.getState().remoteWatch.message.radius === radiusM,
  );
  expect(fleet.filter(({ watcher }) => watcher.getSound())).toHaveLength(0);
}

async function countBoatsOn({ url }) {
  const links = fleet.map(({ watcher }) => watcher.getApp().stores.watcher.getState().link);
  const responses = await Promise.all(
    links.map((link) => createRelayClient(url).read(link.code, link)),
  );
  return responses.filter(({ ok }) => ok).length;
}

beforeAll(async () => {
  directory = await mkdtemp(join(tmpdir(), 'lubberline-nginx-'));
  bundle = await buildRelay(directory);
  relays = [await spawnRelay(bundle, settings), await spawnRelay(bundle, settings)];
  weatherServer = createServer((_req, res) => {
    weatherRequestCount += 1;
    res.end();
  });
  await once(weatherServer.listen(0, '127.0.0.1'), 'listening');
  await startNginx();
});

afterAll(async () => {
  for (const { boat, watcher } of fleet) [boat, watcher].forEach((phone) => phone.killApp());
  if (nginx?.kill()) await once(nginx, 'close');
  await Promise.all(relays.map(({ stop }) => stop()));
  weatherServer.close();
  delete globalAgent.options.ca;
  await rm(directory, { recursive: true });
});

const requestGrid = () => request({ url: `${nginxUrl}/weather/grid` });

test('nginx sends weather to its own process', async () => {
  expect((await requestGrid()).status).toBe(200);
  expect(weatherRequestCount).toBe(1);
});

test('nginx answers a flood of weather requests with 503 and Retry-After', async () => {
  let response;
  for (let count = 0; count < 200 && response?.status !== 503; count += 1)
    response = await requestGrid();
  expect(response).toMatchObject({
    status: 503,
    headers: { 'retry-after': '5' },
    data: { error: 'weather-busy' },
  });
});

test('behind nginx, no watcher loses its boat when one of two relays stops or returns', async () => {
  fleet = Array.from({ length: BOAT_COUNT }, () => ({
    boat: createPhone({ relay }),
    watcher: createPhone({ relay }),
  }));
  for (const { boat, watcher } of fleet) await setWatch(boat, watcher, BAY, 40);

  const boatCounts = await Promise.all(relays.map(countBoatsOn));
  expect(boatCounts[0] + boatCounts[1]).toBe(BOAT_COUNT);
  expect(Math.min(...boatCounts)).toBeGreaterThan(0);

  expect(await relays[0].stop()).toBe(0);
  await expectRadiusDelivered(41);
  expect(await countBoatsOn(relays[1])).toBe(BOAT_COUNT);

  relays[0] = await spawnRelay(bundle, { ...settings, PORT: new URL(relays[0].url).port });
  await setTimeout(6000);
  await expectRadiusDelivered(42);
  await expectRadiusDelivered(43);
  expect(await countBoatsOn(relays[0])).toBeGreaterThan(0);

  await relays[1].stop('SIGKILL');
  await advanceUntil(({ watcher }) => watcher.getSound() === 'dragging', 60);
});

// These come after the tests that pair, because they use up this address's allowance.
test.each(['/pair', '/pair/', '/PAIR'])('nginx limits new pairings at %s', async (path) => {
  let response;
  for (let count = 0; count < 100 && response?.status !== 429; count += 1)
    response = await request({ method: 'POST', url: nginxUrl + path });
  expect(response.status).toBe(429);
});

test('nginx has logged no path or client address', async () => {
  expect(await readFile(join(directory, 'nginx.log'), 'utf8')).not.toMatch(/pair|client/);
});
