import {
  addOrientationChangeListener,
  getOrientationAsync,
  Orientation,
} from 'expo-screen-orientation';
import { Accelerometer, DeviceMotion, Magnetometer } from 'expo-sensors';
import { Platform } from 'react-native';

import { wrap360 } from '../domain/angles';
import { followedShare } from '../domain/attitude/damping';
import { SCREEN_TURNS } from '../domain/attitude/sample';
import { between, scaled } from '../domain/attitude/vector';
import type { LoggerPort } from '../ports/logger';
import type { MotionPort, MotionSample, Vector } from '../ports/motion';

type ScreenDeg = MotionSample['screenDeg'];

/** Each gravity sample is paired with the newest field, which in a roll must not lag behind it. */
const FIELD_INTERVAL_MS = 40;
const FIELD_TIMEOUT_MS = 1500;
const ACCELEROMETER_DAMPING_MS = 400;

/** These name the interface's orientation: "right" has the phone turned anticlockwise. */
const IOS_SCREEN_DEGREES: Record<Orientation, ScreenDeg | null> = {
  [Orientation.UNKNOWN]: null,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.LANDSCAPE_RIGHT]: 90,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: 270,
};

/** For a phone with no gyroscope. The accelerometer reports g, and on Android it points up. */
function watchAccelerometer(intervalMs: number, onGravity: (gravity: Vector) => void) {
  const mps2PerG = Platform.OS === 'android' ? -DeviceMotion.Gravity : DeviceMotion.Gravity;
  let gravity: Vector = { x: 0, y: 0, z: 0 };
  let lastMs = -Infinity;
  // Android drops a sample that comes a moment early, which would halve its five a second.
  Accelerometer.setUpdateInterval(Math.round(intervalMs / 2));
  return Accelerometer.addListener((measured) => {
    const nowMs = performance.now();
    const share = followedShare(nowMs - lastMs, ACCELEROMETER_DAMPING_MS);
    gravity = between(gravity, scaled(measured, mps2PerG), share);
    lastMs = nowMs;
    onGravity(gravity);
  });
}

/** Asks for no permission: none is needed, and asking would be for physical-activity data. */
export const createNativeMotion = (logger: LoggerPort): MotionPort => ({
  watch(intervalMs, onSample) {
    const subscriptions: { remove(): void }[] = [];
    let isStopped = false;
    let hasFusion = true;
    let screenDeg: ScreenDeg | null = null;
    let field: Vector | null = null;
    let fieldMs = performance.now();

    function emitSample(gravity: Vector): void {
      const isFieldStale = performance.now() - fieldMs > FIELD_TIMEOUT_MS;
      // Until each source has reported, a sample would be 90° out or mean "no compass".
      if (screenDeg === null || (!field && !isFieldStale)) return;
      onSample({ gravity, field: isFieldStale ? null : field, screenDeg });
    }

    Magnetometer.setUpdateInterval(FIELD_INTERVAL_MS);
    DeviceMotion.setUpdateInterval(intervalMs);
    subscriptions.push(
      Magnetometer.addListener(({ x, y, z }) => {
        field = { x, y, z };
        fieldMs = performance.now();
      }),
      DeviceMotion.addListener(
        ({ accelerationIncludingGravity: all, acceleration, orientation }) => {
          // Android gives the display's turn from the sensors' own axes, even with no gyroscope.
          if (Platform.OS === 'android')
            screenDeg = SCREEN_TURNS.find((deg) => deg === wrap360(orientation)) ?? 0;
          if (hasFusion && all && acceleration)
            emitSample({
              x: all.x - acceleration.x,
              y: all.y - acceleration.y,
              z: all.z - acceleration.z,
            });
        },
      ),
    );

    // On iOS the motion event tells how the phone lies, which is not how its display is turned.
    if (Platform.OS === 'ios') {
      const applyOrientation = (orientation: Orientation) => {
        screenDeg = IOS_SCREEN_DEGREES[orientation] ?? screenDeg ?? 0;
      };
      getOrientationAsync().then(applyOrientation, (error) => {
        logger.logError('device', 'read screen orientation', error);
        applyOrientation(Orientation.UNKNOWN);
      });
      subscriptions.push(
        addOrientationChangeListener(({ orientationInfo }) =>
          applyOrientation(orientationInfo.orientation),
        ),
      );
    }

    Promise.all([DeviceMotion.isAvailableAsync(), Magnetometer.isAvailableAsync()]).then(
      ([isFusionAvailable, hasCompass]) => {
        hasFusion = isFusionAvailable;
        if (!hasCompass) fieldMs = -Infinity;
        if (!hasFusion && !isStopped)
          subscriptions.push(watchAccelerometer(intervalMs, emitSample));
      },
      logger.createErrorHandler('device', 'detect motion sensors'),
    );

    return () => {
      isStopped = true;
      for (const subscription of subscriptions.splice(0)) subscription.remove();
    };
  },
});
