/** A muted, rationed or killed phone, through the real index.ts. */
import { ANCHOR, startFakeSystem } from './fakeSystem';

import { Platform } from 'react-native';

import { CHANNELS_KOTLIN } from '../../plugins/withAlarmChannels';
import { destination } from '../../src/domain/geodesy';
import { playing } from './libraries/expoAudio';
import { receiver, setLocationAccess } from './libraries/expoLocation';
import { gpsProvider } from './libraries/geolocation';
import { keepAliveService } from './libraries/keepAliveService';
import { native, tray } from './libraries/notifee';
import { RINGER_MODE, setRingerMode, speaker } from './libraries/volumeManager';

// No screen is drawn and no native project is generated here.
jest.mock('../../src/Root', () => ({}));
jest.mock('expo/config-plugins', () => ({}));

const OUTSIDE = destination(ANCHOR, 0, 30);
let system;

beforeEach(async () => {
  tray.settings.ios.criticalAlert = -1;
  system = await startFakeSystem();
  await system.armWatch();
}, 300_000);
afterEach(() => system.killProcess());

function isAudible({ android, ios }) {
  const isRingerOn = speaker.ringerMode === RINGER_MODE.normal;
  if (Platform.OS === 'ios') return Boolean(ios.sound) && (isRingerOn || ios.critical === true);
  const channel = tray.channels.get(android.channelId);
  if (channel.usage !== 'alarm') return Boolean(channel.sound) && isRingerOn;
  const hasAlarmUsage =
    CHANNELS_KOTLIN.includes(`createAlarmChannel("${android.channelId}"`) &&
    CHANNELS_KOTLIN.includes('USAGE_ALARM') &&
    android.category === 'alarm';
  return hasAlarmUsage && speaker.alarm > 0;
}

async function expectAlarmOnThirdFixOutside() {
  await system.passSeconds(2, OUTSIDE);
  expect(system.listAlertKinds()).not.toContain('dragging');
  await system.passSeconds(1, OUTSIDE);
  expect(system.listAlertKinds()).toContain('dragging');
  expect(playing()).toHaveLength(1);
}

test('sounds the watchdog within 75 s of a kill on a muted phone', async () => {
  tray.settings.ios.criticalAlert = 1;
  setRingerMode(RINGER_MODE.vibrate);
  await system.lockScreen();
  await system.passSeconds(40, ANCHOR);
  expect(system.firedNotifications).toEqual([]);

  system.killProcess();
  await system.passSeconds(75);
  expect(system.firedNotifications.find(isAudible)).toMatchObject({ id: 'watch-stopped' });
});

if (Platform.OS === 'ios') {
  test('warns when the silent switch is set during a watch without critical alerts', async () => {
    setRingerMode(RINGER_MODE.silent);
    await system.passSeconds(31, ANCHOR);
    expect(tray.shown.get('not-ready')).toMatchObject({ title: 'Silent mode is on' });
  });

  test('sounds six times after a kill', async () => {
    await system.lockScreen();
    await system.passSeconds(200, ANCHOR);
    system.killProcess();
    await system.passSeconds(240);
    expect(system.firedNotifications.filter(isAudible)).toHaveLength(6);
  });

  test('schedules at most 40 notifications in six minutes', async () => {
    await system.lockScreen();
    native.createTriggerNotification.mockClear();
    await system.passSeconds(360, ANCHOR);
    expect(native.createTriggerNotification.mock.calls.length).toBeLessThanOrEqual(40);
    expect(system.firedNotifications).toEqual([]);
  });
} else {
  describe('with the screen locked', () => {
    test('runs two jobs a minute', async () => {
      await system.lockScreen();
      system.jobCount = 0;
      await system.passSeconds(300, ANCHOR);
      expect(system.jobCount).toBe(10);
    });

    test('keeps watch on the listener alone once the job quota is spent', async () => {
      await system.lockScreen();
      system.jobQuota = 0;
      await system.passSeconds(120, ANCHOR);
      expect(system.listAlertKinds()).toEqual([]);
      await expectAlarmOnThirdFixOutside();
    });

    test('keeps watch on the task alone, and rings with the next batch', async () => {
      await system.lockScreen();
      gpsProvider.isEnabled = false;
      await system.passSeconds(180, ANCHOR);
      expect([system.listAlertKinds(), system.firedNotifications]).toEqual([[], []]);
      await system.passSeconds(30, OUTSIDE);
      expect(system.listAlertKinds()).toEqual(['dragging']);
    });

    test.each([
      ['both sources', () => {}],
      ['the listener alone', () => (system.jobQuota = 0)],
      ['the task alone', () => (gpsProvider.isEnabled = false)],
      ['a listener that fails midway', (second) => (gpsProvider.isEnabled = second < 45)],
    ])('records each second of a track once from %s', async (_, applyFault) => {
      const { services, stores } = system.app;
      services.anchor.disarm();
      services.tracks.startRecording();
      await system.passSeconds(1, ANCHOR);
      await system.lockScreen();
      const fixes = [];
      services.feed.onFix((fix) => fixes.push(fix));

      for (let second = 1; second <= 120; second += 1) {
        applyFault(second);
        await system.passSeconds(1, destination(ANCHOR, 0, 3 * second));
      }
      expect(fixes).toHaveLength(120);
      expect(fixes.filter((fix) => fix.newBaseline)).toEqual([]);
      expect(stores.tracks.getState().recording.distanceNm).toBeCloseTo(360 / 1852, 1.5);
    });
  });

  describe('after the system kills the process', () => {
    test('resumes the watch from the redelivered service, with no job', async () => {
      // The second start has another task name than the first.
      system.app.services.anchor.disarm();
      await system.passSeconds(1, ANCHOR);
      await system.armWatch();
      system.killProcess();
      system.jobQuota = 0;
      keepAliveService.startCount = 0;

      await system.redeliverService();
      await system.passSeconds(90, ANCHOR);
      expect(keepAliveService).toMatchObject({ holdsWakeLock: true, startCount: 1 });
      expect([system.listAlertKinds(), system.firedNotifications]).toEqual([[], []]);
      await expectAlarmOnThirdFixOutside();
    });

    test('stops the redelivered service on Disarm', async () => {
      system.killProcess();
      await system.redeliverService();
      system.app.services.anchor.disarm();
      await system.passSeconds(1);
      expect(keepAliveService.holdsWakeLock).toBe(false);
    });

    test('keeps the runtime that a location job started, and rings when fixes stop', async () => {
      system.killProcess();
      await system.passSeconds(1, ANCHOR);
      await system.passSeconds(61);
      expect(system.processCount).toBe(2);
      expect(system.listAlertKinds()).toEqual(['no-fix']);
    });

    test('runs six jobs a minute, and still rings on the third fix outside', async () => {
      system.killProcess();
      await system.passSeconds(1, ANCHOR);
      system.jobCount = 0;
      await system.passSeconds(120, ANCHOR);
      expect(system.jobCount).toBe(12);
      await expectAlarmOnThirdFixOutside();
    });

    test('rings within 30 s on the throttled task alone', async () => {
      system.killProcess();
      gpsProvider.isEnabled = false;
      await system.passSeconds(120, ANCHOR);
      expect([system.listAlertKinds(), system.firedNotifications]).toEqual([[], []]);
      await system.passSeconds(30, OUTSIDE);
      expect(system.listAlertKinds()).toEqual(['dragging']);
    });

    test('restores the task’s full rate and service when the app is opened', async () => {
      system.killProcess();
      await system.passSeconds(2, ANCHOR);
      await system.openApp();
      expect(receiver.taskOptions).toMatchObject({ timeInterval: 1000, foregroundService: {} });
    });

    test('leaves the task alone without the background permission', async () => {
      setLocationAccess('whileInUse');
      system.killProcess();
      await system.redeliverService();
      await system.passSeconds(1);
      expect(receiver.taskOptions.timeInterval).toBe(1000);
      expect(system.app.stores.backgroundTasks.getState().isRefused).toBe(false);
    });

    test('releases that runtime on Disarm', async () => {
      system.killProcess();
      await system.passSeconds(1, ANCHOR);
      system.app.services.anchor.disarm();
      await system.passSeconds(4);
      expect(system.app).toBeNull();
    });

    test('warns, and still keeps watch, when Android refuses the service', async () => {
      system.killProcess();
      keepAliveService.canStartForeground = false;
      await system.passSeconds(12, ANCHOR);
      expect(system.listAlertKinds()).toEqual(['foreground-only']);
      await expectAlarmOnThirdFixOutside();
    });
  });
}
