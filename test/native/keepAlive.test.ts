import { AppState, Platform } from 'react-native';
import service from 'react-native-background-actions';

import { createNativeKeepAlive } from '../../src/native/keepAlive';

jest.mock('@notifee/react-native', () => jest.requireActual('./libraries/notifee'));
jest.mock('react-native-background-actions', () =>
  jest.requireActual('./libraries/backgroundActions'),
);

const keepAlive = createNativeKeepAlive();

beforeEach(async () => {
  AppState.currentState = 'active';
  await keepAlive.setRunning(false);
  jest.clearAllMocks();
});

if (Platform.OS === 'android') {
  test('one special-use service runs from start to stop, with a task that never ends', async () => {
    await keepAlive.setRunning(true);
    await keepAlive.setRunning(true);
    expect(service.start).toHaveBeenCalledTimes(1);
    const [task, options] = service.start.mock.calls[0];
    expect(options).toMatchObject({
      foregroundServiceType: ['specialUse'],
      taskIcon: { name: 'notification_icon', type: 'drawable' },
    });
    expect(await Promise.race([task(), 'pending'])).toBe('pending');

    await keepAlive.setRunning(false);
    expect(service.isRunning()).toBe(false);
  });

  test('a service started from the background is started again in the foreground', async () => {
    for (const state of ['background', 'background', 'active', 'active']) {
      AppState.currentState = state;
      await keepAlive.setRunning(true);
    }
    expect(service.start).toHaveBeenCalledTimes(2);
    expect(service.isRunning()).toBe(true);
  });

  test('a refusal reaches the caller', async () => {
    service.start.mockRejectedValueOnce(new Error('not allowed'));
    await expect(keepAlive.setRunning(true)).rejects.toThrow('not allowed');
  });
} else {
  test('iOS starts no background task, which would expire within a minute', async () => {
    await keepAlive.setRunning(true);
    expect(service.start).not.toHaveBeenCalled();
    expect(keepAlive.needsLocation).toBe(true);
  });
}
