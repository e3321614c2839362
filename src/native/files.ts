import {
  appendFile,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  read,
  readDir,
  readFile,
  stat,
  unlink,
  writeFile,
} from '@dr.pogodin/react-native-fs';

import { TRACKS_FOLDER } from '../domain/track/track';
import type { FilesPort } from '../ports/files';

/** While a file is replaced, its next and previous texts sit beside it with these endings. */
const NEXT = '.next~';
const PREVIOUS = '.previous~';

/** iOS moves the app's folder with each update, so this is never stored. */
export const fullPath = (path: string): string => `${DocumentDirectoryPath}/${path}`;

export async function unlinkIfThere(file: string): Promise<void> {
  if (await exists(file)) await unlink(file);
}

/** Tracks belong in the phone's backup; everything else can be fetched or made again. */
async function makeFolderFor(path: string): Promise<void> {
  const folder = path.split('/').slice(0, -1).join('/');
  if (!folder) return;
  await mkdir(fullPath(folder), { NSURLIsExcludedFromBackupKey: folder !== TRACKS_FOLDER });
}

/** Tells whether the file exists, after undoing a replacement that a kill cut short. */
async function restore(file: string): Promise<boolean> {
  if (await exists(file)) return true;
  if (!(await exists(file + PREVIOUS))) return false;
  await moveFile(file + PREVIOUS, file);
  return true;
}

export function createFiles(): FilesPort {
  let queue: Promise<unknown> = Promise.resolve();

  function inTurn<Result>(path: string, work: (file: string) => Promise<Result>): Promise<Result> {
    const result = queue.then(() => work(fullPath(path)));
    queue = result.catch(() => {});
    return result;
  }

  return {
    append: (path, text) =>
      inTurn(path, async (file) => {
        if (!(await restore(file))) await makeFolderFor(path);
        await appendFile(file, text, 'utf8');
      }),

    // writeFile truncates in place, and on iOS moveFile refuses a target that exists.
    write: (path, text) =>
      inTurn(path, async (file) => {
        await makeFolderFor(path);
        await writeFile(file + NEXT, text, 'utf8');
        if (await exists(file)) {
          await unlinkIfThere(file + PREVIOUS);
          await moveFile(file, file + PREVIOUS);
        }
        await moveFile(file + NEXT, file);
        await unlinkIfThere(file + PREVIOUS);
      }),

    read: (path) =>
      inTurn(path, async (file) => ((await restore(file)) ? readFile(file, 'utf8') : null)),

    // Android rejects a read at the end of the file, and iOS takes a length of 0 for all of it.
    readPart: (path, offsetBytes, lengthBytes) =>
      inTurn(path, async (file) => {
        const sizeBytes = (await restore(file)) ? (await stat(file)).size : 0;
        const length = Math.min(lengthBytes, sizeBytes - offsetBytes);
        // The library would decode in JavaScript; the engine's own atob is native code.
        return length > 0 ? read(file, length, offsetBytes, 'base64').then(atob) : '';
      }),

    list: (path) =>
      inTurn(path, async (folder) => {
        if (!(await exists(folder))) return [];
        const found = (await readDir(folder)).filter((entry) => entry.isFile());
        return found.flatMap(({ name: stored, size }) => {
          const name = stored.replace(PREVIOUS, '');
          const superseded = name !== stored && found.some((entry) => entry.name === name);
          return superseded || name.endsWith(NEXT) ? [] : { name, sizeBytes: size };
        });
      }),

    remove: (path) =>
      inTurn(path, async (file) => {
        for (const ending of [NEXT, PREVIOUS, '']) await unlinkIfThere(file + ending);
      }),
  };
}
