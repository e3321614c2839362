import { startPair, trayOf } from '../../support/pairedHarnesses';
import { startHarness } from '../../support/harness';
import { anchored } from './anchored';

const neverSettle = () => new Promise(() => {});
const refuseKeepAlive = () => ({
  keepAlive: { setRunning: () => Promise.reject(new Error('Service start refused')) },
});

function armWatch({ services, at }) {
  services.anchor.placeAnchor(at);
  services.anchor.arm();
}

afterEach(() => jest.restoreAllMocks());

describe('starting the background services', () => {
  test('does not wait for a notification call that hangs', async () => {
    const notifications = { show: neverSettle, schedule: neverSettle, cancel: neverSettle };
    const harness = await anchored({ adapters: () => ({ notifications }) });
    expect(harness.outputs).toMatchObject({ backgroundGps: 'precise', keptAlive: true });
  });

  test('continues after an earlier location call times out', async () => {
    const harness = await startHarness();
    jest.spyOn(harness.adapters.position, 'setBackground').mockImplementationOnce(neverSettle);
    await harness.restart();
    armWatch(harness);
    await harness.wait(10);
    expect(harness.outputs).toMatchObject({ backgroundGps: 'precise', keptAlive: true });
  });

  test('reports a start that times out as refused', async () => {
    const harness = await startHarness();
    jest.spyOn(harness.adapters.keepAlive, 'setRunning').mockImplementation(neverSettle);
    armWatch(harness);
    await harness.wait(11);
    expect(harness.state('backgroundTasks').isRefused).toBe(true);
  });
});

describe('a watch whose background service was refused', () => {
  test('keeps the screen on until it is disarmed', async () => {
    const harness = await anchored({ adapters: refuseKeepAlive });
    expect(harness.outputs.awakeTags).toHaveLength(1);
    harness.services.anchor.disarm();
    expect(harness.outputs.awakeTags).toEqual([]);
  });

  test('sounds a warning when the boat app leaves the foreground', async () => {
    const harness = await anchored({ adapters: refuseKeepAlive });
    await harness.set({ foreground: false });
    expect(harness.outputs.sound).toBe('warning');
  });

  test('sounds a warning when the watcher app leaves the foreground', async () => {
    const { watcher } = await startPair({ watcher: { adapters: refuseKeepAlive } });
    await watcher.set({ foreground: false });
    expect(watcher.outputs.sound).toBe('warning');
  });
});

describe('an armed watch without background location', () => {
  const armWithoutPermission = () => anchored({ grants: { backgroundLocation: 'denied' } });

  test('keeps the screen on', async () => {
    const harness = await armWithoutPermission();
    expect(harness.outputs.awakeTags).toHaveLength(1);
  });

  test('sounds a warning when the app leaves the foreground', async () => {
    const harness = await armWithoutPermission();
    await harness.set({ foreground: false });
    expect(harness.outputs.sound).toBe('warning');
    expect(trayOf(harness)).toContain('Keep Lubberline on screen');
  });

  test('removes that warning when the app returns', async () => {
    const harness = await armWithoutPermission();
    await harness.set({ foreground: false });
    await harness.set({ foreground: true });
    expect(trayOf(harness)).not.toContain('Keep Lubberline on screen');
  });

  test('releases the screen once the permission is granted', async () => {
    const harness = await armWithoutPermission();
    await harness.grant({ backgroundLocation: 'granted' });
    expect(harness.outputs.awakeTags).toEqual([]);
  });
});

test('a permission check that rejects does not stop background GPS', async () => {
  const harness = await anchored();
  jest.spyOn(harness.adapters.permissions, 'check').mockRejectedValue(new Error('No activity'));
  await harness.set({ foreground: false });
  expect(harness.outputs.backgroundGps).toBe('precise');
});

describe('leaving the foreground during the sound test', () => {
  test('stops it when no watch keeps the timers running', async () => {
    const harness = await startHarness();
    harness.services.soundTest.startTest();
    await harness.set({ foreground: false });
    expect(harness.outputs).toMatchObject({ sound: null, vibrating: false, notifications: [] });
  });

  test('lets it play while armed', async () => {
    const harness = await anchored();
    harness.services.soundTest.startTest();
    await harness.set({ foreground: false });
    expect(harness.outputs.sound).toBe('dragging');
  });
});

test('a batch that repeats an acknowledged drag after a restart does not ring', async () => {
  const harness = await anchored();
  const batch = [];
  const stopRecording = harness.fakeDevice.gps.on((fixes) => batch.push(...fixes));
  await harness.lie(30, 3);
  await harness.acknowledge();
  await harness.lie(5, 5);
  stopRecording();
  await harness.restart(10);
  harness.fakeDevice.gps.emit(batch);
  expect(harness.watch().state).toBe('armed');
});
