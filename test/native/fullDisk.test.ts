/** A full file system, through the real index.ts. */
import { ANCHOR, startFakeSystem } from './fakeSystem';

import { Platform } from 'react-native';

import { destination } from '../../src/domain/geodesy';
import { SAMPLE_GPX } from '../support/gpxSamples';
import { playing } from './libraries/expoAudio';
import { shareSheet } from './libraries/expoSharing';
import { createIncomingFile, sendUrl } from './libraries/linking';
import { tray } from './libraries/notifee';
import { disk } from './libraries/reactNativeFs';

jest.mock('../../src/Root', () => ({}));

let system;

beforeEach(async () => (system = await startFakeSystem()), 300_000);
afterEach(() => system.killProcess());

const getTracksState = () => system.app.stores.tracks.getState();

test('a watch that cannot be saved warns, and still rings', async () => {
  disk.freeBytes = 0;
  await system.armWatch();
  expect(system.listAlertKinds()).toEqual(['not-saved']);
  await system.passSeconds(3, destination(ANCHOR, 0, 30));
  expect(system.listAlertKinds()).toContain('dragging');
  expect(playing()).toHaveLength(1);
});

test('a recording warns with the screen locked', async () => {
  system.app.services.tracks.startRecording();
  await system.sailNorth(5);
  await system.lockScreen();
  disk.freeBytes = 0;
  await system.sailNorth(60);
  expect(tray.shown.has('track-not-saved')).toBe(true);
});

test('a recording whose write was cut short loses no point once there is space', async () => {
  system.app.services.tracks.startRecording();
  await system.sailNorth(20);
  disk.freeBytes = 25;
  await system.sailNorth(40);
  disk.freeBytes = Infinity;
  await system.sailNorth(20);
  system.app.services.tracks.stopRecording();
  await system.passSeconds(11);
  const [{ id, points }] = getTracksState().tracks;

  await system.restartApp();
  void system.app.services.tracks.exportGpx(id);
  await system.passSeconds(1);
  expect(points).toBeGreaterThan(10);
  expect(shareSheet.sharedFiles[0].bytes.toString().match(/<trkpt/g)).toHaveLength(points);
});

test('a backup that does not fit is reported, not shared, and removed', async () => {
  disk.freeBytes = 20;
  void system.app.services.dataExport.exportBackup();
  await system.passSeconds(1);
  expect(shareSheet.sharedFiles).toEqual([]);
  expect(system.listNoticeTexts()).toContainEqual(expect.stringMatching(/backup/i));
  expect([...disk.files.keys()].filter((path) => path.includes('/exports/'))).toEqual([]);
});

test('an import that does not fit is reported, and leaves nothing', async () => {
  const url = createIncomingFile(SAMPLE_GPX);
  disk.freeBytes = 0;
  sendUrl(url);
  await system.passSeconds(1);
  void system.app.services.dataImport.confirmImport();
  await system.passSeconds(1);
  // Android fails to copy the document, and iOS to save it. Both texts mention free space.
  const code = Platform.OS === 'android' ? 'unreadable' : 'writeFailed';
  expect(system.app.stores.dataImport.getState().status.failure).toEqual({ code });
  expect(getTracksState().tracks).toEqual([]);
  expect([...disk.files.keys()].filter((path) => /Caches|Inbox|import-/.test(path))).toEqual([]);
});
