import { CachesDirectoryPath, copyFile, mkdir, stat } from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import { MIN_CAPTURE_BYTES, type SharePort } from '../ports/share';
import { getAbsolutePath, unlinkIfExists } from './files';
import { toFileUri, toPath } from './fileUri';

const PICTURE_DIRECTORY = `${CachesDirectoryPath}/shared-picture`;

async function verifyCapture(path: string): Promise<void> {
  const { size } = await stat(path);
  if (size < MIN_CAPTURE_BYTES) throw new Error(`Capture is empty: sizeBytes=${size}`);
}

export function createShare(): SharePort {
  const capturePaths: string[] = [];

  return {
    offerFile: (path, mimeType) => shareAsync(toFileUri(getAbsolutePath(path)), { mimeType }),

    async capture(view) {
      // Android's chart draws on a surface of its own, which a capture otherwise leaves blank.
      const result = await captureRef(view, { format: 'png', handleGLSurfaceViewOnAndroid: true });
      // Android gives a URI and iOS a bare path.
      const path = toPath(result);
      capturePaths.push(path);
      await verifyCapture(path);
      return toFileUri(path);
    },

    async offerPicture(uri, fileName) {
      // The receiving app may still be reading when the sheet closes, so a copy goes only at the next.
      const path = `${PICTURE_DIRECTORY}/${fileName}`;
      await unlinkIfExists(PICTURE_DIRECTORY);
      await mkdir(PICTURE_DIRECTORY);
      await copyFile(toPath(uri), path);
      await verifyCapture(path);
      await shareAsync(toFileUri(path), { mimeType: 'image/png' });
    },

    async removePictures() {
      for (const path of [PICTURE_DIRECTORY, ...capturePaths.splice(0)]) await unlinkIfExists(path);
    },
  };
}
