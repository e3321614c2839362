import { utf8fromStringLoose } from '@exodus/bytes/utf8.js';
import { Gzip } from 'fflate';

import { BACKUP_FORMAT, BACKUP_VERSION, type BackupRecord } from './records';

/** Compressing this much is one short task on a phone. */
const SLICE_BYTES = 16_000;

/** Higher levels take several times as long in an interpreter, to save a tenth of the size. */
const COMPRESSION_LEVEL = 1;

/** Writes a backup: gzip of one JSON value a line. `writeBytes` must yield to the event loop. */
export function createBackupWriter(
  createdAt: string,
  writeBytes: (bytes: Uint8Array) => Promise<void>,
) {
  const compressedChunks: Uint8Array[] = [];
  const gzip = new Gzip({ level: COMPRESSION_LEVEL, mtime: 0 }, (chunk) => {
    compressedChunks.push(chunk);
  });
  let pendingText = `${JSON.stringify({ format: BACKUP_FORMAT, version: BACKUP_VERSION, createdAt })}\n`;

  async function compressPendingText(isFinal: boolean): Promise<void> {
    const bytes = utf8fromStringLoose(pendingText);
    pendingText = '';
    for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
      const end = offset + SLICE_BYTES;
      gzip.push(bytes.subarray(offset, end), isFinal && end >= bytes.length);
      for (const chunk of compressedChunks.splice(0)) await writeBytes(chunk);
    }
  }

  return {
    /** The `end` record completes the file. */
    async writeRecord(record: BackupRecord): Promise<void> {
      pendingText += `${JSON.stringify(record)}\n`;
      const isFinal = record.type === 'end';
      if (isFinal || pendingText.length >= SLICE_BYTES) await compressPendingText(isFinal);
    },
  };
}
