import { Buffer } from 'node:buffer';
import { extname } from 'node:path';

import { Platform } from 'react-native';

import { CachesDirectoryPath, disk } from './reactNativeFs';

let pendingPick = null;

/** Like the native modules, it refuses a second call while the picker is open. */
export const getDocumentAsync = ({ type = '*/*', copyToCacheDirectory = true } = {}) =>
  new Promise((resolve, reject) => {
    if (pendingPick) throw new Error('Different document picking in progress');
    pendingPick = { type, copyToCacheDirectory, resolve, reject };
  });

function takePendingPick() {
  const pick = pendingPick;
  pendingPick = null;
  return pick;
}

/** What the user does in the open picker. */
export const picker = {
  cancelPick: () => takePendingPick().resolve({ canceled: true, assets: null }),
  failPick: () => takePendingPick().reject(new Error('Failed to read the selected document')),

  /** The file is labelled application/octet-stream, as Android labels GPX. */
  chooseFile(name, content) {
    const { type, copyToCacheDirectory, resolve } = takePendingPick();
    if (![type].flat().some((each) => ['*/*', 'application/octet-stream'].includes(each))) {
      throw new Error(`The picker hides the file: type=${type}`);
    }
    let [path, uri] = ['content://downloads/7', 'content://downloads/7'];
    if (Platform.OS === 'ios') {
      // The system makes this copy, whatever `copyToCacheDirectory` says.
      path = `/app/tmp/app.lubberline-Inbox/${name}`;
      uri = `file:///private/app/tmp/app.lubberline-Inbox/${encodeURIComponent(name)}`;
    }
    disk.files.set(path, Buffer.from(content));
    if (copyToCacheDirectory) {
      const copyPath = `${CachesDirectoryPath}/DocumentPicker/6f1c${extname(name)}`;
      disk.files.set(copyPath, Buffer.from(content));
      uri = `file://${encodeURI(copyPath)}`;
    }
    resolve({ canceled: false, assets: [{ uri, name, mimeType: 'application/octet-stream' }] });
  },
};
