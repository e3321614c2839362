/** From the fix to the speaker, through the real index.ts with no React tree. */
import { bootPhone, setAppState } from './bootPhone';

import { tray } from '@notifee/react-native';
import { playing } from 'expo-audio';
import { locationAt, receiver } from 'expo-location';
import { sendToTasks } from 'expo-task-manager';
import { Platform, Vibration } from 'react-native';
import { speaker } from 'react-native-volume-manager';

import { destination } from '../../src/domain/geodesy';
import { keepAliveService } from './libraries/keepAliveService';

// No screen is ever drawn here.
jest.doMock('../../src/routes', () => ({}));

const ANCHOR = { lat: 37.83, lon: -122.44 };
const pass = (seconds) => jest.advanceTimersByTimeAsync(seconds * 1000);
let services;

beforeAll(async () => {
  ({ services } = (await bootPhone()).app);
}, 300_000);

beforeEach(async () => {
  await setAppState('active');
  services.anchor.placeAnchor(ANCHOR);
  services.anchor.setRadius(20);
  services.anchor.arm();
  await pass(0);
  await setAppState('background');
});

afterEach(async () => {
  services.anchor.disarm();
  await pass(1);
  Vibration.vibrate.mockClear();
});

function expectAlarm(title) {
  expect(playing()).toMatchObject([{ loop: true }]);
  expect(speaker.volume).toBe(1);
  expect(Vibration.vibrate).toHaveBeenCalledWith(expect.any(Array), true);
  expect(tray.shown.get('alarm')).toMatchObject({ title });
}

test('with no fix ever arriving it rings after 60 s', async () => {
  expect(receiver.taskOptions).not.toBeNull();
  expect(keepAliveService.holdsWakeLock).toBe(Platform.OS === 'android');
  await pass(59);
  expect(playing()).toEqual([]);
  // The first tick after the deadline is less than a second later.
  await pass(1.999);
  expectAlarm('No GPS fix');
});

test('acceptance 7: in the background, the third fix 30 m from a 20 m circle sounds it', async () => {
  for (const distM of [0, 15, 30, 30, 30]) {
    expect(playing()).toEqual([]);
    await pass(1);
    await sendToTasks([locationAt(destination(ANCHOR, 0, distM))]);
    await pass(0);
  }
  expectAlarm('Anchor dragging');

  services.alarm.acknowledge();
  await pass(0);
  expect(playing()).toEqual([]);
  expect(tray.shown.has('alarm')).toBe(false);
});

test('the watchdog is scheduled 75 s after the last evidence, until Disarm', async () => {
  await pass(45);
  const aheadMs = tray.scheduled.get('watch-stopped').trigger.timestamp - Date.now();
  expect(aheadMs).toBe(30_000);

  services.anchor.disarm();
  await pass(0);
  expect([
    [...tray.scheduled.keys()],
    receiver.taskOptions,
    keepAliveService.holdsWakeLock,
  ]).toEqual([['anchor-not-armed'], null, false]);
});
