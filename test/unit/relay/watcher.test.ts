import { soundsOf, startPair, trayOf } from '../../support/pairedHarnesses';
import { boatMessage } from '../../support/relay';

const HOUR_MS = 3_600_000;

/** The watcher stays silent until the last of these seconds, and then makes this sound. */
async function expectAfter({ watcher, pass }, seconds, sound) {
  const sounds = soundsOf(watcher);
  await pass(seconds - 1);
  expect([watcher.outputs.sound, ...sounds]).toEqual([null]);
  await pass(1);
  expect(watcher.outputs.sound).toBe(sound);
}

describe("the boat's alarm", () => {
  test('rings the watcher at once, with its screen off and location denied', async () => {
    const { watcher, lieAt } = await startPair({ watcher: { grants: { location: 'denied' } } });
    await watcher.set({ foreground: false });
    await lieAt(60);
    expect(watcher.outputs).toMatchObject({ sound: 'dragging', vibrating: true, keptAlive: true });
    expect(watcher.state('alarm').activeAlerts[0].distM).toBeCloseTo(60);
    expect(trayOf(watcher)).toContain('Anchor dragging');
  });

  test('rings a watcher that joins during it', async () => {
    const { watcher, lieAt, join } = await startPair({ joined: false });
    await lieAt(60);
    await join();
    expect(watcher.outputs.sound).toBe('dragging');
  });

  test('acknowledged on the watcher is quiet there only, for two minutes', async () => {
    const pair = await startPair();
    await pair.lieAt(60);
    await pair.acknowledge(pair.watcher);
    await pair.boat.restart();
    expect(pair.boat.outputs.sound).toBe('dragging');
    await expectAfter(pair, 120, 'dragging');
  });

  test('acknowledged aboard goes on ringing on the watcher', async () => {
    const { boat, watcher, lieAt, acknowledge } = await startPair();
    await lieAt(60);
    await acknowledge(boat);
    await lieAt(10);
    expect(watcher.state('watcher').remoteWatch.message.state).toBe('armed');
    expect(watcher.outputs.sound).toBe('dragging');
  });

  test('that came and went aboard before word got through still rings the watcher', async () => {
    const { boat, watcher, lieAt, acknowledge, pass } = await startPair();
    await boat.set({ connected: false });
    await lieAt(60);
    await acknowledge(boat);
    await lieAt(10);
    await boat.set({ connected: true });
    await pass(3);
    expect(watcher.outputs.sound).toBe('dragging');
  });

  test('rings at once when it is a new one, within the two minutes', async () => {
    const { boat, watcher, lieAt, acknowledge } = await startPair();
    await lieAt(60);
    await acknowledge(watcher);
    await acknowledge(boat);
    await lieAt(10);
    expect(watcher.outputs.sound).toBeNull();
    await lieAt(60);
    expect(watcher.outputs.sound).toBe('dragging');
  });

  test('rings at once with a different cause, and so does a lost link', async () => {
    const pair = await startPair();
    await pair.pass(60, { gps: false });
    expect(pair.watcher.outputs.sound).toBe('no-fix');
    await pair.acknowledge(pair.watcher);
    await pair.lieAt(60);
    expect(pair.watcher.outputs.sound).toBe('dragging');
    await pair.acknowledge(pair.watcher);
    pair.boat.app.stop();
    await expectAfter(pair, 60, 'link-lost');
  });
});

describe('"Link lost"', () => {
  test.each([
    ["the boat's phone dies, though the relay still answers", ({ boat }) => boat.app.stop()],
    ['the boat loses its network', ({ boat }) => boat.set({ connected: false })],
    ['the watcher loses its network', ({ watcher }) => watcher.set({ connected: false })],
    ['the relay dies', ({ relay }) => relay.stop()],
    [
      'the relay no longer knows the code',
      ({ boat, relay }) => [boat.app.stop(), relay.stop(), relay.start()],
    ],
    [
      'no request is ever answered',
      ({ boat, relay }) => [boat.app.stop(), (relay.read = () => new Promise(() => {}))],
    ],
  ])('rings 60 s after the last message when %s', async (_name, fail) => {
    const pair = await startPair();
    await fail(pair);
    await expectAfter(pair, 60, 'link-lost');
    expect(trayOf(pair.watcher)).toContain('Link lost');
  });

  test('counts the time that the message lay at the relay', async () => {
    const pair = await startPair({ joined: false });
    pair.boat.app.stop();
    await pair.pass(45);
    await pair.join();
    await expectAfter(pair, 15, 'link-lost');
  });

  test('is not put off by an old message that reaches a restarted relay', async () => {
    const pair = await startPair();
    const { message } = pair.watcher.state('watcher').remoteWatch;
    pair.boat.app.stop();
    pair.relay.stop();
    await pair.pass(30);
    pair.relay.start();
    await pair.relay.send(pair.ticket(), boatMessage(message.seq - 1, { state: 'alarm' }));
    const reads = jest.spyOn(pair.relay, 'read');
    await expectAfter(pair, 30, 'link-lost');
    expect(reads.mock.calls.length).toBeLessThan(6);
  });

  test.each([HOUR_MS, -HOUR_MS])('does not ring when the clocks move by %d ms', async (shiftMs) => {
    const pair = await startPair();
    const sounds = soundsOf(pair.watcher);
    pair.boat.clock.setWall(pair.boat.clock.nowMs() - shiftMs);
    pair.watcher.clock.setWall(pair.watcher.clock.nowMs() + shiftMs);
    await pair.pass(90);
    expect(sounds).toEqual([]);
  });

  test('is not delayed by a clock that is set back', async () => {
    const pair = await startPair();
    pair.boat.app.stop();
    pair.watcher.clock.setWall(pair.watcher.clock.nowMs() - HOUR_MS);
    await expectAfter(pair, 60, 'link-lost');
  });

  test('acknowledged, rings again after two minutes, or when the link is lost anew', async () => {
    const pair = await startPair();
    await pair.boat.set({ connected: false });
    await pair.pass(60);
    await pair.acknowledge(pair.watcher);
    await expectAfter(pair, 120, 'link-lost');
    await pair.acknowledge(pair.watcher);
    await pair.boat.set({ connected: true });
    await pair.pass(10);
    await pair.boat.set({ connected: false });
    await expectAfter(pair, 60, 'link-lost');
  });

  test('acknowledged after the link is restored, does not delay the next one', async () => {
    const pair = await startPair();
    await pair.boat.set({ connected: false });
    await pair.pass(60);
    await pair.boat.set({ connected: true });
    await pair.pass(10);
    await pair.acknowledge(pair.watcher);
    pair.boat.app.stop();
    await expectAfter(pair, 60, 'link-lost');
  });

  test('does not come of a 30 s relay restart at the worst moment', async () => {
    const { boat, watcher, relay, pass, lieAt } = await startPair();
    const sounds = [soundsOf(boat), soundsOf(watcher)];
    await pass(19);
    relay.stop();
    await pass(30);
    relay.start();
    await pass(150);
    expect(sounds).toEqual([[], []]);
    await lieAt(60);
    expect(watcher.outputs.sound).toBe('dragging');
  });
});

describe('a restart of the watcher', () => {
  test('keeps the role, the pairing and the time left before "Link lost"', async () => {
    const pair = await startPair();
    pair.boat.app.stop();
    await pair.pass(20);
    await pair.watcher.restart(15);
    expect(pair.watcher.state('anchor').role).toBe('watcher');
    await expectAfter(pair, 25, 'link-lost');
  });

  test('after 80 s asks the relay before it rings', async () => {
    const { watcher, pass } = await startPair();
    const sounds = soundsOf(watcher);
    watcher.app.stop();
    await pass(80);
    await watcher.restart();
    await pass(30);
    expect(sounds).toEqual([]);
  });

  test('after 80 s rings at once if the relay has nothing newer', async () => {
    const { boat, watcher, pass } = await startPair();
    boat.app.stop();
    watcher.app.stop();
    await pass(80);
    await watcher.restart();
    expect(watcher.outputs.sound).toBe('link-lost');
  });

  test('with the clock put back waits no longer than the minute', async () => {
    const pair = await startPair();
    pair.boat.app.stop();
    pair.watcher.clock.setWall(pair.watcher.clock.nowMs() - HOUR_MS);
    await pair.watcher.restart();
    await expectAfter(pair, 60, 'link-lost');
  });

  test('keeps the time left if the clock changed while no message arrived', async () => {
    const pair = await startPair();
    pair.boat.app.stop();
    pair.watcher.clock.setWall(pair.watcher.clock.nowMs() - HOUR_MS);
    await pair.pass(20);
    await pair.watcher.restart();
    await expectAfter(pair, 40, 'link-lost');
  });

  test('keeps a ringing alarm ringing, and an acknowledged one quiet', async () => {
    const pair = await startPair();
    await pair.lieAt(60);
    await pair.watcher.restart();
    expect(pair.watcher.outputs.sound).toBe('dragging');
    await pair.acknowledge(pair.watcher);
    await pair.pass(100);
    await pair.watcher.restart();
    await expectAfter(pair, 20, 'dragging');
  });

  test('that never comes is announced by the system within 75 s', async () => {
    const { watcher, pass } = await startPair();
    await pass(200);
    expect(trayOf(watcher)).not.toContain('Anchor watch has stopped');
    watcher.app.stop();
    await pass(75);
    expect(trayOf(watcher)).toContain('Anchor watch has stopped');
  });
});

test('Disarm shows "Watch ended" with a notification and no siren, then or later', async () => {
  const { boat, watcher, pass, ticket, join } = await startPair();
  const { code } = ticket();
  const sounds = soundsOf(watcher);
  boat.services.anchor.disarm();
  await pass(0);
  expect(trayOf(watcher)).toEqual(['Watch ended']);
  await pass(200);
  expect(trayOf(watcher)).toEqual(['Watch ended']);
  expect(sounds).toEqual([]);
  expect(watcher.outputs).toMatchObject({ keptAlive: false, backgroundGps: 'off' });
  expect(await join(code)).toBe('ended');
});

test('Disarm stops a siren that is ringing on the watcher', async () => {
  const { boat, watcher, lieAt, pass } = await startPair();
  await lieAt(60);
  boat.services.anchor.disarm();
  await pass(0);
  expect(watcher.outputs.sound).toBeNull();
});

test('a code is taken as people type it, and a wrong one is told from a dead network', async () => {
  const { watcher, ticket, join } = await startPair({ joined: false });
  expect(await join('ZZZZZZ')).toBe('unknown-code');
  await watcher.set({ connected: false });
  expect(await join()).toBe('unreachable');
  expect(watcher.state('watcher').link).toBeNull();
  await watcher.set({ connected: true });
  expect(await join(' two-ool ')).toBeNull();
  expect(watcher.state('watcher').link.code).toBe(ticket().code);
});

test("the boat's battery under 20% and not charging warns on both phones, once", async () => {
  const { boat, watcher, pass } = await startPair();
  const sounds = [soundsOf(boat), soundsOf(watcher)];
  await boat.set({ battery: { pct: 12, charging: true } });
  await pass(10);
  await boat.set({ battery: { pct: 20, charging: false } });
  await pass(10);
  expect(sounds).toEqual([[], []]);
  await boat.set({ battery: { pct: 19.6, charging: false } });
  await pass(60);
  expect(sounds).toEqual([['warning'], ['warning']]);
  expect(trayOf(watcher)).toContain('The boat phone’s battery is at 19%');
});

test('a boat that has lost its watch without a Disarm warns the watcher at once', async () => {
  const { boat, watcher } = await startPair();
  boat.adapters.storage.records.set('anchor', '{"version":1,"da');
  await boat.restart();
  expect(watcher.outputs.sound).toBe('warning');
  expect(trayOf(watcher)).toContain('The anchor watch is not armed');
});

test('where only location keeps it awake, a watcher without it holds the screen on', async () => {
  const keepAlive = { needsLocation: true, setRunning: async () => {} };
  const { watcher } = await startPair({ watcher: { adapters: () => ({ keepAlive }) } });
  expect(watcher.outputs).toMatchObject({ awakeTags: [], backgroundGps: 'coarse' });
  await watcher.grant({ location: 'denied' });
  expect(watcher.outputs).toMatchObject({ awakeTags: ['foreground-only'], sound: null });
  await watcher.set({ foreground: false });
  expect(trayOf(watcher)).toContain('Keep Lubberline on screen');
  watcher.services.watcher.stopWatching();
  expect(watcher.outputs.awakeTags).toEqual([]);
});
