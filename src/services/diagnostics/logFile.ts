import type { FilesPort } from '../../ports/files';

const DIRECTORY = 'diagnostics';
const FILE_NAME = 'lubberline-diagnostics.txt';
const HEADER = 'lubberline-diagnostics version=1\n';
export const LOG_PATH = `${DIRECTORY}/${FILE_NAME}`;
export const MAX_LOG_BYTES = 1024 * 1024;
/** What a rotation keeps, and what may wait in memory. */
const RETAINED_BYTES = 768 * 1024;
/** Keeps each retry on a full disk cheap. */
const CHUNK_BYTES = 32 * 1024;
const TAIL_BYTES = 2048;

/**
 * The log's ASCII file and the text that waits to be appended. It is one file, so that it can be
 * shared without the space for a copy. The caller must not overlap the asynchronous methods.
 */
export function createLogFile(files: FilesPort) {
  let pendingText = '';
  /** Null until it is first read. */
  let knownSizeBytes: number | null = null;
  let hasUnconfirmedAppend = false;

  async function readSizeBytes(): Promise<number> {
    const entries = await files.list(DIRECTORY);
    return entries.find(({ name }) => name === FILE_NAME)?.sizeBytes ?? 0;
  }

  async function readTail(lengthBytes: number): Promise<string> {
    const offsetBytes = Math.max(0, (await readSizeBytes()) - lengthBytes);
    return files.readPart(LOG_PATH, offsetBytes, lengthBytes);
  }

  /** Makes `pendingText` continue from the end of the file, and returns the file's size. */
  async function prepareAppend(): Promise<number> {
    if (knownSizeBytes !== null && !hasUnconfirmedAppend) return knownSizeBytes;
    const sizeBytes = await readSizeBytes();
    if (knownSizeBytes !== null) {
      // The failed append may have written the start of its text.
      pendingText = pendingText.slice(Math.max(0, sizeBytes - knownSizeBytes));
    } else if (sizeBytes === 0) {
      pendingText = HEADER + pendingText;
    } else if ((await readTail(1)) !== '\n') {
      pendingText = `\n${pendingText}`;
    }
    hasUnconfirmedAppend = false;
    return sizeBytes;
  }

  /** Drops the oldest lines, and returns the new size. */
  async function rotateFile(): Promise<number> {
    const tail = await readTail(RETAINED_BYTES);
    const text = HEADER + tail.slice(tail.indexOf('\n') + 1);
    await files.write(LOG_PATH, text);
    return text.length;
  }

  return {
    readSizeBytes,
    hasPendingText: () => pendingText !== '',
    readLastLines: async () => (await readTail(TAIL_BYTES)).split('\n'),
    readText: async () => ((await files.read(LOG_PATH)) ?? '') + pendingText,

    /** Returns false if the buffer is full. */
    bufferLine(line: string): boolean {
      if (pendingText.length >= RETAINED_BYTES) return false;
      pendingText += `${line.replace(/[^ -~]/g, '?')}\n`;
      return true;
    },

    /** If it rejects, the unwritten text stays buffered. */
    async writePendingText(): Promise<void> {
      while (pendingText !== '') {
        knownSizeBytes = await prepareAppend();
        const chunk = pendingText.slice(0, CHUNK_BYTES);
        if (knownSizeBytes + chunk.length > MAX_LOG_BYTES) knownSizeBytes = await rotateFile();
        hasUnconfirmedAppend = true;
        await files.append(LOG_PATH, chunk);
        hasUnconfirmedAppend = false;
        knownSizeBytes += chunk.length;
        pendingText = pendingText.slice(chunk.length);
      }
    },
  };
}
