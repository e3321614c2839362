import { createStore, del, entries, get, set, update } from 'idb-keyval';

import type { FilesPort } from '../../src/ports/files';
import { entriesIn } from '../headless/files';
import { refuseIfFull } from '../headless/fakeDevice';
import type { BrowserFakeDevice } from './browserFakeDevice';

/** Each file is a blob in the device's own IndexedDB database. */
export function createBrowserFiles(fakeDevice: BrowserFakeDevice): FilesPort {
  const blobs = createStore(`lubberline-files-${fakeDevice.deviceId}`, 'files');

  return {
    async append(path, text) {
      refuseIfFull(fakeDevice);
      await update<Blob>(path, (before) => new Blob([before ?? '', text]), blobs);
    },
    async write(path, text) {
      refuseIfFull(fakeDevice);
      await set(path, new Blob([text]), blobs);
    },
    read: async (path) => (await get<Blob>(path, blobs))?.text() ?? null,
    readPart: async (path, offset, length) =>
      (await get<Blob>(path, blobs))?.slice(offset, offset + length).text() ?? '',
    list: async (folder) =>
      entriesIn(
        folder,
        (await entries<string, Blob>(blobs)).map(([path, blob]) => [path, blob.size]),
      ),
    remove: (path) => del(path, blobs),
  };
}
