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

const JOINING_MS = 2 * RELAY_PERIOD_MS;

/**
 * Boats and watchers that call a relay as the app does, cheaply enough for one process to play
 * thousands. Once all have joined, each boat raises one alarm at some moment of the run.
 */
export async function runFleet(url: string, boats: number, runMs: number) {
  const { hostname: host, port } = new URL(url);
  // Each watcher holds a connection of its own. The boats share some, as they would behind nginx.
  const ashore = new Agent({ keepAlive: true, maxFreeSockets: boats });
  const afloat = new Agent({ keepAlive: true, maxSockets: 1000, maxFreeSockets: 1000 });
  const random = createRandom(boats);
  const fromMs = performance.now() + JOINING_MS;
  /** When alarms are raised, in wall-clock time. */
  const period = { startMs: Date.now() + JOINING_MS, endMs: Date.now() + JOINING_MS + runMs };
  const deliveriesMs: number[] = [];
  let errors = 0;

  const call = <Answer>(method: string, path: string, credential = '', body?: BoatMessage) =>
    new Promise<Answer>((resolve, reject) => {
      const headers = { Authorization: `Bearer ${credential}`, 'Content-Type': 'application/json' };
      const agent = method === 'GET' ? ashore : afloat;
      const timeout = HTTP_TIMEOUT_MS + (method === 'GET' ? RELAY_PERIOD_MS : 0);
      const sent = request({ host, port, method, path, headers, agent, timeout }, (response) => {
        if ((response.statusCode ?? 500) >= 300) reject(new Error(`Status ${response.statusCode}`));
        let json = '';
        response
          .setEncoding('utf8')
          .on('data', (chunk: string) => (json += chunk))
          .on('end', () => resolve(JSON.parse(json || 'null') as Answer))
          .on('error', reject);
      });
      sent
        .on('timeout', () => sent.destroy())
        .on('error', reject)
        .end(JSON.stringify(body));
    });

  async function keepWatch(joinAfterMs: number): Promise<void> {
    const alarmAtMs = fromMs + random() * runMs;
    const running = () => performance.now() < fromMs + runMs;
    await setTimeout(joinAfterMs);
    const { code, secret } = await call<PairingCredentials>('POST', '/pair');
    const anchor = { lat: 120 * random() - 60, lon: 360 * random() - 180 };
    let raisedMs: number | null = null;
    let seq = 0;

    const send = () =>
      call('PUT', `/pair/${code}`, secret, {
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
      for (let dueMs = performance.now(); running(); await send()) {
        await setTimeout(Math.max(0, (dueMs += RELAY_PERIOD_MS) - performance.now()));
      }
    }

    async function raiseAlarm() {
      await setTimeout(Math.max(0, alarmAtMs - performance.now()));
      raisedMs = performance.now();
      await send();
    }

    async function listen() {
      let report = await call<BoatReport>('GET', `/pair/${code}`);
      while (running() || (report.state !== 'alarm' && errors === 0)) {
        const { state, sentAt, watchToken } = report;
        report = await call<BoatReport>('GET', `/pair/${code}?after=${sentAt}`, watchToken);
        if (report.state !== state) deliveriesMs.push(performance.now() - (raisedMs ?? NaN));
      }
    }

    await send();
    await Promise.all([sendEveryPeriod(), raiseAlarm(), listen()]);
  }

  await Promise.all(
    Array.from({ length: boats }, (_, i) =>
      keepWatch((i / boats) * JOINING_MS).catch(() => (errors += 1)),
    ),
  );
  ashore.destroy();
  afloat.destroy();
  return { errors, deliveriesMs, period };
}
