import { once } from 'node:events';
import { connect } from 'node:net';

import type { BoatMessage } from '../../src/domain/relay/wire';
import { createRelayClient } from '../../src/services/relayClient';
import { readSchedulerTimes } from './stallMonitor';

const SOCKET_TIMEOUT_MS = 60_000;

interface RawRequest {
  method: string;
  path: string;
  headers?: string[];
  body?: string;
}

/** One request on a new connection. It costs far less than `http.request`, so a burst stays a burst. */
function sendRawRequest(url: URL, { method, path, headers = [], body = '' }: RawRequest) {
  const socket = connect(Number(url.port), url.hostname);
  socket.setTimeout(SOCKET_TIMEOUT_MS, () => socket.destroy(new Error(`${method} timed out`)));
  const head = [
    `${method} ${path} HTTP/1.1`,
    `Host: ${url.host}`,
    'Connection: close',
    `Content-Length: ${Buffer.byteLength(body)}`,
    ...headers,
  ];
  const sent = new Promise((resolve) => socket.write([...head, '', body].join('\r\n'), resolve));
  let status = 0;
  socket.once('data', (chunk) => (status = Number(chunk.toString('latin1', 0, 12).split(' ')[1])));
  return { sent, status: once(socket, 'close').then(() => status) };
}

const createMessage = (state: BoatMessage['state'], seq: number): BoatMessage => ({
  pos: null,
  radius: 40,
  state,
  sentAt: seq,
  seq,
});

/**
 * Requests all of `gridPaths` at once, each on its own connection. Then a boat sends an alarm on a
 * new connection, which is the last in the relay's accept queue.
 */
export async function runWeatherBurst(relayUrl: string, relayPid: number, gridPaths: string[]) {
  const url = new URL(relayUrl);
  const relay = createRelayClient(relayUrl);
  const credentials = await relay.open();
  if (!credentials.ok) throw new Error(`Pairing failed: ${credentials.failure}`);
  const { code, secret } = credentials.value;
  await relay.send(credentials.value, createMessage('armed', 1));
  const heldRequest = relay.read(code, { after: 1 });

  const grids = gridPaths.map((path) =>
    sendRawRequest(url, { method: 'GET', path, headers: ['Accept-Encoding: gzip'] }),
  );
  await Promise.all(grids.map(({ sent }) => sent));

  const startMs = performance.now();
  const startCpuMs = readSchedulerTimes(relayPid).cpuMs;
  const alarm = sendRawRequest(url, {
    method: 'PUT',
    path: `/pair/${code}`,
    headers: [`Authorization: Bearer ${secret}`, 'Content-Type: application/json'],
    body: JSON.stringify(createMessage('alarm', 2)),
  });
  const [delivery, statuses] = await Promise.all([
    heldRequest.then((report) => ({
      alarmDelayMs:
        report.ok && report.value.state === 'alarm' ? performance.now() - startMs : Infinity,
      relayCpuMs: readSchedulerTimes(relayPid).cpuMs - startCpuMs,
    })),
    Promise.all(grids.map(({ status }) => status)),
    alarm.status,
  ]);
  return { ...delivery, statuses };
}
