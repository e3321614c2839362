import { TextDecoder } from '@exodus/bytes/encoding.js';
import CRC32 from 'crc-32';
import { Gunzip } from 'fflate';

import { ImportError } from '../importError';
import {
  BACKUP_VERSION,
  backupHeaderSchema,
  backupRecordSchema,
  type BackupRecord,
} from './records';

const MAX_HEADER_LENGTH = 1000;
const MAX_LINE_LENGTH = 50_000_000;

/** The CRC-32 of the content, then its length. */
const GZIP_TRAILER_BYTES = 8;

/**
 * Reads a backup chunk by chunk. Both methods throw an `ImportError`, also for an exception in
 * `onRecord`, so the records count only once `finishReading` has returned.
 */
export function createBackupReader(onRecord: (record: BackupRecord) => void) {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  let createdAt: string | null = null;
  let partialLine = '';
  let hasEnded = false;
  let checksum = 0;
  let contentBytes = 0;
  let lastBytes: number[] = [];

  function readHeader(value: unknown): void {
    const header = backupHeaderSchema.parse(value);
    if (header.version > BACKUP_VERSION) throw new ImportError({ code: 'newerBackup' });
    createdAt = header.createdAt;
  }

  function readLine(line: string): void {
    if (!createdAt) return readHeader(JSON.parse(line));
    if (hasEnded) throw new Error('Unexpected record after the end');
    const record = backupRecordSchema.parse(JSON.parse(line));
    hasEnded = record.type === 'end';
    onRecord(record);
  }

  const gunzip = new Gunzip((bytes) => {
    checksum = CRC32.buf(bytes, checksum);
    contentBytes += bytes.length;
    const lines = decoder.decode(bytes, { stream: true }).split('\n');
    lines[0] = partialLine + lines[0];
    partialLine = lines.pop() ?? '';
    lines.forEach(readLine);
    if (partialLine.length > (createdAt ? MAX_LINE_LENGTH : MAX_HEADER_LENGTH)) {
      throw new Error(`Line is too long: length=${partialLine.length}`);
    }
  });

  /** The library does not check the trailer. */
  function verifyEnd(): void {
    const trailer = new DataView(Uint8Array.from(lastBytes).buffer);
    const isIntact =
      trailer.getInt32(0, true) === checksum &&
      trailer.getUint32(4, true) === contentBytes % 2 ** 32;
    if (!isIntact || !hasEnded) {
      throw new Error(`Invalid end of file: isIntact=${isIntact}, hasEnded=${hasEnded}`);
    }
  }

  function convertErrors(operation: () => void): void {
    try {
      operation();
    } catch (error) {
      if (error instanceof ImportError) throw error;
      throw new ImportError({ code: createdAt ? 'damagedBackup' : 'notBackup' }, error);
    }
  }

  return {
    readChunk(chunk: Uint8Array): void {
      lastBytes = [...lastBytes, ...chunk.subarray(-GZIP_TRAILER_BYTES)].slice(-GZIP_TRAILER_BYTES);
      convertErrors(() => gunzip.push(chunk));
    },

    finishReading(): { createdAt: string | null } {
      convertErrors(verifyEnd);
      return { createdAt };
    },
  };
}
