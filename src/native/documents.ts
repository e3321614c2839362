import {
  CachesDirectoryPath,
  copyFile,
  moveFile,
  read,
  stat,
  TemporaryDirectoryPath,
} from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking, Platform } from 'react-native';

import { isDocumentUrl } from '../domain/documentUrl';
import type { DocumentReference, DocumentsPort } from '../ports/documents';
import { getAbsolutePath, unlinkIfExists } from './files';
import { isFileUri, toPath } from './fileUri';

/** A content URI cannot be measured, and its permission can expire, so every document is read from here. */
const COPY_PATH = `${CachesDirectoryPath}/open-document`;

/** iOS gives the app a copy, which the app must delete: the picker's is a temporary file. */
function isOwnCopy(path: string): boolean {
  const ownDirectories = [TemporaryDirectoryPath, getAbsolutePath('Inbox/')];
  // Either path may have the prefix /private.
  const removePrefix = (fullPath: string) => fullPath.replace(/^\/private/, '');
  return (
    Platform.OS === 'ios' &&
    ownDirectories.some((directory) => removePrefix(path).startsWith(removePrefix(directory)))
  );
}

function parseDocumentUrl(url: string | null): DocumentReference | null {
  if (!url || !isDocumentUrl(url)) return null;
  const name = isFileUri(url) ? toPath(url).split('/').pop() : null;
  return { uri: url, name: name ?? null };
}

export function createNativeDocuments(): DocumentsPort {
  let isPicking = false;

  return {
    async pickDocument() {
      // The library rejects a second call while its picker is open.
      if (isPicking) return null;
      isPicking = true;
      try {
        // Android often labels GPX as application/octet-stream, so a type filter would hide it.
        // The library's own copy would block Android's main thread, and be a second one on iOS.
        const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: false });
        return assets?.[0] ? { uri: assets[0].uri, name: assets[0].name } : null;
      } finally {
        isPicking = false;
      }
    },

    getLaunchDocument: async () => parseDocumentUrl(await Linking.getInitialURL()),

    watchIncomingDocuments(listener) {
      const subscription = Linking.addEventListener('url', ({ url }) => {
        const document = parseDocumentUrl(url);
        if (document) listener(document);
      });
      return () => subscription.remove();
    },

    async openDocument({ uri }) {
      const sourcePath = toPath(uri);
      await unlinkIfExists(COPY_PATH);
      await (isOwnCopy(sourcePath) ? moveFile : copyFile)(sourcePath, COPY_PATH);
      return {
        sizeBytes: (await stat(COPY_PATH)).size,
        readBytes: async (offsetBytes, lengthBytes) =>
          fromBase64(await read(COPY_PATH, lengthBytes, offsetBytes, 'base64')),
      };
    },

    closeDocument: () => unlinkIfExists(COPY_PATH),
  };
}
