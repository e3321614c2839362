/** The notifications' MOB button and Android's channels, through the real index.ts. */
import { ANCHOR, startFakeSystem } from './fakeSystem';

import { AndroidImportance, EventType } from '@notifee/react-native';
import { Platform } from 'react-native';

import systemTexts from '../../assets/systemTexts.json';
import { keepAliveService } from './libraries/keepAliveService';
import { tray } from './libraries/notifee';

jest.mock('../../src/Root', () => ({}));

let system;

beforeEach(async () => {
  system = await startFakeSystem();
  await system.armWatch();
}, 300_000);
afterEach(() => system.killProcess());

test('a MOB press that starts the process is stored before its handler ends', async () => {
  await system.passSeconds(11, ANCHOR);
  system.killProcess();
  await system.startProcess('background');
  const detail = { pressAction: { id: 'mob' } };
  await tray.handlers.background({ type: EventType.ACTION_PRESS, detail });
  await system.restartApp();
  expect(system.app.stores.mob.getState().events).toMatchObject([
    { lat: expect.closeTo(ANCHOR.lat, 3), lon: expect.closeTo(ANCHOR.lon, 3) },
  ]);
});

if (Platform.OS === 'android') {
  const getName = (id) => tray.channels.get(id).name;
  const listChannelSettings = () =>
    [...tray.channels.values()].map((each) => ({ ...each, name: '' }));

  async function chooseGerman() {
    system.app.services.settings.change({ language: 'de' });
    await system.passSeconds(1, ANCHOR);
  }

  test('a language that is chosen in Settings renames the alarm channels', async () => {
    await chooseGerman();
    for (const [id, name] of Object.entries(systemTexts.de.channels)) {
      expect(getName(id)).toBe(name);
    }
  });

  test('renaming keeps each channel’s sound, usage and the user’s choices', async () => {
    Object.assign(tray.channels.get('siren_no_fix'), { importance: AndroidImportance.DEFAULT });
    const expected = listChannelSettings();
    await chooseGerman();
    expect(listChannelSettings()).toEqual(expected);
  });

  test('renaming never creates an alarm channel, which would obey a muted ringer', async () => {
    tray.channels.delete('siren_no_fix');
    await chooseGerman();
    expect(tray.channels.has('siren_no_fix')).toBe(false);
  });

  test('a name in another language is corrected at start-up', async () => {
    tray.channels.get('siren_no_fix').name = systemTexts.fr.channels.siren_no_fix;
    await system.restartApp();
    expect(getName('siren_no_fix')).toBe('No GPS fix');
  });

  test('a change of language updates the keep-alive notification without a restart', async () => {
    const { startCount } = keepAliveService;
    await chooseGerman();
    expect(keepAliveService.startCount).toBe(startCount);
    expect(keepAliveService.updatedOptions.taskIcon.name).toBe('notification_icon');
  });
}
