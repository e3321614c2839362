export interface FileEntry {
  name: string;
  sizeBytes: number;
}

/** UTF-8 files in the app's own directory, by relative path. Writing creates the parent directory. */
export interface FilesPort {
  /** A kill or a full disk may leave only the start of the text written. */
  append(path: string, text: string): Promise<void>;
  /** For a binary file, which is only ever shared. */
  appendBytes(path: string, bytes: Uint8Array): Promise<void>;
  /** Replaces the file: after a kill, `read` gives all of the old text or all of the new. */
  write(path: string, text: string): Promise<void>;
  /** Null if there is no such file. */
  read(path: string): Promise<string | null>;
  /** For ASCII files, where a byte is a character. Shorter at the end of the file. */
  readPart(path: string, offsetBytes: number, lengthBytes: number): Promise<string>;
  /** Empty if there is no such directory. */
  list(directory: string): Promise<FileEntry[]>;
  /** Renames a file in one step. There must be no file at `toPath`. */
  move(fromPath: string, toPath: string): Promise<void>;
  /** Does nothing if there is no such file. */
  remove(path: string): Promise<void>;
}
