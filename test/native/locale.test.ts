import { setAppState } from './bootPhone';

import { Platform } from 'react-native';

import { de } from '../../src/i18n/de';
import { fr } from '../../src/i18n/fr';
import { ANCHOR, startFakeSystem } from './fakeSystem';
import { localeSettings } from './libraries/expoLocalization';
import { tray } from './libraries/notifee';

// No screen is ever drawn here.
jest.doMock('../../src/routes', () => ({}));

let system;

const getLanguage = () => jest.requireActual('../../src/i18n').getLanguage();

const listScheduledTitles = () =>
  [...tray.scheduled.values()].map(({ notification }) => notification.title);

beforeEach(async () => {
  localeSettings.languageTags = ['nl-NL', 'de-CH', 'en-GB'];
  system = await startFakeSystem();
});

afterEach(() => system.killProcess());

test('a process revived with no screen posts its first notifications in the chosen language', async () => {
  system.app.services.settings.change({ language: 'fr' });
  await system.armWatch();
  system.killProcess();
  tray.scheduled.clear();
  tray.shown.clear();
  await system.startProcess('background');
  await system.passSeconds(2, ANCHOR);

  expect(new Set(listScheduledTitles())).toEqual(new Set([fr.alarm.stopped.title]));
  const expectedTitle = Platform.OS === 'android' ? fr.common.backgroundTasks.title : undefined;
  expect(tray.shown.get('on-watch')?.title).toBe(expectedTitle);
});

test("a change of the phone's language applies when the app returns", async () => {
  await setAppState('background');
  localeSettings.languageTags = ['it-IT'];
  await setAppState('active');
  expect(getLanguage()).toBe('it');
});

test("a change of the phone's language reaches the watchdog of an app in the background", async () => {
  await system.armWatch();
  await system.lockScreen();
  expect(listScheduledTitles()).toContain(de.alarm.stopped.title);
  localeSettings.languageTags = ['fr-FR'];
  await system.passSeconds(80, ANCHOR);
  expect(listScheduledTitles()).toContain(fr.alarm.stopped.title);
});
