import { expectSoundAfter, soundsOf, startPair, trayOf } from '../../support/pairedHarnesses';

const HOUR_MS = 3_600_000;

describe('a restart of the watcher', () => {
  test('keeps the role, the pairing and the time left before "Link lost"', async () => {
    const pair = await startPair();
    pair.boat.app.stop();
    await pair.pass(20);
    await pair.watcher.restart(15);
    expect(pair.watcher.state('anchor').role).toBe('watcher');
    await expectSoundAfter(pair, 25, 'link-lost');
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
    await expectSoundAfter(pair, 60, 'link-lost');
  });

  test('keeps the time left if the clock changed while no message arrived', async () => {
    const pair = await startPair();
    pair.boat.app.stop();
    pair.watcher.clock.setWall(pair.watcher.clock.nowMs() - HOUR_MS);
    await pair.pass(20);
    await pair.watcher.restart();
    await expectSoundAfter(pair, 40, 'link-lost');
  });

  test('keeps a ringing alarm ringing', async () => {
    const pair = await startPair();
    await pair.lieAt(60);
    await pair.watcher.restart();
    expect(pair.watcher.outputs.sound).toBe('dragging');
  });

  test('keeps the time left of an acknowledgement', async () => {
    const pair = await startPair();
    await pair.lieAt(60);
    await pair.acknowledge(pair.watcher);
    await pair.pass(100);
    await pair.watcher.restart();
    await expectSoundAfter(pair, 20, 'dragging');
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
