import { latin1toString } from '@exodus/bytes/single-byte.js';

import type { FileEntry, FilesPort } from '../../src/ports/files';
import { throwIfDiskFull, type FakeDevice } from './fakeDevice';

/** Of files given as path and size, those directly in a directory. */
export const listDirectoryEntries = (directory: string, files: [string, number][]): FileEntry[] =>
  files
    .filter(([path]) => path.startsWith(`${directory}/`))
    .map(([path, sizeBytes]) => ({ name: path.slice(directory.length + 1), sizeBytes }))
    .filter(({ name }) => !name.includes('/'));

export function createMemoryFiles(fakeDevice: FakeDevice): FilesPort {
  const texts = new Map<string, string>();

  async function write(path: string, text: string) {
    throwIfDiskFull(fakeDevice);
    texts.set(path, text);
  }

  const append = (path: string, text: string) => write(path, (texts.get(path) ?? '') + text);

  return {
    write,
    append,
    // A binary file is held as one character a byte.
    appendBytes: (path, bytes) => append(path, latin1toString(bytes)),
    async move(fromPath, toPath) {
      const text = texts.get(fromPath);
      if (text === undefined) throw new Error(`ENOENT: ${fromPath}`);
      if (texts.has(toPath)) throw new Error(`EEXIST: ${toPath}`);
      texts.set(toPath, text);
      texts.delete(fromPath);
    },
    read: async (path) => texts.get(path) ?? null,
    readPart: async (path, offset, length) =>
      (texts.get(path) ?? '').slice(offset, offset + length),
    list: async (directory) =>
      listDirectoryEntries(
        directory,
        [...texts].map(([path, text]) => [path, text.length]),
      ),
    remove: async (path) => void texts.delete(path),
  };
}
