import { Buffer } from 'node:buffer';
import { dirname, basename } from 'node:path';

import { Platform } from 'react-native';

/** A disk in memory that refuses what the library's native code refuses. */
export const DocumentDirectoryPath = '/app/Documents';
export const CachesDirectoryPath = '/app/Caches';

export const disk = {
  files: new Map(),
  folders: new Map(),
  /** Changes that still succeed before the app is killed. */
  changesLeft: Infinity,
  /** Calls of `writeFile` and `appendFile`. */
  writeCount: 0,
  wipe() {
    disk.files.clear();
    disk.folders = new Map([
      [DocumentDirectoryPath, {}],
      [CachesDirectoryPath, {}],
    ]);
    disk.changesLeft = Infinity;
  },
};
disk.wipe();

const plain = (path) => path.replace(/^file:\/\//, '');

function bytesOf(path) {
  if (!disk.files.has(plain(path))) throw new Error(`ENOENT: ${path}`);
  return disk.files.get(plain(path));
}

function change() {
  if ((disk.changesLeft -= 1) < 0) throw new Error('killed');
}

function put(path, bytes) {
  if (!disk.folders.has(dirname(path))) throw new Error(`ENOENT: ${dirname(path)}`);
  change();
  disk.files.set(path, bytes);
}

export const exists = async (path) => disk.files.has(path) || disk.folders.has(path);
export const mkdir = async (path, options = {}) => void disk.folders.set(path, options);
export const readFile = async (path, encoding) => bytesOf(path).toString(encoding);

/** A content URI has no path, so it can only be read whole or copied. */
function refuseContentUri(path) {
  if (path.startsWith('content://')) throw new Error(`ENOENT: ${path}`);
}

export async function stat(path) {
  refuseContentUri(path);
  return { size: bytesOf(path).length };
}

export async function writeFile(path, text, encoding) {
  disk.writeCount += 1;
  put(path, Buffer.alloc(0));
  put(path, Buffer.from(text, encoding));
}

export async function appendFile(path, text, encoding) {
  disk.writeCount += 1;
  put(path, Buffer.concat([disk.files.get(path) ?? Buffer.alloc(0), Buffer.from(text, encoding)]));
}

export async function read(path, length, position, encoding) {
  const bytes = bytesOf(path);
  if (Platform.OS === 'android' && position >= bytes.length) throw new Error('length=-1');
  const end = Platform.OS === 'ios' && length === 0 ? undefined : position + length;
  return bytes.subarray(position, end).toString(encoding);
}

export async function copyFile(from, to) {
  if (Platform.OS === 'ios' && disk.files.has(to)) throw new Error(`EEXIST: ${to}`);
  put(to, bytesOf(from));
}

export async function moveFile(from, to) {
  refuseContentUri(from);
  await copyFile(from, to);
  disk.files.delete(from);
}

export async function unlink(path) {
  if (!(await exists(path))) throw new Error(`ENOENT: ${path}`);
  change();
  disk.folders.delete(path);
  for (const file of disk.files.keys()) {
    if (file === path || file.startsWith(`${path}/`)) disk.files.delete(file);
  }
}

export async function readDir(path) {
  if (!disk.folders.has(path)) throw new Error('Folder does not exist');
  return [...disk.files.keys(), ...disk.folders.keys()]
    .filter((each) => dirname(each) === path)
    .map((each) => ({
      name: basename(each),
      size: disk.files.get(each)?.length ?? 0,
      isFile: () => disk.files.has(each),
    }));
}
