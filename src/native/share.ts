import { CachesDirectoryPath, copyFile, mkdir } from '@dr.pogodin/react-native-fs';
import { shareAsync } from 'expo-sharing';
import { captureRef } from 'react-native-view-shot';

import type { SharePort } from '../ports/share';
import { fullPath, unlinkIfThere } from './files';

const FILE_SCHEME = 'file://';

const fileUri = (file: string) => FILE_SCHEME + file.split('/').map(encodeURIComponent).join('/');

export const createShare = (): SharePort => ({
  offerFile: (path, mimeType) => shareAsync(fileUri(fullPath(path)), { mimeType }),

  async capture(view) {
    // Android's chart draws on a surface of its own, which a capture otherwise leaves blank.
    const place = await captureRef(view, { format: 'png', handleGLSurfaceViewOnAndroid: true });
    // Android gives a URI and iOS a bare path.
    return place.startsWith(FILE_SCHEME) ? place : FILE_SCHEME + place;
  },

  async offerPicture(uri, fileName) {
    // The receiving app may still be reading when the sheet closes, so a copy goes only at the next.
    const folder = `${CachesDirectoryPath}/shared-picture`;
    await unlinkIfThere(folder);
    await mkdir(folder);
    await copyFile(uri, `${folder}/${fileName}`);
    await shareAsync(fileUri(`${folder}/${fileName}`), { mimeType: 'image/png' });
  },
});
