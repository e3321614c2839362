import { decodeLines, type Entry } from '../../domain/track/pointsFile';
import type { ServiceContext } from '../serviceContext';

/** About 400 points, which a slow phone parses between two frames. */
const PART_BYTES = 48_000;

/** Text that belongs at `startBytes` in a file, and is not known to be there yet. */
interface PendingWrite {
  startBytes: number;
  text: string;
  hasFailed: boolean;
  writing: Promise<void> | null;
}

/** Appends to points files, each byte exactly once however often a write fails, and reads them. */
export function createPointsFiles({
  adapters: { files, clock },
  stores,
  logger,
  isStopped,
}: ServiceContext) {
  const pendingByPath = new Map<string, PendingWrite>();

  function publishUnsaved(): void {
    const unsaved = [...pendingByPath.values()].some(({ hasFailed }) => hasFailed);
    if (unsaved !== stores.tracks.getState().unsaved) stores.tracks.setState({ unsaved });
  }

  function markWritten(pending: PendingWrite, bytes: number): void {
    pending.startBytes += bytes;
    pending.text = pending.text.slice(bytes);
  }

  async function writePending(path: string, pending: PendingWrite): Promise<void> {
    try {
      if (pending.hasFailed) {
        const writtenText = await files.readPart(path, pending.startBytes, PART_BYTES);
        if (pending.text.startsWith(writtenText)) markWritten(pending, writtenText.length);
      }
      while (pending.text && !isStopped()) {
        const part = pending.text.slice(0, PART_BYTES);
        await files.append(path, part);
        markWritten(pending, part.length);
      }
      pendingByPath.delete(path);
    } catch (error) {
      logger.logError('tracks', 'append points', error);
      pending.hasFailed = true;
    }
    pending.writing = null;
    publishUnsaved();
  }

  function readPartWithRetry(path: string, offsetBytes: number, lengthBytes: number) {
    const readPart = () => files.readPart(path, offsetBytes, lengthBytes);
    return readPart().catch((error: unknown) => {
      logger.logError('tracks', 'read points', error);
      return readPart();
    });
  }

  function decodeValidLines(lines: string[]): Entry[] {
    const entries = decodeLines(lines);
    const lineCount = entries.filter((entry) => 'isInvalid' in entry).length;
    if (lineCount > 0) logger.logEvent('tracks', 'invalid lines skipped', { lineCount });
    return entries;
  }

  return {
    /** `startBytes` is the file's length so far, counting what is still to be written. */
    appendText(path: string, startBytes: number, text: string): void {
      const pending = pendingByPath.get(path) ?? {
        startBytes,
        text: '',
        hasFailed: false,
        writing: null,
      };
      pendingByPath.set(path, pending);
      pending.text += text;
      pending.writing ??= writePending(path, pending);
    },

    /** Tries again whatever failed, and resolves once no write is in progress. */
    async flushWrites(): Promise<void> {
      await Promise.all(
        [...pendingByPath].map(
          ([path, pending]) => (pending.writing ??= writePending(path, pending)),
        ),
      );
    },

    /** Reads a file part by part, pending text included, letting other work run between. */
    async readEntries(path: string, onPart: (entries: Entry[], readBytes: number) => unknown) {
      const { startBytes = Infinity, text = '' } = pendingByPath.get(path) ?? {};
      const readPart = async (offset: number) =>
        offset < startBytes
          ? readPartWithRetry(path, offset, Math.min(PART_BYTES, startBytes - offset))
          : text.slice(offset - startBytes, offset - startBytes + PART_BYTES);
      let sizeBytes = 0;
      let partialLine = '';

      for (let part = await readPart(0); part; part = await readPart(sizeBytes)) {
        const lines = (partialLine + part).split('\n');
        partialLine = lines.pop() ?? '';
        sizeBytes += part.length;
        await onPart(decodeValidLines(lines), sizeBytes);
        await clock.yieldToEventLoop();
      }
      await onPart(decodeValidLines([partialLine]), sizeBytes);
      return { sizeBytes, isTorn: partialLine !== '' };
    },

    async removeFile(path: string): Promise<void> {
      const pending = pendingByPath.get(path);
      pendingByPath.delete(path);
      publishUnsaved();
      await pending?.writing;
      await files.remove(path);
    },
  };
}

export type PointsFiles = ReturnType<typeof createPointsFiles>;
