import { bootPhone } from './bootPhone';

import { act, render, screen } from '@testing-library/react-native';
import { Buffer } from 'node:buffer';
import { gunzipSync } from 'node:zlib';

import { redirectSystemPath } from '../../app/+native-intent';
import { createTrackXml, SAMPLE_GPX, wrapGpx } from '../support/gpxSamples';
import { picker } from './libraries/expoDocumentPicker';
import { locationAt, sendToWatches } from './libraries/expoLocation';
import { shareAsync } from './libraries/expoSharing';
import { createIncomingFile, linking, sendUrl } from './libraries/linking';
import { disk } from './libraries/reactNativeFs';

const mockEvaluatedLibraries = [];
function mockRecordEvaluation(name) {
  mockEvaluatedLibraries.push(name);
  return jest.requireActual(name);
}
jest.mock('saxes', () => mockRecordEvaluation('saxes'));
jest.mock('fflate', () => mockRecordEvaluation('fflate'));

let app, Phone;

beforeAll(async () => {
  ({ app, Phone } = await bootPhone());
}, 300_000);

afterEach(async () => {
  linking.launchUrl = null;
  await runAndWait(app.services.dataImport.closeImport);
});

const runAndWait = (action = () => {}) =>
  act(async () => {
    action();
    await jest.advanceTimersByTimeAsync(500);
  });

const getStatus = () => app.stores.dataImport.getState().status;
const openUrl = (url) => runAndWait(() => sendUrl(url));
const listTemporaryFiles = () =>
  [...disk.files.keys()].filter((path) => /Caches|tmp|Documents\/(Inbox|import-)/.test(path));

test('the first reading is shown before the XML and zip libraries are evaluated', async () => {
  render(<Phone />);
  await screen.findByTestId('lat');
  await runAndWait(() => sendToWatches(locationAt({ lat: 41.4807, lon: -81.6886 })));
  expect(screen.getByTestId('lat')).toHaveTextContent('41° 28.842′ N');
  expect(mockEvaluatedLibraries).toEqual([]);
});

test('"Open with" shows the preview over the current screen', async () => {
  render(<Phone />);
  await screen.findByTestId('lat');
  await openUrl(createIncomingFile(SAMPLE_GPX));
  expect(screen.getByText('Add these?')).toBeOnTheScreen();
  expect(screen.getByTestId('lat', { includeHiddenElements: true })).toBeOnTheScreen();
});

test('a screen that is launched with a document shows its preview, if it is reported twice too', async () => {
  linking.launchUrl = createIncomingFile(SAMPLE_GPX);
  render(<Phone />);
  await runAndWait();
  await runAndWait();
  expect(getStatus().step).toBe('preview');
  await openUrl(linking.launchUrl);
  expect(screen.getByText('Add these?')).toBeOnTheScreen();
});

test('a link to a screen is not opened as a document', async () => {
  await openUrl('lubberline://anchor');
  expect(getStatus()).toBeNull();
});

test.each([
  ['content://mail/2', true, '/tracks'],
  ['file:///Inbox/a.gpx', false, null],
  ['lubberline://anchor', false, 'lubberline://anchor'],
])('the router takes %s with initial=%s as %s', (path, initial, expected) => {
  expect(redirectSystemPath({ path, initial })).toBe(expected);
});

test('a refused document leaves no copy', async () => {
  await openUrl(createIncomingFile(SAMPLE_GPX.slice(0, -30)));
  expect(getStatus().failure).toEqual({ code: 'truncated' });
  expect(listTemporaryFiles()).toEqual([]);
});

test('a file that is not the app’s copy stays where it is', async () => {
  disk.files.set('/cloud/Inbox/trip.gpx', Buffer.from(SAMPLE_GPX));
  await openUrl('file:///cloud/Inbox/trip.gpx');
  expect(getStatus().step).toBe('preview');
  expect(disk.files.has('/cloud/Inbox/trip.gpx')).toBe(true);
});

test('a document whose permission has expired is reported', async () => {
  await openUrl('content://mail/expired');
  expect(getStatus().failure).toEqual({ code: 'unreadable' });
});

test('a picked file in ISO-8859-1 is imported, and leaves no copy', async () => {
  const gpx = wrapGpx(createTrackXml({ name: 'Île', pointCount: 900 }));
  await runAndWait(app.services.dataImport.chooseFile);
  await runAndWait(() =>
    picker.chooseFile('a.gpx (1)', Buffer.from(gpx.replace('UTF-8', 'ISO-8859-1'), 'latin1')),
  );
  await runAndWait(app.services.dataImport.confirmImport);
  const [track] = app.stores.tracks.getState().tracks;
  expect(track).toMatchObject({ name: 'Île', points: 900 });
  expect(disk.files.get(`/app/Documents/${track.pointsFile}`)).toHaveLength(track.sizeBytes);
  expect(listTemporaryFiles()).toEqual([]);
});

test('a second press and a cancelled picker show nothing', async () => {
  await runAndWait(app.services.dataImport.chooseFile);
  await runAndWait(app.services.dataImport.chooseFile);
  await runAndWait(picker.cancelPick);
  expect(getStatus()).toBeNull();
});

test('a picker that fails is reported', async () => {
  await runAndWait(app.services.dataImport.chooseFile);
  await runAndWait(picker.failPick);
  expect(getStatus().failure).toEqual({ code: 'unreadable' });
});

test('a shared backup is valid gzip, and restores a deleted track', async () => {
  await openUrl(createIncomingFile(SAMPLE_GPX));
  await runAndWait(app.services.dataImport.confirmImport);
  const { tracks } = app.stores.tracks.getState();
  await runAndWait(app.services.dataExport.exportBackup);
  const backup = disk.files.get(decodeURI(shareAsync.mock.lastCall[0]).replace('file://', ''));
  expect(gunzipSync(backup).toString()).toContain('Île <⛵>');

  await runAndWait(() => app.services.tracks.removeTrack(tracks[0].id));
  await openUrl(createIncomingFile(backup));
  await runAndWait(app.services.dataImport.confirmImport);
  expect(app.stores.tracks.getState().tracks).toEqual(tracks);
});
