import { getAlertText } from '../../../src/services/alarm/alertTable';
import { soundsOf, startPair, trayOf } from '../../support/pairedHarnesses';

const readAlarmText = (harness) => getAlertText(harness.state('alarm').activeAlerts[0]);

test.each([
  [
    'This phone has no internet. No message for 3 min.',
    ({ watcher }) => watcher.set({ connected: false }),
  ],
  ['Cannot reach the server. No message for 3 min.', ({ relay }) => relay.stop()],
  [
    'Cannot reach the server. No message for 3 min.',
    ({ relay }) => void (relay.read = () => new Promise(() => {})),
  ],
  ['The boat stopped sending 3 min ago. Check the boat.', ({ boat }) => boat.app.stop()],
])('"Link lost" says: %s', async (expectedBody, breakLink) => {
  const pair = await startPair();
  await breakLink(pair);
  await pair.pass(200);
  expect(readAlarmText(pair.watcher)).toEqual({ title: 'Link lost', body: expectedBody });
});

test('a slow link to the relay is not given as the cause while the boat is silent', async () => {
  const { boat, watcher, relay, pass } = await startPair();
  const { read } = relay;
  relay.read = async (...args) => {
    const response = await read(...args);
    await new Promise((resolve) => watcher.clock.after(4000, resolve));
    return response;
  };
  boat.app.stop();
  await pass(90);
  expect(readAlarmText(watcher).body).toMatch(/^The boat stopped sending/);
});

test('a restored link rings on, as "Connection restored"', async () => {
  const { boat, watcher, pass } = await startPair();
  await boat.set({ connected: false });
  await pass(60);
  await boat.set({ connected: true });
  await pass(20);
  expect(watcher.outputs.sound).toBe('link-lost');
  expect(trayOf(watcher)).toContain('Connection restored');
});

describe('the 15-minute snooze', () => {
  async function startSnoozedPair() {
    const pair = await startPair();
    await pair.watcher.set({ connected: false });
    await pair.pass(60);
    pair.watcher.services.watcher.snoozeWhileOffline();
    return pair;
  }

  test('lasts 15 minutes, across a restart, with no watchdog notification', async () => {
    const { watcher, pass } = await startSnoozedPair();
    await pass(300);
    await watcher.restart();
    await pass(599);
    expect(watcher.outputs.sound).toBeNull();
    expect(trayOf(watcher)).not.toContain('Anchor watch has stopped');
    await pass(1);
    expect(watcher.outputs.sound).toBe('link-lost');
  });

  test('lets the boat’s alarm ring', async () => {
    const { watcher, pass, lieAt } = await startSnoozedPair();
    await lieAt(60);
    await watcher.set({ connected: true });
    await pass(3);
    expect(watcher.outputs.sound).toBe('dragging');
  });

  test('ends when this phone is online again and the boat is silent', async () => {
    const { boat, watcher, pass } = await startSnoozedPair();
    boat.app.stop();
    await pass(70);
    await watcher.set({ connected: true });
    await pass(5);
    expect(watcher.outputs.sound).toBe('link-lost');
  });

  test('ends without a sound when the link is restored', async () => {
    const { watcher, pass } = await startSnoozedPair();
    await pass(30);
    const sounds = soundsOf(watcher);
    await watcher.set({ connected: true });
    await pass(150);
    expect(sounds).toEqual([]);
  });

  test('is refused while the boat is the cause', async () => {
    const { boat, watcher, pass } = await startPair();
    boat.app.stop();
    await pass(60);
    watcher.services.watcher.snoozeWhileOffline();
    await pass(0);
    expect(watcher.outputs.sound).toBe('link-lost');
  });
});

test('a watcher that was off for 15 minutes after Disarm shows "Watch ended" and is silent', async () => {
  const { boat, watcher, pass } = await startPair();
  watcher.app.stop();
  boat.services.anchor.disarm();
  await pass(900, { gps: false });
  const sounds = soundsOf(watcher);
  await watcher.restart();
  await pass(10);
  expect(trayOf(watcher)).toEqual(['Watch ended']);
  expect(sounds).toEqual([]);
});

test('Disarm with no network warns until the watcher has been told', async () => {
  const { boat, pass } = await startPair();
  await boat.set({ connected: false });
  boat.services.anchor.disarm();
  await pass(1);
  expect(trayOf(boat)).toContain('The watcher has not been told');
  await boat.set({ connected: true });
  await pass(10);
  expect(trayOf(boat)).not.toContain('The watcher has not been told');
});

describe('a code that nobody has joined, on an unarmed boat', () => {
  const startUnjoinedPair = () => startPair({ armed: false, joined: false });

  test('starts no background GPS and no chime', async () => {
    const { boat, pass } = await startUnjoinedPair();
    const sounds = soundsOf(boat);
    await pass(320);
    expect(boat.outputs).toMatchObject({ keptAlive: false, backgroundGps: 'off' });
    expect(sounds).toEqual([]);
  });

  test('ends after ten minutes', async () => {
    const { boat, pass } = await startUnjoinedPair();
    await pass(611);
    expect(boat.state('pairing').pairCode).toBeNull();
    expect(boat.outputs.backgroundGps).toBe('off');
  });

  test('ends when the role changes, with no warning if that is offline', async () => {
    const { boat, pass } = await startUnjoinedPair();
    await boat.set({ connected: false });
    boat.services.anchor.setRole('watcher');
    await pass(1);
    expect(boat.state('pairing').pairCode).toBeNull();
    expect(trayOf(boat)).toEqual([]);
  });

  test.each([
    ['a watcher joins', (pair) => pair.join()],
    ['the watch is armed', ({ boat }) => boat.services.anchor.arm()],
  ])('becomes a background task once %s', async (_name, establishPairing) => {
    const pair = await startUnjoinedPair();
    await establishPairing(pair);
    await pair.pass(11);
    expect(pair.boat.state('backgroundTasks').activeTasks).toContain('pairing');
  });
});
