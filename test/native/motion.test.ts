import { setImmediate as settle } from 'node:timers/promises';
import { Platform } from 'react-native';

import { createNativeMotion } from '../../src/native/motion';
import { createMockLogger } from './mockLogger';
import {
  getOrientationAsync,
  Orientation,
  orientationListeners,
  turnInterface,
} from './libraries/expoScreenOrientation';
import { Accelerometer, DeviceMotion, Magnetometer } from './libraries/expoSensors';

jest.mock('expo-sensors', () => jest.requireActual('./libraries/expoSensors'));
jest.mock('expo-screen-orientation', () => jest.requireActual('./libraries/expoScreenOrientation'));

const SENSORS = [Accelerometer, DeviceMotion, Magnetometer];
const FIELD = { x: 0, y: 23, z: -41 };
const FACE_UP_AND_JOLTED = {
  accelerationIncludingGravity: { x: 2, y: -1, z: -9.25 },
  acceleration: { x: 2, y: -1, z: 0.5 },
  orientation: 0,
};

let nowMs, samples, stop;

function watch() {
  stop = createNativeMotion(createMockLogger()).watch(200, (sample) => samples.push(sample));
  return settle();
}

function move(changes = {}) {
  Magnetometer.emit({ ...FIELD, timestamp: 1 });
  DeviceMotion.emit({ ...FACE_UP_AND_JOLTED, ...changes });
}

beforeEach(() => {
  jest.clearAllMocks();
  nowMs = 0;
  samples = [];
  jest.spyOn(performance, 'now').mockImplementation(() => nowMs);
});
afterEach(() => stop());

test('a sample has gravity without the jolts, and the newest field', async () => {
  await watch();
  move();
  expect(samples).toEqual([{ gravity: { x: 0, y: 0, z: -9.75 }, field: FIELD, screenDeg: 0 }]);
});

test('it sets both rates, since the default is every frame, and asks for no permission', async () => {
  await watch();
  expect(DeviceMotion.setUpdateInterval).toHaveBeenCalledWith(200);
  expect(Magnetometer.setUpdateInterval).toHaveBeenCalledWith(40);
  for (const sensor of SENSORS) expect(sensor.requestPermissionsAsync).not.toHaveBeenCalled();
});

test('an event that lacks a field is skipped', async () => {
  await watch();
  move({ acceleration: undefined });
  move({ accelerationIncludingGravity: undefined });
  expect(samples).toEqual([]);
});

test.each([
  { screenDeg: 90, android: 90, ios: Orientation.LANDSCAPE_RIGHT },
  { screenDeg: 180, android: 180, ios: Orientation.PORTRAIT_DOWN },
  { screenDeg: 270, android: -90, ios: Orientation.LANDSCAPE_LEFT },
])('a flat phone whose display is turned $screenDeg°', async ({ screenDeg, android, ios }) => {
  await watch();
  turnInterface(ios);
  turnInterface(Orientation.UNKNOWN);
  move({ orientation: Platform.select({ android, ios: 0 }) });
  expect(samples).toMatchObject([{ screenDeg }]);
});

test('a display that was turned before the watch began is never reported as upright', async () => {
  if (Platform.OS === 'ios') getOrientationAsync.mockResolvedValueOnce(Orientation.LANDSCAPE_RIGHT);
  const turned = { orientation: Platform.select({ android: 90, ios: -90 }) };
  const started = watch();
  move(turned);
  await started;
  move(turned);
  expect(new Set(samples.map((sample) => sample.screenDeg))).toEqual(new Set([90]));
});

test('a compass is waited for as it starts, and counts as absent once it falls silent', async () => {
  await watch();
  DeviceMotion.emit(FACE_UP_AND_JOLTED);
  move();
  nowMs += 2000;
  DeviceMotion.emit(FACE_UP_AND_JOLTED);
  expect(samples.map((sample) => sample.field)).toEqual([FIELD, null]);
});

test('a phone with no compass gives gravity at once', async () => {
  Magnetometer.isAvailableAsync.mockResolvedValueOnce(false);
  await watch();
  DeviceMotion.emit(FACE_UP_AND_JOLTED);
  expect(samples).toMatchObject([{ field: null }]);
});

test('with no gyroscope the accelerometer is turned downward, put in m/s² and damped', async () => {
  DeviceMotion.isAvailableAsync.mockResolvedValueOnce(false);
  await watch();
  move();
  const faceUp = { x: 0, y: 0, z: Platform.select({ android: 1, ios: -1 }) };
  Accelerometer.emit(faceUp);
  nowMs += 100;
  Accelerometer.emit({ ...faceUp, x: 1 });
  expect(samples).toHaveLength(2);
  expect(samples[0].gravity.z).toBeCloseTo(-9.81);
  expect(Math.abs(samples[1].gravity.x)).toBeCloseTo(2.17);
});

test('stopping leaves nothing running, even before the phone has said what it has', async () => {
  DeviceMotion.isAvailableAsync.mockResolvedValueOnce(false);
  const started = watch();
  stop();
  await started;
  expect([...SENSORS.flatMap(({ listeners }) => [...listeners]), ...orientationListeners]).toEqual(
    [],
  );
});
