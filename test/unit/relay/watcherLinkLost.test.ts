import { expectSoundAfter, soundsOf, startPair, trayOf } from '../../support/pairedHarnesses';
import { boatMessage } from '../../support/relay';

const HOUR_MS = 3_600_000;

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
    await expectSoundAfter(pair, 60, 'link-lost');
    expect(trayOf(pair.watcher)).toContain('Link lost');
  });

  test('includes the age of the message at the relay', async () => {
    const pair = await startPair({ joined: false });
    pair.boat.app.stop();
    await pair.pass(45);
    await pair.join();
    await expectSoundAfter(pair, 15, 'link-lost');
  });

  test('is not delayed by an old message that reaches a restarted relay', async () => {
    const pair = await startPair();
    const { message } = pair.watcher.state('watcher').remoteWatch;
    pair.boat.app.stop();
    pair.relay.stop();
    await pair.pass(30);
    pair.relay.start();
    await pair.relay.send(pair.ticket(), boatMessage(message.seq - 1, { state: 'alarm' }));
    const reads = jest.spyOn(pair.relay, 'read');
    await expectSoundAfter(pair, 30, 'link-lost');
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
    await expectSoundAfter(pair, 60, 'link-lost');
  });

  test('acknowledged, rings again after two minutes', async () => {
    const pair = await startPair();
    await pair.boat.set({ connected: false });
    await pair.pass(60);
    await pair.acknowledge(pair.watcher);
    await expectSoundAfter(pair, 120, 'link-lost');
  });

  test('acknowledged, rings again when the link is restored and lost again', async () => {
    const pair = await startPair();
    await pair.boat.set({ connected: false });
    await pair.pass(60);
    await pair.acknowledge(pair.watcher);
    await pair.boat.set({ connected: true });
    await pair.pass(10);
    await pair.boat.set({ connected: false });
    await expectSoundAfter(pair, 60, 'link-lost');
  });

  test('acknowledged after the link is restored, does not delay the next one', async () => {
    const pair = await startPair();
    await pair.boat.set({ connected: false });
    await pair.pass(60);
    await pair.boat.set({ connected: true });
    await pair.pass(10);
    await pair.acknowledge(pair.watcher);
    pair.boat.app.stop();
    await expectSoundAfter(pair, 60, 'link-lost');
  });

  test('is not caused by a 30 s relay restart at the worst moment', async () => {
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
