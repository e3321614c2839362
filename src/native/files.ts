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
import { toBase64 } from '@exodus/bytes/base64.js';

import { NAVIGATION_DIRECTORY } from '../domain/navigation/waypoint';
import { TRACKS_DIRECTORY } from '../domain/track/track';
import type { FilesPort } from '../ports/files';
import { createSerialQueue } from '../services/serialQueue';

/** While a file is replaced, its next and previous texts are stored beside it with these suffixes. */
const NEXT_SUFFIX = '.next~';
const PREVIOUS_SUFFIX = '.previous~';

/** iOS moves the app's directory with each update, so this is never stored. */
export const getAbsolutePath = (path: string): string => `${DocumentDirectoryPath}/${path}`;

export async function unlinkIfExists(file: string): Promise<void> {
  if (await exists(file)) await unlink(file);
}

/** These belong in the phone's backup; everything else can be fetched or made again. */
const USER_DATA_DIRECTORIES = [TRACKS_DIRECTORY, NAVIGATION_DIRECTORY];

async function createParentDirectory(path: string): Promise<void> {
  const directory = path.split('/').slice(0, -1).join('/');
  if (!directory) return;
  await mkdir(getAbsolutePath(directory), {
    NSURLIsExcludedFromBackupKey: !USER_DATA_DIRECTORIES.includes(directory),
  });
}

/** Returns whether `file` exists, after undoing a replacement that a kill interrupted. */
async function recoverFile(file: string): Promise<boolean> {
  if (await exists(file)) return true;
  if (!(await exists(file + PREVIOUS_SUFFIX))) return false;
  await moveFile(file + PREVIOUS_SUFFIX, file);
  return true;
}

/** On a full disk, a partial file would keep the last of the space. */
async function writeOrRemove(file: string, text: string): Promise<void> {
  try {
    await writeFile(file, text, 'utf8');
  } catch (error) {
    await unlinkIfExists(file);
    throw error;
  }
}

export function createFiles(): FilesPort {
  const queue = createSerialQueue();
  const enqueueOperation = <Result>(path: string, operation: (file: string) => Promise<Result>) =>
    queue.add(() => operation(getAbsolutePath(path)));

  const appendContent = (path: string, content: string, encoding: 'utf8' | 'base64') =>
    enqueueOperation(path, async (file) => {
      if (!(await recoverFile(file))) await createParentDirectory(path);
      await appendFile(file, content, encoding);
    });

  return {
    append: (path, text) => appendContent(path, text, 'utf8'),
    appendBytes: (path, bytes) => appendContent(path, toBase64(bytes), 'base64'),

    move: (fromPath, toPath) =>
      enqueueOperation(fromPath, async (file) => {
        await createParentDirectory(toPath);
        await moveFile(file, getAbsolutePath(toPath));
      }),

    // writeFile truncates in place, and on iOS moveFile refuses a target that exists.
    write: (path, text) =>
      enqueueOperation(path, async (file) => {
        await createParentDirectory(path);
        await writeOrRemove(file + NEXT_SUFFIX, text);
        if (await exists(file)) {
          await unlinkIfExists(file + PREVIOUS_SUFFIX);
          await moveFile(file, file + PREVIOUS_SUFFIX);
        }
        await moveFile(file + NEXT_SUFFIX, file);
        await unlinkIfExists(file + PREVIOUS_SUFFIX);
      }),

    read: (path) =>
      enqueueOperation(path, async (file) =>
        (await recoverFile(file)) ? readFile(file, 'utf8') : null,
      ),

    // Android rejects a read at the end of the file, and iOS takes a length of 0 for all of it.
    readPart: (path, offsetBytes, lengthBytes) =>
      enqueueOperation(path, async (file) => {
        const sizeBytes = (await recoverFile(file)) ? (await stat(file)).size : 0;
        const length = Math.min(lengthBytes, sizeBytes - offsetBytes);
        // The library would decode in JavaScript; the engine's own atob is native code.
        return length > 0 ? read(file, length, offsetBytes, 'base64').then(atob) : '';
      }),

    list: (path) =>
      enqueueOperation(path, async (directory) => {
        if (!(await exists(directory))) return [];
        const entries = (await readDir(directory)).filter((entry) => entry.isFile());
        return entries.flatMap(({ name: storedName, size }) => {
          const name = storedName.replace(PREVIOUS_SUFFIX, '');
          const isSuperseded = name !== storedName && entries.some((entry) => entry.name === name);
          return isSuperseded || name.endsWith(NEXT_SUFFIX) ? [] : { name, sizeBytes: size };
        });
      }),

    remove: (path) =>
      enqueueOperation(path, async (file) => {
        for (const suffix of [NEXT_SUFFIX, PREVIOUS_SUFFIX, ''])
          await unlinkIfExists(file + suffix);
      }),
  };
}
