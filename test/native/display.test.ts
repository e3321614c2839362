import { AppState, Platform, StatusBar } from 'react-native';

import { createNativeDisplay } from '../../src/native/display';
import { activity, createActivity, destroyActivity } from './libraries/activity';
import { restoreSystemBrightnessAsync, setBrightnessAsync } from './libraries/expoBrightness';
import { awakeTags } from './libraries/expoKeepAwake';
import { createMockLogger } from './mockLogger';

jest.mock('expo-brightness', () => jest.requireActual('./libraries/expoBrightness'));
jest.mock('expo-keep-awake', () => jest.requireActual('./libraries/expoKeepAwake'));
jest.mock('expo-navigation-bar', () => jest.requireActual('./libraries/expoNavigationBar'));
jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });

const IS_ANDROID = Platform.OS === 'android';
const flushPromises = () => jest.advanceTimersByTimeAsync(0);
let appStateListeners;
let display;

beforeEach(() => {
  appStateListeners = [];
  AppState.currentState = 'active';
  AppState.addEventListener = (_event, listener) => appStateListeners.push(listener);
  awakeTags.clear();
  createActivity();
  display = createNativeDisplay(createMockLogger());
});

async function setAppState(state) {
  AppState.currentState = state;
  for (const listener of appStateListeners) listener(state);
  await flushPromises();
}

async function closeActivity() {
  await setAppState('background');
  destroyActivity();
}

async function openActivity() {
  createActivity();
  await setAppState('active');
}

test('restores the brightness when the dimmer is switched off', async () => {
  for (const level of [null, 0.1, null]) {
    display.setBrightness(level);
    await flushPromises();
  }
  expect(setBrightnessAsync.mock.calls.flat()).toEqual(IS_ANDROID ? [0.1] : [0.1, 0.7]);
  expect(restoreSystemBrightnessAsync).toHaveBeenCalledTimes(IS_ANDROID ? 1 : 0);
});

test('keeps the screen on until the last tag is released', () => {
  const releaseMob = display.keepAwake('mob');
  display.keepAwake('instruments')();
  expect(activity.window.isKeptOn).toBe(true);
  releaseMob();
  expect(activity.window.isKeptOn).toBe(false);
});

test('hides the system bars for the Red theme', () => {
  const setStatusBarHidden = jest.spyOn(StatusBar, 'setHidden');
  display.setSystemBars('hidden', '#000000');
  expect(setStatusBarHidden).toHaveBeenCalledWith(true);
  expect(activity.window.isNavigationBarHidden).toBe(IS_ANDROID);
});

if (IS_ANDROID) {
  describe('in a new activity of the same process', () => {
    test('keeps the screen on for a tag from the previous activity', async () => {
      display.keepAwake('foreground-only');
      await closeActivity();
      await openActivity();
      expect(activity.window.isKeptOn).toBe(true);
    });

    test('keeps the screen on for a tag that was requested with no activity', async () => {
      await closeActivity();
      display.keepAwake('foreground-only');
      await openActivity();
      expect(activity.window.isKeptOn).toBe(true);
    });

    test('is not blocked by a tag that was released with no activity', async () => {
      const releaseScreen = display.keepAwake('foreground-only');
      await closeActivity();
      releaseScreen();
      await openActivity();
      expect(activity.window.isKeptOn).toBe(false);
      display.keepAwake('instruments');
      expect(activity.window.isKeptOn).toBe(true);
    });

    test('hides the navigation bar again', async () => {
      display.setSystemBars('hidden', '#000000');
      await closeActivity();
      await openActivity();
      display.setSystemBars('hidden', '#000000');
      expect(activity.window.isNavigationBarHidden).toBe(true);
    });
  });
}
