import { Buffer } from 'node:buffer';
import { dirname, basename } from 'node:path';

import { Platform } from 'react-native';

/** A disk in memory that refuses what the library's native code refuses. */
export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';
export const TemporaryDirectoryPath =
  Platform.OS === 'ios' ? '/private/app/tmp/' : CachesDirectoryPath;

export const disk = {
  files: new Map(),
  directories: new Map(),
  /** Changes that still succeed before the app is killed. */
  remainingChangeCount: Infinity,
  freeBytes: Infinity,
  /** Calls of `writeFile` and `appendFile`. */
  writeCount: 0,
  wipe() {
    disk.files.clear();
    disk.directories = new Map([
      [DocumentDirectoryPath, {}],
      [CachesDirectoryPath, {}],
    ]);
    disk.remainingChangeCount = Infinity;
    disk.freeBytes = Infinity;
  },
};
disk.wipe();

/** The library does not percent-decode a file URI. On iOS, /private names the same directories. */
const normalizePath = (path) => path.replace(/^file:\/\//, '').replace(/^\/private/, '');

function getBytes(path) {
  if (!disk.files.has(normalizePath(path))) throw new Error(`ENOENT: ${path}`);
  return disk.files.get(normalizePath(path));
}

function countChange() {
  if ((disk.remainingChangeCount -= 1) < 0) throw new Error('killed');
}

function checkWritable(path) {
  if (!disk.directories.has(dirname(path))) throw new Error(`ENOENT: ${dirname(path)}`);
  countChange();
}

/** On a full disk it writes what fits, then throws. */
function storeBytes(path, bytes) {
  checkWritable(path);
  const oldLength = disk.files.get(path)?.length ?? 0;
  const written = bytes.subarray(0, oldLength + disk.freeBytes);
  disk.files.set(path, written);
  disk.freeBytes -= written.length - oldLength;
  if (written.length < bytes.length) throw new Error('ENOSPC (No space left on device)');
}

function refuseExistingTarget(path) {
  if (Platform.OS === 'ios' && disk.files.has(path)) throw new Error(`EEXIST: ${path}`);
}

export const exists = async (path) => disk.files.has(path) || disk.directories.has(path);
export const mkdir = async (path, options = {}) => void disk.directories.set(path, options);
export const readFile = async (path, encoding) => getBytes(path).toString(encoding);

/** A content URI has no path, so it cannot be measured or moved. */
function refuseContentUri(path) {
  if (path.startsWith('content://')) throw new Error(`ENOENT: ${path}`);
}

export async function stat(path) {
  refuseContentUri(path);
  return { size: getBytes(path).length };
}

export async function writeFile(path, text, encoding) {
  disk.writeCount += 1;
  storeBytes(path, Buffer.alloc(0));
  storeBytes(path, Buffer.from(text, encoding));
}

export async function appendFile(path, text, encoding) {
  disk.writeCount += 1;
  storeBytes(
    path,
    Buffer.concat([disk.files.get(path) ?? Buffer.alloc(0), Buffer.from(text, encoding)]),
  );
}

export async function read(path, length, position, encoding) {
  const bytes = getBytes(path);
  if (Platform.OS === 'android' && position >= bytes.length) throw new Error('length=-1');
  const end = Platform.OS === 'ios' && length === 0 ? undefined : position + length;
  return bytes.subarray(position, end).toString(encoding);
}

export async function copyFile(from, to) {
  refuseExistingTarget(to);
  storeBytes(to, getBytes(from));
}

export async function moveFile(from, to) {
  refuseContentUri(from);
  refuseExistingTarget(to);
  checkWritable(to);
  disk.files.set(to, getBytes(from));
  disk.files.delete(normalizePath(from));
}

export async function unlink(path) {
  if (!(await exists(path))) throw new Error(`ENOENT: ${path}`);
  countChange();
  disk.directories.delete(path);
  for (const file of disk.files.keys()) {
    if (file !== path && !file.startsWith(`${path}/`)) continue;
    disk.freeBytes += disk.files.get(file).length;
    disk.files.delete(file);
  }
}

export async function readDir(path) {
  if (!disk.directories.has(path)) throw new Error('Folder does not exist');
  return [...disk.files.keys(), ...disk.directories.keys()]
    .filter((each) => dirname(each) === path)
    .map((each) => ({
      name: basename(each),
      size: disk.files.get(each)?.length ?? 0,
      isFile: () => disk.files.has(each),
    }));
}
