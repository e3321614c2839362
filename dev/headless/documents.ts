import type { DocumentReference, DocumentsPort } from '../../src/ports/documents';
import { createEmitter } from '../../src/services/emitter';

/** Documents are blobs. `pickFile` stands in for the system's picker. */
export function createMemoryDocuments(pickFile = async (): Promise<File | null> => null) {
  const blobsByUri = new Map<string, Blob>();
  const incomingDocuments = createEmitter<DocumentReference>(console.error);

  function addDocument(name: string, blob: Blob): DocumentReference {
    const uri = `memory:${blobsByUri.size}`;
    blobsByUri.set(uri, blob);
    return { uri, name };
  }

  const port: DocumentsPort = {
    async pickDocument() {
      const file = await pickFile();
      return file && addDocument(file.name, file);
    },
    getLaunchDocument: async () => null,
    watchIncomingDocuments: incomingDocuments.on,
    async openDocument({ uri }) {
      const blob = blobsByUri.get(uri);
      if (!blob) throw new Error(`ENOENT: ${uri}`);
      return {
        sizeBytes: blob.size,
        readBytes: async (offset, length) =>
          new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
      };
    },
    closeDocument: async () => {},
  };

  return {
    ...port,
    /** Chooses Lubberline under "Open with" in another app. */
    sendDocument: (name: string, blob: Blob) => incomingDocuments.emit(addDocument(name, blob)),
  };
}
