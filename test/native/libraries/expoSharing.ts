import { Platform } from 'react-native';

import { CachesDirectoryPath, disk, DocumentDirectoryPath } from './reactNativeFs';

export const shareSheet = {
  /** What the receiving app gets, for each sheet that has opened. */
  sharedFiles: [],
  /** True keeps the next sheet open until `closeSheet` is called. */
  staysOpen: false,
  closeSheet: null,
};

export const shareAsync = jest.fn(async (url, { mimeType }) => {
  if (shareSheet.closeSheet && Platform.OS === 'android') {
    throw new Error('Another share request is being processed now');
  }
  const { protocol, pathname } = new URL(url);
  if (protocol !== 'file:') throw new Error('Only local file URLs are supported');
  const path = decodeURIComponent(pathname);
  const isOwnFile = [DocumentDirectoryPath, CachesDirectoryPath].some((directory) =>
    path.startsWith(`${directory}/`),
  );
  if (!isOwnFile || !disk.files.has(path)) throw new Error(`Not allowed to read ${path}`);

  shareSheet.sharedFiles.push({ path, mimeType, bytes: disk.files.get(path) });
  if (!shareSheet.staysOpen) return;
  await new Promise((resolve) => (shareSheet.closeSheet = resolve));
  shareSheet.closeSheet = null;
});
