import { createStore, del, entries, get, set, update } from 'idb-keyval';

import type { FilesPort } from '../../src/ports/files';
import { listDirectoryEntries } from '../headless/files';
import { throwIfDiskFull } from '../headless/fakeDevice';
import type { BrowserFakeDevice } from './browserFakeDevice';

/** Each file is a blob in the device's own IndexedDB database. */
export const openBlobStore = ({ deviceId }: BrowserFakeDevice) =>
  createStore(`lubberline-files-${deviceId}`, 'files');

export function createBrowserFiles(fakeDevice: BrowserFakeDevice): FilesPort {
  const blobs = openBlobStore(fakeDevice);

  async function append(path: string, content: BlobPart): Promise<void> {
    throwIfDiskFull(fakeDevice);
    await update<Blob>(path, (before) => new Blob([before ?? '', content]), blobs);
  }

  return {
    append,
    appendBytes: (path, bytes) => append(path, bytes.slice()),
    async move(fromPath, toPath) {
      const blob = await get<Blob>(fromPath, blobs);
      if (!blob) throw new Error(`ENOENT: ${fromPath}`);
      await set(toPath, blob, blobs);
      await del(fromPath, blobs);
    },
    async write(path, text) {
      throwIfDiskFull(fakeDevice);
      await set(path, new Blob([text]), blobs);
    },
    read: async (path) => (await get<Blob>(path, blobs))?.text() ?? null,
    readPart: async (path, offset, length) =>
      (await get<Blob>(path, blobs))?.slice(offset, offset + length).text() ?? '',
    list: async (directory) =>
      listDirectoryEntries(
        directory,
        (await entries<string, Blob>(blobs)).map(([path, blob]) => [path, blob.size]),
      ),
    remove: (path) => del(path, blobs),
  };
}
