import { createStore, del, entries, get, set, update } from 'idb-keyval';

import type { FilesPort } from '../../src/ports/files';
import { entriesIn } from '../headless/files';
import { refuseIfFull } from '../headless/handset';
import type { BrowserHandset } from './browserHandset';

/** Each file is a blob in the device's own IndexedDB database. */
export function createBrowserFiles(handset: BrowserHandset): FilesPort {
  const blobs = createStore(`lubberline-files-${handset.deviceId}`, 'files');

  return {
    async append(path, text) {
      refuseIfFull(handset);
      await update<Blob>(path, (before) => new Blob([before ?? '', text]), blobs);
    },
    async write(path, text) {
      refuseIfFull(handset);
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
