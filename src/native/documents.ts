import { CachesDirectoryPath, copyFile, moveFile, read, stat } from '@dr.pogodin/react-native-fs';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { getDocumentAsync } from 'expo-document-picker';
import { Linking } from 'react-native';

import { isDocumentUrl } from '../domain/documentUrl';
import type { DocumentReference, DocumentsPort } from '../ports/documents';
import { fullPath, unlinkIfThere } from './files';

const FILE_SCHEME = 'file://';

/** A content URI cannot be measured or read from an offset, so every document is read from here. */
const COPY_PATH = `${CachesDirectoryPath}/open-document`;

/** The library removes the scheme of a file URI, but does not percent-decode it. */
const toSourcePath = (uri: string) =>
  uri.startsWith(FILE_SCHEME) ? decodeURIComponent(uri.slice(FILE_SCHEME.length)) : uri;

/** The picker, and "Open with" on iOS, make a copy that the app must delete. */
function isOwnCopy(path: string): boolean {
  const directory = path.slice(0, path.lastIndexOf('/'));
  // iOS may prefix the path with /private.
  return [`${CachesDirectoryPath}/DocumentPicker`, fullPath('Inbox')].some((ownDirectory) =>
    directory.endsWith(ownDirectory),
  );
}

function parseDocumentUrl(url: string | null): DocumentReference | null {
  if (!url || !isDocumentUrl(url)) return null;
  const name = url.startsWith(FILE_SCHEME) ? toSourcePath(url).split('/').pop() : null;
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
        const { assets } = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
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
      const sourcePath = toSourcePath(uri);
      await unlinkIfThere(COPY_PATH);
      await (isOwnCopy(sourcePath) ? moveFile : copyFile)(sourcePath, COPY_PATH);
      return {
        sizeBytes: (await stat(COPY_PATH)).size,
        readBytes: async (offsetBytes, lengthBytes) =>
          fromBase64(await read(COPY_PATH, lengthBytes, offsetBytes, 'base64')),
      };
    },

    closeDocument: () => unlinkIfThere(COPY_PATH),
  };
}
