import { AppState, Linking, Platform } from 'react-native';

import { createNativeClock } from '../../src/native/clock';
import { createNativeDevice } from '../../src/native/device';
import { createNativePermissions } from '../../src/native/permissions';
import { BatteryState, power } from './libraries/expoBattery';
import { receiver } from './libraries/expoLocation';
import NetInfo, { network } from './libraries/netInfo';
import { native, tray } from './libraries/notifee';
import { createMockLogger } from './mockLogger';

jest.mock('@notifee/react-native', () => jest.requireActual('./libraries/notifee'));
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./libraries/netInfo'));
jest.mock('expo-battery', () => jest.requireActual('./libraries/expoBattery'));
jest.mock('expo-camera', () => jest.requireActual('./libraries/expoCamera'));
jest.mock('expo-location', () => jest.requireActual('./libraries/expoLocation'));
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const android = Platform.OS === 'android';
const logger = createMockLogger();

beforeEach(() => {
  AppState.currentState = 'active';
});

test('the battery is read again without an event, and -1 is unknown', async () => {
  const seen = [];
  const stop = createNativeDevice(createNativeClock(), logger).watchBattery((battery) =>
    seen.push(battery),
  );
  Object.assign(power, { batteryLevel: 0.19, batteryState: BatteryState.NOT_CHARGING });
  await jest.advanceTimersByTimeAsync(30_000);
  power.batteryLevel = -1;
  await jest.advanceTimersByTimeAsync(30_000);
  stop();
  expect(seen).toEqual([{ pct: 86, charging: true }, { pct: 19, charging: false }, null]);
});

test('NetInfo calls no outside address, and an unknown state is not offline', () => {
  const seen = [];
  network.isConnected = null;
  createNativeDevice(createNativeClock(), logger).watchNetwork((state) => seen.push(state));
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  expect(seen).toEqual([{ connected: true, metered: false }]);
});

test.each([true, false])('isConnectionExpensive=%s is reported as metered', (metered) => {
  const onChange = jest.fn();
  Object.assign(network, { isConnected: true, details: { isConnectionExpensive: metered } });
  createNativeDevice(createNativeClock(), logger).watchNetwork(onChange);
  expect(onChange).toHaveBeenCalledWith({ connected: true, metered });
});

test('long work in the background does not wait for a timer', async () => {
  AppState.currentState = 'background';
  await expect(createNativeClock().yieldToEventLoop()).resolves.toBeUndefined();
});

test('an approximate permission is granted but not precise', async () => {
  const { check } = createNativePermissions(false);
  receiver.foreground = {
    status: 'granted',
    granted: true,
    [Platform.OS]: { accuracy: android ? 'coarse' : 'reduced' },
  };
  receiver.background = { status: 'undetermined' };
  receiver.enabled = false;
  const kinds = ['location', 'preciseLocation', 'backgroundLocation', 'locationServices'];
  expect(await Promise.all(kinds.map(check))).toEqual(['granted', 'denied', 'unasked', 'denied']);
});

test('notifications count as refused only once the question has been put', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(36);
  const { check, request } = createNativePermissions(false);
  tray.settings.authorizationStatus = android ? 0 : -1;
  expect(await check('notifications')).toBe('unasked');
  tray.settings.authorizationStatus = 0;
  await request('notifications');
  expect(await check('notifications')).toBe('denied');
});

if (!android) {
  test.each([true, false])(
    'requests critical alerts as the build setting says: %s',
    async (isSet) => {
      await createNativePermissions(isSet).request('notifications');
      expect(native.requestPermission.mock.lastCall[0].criticalAlert).toBe(isSet);
    },
  );

  test('asks once more after an update that adds critical alerts', async () => {
    Object.assign(tray.settings, { authorizationStatus: 1, ios: { criticalAlert: -1 } });
    const { check, request } = createNativePermissions(true);
    expect(await check('notifications')).toBe('unasked');
    await request('notifications');
    expect(await check('notifications')).toBe('granted');
  });
}

test('location that is switched off leads to the page that switches it on', async () => {
  await createNativePermissions(false).openSettings('locationServices');
  expect(android ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalledTimes(1);
});
