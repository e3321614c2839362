import { ImportError, MAX_GPX_BYTES } from '../../domain/importError';
import type { DocumentReference } from '../../ports/documents';
import { waitUntilDataLoaded } from './dataServices';
import { checkLimits, type BatchReader, type ImportBatch } from './importBatch';
import type { ImportContext } from './importContext';

/** Each is one short task on a phone. A backup is compressed, so its bytes hold more points. */
const CHUNK_BYTES = { gpx: 24_000, backup: 4000 };

const GZIP_SIGNATURE = [0x1f, 0x8b];

/** The readers are loaded here, so that their libraries cost nothing at start-up. */
async function loadReader(format: 'gpx' | 'backup', context: ImportContext): Promise<BatchReader> {
  return format === 'backup'
    ? (await import('./backupBatchReader')).createBackupBatchReader(context)
    : (await import('./gpxBatchReader')).createGpxBatchReader(context);
}

/** Reads a GPX file or a backup, told apart by content. It writes only to the staging area. */
export async function readDocument(
  context: ImportContext,
  document: DocumentReference,
  onProgress: (progress: number) => void,
): Promise<ImportBatch> {
  const { documents, clock } = context.adapters;
  const { sizeBytes, readBytes } = await documents.openDocument(document);
  if (sizeBytes < GZIP_SIGNATURE.length) throw new ImportError({ code: 'empty' });
  const signature = await readBytes(0, GZIP_SIGNATURE.length);
  const format = GZIP_SIGNATURE.every((byte, index) => signature[index] === byte)
    ? 'backup'
    : 'gpx';
  if (format === 'gpx' && sizeBytes > MAX_GPX_BYTES) throw new ImportError({ code: 'tooLarge' });

  await waitUntilDataLoaded(context.services);
  const reader = await loadReader(format, context);
  for (let offset = 0; offset < sizeBytes; offset += CHUNK_BYTES[format]) {
    await clock.yieldToEventLoop();
    context.throwIfCancelled();
    onProgress(offset / sizeBytes);
    reader.readChunk(await readBytes(offset, Math.min(CHUNK_BYTES[format], sizeBytes - offset)));
    await context.staging.flushWrites();
  }
  const batch = await reader.finishReading();
  await context.staging.flushWrites();
  checkLimits(batch, context.stores);
  return batch;
}
