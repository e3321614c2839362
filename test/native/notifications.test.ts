import { AlarmType, EventType, tray } from '@notifee/react-native';
import { Platform } from 'react-native';

import { createManualClock } from '../../dev/headless/clock';
import { createNativeNotifications, onMobAction } from '../../src/native/notifications';

jest.mock('@notifee/react-native', () => jest.requireActual('./libraries/notifee'));

const clock = createManualClock(Date.now() + 3_600_000);
const notifications = createNativeNotifications(clock);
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
  const channelOf = (id) => tray.channels.get(tray.shown.get(id).android.channelId);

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
    expect(channelOf('a')).toMatchObject({ sound: 'no_fix', vibrationPattern: [1500, 500] });
    expect(android.smallIcon).toBe('notification_icon');
  });

  test('news chimes, and the ongoing notification is silent and stays', async () => {
    await notifications.show({ ...ALARM, kind: 'news' });
    await notifications.show(ONGOING);
    expect(channelOf('a').sound).toBe('default');
    expect(channelOf('o').sound).toBeUndefined();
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

  test('a scheduled alarm is a series 30 s apart, and postponing moves all of it', async () => {
    await notifications.schedule(ALARM, 10_000);
    await notifications.schedule(ALARM, 75_000);
    const delaysS = triggers().map(({ timestamp }) => (timestamp - clock.nowMs()) / 1000);
    expect(delaysS).toEqual([75, 105, 135, 165, 195, 225]);
  });
}
