import { settle, startHarness } from '../../support/harness';
import { soundsOf, startPair, trayOf } from '../../support/pairedHarnesses';
import { anchored } from './anchored';

describe('a low battery', () => {
  const armWithLowBattery = () =>
    anchored({ conditions: { battery: { pct: 14, charging: false } } });

  test('sounds once below each of 20%, 10% and 5%', async () => {
    const harness = await anchored();
    const soundedAtPct = [];
    await harness.set({ battery: { pct: 3, charging: true } });
    for (let pct = 22; pct > 0; pct -= 1) {
      await harness.set({ battery: { pct, charging: false } });
      if (harness.outputs.sound === 'warning') soundedAtPct.push(pct);
      await harness.lie(5, 5);
    }
    expect(soundedAtPct).toEqual([19, 9, 4]);
  });

  test('sounds at once on arming', async () => {
    expect((await armWithLowBattery()).outputs.sound).toBe('warning');
  });

  test('updates the level in its notification silently', async () => {
    const harness = await armWithLowBattery();
    await harness.set({ battery: { pct: 13, charging: false } });
    expect(harness.outputs.notifications.at(-1)).toMatchObject({
      title: 'This phone’s battery is at 13%',
      isSilent: true,
    });
  });

  test('loses its toast and notification once it is charged', async () => {
    const harness = await armWithLowBattery();
    await harness.set({ battery: { pct: 60, charging: true } });
    expect([...harness.notices(), ...harness.titles('news')]).toEqual([]);
  });

  test('loses its notification if it was charged while the app was not running', async () => {
    const harness = await armWithLowBattery();
    harness.app.stop();
    await harness.set({ battery: { pct: 60, charging: true } });
    await harness.restart();
    expect(harness.titles('news')).toEqual([]);
  });
});

test('arming removes the "not armed" toast and notification on both phones', async () => {
  const { boat, watcher, pass } = await startPair({ armed: false });
  const countWarnings = () =>
    [boat, watcher]
      .flatMap((phone) => [...phone.notices(), ...trayOf(phone)])
      .filter((text) => text === 'The anchor watch is not armed').length;
  await pass(301);
  expect(countWarnings()).toBe(4);
  boat.services.anchor.arm();
  await settle();
  expect(countWarnings()).toBe(0);
});

describe('a watch that cannot be saved', () => {
  const NOT_SAVED_TITLE = 'The anchor watch is not saved';

  async function shrinkRadiusOnFullDisk() {
    const harness = await anchored({ radiusM: 200 });
    await harness.set({ diskFull: true });
    await harness.lie(5, 300);
    harness.services.anchor.setRadius(30);
    await harness.lie(5, 10);
    return harness;
  }

  test('keeps a warning across a restart', async () => {
    const harness = await shrinkRadiusOnFullDisk();
    await harness.restart();
    await harness.lie(5, 120);
    expect(harness.titles('news')).toEqual([NOT_SAVED_TITLE]);
    expect(harness.state('readiness').issues).toEqual(['notSaved']);
  });

  test('does not ring "No GPS fix" after a restart while fixes arrive', async () => {
    const harness = await shrinkRadiusOnFullDisk();
    const sounds = soundsOf(harness);
    await harness.restart();
    await harness.lie(5, 120);
    expect(sounds).toEqual(['warning']);
  });

  test('rings "No GPS fix" 20 s after a restart if no fix arrives', async () => {
    const harness = await shrinkRadiusOnFullDisk();
    await harness.restart();
    await harness.wait(20);
    expect(harness.outputs.sound).toBe('no-fix');
  });

  test('is saved, and loses its warning, once there is space', async () => {
    const harness = await shrinkRadiusOnFullDisk();
    await harness.set({ diskFull: false });
    await harness.lie(5, 10);
    expect([...harness.notices(), ...harness.titles('news')]).toEqual([]);
    await harness.restart();
    expect(harness.watch().radiusM).toBe(30);
  });
});

describe('readiness', () => {
  const getIssues = (harness) => harness.state('readiness').issues;

  async function startChecked(options) {
    const harness = await startHarness(options);
    await harness.services.readiness.checkSystemSettings();
    return harness;
  }

  test('lists nothing on a phone that is ready', async () => {
    expect(getIssues(await startChecked({}))).toEqual([]);
  });

  test.each([
    ['silentSwitch', { silentSwitch: true }],
    ['doNotDisturb', { doNotDisturb: true }],
    ['exactAlarms', { exactAlarms: false }],
    ['batteryOptimisation', { batteryOptimised: true }],
    ['battery', { battery: { pct: 19, charging: false } }],
  ])('lists %s', async (issue, conditions) => {
    expect(getIssues(await startChecked({ conditions }))).toEqual([issue]);
  });

  test.each([
    ['mediaVolume', { conditions: { volume: 0.2 } }],
    ['alarmVolume', { conditions: { alarmVolume: 0.2 } }],
    ['preciseLocation', { grants: { preciseLocation: 'unasked' } }],
    ['backgroundLocation', { grants: { backgroundLocation: 'unasked' } }],
    ['notifications', { grants: { notifications: 'unasked' } }],
  ])('lists %s until its remedy is applied', async (issue, options) => {
    const harness = await startChecked(options);
    expect(getIssues(harness)).toEqual([issue]);
    await harness.services.readiness.applyRemedy(issue);
    expect(getIssues(harness)).toEqual([]);
  });

  test('opens the system settings as the remedy for a restriction', async () => {
    const harness = await startChecked({ conditions: { exactAlarms: false } });
    await harness.services.readiness.applyRemedy('exactAlarms');
    expect(harness.outputs.settingsOpened).toBe('exactAlarms');
  });

  test('does not list location permissions for a watcher', async () => {
    const harness = await startChecked({
      grants: { preciseLocation: 'denied', backgroundLocation: 'denied' },
    });
    harness.services.anchor.setRole('watcher');
    expect(getIssues(harness)).toEqual([]);
  });

  test('lists a refused background service', async () => {
    const keepAlive = { setRunning: () => Promise.reject(new Error('Service start refused')) };
    const harness = await anchored({ adapters: () => ({ keepAlive }) });
    expect(getIssues(harness)).toEqual(['backgroundRefused']);
  });

  test('notices within 30 s that notifications were muted in the background', async () => {
    const harness = await anchored({ conditions: { foreground: false } });
    await harness.lie(5, 5);
    await harness.grant({ notifications: 'denied' });
    await harness.lie(5, 30);
    expect(getIssues(harness)).toEqual(['notifications']);
  });

  test('shows a notification for as long as an issue that arose while armed lasts', async () => {
    const harness = await anchored();
    await harness.set({ foreground: false, silentSwitch: true });
    await harness.lie(5, 30);
    expect(harness.titles('news')).toEqual(['Silent mode is on']);
    await harness.set({ silentSwitch: false });
    await harness.lie(5, 30);
    expect(harness.titles('news')).toEqual([]);
  });
});
