import { t } from '../../i18n';
import type { ServiceContext } from '../serviceContext';
import { createShareSheet } from '../tracks/shareSheet';

const EXPORT_DIRECTORY = 'exports';

/** Text is buffered up to this length, and each write yields to the event loop. */
const MAX_BUFFER_LENGTH = 24_000;

/** Writes reject once the export is cancelled. A file takes either text or bytes. */
export interface ExportOutput {
  writeText(text: string): Promise<void>;
  writeBytes(bytes: Uint8Array): Promise<void>;
  /** `progress` runs from 0 to 1. */
  setProgress(progress: number): void;
}

interface ExportRequest {
  /** The id of the track, or the name of another kind of export. */
  id: string;
  fileName: string;
  mimeType: string;
  failureText: string;
  writeContent(output: ExportOutput): Promise<void>;
}

/** Writes one file at a time, and opens the share sheet with it. */
export function createFileExport(context: ServiceContext) {
  const { adapters, stores, logger, notify, isStopped } = context;
  const { files, clock } = adapters;
  const { getState, setState } = stores.tracks;
  const openShareSheet = createShareSheet(context);
  let isExporting = false;

  const isCancelled = () => !getState().exporting || isStopped();

  function throwIfCancelled(): void {
    if (isCancelled()) throw new Error('The export was cancelled');
  }

  /** The receiving app may still be reading when the sheet closes, so a file goes only at the next. */
  async function clearDirectory(): Promise<void> {
    for (const { name } of await files.list(EXPORT_DIRECTORY))
      await files.remove(`${EXPORT_DIRECTORY}/${name}`);
  }

  async function writeFile(path: string, { id, writeContent }: ExportRequest): Promise<void> {
    let buffer = '';

    async function runWrite(write: () => Promise<void>): Promise<void> {
      throwIfCancelled();
      await write();
      await clock.yieldToEventLoop();
    }

    async function flushBuffer(): Promise<void> {
      await runWrite(() => files.append(path, buffer));
      buffer = '';
    }

    await clearDirectory();
    await writeContent({
      async writeText(text) {
        buffer += text;
        if (buffer.length >= MAX_BUFFER_LENGTH) await flushBuffer();
      },
      writeBytes: (bytes) => runWrite(() => files.appendBytes(path, bytes)),
      setProgress(progress) {
        if (!isCancelled()) setState({ exporting: { id, progress: Math.min(1, progress) } });
      },
    });
    if (buffer) await flushBuffer();
    throwIfCancelled();
  }

  return {
    /** A failure is shown to the user, and does not reject. */
    async exportFile(request: ExportRequest): Promise<void> {
      if (getState().exporting?.id === request.id) return;
      if (isExporting) return notify({ text: t('transfer.export.busy'), tone: 'warning' });
      const path = `${EXPORT_DIRECTORY}/${request.fileName}`;
      isExporting = true;
      setState({ exporting: { id: request.id, progress: 0 } });
      try {
        await writeFile(path, request);
        openShareSheet((share) => share.offerFile(path, request.mimeType));
      } catch (error) {
        if (!isCancelled()) {
          logger.logError('tracks', 'export file', error);
          notify({ text: request.failureText, tone: 'warning' });
        }
        // Half a file must not keep the space that a recording needs.
        await clearDirectory().catch(logger.createErrorHandler('tracks', 'remove partial export'));
      } finally {
        isExporting = false;
        setState({ exporting: null });
      }
    },

    /** An export in progress has already removed the previous file. */
    async removeFinishedExport(): Promise<void> {
      if (isExporting) return;
      await clearDirectory().catch(logger.createErrorHandler('tracks', 'remove export'));
    },

    cancelExport: () => setState({ exporting: null }),
  };
}

export type FileExport = ReturnType<typeof createFileExport>;
