/** The share sheet, the file picker and "Open with", through the real index.ts. */
import { ANCHOR, startFakeSystem } from './fakeSystem';

import { Platform } from 'react-native';

import { SAMPLE_GPX } from '../support/gpxSamples';
import { picker } from './libraries/expoDocumentPicker';
import { shareSheet } from './libraries/expoSharing';
import { createIncomingFile, linking, sendUrl } from './libraries/linking';
import { disk } from './libraries/reactNativeFs';

jest.mock('../../src/Root', () => ({}));

let system;

beforeEach(async () => (system = await startFakeSystem()), 300_000);
afterEach(() => system.killProcess());

const getImportStatus = () => system.app.stores.dataImport.getState().status;
const listCopies = () => [...disk.files.keys()].filter((path) => /Caches|Inbox/.test(path));

async function recordTrack(name) {
  const { services, stores } = system.app;
  services.tracks.startRecording();
  await system.sailNorth(20);
  services.tracks.stopRecording();
  const [{ id }] = stores.tracks.getState().tracks;
  services.tracks.renameTrack(id, name);
  await system.passSeconds(1);
  return id;
}

async function exportTrack(id) {
  void system.app.services.tracks.exportGpx(id);
  await system.passSeconds(1);
}

describe('the share sheet', () => {
  test('receives a whole GPX file whose name has characters that are special in a URI', async () => {
    await exportTrack(await recordTrack('Île #2 100% ⛵'));
    const [{ path, mimeType, bytes }] = shareSheet.sharedFiles;
    expect(path).toMatch(/Île.*\.gpx$/);
    expect(mimeType).toBe('application/gpx+xml');
    expect(bytes.toString()).toMatch(/<name>Île #2 100% ⛵<\/name>.*<\/gpx>\s*$/s);
  });

  test('receives the diagnostics log', async () => {
    await system.app.services.diagnostics.shareLog();
    expect(shareSheet.sharedFiles[0].bytes.toString()).toMatch(/^lubberline-diagnostics/);
  });

  test('receives a picture of a track', async () => {
    await recordTrack('Race');
    const { adapters, services, stores } = system.app;
    const uri = await adapters.share.capture({});
    services.tracks.sharePicture(stores.tracks.getState().tracks[0], uri);
    await system.passSeconds(1);
    expect(shareSheet.sharedFiles).toMatchObject([
      { path: expect.stringMatching(/Race.*\.png$/), mimeType: 'image/png' },
    ]);
  });

  if (Platform.OS === 'android') {
    test('refuses a second file while it is open, and the app says so', async () => {
      const id = await recordTrack('Race');
      shareSheet.staysOpen = true;
      await exportTrack(id);
      await exportTrack(id);
      expect(shareSheet.sharedFiles).toHaveLength(1);
      expect(system.listNoticeTexts()).toContainEqual(expect.stringMatching(/shar/i));
    });
  }
});

describe('the file picker', () => {
  async function pickFile(name) {
    void system.app.services.dataImport.chooseFile();
    picker.chooseFile(name, SAMPLE_GPX);
    await system.passSeconds(1);
  }

  test('gives a preview under the file’s name, and leaves no copy', async () => {
    await pickFile('Île #2 100%.gpx');
    expect(system.app.stores.dataImport.getState()).toMatchObject({
      fileName: 'Île #2 100%.gpx',
      status: { step: 'preview' },
    });
    expect(listCopies()).toEqual([]);
  });

  test('does not interrupt an anchor watch', async () => {
    await system.armWatch();
    void system.app.services.dataImport.chooseFile();
    await system.lockScreen();
    await system.passSeconds(80, ANCHOR);
    picker.cancelPick();
    expect([system.listAlertKinds(), system.firedNotifications]).toEqual([[], []]);
  });
});

describe('"Open with"', () => {
  /** The screen asks for the launch document when it mounts, which documents.test.tsx covers. */
  async function launchWithDocument() {
    system.killProcess();
    linking.launchUrl = createIncomingFile(SAMPLE_GPX);
    await system.startProcess('active');
    void system.app.services.dataImport.openLaunchDocument();
    await system.passSeconds(1);
  }

  test('starts the app with a preview, and leaves no copy', async () => {
    await launchWithDocument();
    expect(getImportStatus().step).toBe('preview');
    expect(listCopies()).toEqual([]);
  });

  test('starts the app and resumes its watch', async () => {
    await system.armWatch();
    await launchWithDocument();
    expect(system.app.stores.backgroundTasks.getState().activeTasks).toContain('anchor');
  });

  test('reaches an app that is in the background', async () => {
    await system.lockScreen();
    sendUrl(createIncomingFile(SAMPLE_GPX));
    await system.openApp();
    await system.passSeconds(1);
    expect(getImportStatus().step).toBe('preview');
  });

  test('imports data that survives a kill', async () => {
    await launchWithDocument();
    void system.app.services.dataImport.confirmImport();
    await system.passSeconds(1);
    const { tracks } = system.app.stores.tracks.getState();
    await system.restartApp();
    expect(tracks).not.toEqual([]);
    expect(system.app.stores.tracks.getState().tracks).toEqual(tracks);
  });
});
