/** Boots the real index.ts with only the phone's libraries replaced. Import this before any of them. */
import '../support/viewLibraries';

import { Buffer } from 'node:buffer';

import { AppRegistry, AppState, Linking } from 'react-native';

import { players } from './libraries/expoAudio';
import { receiver } from './libraries/expoLocation';
import { taskService } from './libraries/expoTaskManager';
import { gpsProvider } from './libraries/geolocation';
import { keepAliveService } from './libraries/keepAliveService';
import { linking, linkingMethods } from './libraries/linking';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./libraries/reactNativeFs'));
jest.mock('@notifee/react-native', () => jest.requireActual('./libraries/notifee'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('./libraries/asyncStorage'),
);
jest.mock('@react-native-community/geolocation', () =>
  jest.requireActual('./libraries/geolocation'),
);
jest.mock('@react-native-community/netinfo', () => jest.requireActual('./libraries/netInfo'));
jest.mock('expo-audio', () => jest.requireActual('./libraries/expoAudio'));
jest.mock('expo-battery', () => jest.requireActual('./libraries/expoBattery'));
jest.mock('expo-brightness', () => jest.requireActual('./libraries/expoBrightness'));
jest.mock('expo-camera', () => jest.requireActual('./libraries/expoCamera'));
jest.mock('expo-clipboard', () => jest.requireActual('./libraries/expoClipboard'));
jest.mock('expo-document-picker', () => jest.requireActual('./libraries/expoDocumentPicker'));
jest.mock('expo-keep-awake', () => jest.requireActual('./libraries/expoKeepAwake'));
jest.mock('expo-localization', () => jest.requireActual('./libraries/expoLocalization'));
jest.mock('expo-location', () => jest.requireActual('./libraries/expoLocation'));
jest.mock('expo-navigation-bar', () => jest.requireActual('./libraries/expoNavigationBar'));
jest.mock('expo-screen-orientation', () => jest.requireActual('./libraries/expoScreenOrientation'));
jest.mock('expo-sensors', () => jest.requireActual('./libraries/expoSensors'));
jest.mock('expo-sharing', () => jest.requireActual('./libraries/expoSharing'));
jest.mock('expo-task-manager', () => jest.requireActual('./libraries/expoTaskManager'));
jest.mock('react-native-background-actions', () =>
  jest.requireActual('./libraries/backgroundActions'),
);
jest.mock('react-native-view-shot', () => jest.requireActual('./libraries/viewShot'));
jest.mock('react-native-volume-manager', () => jest.requireActual('./libraries/volumeManager'));

/** The fakes that hold the phone's own state, which outlives a process. */
const STATEFUL_LIBRARIES = [
  '@dr.pogodin/react-native-fs',
  '@notifee/react-native',
  '@react-native-async-storage/async-storage',
  '@react-native-community/geolocation',
  'expo-audio',
  'expo-localization',
  'expo-document-picker',
  'expo-location',
  'expo-sharing',
  'expo-task-manager',
  'react-native-view-shot',
  'react-native-volume-manager',
];

const listeners = new Set();

/** Moves the app to `active` or `background`. */
export async function setAppState(state) {
  AppState.currentState = state;
  for (const listener of listeners) listener(state);
  await jest.advanceTimersByTimeAsync(0);
}

/** Drops the timers, listeners and modules of the running app, which gets no chance to clean up. */
export function killProcess() {
  // `clearAllTimers` also resets the fake clock.
  const nowMs = Date.now();
  jest.clearAllTimers();
  jest.setSystemTime(nowMs);
  const { tasks, pendingEvents } = taskService;
  for (const collection of [
    listeners,
    linking.listeners,
    receiver.watches,
    gpsProvider.watches,
    tasks,
    pendingEvents,
  ]) {
    collection.clear();
  }
  players.length = 0;
  keepAliveService.handleProcessDeath();

  for (const name of STATEFUL_LIBRARIES) {
    const library = jest.requireMock(name);
    jest.doMock(name, () => library);
  }
  jest.doMock('./libraries/keepAliveService', () => ({ keepAliveService }));
  jest.resetModules();
}

/** Hermes has no Buffer. With one, the library would take its code path for Node. */
function loadBase64Library() {
  delete globalThis.Buffer;
  jest.requireActual('@exodus/bytes/base64.js');
  globalThis.Buffer = Buffer;
}

/** Starts a process, on fake timers. Nothing is mounted: render `Phone` for a screen. */
export async function bootPhone(appState = 'active', onBundleLoaded = () => {}) {
  jest.useFakeTimers({
    now: Date.now(),
    doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'],
  });
  AppState.currentState = appState;
  AppState.addEventListener = (_event, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  };
  Object.assign(Linking, linkingMethods);
  loadBase64Library();
  const register = jest.spyOn(AppRegistry, 'registerComponent');
  const { app } = jest.requireActual('../../index');
  onBundleLoaded();
  await app.ready;
  await jest.advanceTimersByTimeAsync(0);
  const [, provideRoot] = register.mock.calls.find(([name]) => name === 'main');
  return { app, Phone: provideRoot() };
}
