import type { Dispose } from './dispose';

/** A file that belongs to the user or to another app. */
export interface DocumentReference {
  uri: string;
  /** Null if the other app does not give one. */
  name: string | null;
}

interface DocumentReader {
  sizeBytes: number;
  /** The range must not be empty, and must lie within `sizeBytes`. */
  readBytes(offsetBytes: number, lengthBytes: number): Promise<Uint8Array>;
}

/** The system's file picker, and "Open with" in other apps. */
export interface DocumentsPort {
  /** Resolves to null if the user cancels. */
  pickDocument(): Promise<DocumentReference | null>;
  /** The document with which the current screen was launched, if any. */
  getLaunchDocument(): Promise<DocumentReference | null>;
  /** Reports each document that is sent to the app while its screen exists. */
  watchIncomingDocuments(listener: (document: DocumentReference) => void): Dispose;
  /** One document is open at a time. */
  openDocument(document: DocumentReference): Promise<DocumentReader>;
  /** Deletes the app's copy of the open document, or one that a kill left behind. */
  closeDocument(): Promise<void>;
}
