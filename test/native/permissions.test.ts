/** Denied, revoked and approximate permissions, through the real index.ts. */
import { ANCHOR, startFakeSystem } from './fakeSystem';

import { AndroidImportance } from '@notifee/react-native';
import { Platform } from 'react-native';

import { destination } from '../../src/domain/geodesy';
import { playing } from './libraries/expoAudio';
import { receiver, setLocationAccess } from './libraries/expoLocation';
import { tray } from './libraries/notifee';

jest.mock('../../src/Root', () => ({}));

let system;

beforeEach(async () => (system = await startFakeSystem()), 300_000);
afterEach(() => system.killProcess());

const getState = (store) => system.app.stores[store].getState();

/** The user leaves the app for the phone's settings, and returns. */
async function changeSettings(applyChange) {
  await system.lockScreen();
  applyChange();
  await system.openApp();
}

test('with location denied, MOB is refused and no GPS runs', async () => {
  setLocationAccess('denied');
  await system.restartApp();
  system.app.services.mob.press();
  await system.passSeconds(5, ANCHOR);
  expect(getState('mob').showing).toBe('refusal');
  expect([receiver.watches.size, receiver.taskOptions]).toEqual([0, null]);
});

test('location that is allowed in the phone’s settings brings fixes without a restart', async () => {
  setLocationAccess('denied');
  await system.restartApp();
  await changeSettings(() => setLocationAccess('always'));
  await system.passSeconds(2, ANCHOR);
  expect(getState('position').live).toBeTruthy();
});

test('location that is revoked during a watch makes a noise within 75 s', async () => {
  await system.armWatch();
  await system.lockScreen();
  setLocationAccess('denied');
  // Android ends the process when a permission is revoked. iOS suspends it without GPS.
  system.killProcess();
  await system.passSeconds(75, ANCHOR);
  expect(system.firedNotifications).toContainEqual(
    expect.objectContaining({ id: 'watch-stopped' }),
  );
});

test('a watch that resumes without location rings for no fix', async () => {
  await system.armWatch();
  setLocationAccess('denied');
  await system.restartApp();
  await system.passSeconds(62, ANCHOR);
  expect(system.listAlertKinds()).toContain('no-fix');
  expect(playing()).toHaveLength(1);
});

test('approximate location warns during a watch, and rings for no fix, never for dragging', async () => {
  await system.armWatch();
  await changeSettings(() => setLocationAccess('approximate'));
  expect(getState('readiness').issues).toContain('preciseLocation');
  await system.passSeconds(62, destination(ANCHOR, 0, 900));
  expect(system.listAlertKinds()).toContain('no-fix');
  expect(system.listAlertKinds()).not.toContain('dragging');
});

test('location only while in use still rings with the screen locked', async () => {
  await changeSettings(() => setLocationAccess('whileInUse'));
  await system.armWatch();
  await system.lockScreen();
  await system.passSeconds(3, destination(ANCHOR, 0, 30));
  expect(system.listAlertKinds()).toContain('dragging');
});

test('with notifications denied, a watch warns and the siren still sounds', async () => {
  await system.armWatch();
  await changeSettings(() => (tray.settings.authorizationStatus = 0));
  expect(getState('readiness').issues).toContain('notifications');
  await system.passSeconds(3, destination(ANCHOR, 0, 30));
  expect(tray.shown.has('alarm')).toBe(false);
  expect(playing()).toHaveLength(1);
});

if (Platform.OS === 'android') {
  test.each([
    ['blocked', { importance: AndroidImportance.NONE }],
    ['set to silent', { importance: AndroidImportance.LOW }],
    ['given no sound', { soundURI: undefined }],
  ])('a watchdog channel that is %s counts as notifications being off', async (_, changes) => {
    expect(getState('readiness').issues).not.toContain('notifications');
    await changeSettings(() => Object.assign(tray.channels.get('siren_link_lost'), changes));
    expect(getState('readiness').issues).toContain('notifications');
  });
} else {
  test.each([
    [0, true],
    [1, false],
  ])('with Sounds off and criticalAlert=%i, the app warns: %s', async (criticalAlert, expected) => {
    await changeSettings(() => (tray.settings.ios = { sound: 0, criticalAlert }));
    expect(getState('readiness').issues.includes('notifications')).toBe(expected);
  });
}
