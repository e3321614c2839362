import { startPair, trayOf } from '../../support/pairedRigs';
import { startRig } from '../../support/rig';
import { anchored } from './anchored';

const STOPPED_TITLE = 'Anchor watch has stopped';

const neverSettle = () => new Promise(() => {});
const refuseKeepAlive = () => ({
  keepAlive: { setRunning: () => Promise.reject(new Error('Service start refused')) },
});

/** Simulates 75 s of deep sleep: only wall time advances, and the scheduled notification fires. */
async function suspendUntilNotification({ clock, adapters }) {
  clock.setWall(clock.nowMs() + 75_000);
  await adapters.notifications.show({ id: 'watch-stopped', kind: 'alarm', title: STOPPED_TITLE });
}

function armWatch({ services, at }) {
  services.anchor.placeAnchor(at);
  services.anchor.arm();
}

afterEach(() => jest.restoreAllMocks());

describe('the "watch has stopped" notification of a suspended app', () => {
  async function startSuspendedBoat() {
    const rig = await anchored();
    await rig.set({ foreground: false });
    await suspendUntilNotification(rig);
    return rig;
  }

  test('stays while the boat has no new fix', async () => {
    const rig = await startSuspendedBoat();
    await rig.wait(5);
    expect(trayOf(rig)).toContain(STOPPED_TITLE);
  });

  test.each([
    ['a new fix arrives', (rig) => rig.lie(5, 1)],
    ['the user opens the app', (rig) => rig.set({ foreground: true })],
    ['the siren starts', (rig) => rig.wait(60)],
  ])('is removed when %s', async (_name, resume) => {
    const rig = await startSuspendedBoat();
    await rig.wait(1);
    await resume(rig);
    expect(trayOf(rig)).not.toContain(STOPPED_TITLE);
  });

  test('is scheduled again as soon as it is removed', async () => {
    const rig = await startSuspendedBoat();
    await rig.lie(5, 2);
    rig.app.stop();
    await rig.wait(75);
    expect(trayOf(rig)).toContain(STOPPED_TITLE);
  });

  test('stays on the watcher until a new message arrives', async () => {
    const { watcher, pass } = await startPair();
    await watcher.set({ foreground: false });
    await suspendUntilNotification(watcher);
    await pass(9);
    expect(trayOf(watcher)).toContain(STOPPED_TITLE);
    await pass(1);
    expect(trayOf(watcher)).not.toContain(STOPPED_TITLE);
  });
});

describe('starting the background services', () => {
  test('does not wait for a notification call that hangs', async () => {
    const notifications = { show: neverSettle, schedule: neverSettle, cancel: neverSettle };
    const rig = await anchored({ adapters: () => ({ notifications }) });
    expect(rig.outputs).toMatchObject({ backgroundGps: 'precise', keptAlive: true });
  });

  test('continues after an earlier location call times out', async () => {
    const rig = await startRig();
    jest.spyOn(rig.adapters.position, 'setBackground').mockImplementationOnce(neverSettle);
    await rig.restart();
    armWatch(rig);
    await rig.wait(10);
    expect(rig.outputs).toMatchObject({ backgroundGps: 'precise', keptAlive: true });
  });

  test('reports a start that times out as refused', async () => {
    const rig = await startRig();
    jest.spyOn(rig.adapters.keepAlive, 'setRunning').mockImplementation(neverSettle);
    armWatch(rig);
    await rig.wait(11);
    expect(rig.state('duties').screenOnOnly).toBe(true);
  });
});

describe('a watch whose background service was refused', () => {
  test('keeps the screen on until it is disarmed', async () => {
    const rig = await anchored({ adapters: refuseKeepAlive });
    expect(rig.outputs.awakeTags).toHaveLength(1);
    rig.services.anchor.disarm();
    expect(rig.outputs.awakeTags).toEqual([]);
  });

  test('sounds a warning when the boat app leaves the foreground', async () => {
    const rig = await anchored({ adapters: refuseKeepAlive });
    await rig.set({ foreground: false });
    expect(rig.outputs.sound).toBe('warning');
  });

  test('sounds a warning when the watcher app leaves the foreground', async () => {
    const { watcher } = await startPair({ watcher: { adapters: refuseKeepAlive } });
    await watcher.set({ foreground: false });
    expect(watcher.outputs.sound).toBe('warning');
  });
});

test('a permission check that rejects does not stop background GPS', async () => {
  const rig = await anchored();
  jest.spyOn(rig.adapters.permissions, 'check').mockRejectedValue(new Error('No activity'));
  await rig.set({ foreground: false });
  expect(rig.outputs.backgroundGps).toBe('precise');
});

describe('leaving the foreground during the sound test', () => {
  test('stops it when no watch keeps the timers running', async () => {
    const rig = await startRig();
    rig.services.alarm.setTesting(true);
    await rig.set({ foreground: false });
    expect(rig.outputs).toMatchObject({ sound: null, vibrating: false, notifications: [] });
  });

  test('lets it play while armed', async () => {
    const rig = await anchored();
    rig.services.alarm.setTesting(true);
    await rig.set({ foreground: false });
    expect(rig.outputs.sound).toBe('dragging');
  });
});
