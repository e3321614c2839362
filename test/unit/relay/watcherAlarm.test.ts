import { expectSoundAfter, startPair, trayOf } from '../../support/pairedHarnesses';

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
    await expectSoundAfter(pair, 120, 'dragging');
  });

  test('acknowledged aboard goes on ringing on the watcher', async () => {
    const { boat, watcher, lieAt, acknowledge } = await startPair();
    await lieAt(60);
    await acknowledge(boat);
    await lieAt(10);
    expect(watcher.state('watcher').remoteWatch.message.state).toBe('armed');
    expect(watcher.outputs.sound).toBe('dragging');
  });

  test('that ended while the boat was offline still rings the watcher', async () => {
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

  test('rings at once with a different cause', async () => {
    const pair = await startPair();
    await pair.pass(60, { gps: false });
    expect(pair.watcher.outputs.sound).toBe('no-fix');
    await pair.acknowledge(pair.watcher);
    await pair.lieAt(60);
    expect(pair.watcher.outputs.sound).toBe('dragging');
  });

  test('acknowledged on the watcher does not delay "Link lost"', async () => {
    const pair = await startPair();
    await pair.lieAt(60);
    await pair.acknowledge(pair.watcher);
    pair.boat.app.stop();
    await expectSoundAfter(pair, 60, 'link-lost');
  });
});
