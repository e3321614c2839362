import request from 'supertest';
import * as z from 'zod';

import { WATCH_CAUSES, WATCH_STATES } from '../../../src/domain/anchor/watch';
import { createRemoteWatch } from '../../../src/domain/relay/remoteWatch';
import { createRelayClient } from '../../../src/services/relayClient';
import { startTestRelay } from '../../support/relay';

// What an installed version 1.0 sends and accepts. Never update these to follow the source.
const V1_STATES = ['idle', 'armed', 'alarm', 'acknowledged'];
const V1_CAUSES = ['dragging', 'no-fix'];
const nonNegative = z.number().min(0);
const seq = z.int().min(0);
const position = { lat: z.number().min(-90).max(90), lon: z.number().min(-180).max(180) };
const v1CredentialsSchema = z.object({ code: z.string(), secret: z.string() });
const v1PublishSchema = z.object({ watcherAgeS: nonNegative.nullable(), seq: seq.nullable() });
const v1ReportSchema = z.object({
  pos: z.object({ ...position, accM: nonNegative.nullable() }).nullable(),
  radius: z.number().min(10).max(500),
  state: z.enum(V1_STATES),
  sentAt: z.union([z.iso.datetime({ offset: true }), nonNegative]),
  anchor: z.object(position).optional(),
  cause: z.enum(V1_CAUSES).optional(),
  fixAgeS: nonNegative.optional(),
  batteryPct: nonNegative.max(100).optional(),
  charging: z.boolean().optional(),
  seq: seq.optional(),
  lastAlarm: z.object({ seq, cause: z.enum(V1_CAUSES) }).optional(),
  ageS: nonNegative,
  watchToken: z.string(),
});
const V1_ALARM = {
  pos: { lat: 37.8318, lon: -122.4421, accM: 4 },
  radius: 40,
  state: 'alarm',
  sentAt: '2026-06-20T23:00:07.000Z',
  anchor: { lat: 37.8312, lon: -122.4421 },
  cause: 'dragging',
  fixAgeS: 1,
  batteryPct: 80,
  charging: false,
  seq: 7,
  lastAlarm: { seq: 7, cause: 'dragging' },
};

let relay, credentials;

const callAsBoat = (method) =>
  request(relay.url)
    [method](`/pair/${credentials.code}`)
    .auth(credentials.secret, { type: 'bearer' });
const getReport = () => request(relay.url).get(`/pair/${credentials.code}`);
const readAsV1Watcher = async () => v1ReportSchema.parse((await getReport().expect(200)).body);

beforeEach(async () => {
  relay = await startTestRelay();
  credentials = v1CredentialsSchema.parse(
    (await request(relay.url).post('/pair').expect(201)).body,
  );
});
afterEach(() => relay.close());

test("a 1.0 boat's alarm reaches a 1.0 watcher", async () => {
  const { body } = await callAsBoat('put').send(V1_ALARM).expect(200);
  expect(v1PublishSchema.parse(body)).toEqual({ watcherAgeS: null, seq: 7 });
  expect(await readAsV1Watcher()).toMatchObject(V1_ALARM);
});

test("a 1.0 boat's alarm rings a current watcher", async () => {
  await callAsBoat('put').send(V1_ALARM);
  const { value: report } = await createRelayClient(relay.url).read(credentials.code);
  expect(createRemoteWatch(report, 0).ringing).toBe('dragging');
});

test('a 1.0 watcher reads a keep-out sector alarm as dragging', async () => {
  const newFields = {
    sector: { fromDeg: 350, toDeg: 20 },
    inSector: true,
    maxDistM: 31,
    alarmAgeS: 4,
  };
  await callAsBoat('put')
    .send({ ...V1_ALARM, ...newFields })
    .expect(200);
  expect(await readAsV1Watcher()).toMatchObject({ state: 'alarm', cause: 'dragging' });
});

test('a 1.0 watcher reads a message whose position has been dropped', async () => {
  await callAsBoat('put').send(V1_ALARM);
  relay.clock.advance(3_600_000);
  expect(await readAsV1Watcher()).toMatchObject({ pos: null, state: 'alarm', ageS: 3600 });
});

test('a 1.0 watcher learns that a 1.0 boat ended the watch', async () => {
  await callAsBoat('delete').expect(204);
  expect((await getReport()).body).toEqual({ error: 'ended', message: expect.any(String) });
});

test('no state or cause exists that a 1.0 watcher would reject', () => {
  expect([WATCH_STATES, WATCH_CAUSES]).toEqual([V1_STATES, V1_CAUSES]);
});
