import { readFileSync } from 'node:fs';

import { soundsOf, startPair, trayOf } from '../../support/pairedHarnesses';
import { boatMessage } from '../../support/relay';
import { startHarness } from '../../support/harness';

const refused = (failure) => ({ ok: false, failure });

/** From now on: the second at which the boat makes each such call, and the message if any. */
function callsTo({ relay, boat: { clock } }, method) {
  const [calls, call, fromMs] = [[], relay[method], clock.monoMs()];
  relay[method] = (ticket, message) => {
    calls.push({ atS: (clock.monoMs() - fromMs) / 1000, ...message });
    return call(ticket, message);
  };
  return calls;
}

describe('getting a code', () => {
  test('shows none until the relay has taken a first message', async () => {
    const harness = await startHarness();
    jest.spyOn(harness.adapters.relay, 'send').mockResolvedValueOnce(refused('unreachable'));
    expect(await harness.services.pairing.pair()).toBe('unreachable');
    expect(harness.state('pairing').pairCode).toBeNull();
  });

  test('draws again if another boat holds it, and asking twice gives one code', async () => {
    const harness = await startHarness();
    const { pair } = harness.services.pairing;
    jest.spyOn(harness.adapters.relay, 'send').mockResolvedValueOnce(refused('code-taken'));
    expect([...(await Promise.all([pair(), pair()])), await pair()]).toEqual([null, null, null]);
    expect(harness.state('pairing').pairCode).toBe('TW0002');
  });
});

test('the boat sends every 10 s, and at once on each change of state', async () => {
  const pair = await startPair();
  const sent = callsTo(pair, 'send');
  await pair.pass(21);
  await pair.lieAt(60);
  await pair.acknowledge(pair.boat);
  await pair.pass(10);
  expect(sent).toMatchObject([
    { atS: 10, state: 'armed', radius: 40, pos: { accM: 4 }, batteryPct: 86, charging: true },
    { atS: 20, state: 'armed' },
    { atS: 24, state: 'alarm', cause: 'dragging', pos: pair.boat.at, fixAgeS: 0 },
    { atS: 24, state: 'acknowledged' },
    { atS: 34, state: 'acknowledged' },
  ]);
  expect(new Set(sent.map(({ sentAt }) => sentAt)).size).toBe(sent.length);
});

test('a new anchor point and radius reach the watcher under the same code', async () => {
  const { boat, watcher, pass } = await startPair();
  const anchor = { lat: 37.8301, lon: -122.44 };
  boat.services.anchor.placeAnchor(anchor);
  boat.services.anchor.setRadius(75);
  await pass(1);
  expect(watcher.state('watcher').remoteWatch.message).toMatchObject({
    anchor: { lat: anchor.lat },
    radius: 75,
  });
});

test.each([
  ['never answers', () => new Promise(() => {})],
  ['is down', async () => refused('unreachable')],
])("a relay that %s does not delay the boat's own alarm", async (_name, send) => {
  const { boat, relay, pass, lieAt } = await startPair();
  relay.send = send;
  await pass(25);
  await lieAt(60);
  expect(boat.outputs.sound).toBe('dragging');
});

test('an alarm whose message is lost is sent again after 3 s', async () => {
  const { watcher, relay, pass, lieAt } = await startPair();
  jest.spyOn(relay, 'send').mockReturnValueOnce(new Promise(() => {}));
  await lieAt(60);
  expect(watcher.outputs.sound).toBeNull();
  await pass(3);
  expect(watcher.outputs.sound).toBe('dragging');
});

describe('seq', () => {
  test('rises across a restart, even if the last ones were never stored', async () => {
    const pair = await startPair();
    const sent = callsTo(pair, 'send');
    await pair.boat.set({ diskFull: true });
    await pair.pass(10);
    await pair.boat.restart();
    expect(sent).toHaveLength(2);
    expect(sent[1].seq).toBeGreaterThan(sent[0].seq);
  });

  test('goes above a higher one that the relay reports, at once', async () => {
    const { relay, watcher, ticket, lieAt } = await startPair();
    await relay.send(ticket(), boatMessage(5000));
    await lieAt(60);
    expect(watcher.state('watcher').remoteWatch.message).toMatchObject({
      seq: 5001,
      state: 'alarm',
    });
  });
});

describe('the boat knows', () => {
  test('whether a watcher is listening, and says aloud when it has gone', async () => {
    const { boat, watcher, pass, join } = await startPair({ joined: false });
    const sounds = soundsOf(boat);
    await pass(200);
    expect(boat.state('pairing')).toMatchObject({ status: 'waiting', lastRemoteSeen: null });
    await pass(4);
    await join();
    const lastRemoteSeen = new Date(boat.clock.nowMs()).toISOString();
    watcher.app.stop();
    await pass(6);
    expect(boat.state('pairing')).toMatchObject({ status: 'listening', lastRemoteSeen });
    await pass(30);
    expect(boat.state('pairing')).toMatchObject({ status: 'silent', lastRemoteSeen });
    expect(sounds).toEqual([]);
    await pass(300);
    expect(sounds).toEqual(['warning']);
    expect(trayOf(boat)).toContain('The watcher is not listening');

    await watcher.restart();
    await pass(10);
    expect(trayOf(boat)).not.toContain('The watcher is not listening');
  });

  test.each([
    ['unreachable', 'unreachable'],
    ['wrong-secret', 'refused'],
  ])('when the answer is %s, and keeps trying', async (failure, status) => {
    const { boat, relay, pass } = await startPair();
    jest.spyOn(relay, 'send').mockResolvedValueOnce(refused(failure));
    await pass(10);
    expect(boat.state('pairing').status).toBe(status);
    await pass(10);
    expect(boat.state('pairing').status).toBe('listening');
  });
});

test('paired but idle, both phones warn every five minutes until the watch is armed', async () => {
  const { boat, watcher, pass } = await startPair({ armed: false });
  const sounds = [soundsOf(boat), soundsOf(watcher)];
  await boat.set({ foreground: false });
  expect(boat.outputs.keptAlive).toBe(true);
  await pass(200);
  await boat.restart();
  await watcher.restart();
  await pass(99);
  expect(sounds).toEqual([[], []]);
  await pass(1);
  expect(sounds).toEqual([['warning'], ['warning']]);
  await pass(300);
  boat.services.anchor.arm();
  await pass(400);
  expect(sounds.map((each) => each.length)).toEqual([2, 2]);
  expect(trayOf(watcher)).not.toContain('The anchor watch is not armed');
});

describe('after Disarm', () => {
  test('DELETE repeats every 10 s, across a restart, until a minute after one succeeds', async () => {
    const pair = await startPair();
    const ends = callsTo(pair, 'end');
    const sent = callsTo(pair, 'send');
    pair.relay.stop();
    pair.boat.services.anchor.disarm();
    await pair.pass(15);
    await pair.boat.restart();
    pair.relay.start();
    await pair.pass(200);
    expect(ends.map(({ atS }) => atS)).toEqual([0, 10, 15, 25, 35, 45, 55, 65, 75, 85]);
    expect(sent).toEqual([]);
    expect(pair.boat.state('pairing')).toMatchObject({ pairCode: null, secret: null, ending: [] });
    expect(trayOf(pair.watcher)).toEqual(['Watch ended']);
  });

  test('a restart after the first successful DELETE keeps the rest of the minute', async () => {
    const pair = await startPair();
    const deleteCalls = callsTo(pair, 'end');
    pair.boat.services.anchor.disarm();
    await pair.pass(25);
    await pair.boat.restart();
    await pair.pass(100);
    expect(deleteCalls.map(({ atS }) => atS)).toEqual([0, 10, 20, 25, 35, 45, 55, 65]);
  });

  test('a boat with no network stays awake for two minutes, not for good', async () => {
    const { boat, pass } = await startPair();
    await boat.set({ connected: false });
    boat.services.anchor.disarm();
    await pass(119);
    expect(boat.outputs.keptAlive).toBe(true);
    await pass(1);
    expect(boat.outputs).toMatchObject({ keptAlive: false, backgroundGps: 'off' });
  });
});

describe('records stored by version 1', () => {
  const stored = (key) => ({
    records: { [key]: readFileSync(`test/fixtures/stored/v1/records/${key}.json`, 'utf8') },
  });

  test('resume the boat’s pairing, and the DELETE of the one before', async () => {
    const { relay } = (await startHarness(stored('pairing'))).adapters;
    expect((await relay.read('7KQ2MX')).value.seq).toBeGreaterThan(412);
    expect((await relay.read('D4RT0N')).failure).toBe('ended');
  });

  test('resume a watcher that rings "Link lost"', async () => {
    const record = JSON.parse(stored('watcher').records.watcher);
    record.data.checkpoint.ringing = 'link-lost';
    record.data.checkpoint.message.state = 'armed';
    const harness = await startHarness({ records: { watcher: JSON.stringify(record) } });
    expect(harness.outputs.sound).toBe('link-lost');
  });

  test('resume a ringing watcher', async () => {
    const harness = await startHarness(stored('watcher'));
    expect(harness.state('watcher').link.code).toBe('7KQ2MX');
    expect(harness.outputs.sound).toBe('dragging');
  });
});
