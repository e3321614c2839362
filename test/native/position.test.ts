import { AppState, Platform } from 'react-native';

import { createNativeClock } from '../../src/native/clock';
import { toFixes } from '../../src/native/locationFix';
import { createNativePosition } from '../../src/native/position';
import {
  Accuracy,
  ActivityType,
  locationAt,
  receiver,
  sendToWatches,
  startLocationUpdatesAsync,
} from './libraries/expoLocation';
import { sendToTasks } from './libraries/expoTaskManager';
import { gpsProvider, sendToGpsListeners } from './libraries/geolocation';
import { createMockLogger } from './mockLogger';

jest.mock('@react-native-community/geolocation', () =>
  jest.requireActual('./libraries/geolocation'),
);
jest.mock('expo-location', () => jest.requireActual('./libraries/expoLocation'));
jest.mock('expo-task-manager', () => jest.requireActual('./libraries/expoTaskManager'));
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const HERE = { lat: 37.83, lon: -122.44 };
const android = Platform.OS === 'android';
const logger = createMockLogger();
const createPosition = () => createNativePosition(createNativeClock(), logger);

beforeEach(() => {
  jest.clearAllTimers();
  gpsProvider.watches.clear();
  gpsProvider.isEnabled = true;
  receiver.watches.clear();
  receiver.taskOptions = null;
  AppState.currentState = 'active';
  jest.clearAllMocks();
});

test('speed comes in m/s, and each platform has its own mark for unknown', () => {
  const unknown = android ? 0 : -1;
  expect(toFixes([locationAt(HERE, { speed: 4.7329 }, 1000.4)])).toEqual([
    { ...HERE, timeMs: 1000, accM: 4, sogKn: expect.closeTo(9.2, 3), cogDeg: 90 },
  ]);
  expect(toFixes([locationAt(HERE, { speed: unknown, heading: unknown })])).toMatchObject([
    { sogKn: null, cogDeg: null },
  ]);
  expect(toFixes([locationAt(HERE, { accuracy: unknown })])).toMatchObject(
    android ? [{ accM: null }] : [],
  );
});

test('the watch asks for every fix, with no dialog, and opens again after an error', async () => {
  const stop = createPosition().watch(() => {});
  const [first] = receiver.watches;
  expect(first.options).toEqual({
    accuracy: Accuracy.BestForNavigation,
    timeInterval: 1000,
    mayShowUserSettingsDialog: false,
  });

  first.onError('denied');
  await jest.advanceTimersByTimeAsync(3000);
  expect(receiver.watches.size).toBe(1);
  expect(receiver.watches.has(first)).toBe(false);
  stop();
  await jest.advanceTimersByTimeAsync(10_000);
  expect(receiver.watches.size).toBe(0);
});

test('the background task never pauses or filters by distance, and only Android batches it', async () => {
  const position = createPosition();
  await position.setBackground('off');
  await position.setBackground('precise');
  expect(receiver.taskOptions).toEqual({
    accuracy: Accuracy.BestForNavigation,
    timeInterval: 1000,
    deferredUpdatesInterval: android ? 30_000 : undefined,
    activityType: ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
  });
  await position.setBackground('off');
  expect(receiver.taskOptions).toBeNull();
});

test('a registered task is started again in the foreground', async () => {
  const position = createPosition();
  await position.setBackground('precise');
  await position.setBackground('precise');
  expect(startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
});

if (android) {
  test('a registered task is not restarted in the background', async () => {
    const position = createPosition();
    await position.setBackground('precise');
    AppState.currentState = 'background';
    await position.setBackground('precise');
    expect(startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });

  test('reopens a listener that was opened while GPS was off, and logs that once', async () => {
    const position = createPosition();
    const onFixes = jest.fn(async () => {});
    position.defineTask(onFixes);
    gpsProvider.isEnabled = false;
    await position.setBackground('precise');
    await jest.advanceTimersByTimeAsync(30_000);
    gpsProvider.isEnabled = true;
    await jest.advanceTimersByTimeAsync(10_000);
    sendToGpsListeners(locationAt(HERE));

    expect(onFixes.mock.calls).toMatchObject([[[HERE]]]);
    expect(logger.logEvent.mock.calls).toEqual([
      ['position', 'listener reopened'],
      ['position', 'listener recovered', { reopenCount: 2 }],
      ['position', 'source changed', { source: 'listener' }],
    ]);
  });

  test('opens the listener although the task is refused', async () => {
    startLocationUpdatesAsync.mockRejectedValueOnce(new Error('refused'));
    await expect(createPosition().setBackground('precise')).rejects.toThrow('refused');
    await jest.advanceTimersByTimeAsync(0);
    expect(gpsProvider.watches.size).toBe(1);
    expect(gpsProvider.configuration).toEqual({
      skipPermissionRequests: true,
      locationProvider: 'android',
    });
  });
} else {
  test('a coarse task switches to precise in the background', async () => {
    const position = createPosition();
    await position.setBackground('coarse');
    AppState.currentState = 'background';
    await position.setBackground('precise');
    expect(receiver.taskOptions.accuracy).toBe(Accuracy.BestForNavigation);
  });
}

test('only an iOS watcher needs GPS to stay awake', async () => {
  await createPosition().setBackground('coarse');
  expect(receiver.taskOptions?.accuracy).toBe(android ? undefined : Accuracy.Balanced);
});

test('only Android opens the listener: once, until background GPS stops', async () => {
  const position = createPosition();
  await Promise.all([position.setBackground('precise'), position.setBackground('precise')]);
  expect(gpsProvider.watches.size).toBe(android ? 1 : 0);
  await position.setBackground('off');
  await jest.advanceTimersByTimeAsync(60_000);
  expect(gpsProvider.watches.size).toBe(0);
});

test('the task passes on only the seconds that the watch has not covered', async () => {
  const position = createPosition();
  const onFixes = jest.fn(async () => {});
  position.defineTask(onFixes);
  const stopWatch = position.watch(() => {});
  for (const ms of [10_000, 11_000, 12_000]) sendToWatches(locationAt(HERE, {}, ms));
  stopWatch();
  await sendToTasks([10_200, 11_200, 12_200, 13_200].map((ms) => locationAt(HERE, {}, ms)));
  expect(onFixes.mock.calls).toMatchObject([[[{ timeMs: 13_200 }]]]);
});

test('a task error is logged and delivered as an empty batch', async () => {
  const onFixes = jest.fn(async () => {});
  createPosition().defineTask(onFixes);
  await sendToTasks(null, { message: 'kCLErrorDomain' });
  expect(onFixes).toHaveBeenCalledWith([]);
  expect(logger.logError).toHaveBeenCalledWith(
    'position',
    'run background task',
    new Error('kCLErrorDomain'),
  );
});
