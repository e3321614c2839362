import { Buffer } from 'node:buffer';

import { Platform } from 'react-native';

import { CachesDirectoryPath, disk } from './reactNativeFs';

export const captureRef = jest.fn(async () => {
  const path = `${CachesDirectoryPath}/snapshot.png`;
  disk.files.set(path, Buffer.alloc(5000));
  return Platform.OS === 'android' ? `file://${path}` : path;
});
