import { get } from 'idb-keyval';

import { MIN_CAPTURE_BYTES, type SharePort } from '../../src/ports/share';
import type { BrowserFakeDevice } from './browserFakeDevice';
import { startDownload } from './download';
import { openBlobStore } from './files';

/** A download stands in for the share sheet. */
export function createBrowserShare(fakeDevice: BrowserFakeDevice): SharePort {
  const blobs = openBlobStore(fakeDevice);

  return {
    async offerFile(path, mimeType) {
      const blob = await get<Blob>(path, blobs);
      if (!blob) throw new Error(`There is no file ${path}`);
      const url = URL.createObjectURL(new Blob([blob], { type: mimeType }));
      startDownload(url, path.slice(path.lastIndexOf('/') + 1));
      URL.revokeObjectURL(url);
    },
    async capture(view) {
      const { captureRef } = await import('react-native-view-shot');
      const uri = await captureRef(view, { format: 'png', result: 'data-uri' });
      if (uri.length < MIN_CAPTURE_BYTES) throw new Error(`Capture is empty: length=${uri.length}`);
      return uri;
    },
    offerPicture: async (uri, fileName) => startDownload(uri, fileName),
    // A capture is a data URI, so no file exists.
    removePictures: async () => {},
  };
}
