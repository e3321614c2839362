import { AppState, Platform } from 'react-native';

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

jest.mock('expo-location', () => jest.requireActual('./libraries/expoLocation'));
jest.mock('expo-task-manager', () => jest.requireActual('./libraries/expoTaskManager'));
jest.useFakeTimers();

const HERE = { lat: 37.83, lon: -122.44 };
const android = Platform.OS === 'android';

beforeEach(() => {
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
  const stop = createNativePosition().watch(() => {});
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

test('the background task never pauses, defers or filters by distance', async () => {
  const position = createNativePosition();
  await position.setBackground('off');
  await position.setBackground('precise');
  expect(receiver.taskOptions).toEqual({
    accuracy: Accuracy.BestForNavigation,
    timeInterval: 1000,
    activityType: ActivityType.OtherNavigation,
    pausesUpdatesAutomatically: false,
    showsBackgroundLocationIndicator: true,
    foregroundService: expect.objectContaining({ killServiceOnDestroy: false }),
  });
  await position.setBackground('off');
  expect(receiver.taskOptions).toBeNull();
});

test('a registered task is started again in the foreground', async () => {
  const position = createNativePosition();
  await position.setBackground('precise');
  await position.setBackground('precise');
  expect(startLocationUpdatesAsync).toHaveBeenCalledTimes(2);
});

if (android) {
  test('a registered task is not restarted in the background', async () => {
    const position = createNativePosition();
    await position.setBackground('precise');
    AppState.currentState = 'background';
    await position.setBackground('precise');
    expect(startLocationUpdatesAsync).toHaveBeenCalledTimes(1);
  });
} else {
  test('a coarse task switches to precise in the background', async () => {
    const position = createNativePosition();
    await position.setBackground('coarse');
    AppState.currentState = 'background';
    await position.setBackground('precise');
    expect(receiver.taskOptions.accuracy).toBe(Accuracy.BestForNavigation);
  });
}

test('only an iOS watcher needs GPS to stay awake', async () => {
  await createNativePosition().setBackground('coarse');
  expect(receiver.taskOptions?.accuracy).toBe(android ? undefined : Accuracy.Balanced);
});

test('the task passes on only what the watch has not covered, and survives an error', async () => {
  const position = createNativePosition();
  const batches = [];
  position.defineTask(async (fixes) => void batches.push(fixes.map((fix) => fix.timeMs)));
  position.watch(() => {});
  for (const ms of [10_000, 11_000, 12_000]) sendToWatches(locationAt(HERE, {}, ms));
  await sendToTasks([10_200, 11_200, 12_200].map((ms) => locationAt(HERE, {}, ms)));
  await sendToTasks(null, { message: 'kCLErrorDomain' });
  expect(batches).toEqual([[12_200], []]);
});
