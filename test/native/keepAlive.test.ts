import { AppState, NativeModules, Platform } from 'react-native';

import { createNativeKeepAlive } from '../../src/native/keepAlive';
import { keepAliveService } from './libraries/keepAliveService';
import { createMockLogger } from './mockLogger';

jest.mock('@notifee/react-native', () => jest.requireActual('./libraries/notifee'));
jest.mock('react-native-background-actions', () =>
  jest.requireActual('./libraries/backgroundActions'),
);
jest.useFakeTimers();

const keepAlive = createNativeKeepAlive(createMockLogger());

/** Resolves to whether `setRunning` resolved. */
async function requestRunning(shouldRun) {
  const onResolved = jest.fn();
  void keepAlive.setRunning(shouldRun).then(onResolved);
  await jest.advanceTimersByTimeAsync(100);
  return onResolved.mock.calls.length > 0;
}

beforeEach(async () => {
  AppState.currentState = 'active';
  await requestRunning(false);
  Object.assign(keepAliveService, { startCount: 0, canStartForeground: true });
});

if (Platform.OS === 'android') {
  test('runs one special-use service from start to stop', async () => {
    expect([await requestRunning(true), await requestRunning(true)]).toEqual([true, true]);
    expect(keepAliveService).toMatchObject({ startCount: 1, holdsWakeLock: true });
    expect(keepAliveService.intent).toMatchObject({
      foregroundServiceType: ['specialUse'],
      taskIcon: { name: 'notification_icon', type: 'drawable' },
    });

    await requestRunning(false);
    expect(keepAliveService.holdsWakeLock).toBe(false);
  });

  test('restarts in the foreground a service that started in the background', async () => {
    for (const state of ['background', 'background', 'active', 'active']) {
      AppState.currentState = state;
      await requestRunning(true);
    }
    expect(keepAliveService).toMatchObject({ startCount: 2, holdsWakeLock: true });
  });

  test('rejects when the library rejects', async () => {
    jest
      .spyOn(NativeModules.RNBackgroundActions, 'start')
      .mockRejectedValueOnce(new Error('not allowed'));
    await expect(keepAlive.setRunning(true)).rejects.toThrow('not allowed');
  });

  test('does not report success for a service that Android stops as it starts', async () => {
    keepAliveService.canStartForeground = false;
    expect(await requestRunning(true)).toBe(false);
    keepAliveService.canStartForeground = true;
    expect(await requestRunning(true)).toBe(true);
  });
} else {
  test('iOS starts no background task, which would expire within a minute', async () => {
    await requestRunning(true);
    expect(keepAliveService.startCount).toBe(0);
    expect(keepAlive.needsLocation).toBe(true);
  });
}
