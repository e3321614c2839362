import { Buffer } from 'node:buffer';

import { createShare } from '../../src/native/share';
import { shareAsync } from './libraries/expoSharing';
import { disk } from './libraries/reactNativeFs';
import { captureRef } from './libraries/viewShot';

jest.mock('@dr.pogodin/react-native-fs', () => jest.requireActual('./libraries/reactNativeFs'));
jest.mock('expo-sharing', () => jest.requireActual('./libraries/expoSharing'));
jest.mock('react-native-view-shot', () => jest.requireActual('./libraries/viewShot'));

beforeEach(disk.wipe);

test('a file is offered as an escaped file URI with its type', async () => {
  disk.files.set('/app/Documents/exports/Race #2 100%.gpx', Buffer.from('<gpx/>'));
  await createShare().offerFile('exports/Race #2 100%.gpx', 'application/gpx+xml');
  expect(shareAsync).toHaveBeenLastCalledWith(
    'file:///app/Documents/exports/Race%20%232%20100%25.gpx',
    { mimeType: 'application/gpx+xml' },
  );
});

test('a capture includes the chart surface and gives a URI on either platform', async () => {
  const view = {};
  expect(await createShare().capture(view)).toBe('file:///app/Caches/snapshot.png');
  expect(captureRef).toHaveBeenLastCalledWith(view, {
    format: 'png',
    handleGLSurfaceViewOnAndroid: true,
  });
});

test('a picture is offered under its name, as often as the user likes', async () => {
  const share = createShare();
  const uri = await share.capture({});
  for (const name of ['First.png', 'Fjörd.png', 'Fjörd.png']) await share.offerPicture(uri, name);
  expect(shareAsync).toHaveBeenLastCalledWith('file:///app/Caches/shared-picture/Fj%C3%B6rd.png', {
    mimeType: 'image/png',
  });
  expect([...disk.files.keys()]).toEqual([
    '/app/Caches/snapshot.png',
    '/app/Caches/shared-picture/Fjörd.png',
  ]);
});

test('an empty capture is rejected', async () => {
  disk.files.set('/app/Caches/empty.png', Buffer.alloc(0));
  captureRef.mockResolvedValueOnce('/app/Caches/empty.png');
  await expect(createShare().capture({})).rejects.toThrow('sizeBytes=0');
});

test('removePictures deletes the capture and its offered copy', async () => {
  const share = createShare();
  await share.offerPicture(await share.capture({}), 'Race.png');
  await share.removePictures();
  expect([...disk.files.keys()]).toEqual([]);
});
