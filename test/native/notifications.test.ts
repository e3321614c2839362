import { setImmediate } from 'node:timers/promises';

import { AlarmType, EventType, native, RepeatFrequency, tray } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createManualClock } from '../../dev/headless/clock';
import { createNativeNotifications, onMobAction } from '../../src/native/notifications';
import { createMockLogger } from './mockLogger';

jest.mock('@notifee/react-native', () => jest.requireActual('./libraries/notifee'));

const clock = createManualClock(Date.now() + 3_600_000);
const notifications = createNativeNotifications(clock, createMockLogger());
const ALARM = { id: 'a', kind: 'alarm', siren: 'no-fix', title: 'T', body: 'B', withMob: true };
const ONGOING = { id: 'o', kind: 'ongoing', title: 'T', body: 'B', withMob: true };
const triggers = () => [...tray.scheduled.values()].map(({ trigger }) => trigger);

afterEach(() => notifications.cancel('a'));

test('cancelling removes what is shown and all that is scheduled', async () => {
  await notifications.show(ALARM);
  await notifications.schedule(ALARM, 75_000);
  expect(tray.shown.get('a')).toMatchObject({ title: 'T', body: 'B' });
  await notifications.cancel('a');
  expect([...tray.shown.keys(), ...tray.scheduled.keys()]).toEqual([]);
});

test.each(['foreground', 'background'])(
  'only the MOB button presses MOB in the %s',
  async (where) => {
    const press = jest.fn(async () => {});
    onMobAction(press);
    const send = (type, id) =>
      tray.handlers[where]({ type, detail: { pressAction: id && { id } } });
    await send(EventType.PRESS, 'default');
    await send(EventType.DELIVERED);
    expect(press).not.toHaveBeenCalled();
    await send(EventType.ACTION_PRESS, 'mob');
    expect(press).toHaveBeenCalledTimes(1);
  },
);

if (Platform.OS === 'android') {
  const getChannel = (id) => tray.channels.get(tray.shown.get(id).android.channelId);

  test('an alarm loops its own siren, opens the app and leaks no wake lock', async () => {
    await notifications.show(ALARM);
    const { android } = tray.shown.get('a');
    expect(android).toMatchObject({
      loopSound: true,
      lightUpScreen: false,
      category: 'alarm',
      pressAction: { launchActivity: 'default' },
      actions: [{ pressAction: { id: 'mob' } }],
    });
    expect(android.smallIcon).toBe('notification_icon');
  });

  test('an alarm uses the config plugin’s channel, which Notifee never creates', async () => {
    await notifications.show(ALARM);
    expect(tray.shown.get('a').android.channelId).toBe('siren_no_fix');
    expect(getChannel('a').usage).toBe('alarm');
  });

  test('a silent update has no sound or vibration', async () => {
    await notifications.show({ ...ALARM, kind: 'news', isSilent: true });
    expect([getChannel('a').sound, getChannel('a').vibration]).toEqual([undefined, false]);
  });

  test('news chimes, and the ongoing notification is silent and stays', async () => {
    await notifications.show({ ...ALARM, kind: 'news' });
    await notifications.show(ONGOING);
    expect(getChannel('a').sound).toBe('default');
    expect(getChannel('o').sound).toBeUndefined();
    expect(tray.shown.get('o').android).toMatchObject({ ongoing: true, autoCancel: false });
  });

  test.each([
    ['allowed', 1, AlarmType.SET_ALARM_CLOCK],
    ['refused', 0, AlarmType.SET_AND_ALLOW_WHILE_IDLE],
  ])('with exact alarms %s it sets a trigger that Android keeps', async (_, alarm, type) => {
    tray.settings.android.alarm = alarm;
    await notifications.schedule(ALARM, 10_000);
    await notifications.schedule(ALARM, 75_000);
    expect(triggers()).toMatchObject([
      { timestamp: clock.nowMs() + 75_000, alarmManager: { type } },
    ]);
  });
} else {
  test('an alarm passes a Focus with its own siren and a MOB button', async () => {
    await notifications.show(ALARM);
    const { ios } = tray.shown.get('a');
    expect(ios).toMatchObject({ sound: 'no_fix.wav', interruptionLevel: 'timeSensitive' });
    expect(tray.categories).toMatchObject([{ id: ios.categoryId, actions: [{ id: 'mob' }] }]);
  });

  test('there is no ongoing notification', async () => {
    await notifications.show(ONGOING);
    expect(tray.shown.size).toBe(0);
  });

  test('a silent update has no sound or banner', async () => {
    await notifications.show({ ...ALARM, kind: 'news', isSilent: true });
    const { ios } = tray.shown.get('a');
    expect(ios.sound).toBeUndefined();
    expect(ios).toMatchObject({
      interruptionLevel: 'passive',
      foregroundPresentationOptions: { banner: false },
    });
  });

  test('an alarm is critical, at full volume, where that is allowed', async () => {
    tray.settings.ios.criticalAlert = 1;
    await notifications.show(ALARM);
    expect(tray.shown.get('a').ios).toMatchObject({
      interruptionLevel: 'critical',
      critical: true,
      criticalVolume: 1,
    });
  });

  test('a postponed alarm stays exact, with five follow-ups 15 to 45 s apart', async () => {
    for (let count = 0; count < 20; count += 1) {
      clock.advance(17_000);
      await notifications.schedule(ALARM, 75_000);
      const timesMs = triggers()
        .map(({ timestamp }) => timestamp)
        .sort();
      const gapsMs = timesMs.slice(1).map((timeMs, index) => timeMs - timesMs[index]);
      expect(timesMs[0]).toBe(clock.nowMs() + 75_000);
      expect(gapsMs.filter((gapMs) => gapMs >= 15_000 && gapMs <= 45_000)).toHaveLength(5);
    }
  });

  test('a follow-up that failed to schedule is scheduled on the retry', async () => {
    native.createTriggerNotification
      .mockResolvedValueOnce()
      .mockRejectedValueOnce(new Error('busy'));
    await expect(notifications.schedule(ALARM, 75_000)).rejects.toThrow('busy');
    await notifications.schedule(ALARM, 75_000);
    expect(triggers()).toHaveLength(6);
  });

  test('alarm triggers match only minute and second, for the autumn hour and zone changes', async () => {
    await notifications.schedule(ALARM, 75_000);
    expect(triggers()).toMatchObject(Array(6).fill({ repeatFrequency: RepeatFrequency.HOURLY }));
  });

  test.each([
    ['keeps triggers that are still to fire', 10_000, 6],
    ['ends the hourly repeats of triggers that have fired', 600_000, 0],
  ])('a new process %s', async (_, elapsedMs, expectedCount) => {
    await notifications.schedule(ALARM, 75_000);
    clock.advance(elapsedMs);
    createNativeNotifications(clock, createMockLogger());
    await setImmediate();
    expect(triggers()).toHaveLength(expectedCount);
  });
}
