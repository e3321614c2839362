import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { globalAgent } from 'node:https';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { buildRelay, spawnRelay } from '../../dev/relay/relayProcess';
import { createPhone, setWatch } from '../../dev/soak/phone';
import { destination } from '../../src/domain/geodesy';
import { createRelayClient } from '../../src/services/relayClient';
import { BAY } from '../support/harness';

const BOATS = 24;

let folder, bundle, nginx;
let relays = [];
let fleet = [];

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

/** Runs the sample configuration as it is, but for its ports and its certificate. */
async function startNginx() {
  const port = await freePort();
  const certificate =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -keyout privkey.pem -out fullchain.pem ' +
    '-subj /CN=relay -addext subjectAltName=IP:127.0.0.1';
  execFileSync('openssl', certificate.split(' '), { cwd: folder, stdio: 'pipe' });
  globalAgent.options.ca = await readFile(join(folder, 'fullchain.pem'));

  const sample = (await readFile(join(__dirname, '../../server/nginx.conf'), 'utf8'))
    .replace('listen 443', `listen 127.0.0.1:${port}`)
    .replace('127.0.0.1:8787', new URL(relays[0].url).host)
    .replace('127.0.0.1:8788', new URL(relays[1].url).host)
    .replaceAll('/etc/ssl/lubberline', folder);
  const temporary = ['client_body', 'proxy', 'fastcgi', 'uwsgi', 'scgi']
    .map((kind) => `${kind}_temp_path ${kind};`)
    .join('');
  await writeFile(
    join(folder, 'nginx.conf'),
    `daemon off; worker_processes 2; pid nginx.pid; error_log nginx.log; events {}
     http { access_log nginx.log; ${temporary} ${sample} }`,
  );
  nginx = spawn('nginx', ['-p', folder, '-c', 'nginx.conf', '-e', 'stderr'], {
    stdio: 'inherit',
    env: { PATH: `${process.env.PATH}:/usr/sbin` },
  });

  const relay = createRelayClient(`https://127.0.0.1:${port}`);
  while (!(await relay.open()).ok && nginx.exitCode === null) await setTimeout(50);
  return relay;
}

/** Lets the phones' seconds pass until it is so for every pair, which must be before "Link lost". */
async function until(isSo, distM = 0) {
  for (let second = 0; second < 45 && !fleet.every(isSo); second += 1) {
    for (const { boat, watcher } of fleet) {
      [boat, watcher].forEach(({ clock }) => clock.advance(1000));
      boat.emitFix(destination(BAY, 0, distM));
    }
    await setTimeout(1000);
  }
  expect(fleet.filter(isSo)).toHaveLength(BOATS);
}

/** Every boat sets a new radius, and its watcher comes to know it without having been woken. */
async function expectWordGetsThrough(radiusM) {
  for (const { boat } of fleet) boat.getApp().services.anchor.setRadius(radiusM);
  await until(
    ({ watcher }) =>
      watcher.getApp().stores.watcher.getState().remoteWatch.message.radius === radiusM,
  );
  expect(fleet.filter(({ watcher }) => watcher.getSound())).toHaveLength(0);
}

async function boatsOn({ url }) {
  const links = fleet.map(({ watcher }) => watcher.getApp().stores.watcher.getState().link);
  const answers = await Promise.all(
    links.map((link) => createRelayClient(url).read(link.code, link)),
  );
  return answers.filter(({ ok }) => ok).length;
}

afterAll(async () => {
  for (const { boat, watcher } of fleet) [boat, watcher].forEach((phone) => phone.killApp());
  if (nginx?.kill()) await once(nginx, 'close');
  await Promise.all(relays.map((relay) => relay.stop()));
  delete globalAgent.options.ca;
  await rm(folder, { recursive: true });
});

test('behind nginx, no watcher loses its boat when one of two relays stops or returns', async () => {
  folder = await mkdtemp(join(tmpdir(), 'lubberline-nginx-'));
  bundle = await buildRelay(folder);
  const settings = { TRUST_PROXY: '1' };
  relays = [await spawnRelay(bundle, settings), await spawnRelay(bundle, settings)];
  const relay = await startNginx();
  fleet = Array.from({ length: BOATS }, () => ({
    boat: createPhone({ relay }),
    watcher: createPhone({ relay }),
  }));
  for (const { boat, watcher } of fleet) await setWatch(boat, watcher, BAY, 40);

  const shares = await Promise.all(relays.map(boatsOn));
  expect(shares[0] + shares[1]).toBe(BOATS);
  expect(Math.min(...shares)).toBeGreaterThan(0);

  expect(await relays[0].stop()).toBe(0);
  await expectWordGetsThrough(41);
  expect(await boatsOn(relays[1])).toBe(BOATS);

  relays[0] = await spawnRelay(bundle, { ...settings, PORT: new URL(relays[0].url).port });
  await setTimeout(6000);
  await expectWordGetsThrough(42);
  await expectWordGetsThrough(43);
  expect(await boatsOn(relays[0])).toBeGreaterThan(0);

  await relays[1].stop('SIGKILL');
  await until(({ watcher }) => watcher.getSound() === 'dragging', 60);
  expect(await readFile(join(folder, 'nginx.log'), 'utf8')).not.toMatch(/pair|client/);
});
