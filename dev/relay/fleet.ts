import { Agent, request } from 'node:http';
import { setTimeout } from 'node:timers/promises';

import {
  RELAY_PERIOD_MS,
  type BoatMessage,
  type BoatReport,
  type PairingCredentials,
} from '../../src/domain/relay/wire';
import { HTTP_TIMEOUT_MS } from '../../src/services/http';
import { createRandom } from '../simulator/noise';

const RAMP_UP_MS = 2 * RELAY_PERIOD_MS;

/**
 * Boats and watchers that call a relay as the app does, cheaply enough for one process to play
 * thousands. Once all have joined, each boat raises one alarm at some moment of the run.
 */
export async function runFleet(url: string, boatCount: number, runMs: number) {
  const { hostname: host, port } = new URL(url);
  // Each watcher holds a connection of its own. The boats share some, as they would behind nginx.
  const watcherAgent = new Agent({ keepAlive: true, maxFreeSockets: boatCount });
  const boatAgent = new Agent({ keepAlive: true, maxSockets: 1000, maxFreeSockets: 1000 });
  const random = createRandom(boatCount);
  const fromMs = performance.now() + RAMP_UP_MS;
  /** When alarms are raised, in wall-clock time. */
  const period = { startMs: Date.now() + RAMP_UP_MS, endMs: Date.now() + RAMP_UP_MS + runMs };
  const deliveriesMs: number[] = [];
  let errors = 0;

  const sendRequest = <Body>(method: string, path: string, credential = '', body?: BoatMessage) =>
    new Promise<Body>((resolve, reject) => {
      const headers = { Authorization: `Bearer ${credential}`, 'Content-Type': 'application/json' };
      const agent = method === 'GET' ? watcherAgent : boatAgent;
      const timeout = HTTP_TIMEOUT_MS + (method === 'GET' ? RELAY_PERIOD_MS : 0);
      const sent = request({ host, port, method, path, headers, agent, timeout }, (response) => {
        if ((response.statusCode ?? 500) >= 300) reject(new Error(`Status ${response.statusCode}`));
        let json = '';
        response
          .setEncoding('utf8')
          .on('data', (chunk: string) => (json += chunk))
          .on('end', () => resolve(JSON.parse(json || 'null') as Body))
          .on('error', reject);
      });
      sent
        .on('timeout', () => sent.destroy())
        .on('error', reject)
        .end(JSON.stringify(body));
    });

  async function runBoatAndWatcher(joinAfterMs: number): Promise<void> {
    const alarmAtMs = fromMs + random() * runMs;
    const isRunning = () => performance.now() < fromMs + runMs;
    await setTimeout(joinAfterMs);
    const { code, secret } = await sendRequest<PairingCredentials>('POST', '/pair');
    const anchor = { lat: 120 * random() - 60, lon: 360 * random() - 180 };
    let raisedMs: number | null = null;
    let seq = 0;

    const publishMessage = () =>
      sendRequest('PUT', `/pair/${code}`, secret, {
        pos: { ...anchor, accM: 4 },
        anchor,
        radius: 40,
        state: raisedMs === null ? 'armed' : 'alarm',
        sentAt: new Date(Date.now() + seq).toISOString(),
        batteryPct: 86,
        charging: true,
        seq: (seq += 1),
      });

    async function sendEveryPeriod() {
      for (let dueMs = performance.now(); isRunning(); await publishMessage()) {
        await setTimeout(Math.max(0, (dueMs += RELAY_PERIOD_MS) - performance.now()));
      }
    }

    async function raiseAlarm() {
      await setTimeout(Math.max(0, alarmAtMs - performance.now()));
      raisedMs = performance.now();
      await publishMessage();
    }

    async function pollUntilAlarm() {
      let report = await sendRequest<BoatReport>('GET', `/pair/${code}`);
      while (isRunning() || (report.state !== 'alarm' && errors === 0)) {
        const { state, sentAt, watchToken } = report;
        report = await sendRequest<BoatReport>('GET', `/pair/${code}?after=${sentAt}`, watchToken);
        if (report.state !== state) deliveriesMs.push(performance.now() - (raisedMs ?? NaN));
      }
    }

    await publishMessage();
    await Promise.all([sendEveryPeriod(), raiseAlarm(), pollUntilAlarm()]);
  }

  await Promise.all(
    Array.from({ length: boatCount }, (_, i) =>
      runBoatAndWatcher((i / boatCount) * RAMP_UP_MS).catch(() => (errors += 1)),
    ),
  );
  watcherAgent.destroy();
  boatAgent.destroy();
  return { errors, deliveriesMs, period };
}
