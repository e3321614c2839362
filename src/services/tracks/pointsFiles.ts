import { decodeLines, type Entry } from '../../domain/track/pointsFile';
import { t } from '../../i18n';
import type { ServiceContext } from '../serviceContext';

/** About 400 points, which a slow phone digests between two frames. */
const PART_BYTES = 48_000;

/** Text that belongs at `atBytes` in a file, and is not known to be there yet. */
interface Unwritten {
  atBytes: number;
  text: string;
  failed: boolean;
  writing: Promise<void> | null;
}

/** Appends to points files, each byte exactly once however often the disk refuses, and reads them. */
export function createPointsFiles({
  adapters: { files, clock },
  stores,
  logger,
  notify,
  isStopped,
}: ServiceContext) {
  const unwritten = new Map<string, Unwritten>();

  function showTrouble(): void {
    const unsaved = [...unwritten.values()].some(({ failed }) => failed);
    if (unsaved === stores.tracks.getState().unsaved) return;
    stores.tracks.setState({ unsaved });
    if (unsaved) notify({ text: t('tracks.unsaved.notice'), tone: 'warning' });
  }

  function advance(tail: Unwritten, bytes: number): void {
    tail.atBytes += bytes;
    tail.text = tail.text.slice(bytes);
  }

  async function drain(path: string, tail: Unwritten): Promise<void> {
    try {
      if (tail.failed) {
        const landed = await files.readPart(path, tail.atBytes, PART_BYTES);
        if (tail.text.startsWith(landed)) advance(tail, landed.length);
      }
      while (tail.text && !isStopped()) {
        const part = tail.text.slice(0, PART_BYTES);
        await files.append(path, part);
        advance(tail, part.length);
      }
      unwritten.delete(path);
    } catch (error) {
      logger.logError('tracks', 'append points', error);
      tail.failed = true;
    }
    tail.writing = null;
    showTrouble();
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
    const lineCount = lines.filter((line) => line !== '').length - entries.length;
    if (lineCount > 0) logger.logEvent('tracks', 'invalid lines skipped', { lineCount });
    return entries;
  }

  return {
    /** `atBytes` is the file's length so far, counting what is still to be written. */
    append(path: string, atBytes: number, text: string): void {
      const tail = unwritten.get(path) ?? { atBytes, text: '', failed: false, writing: null };
      unwritten.set(path, tail);
      tail.text += text;
      tail.writing ??= drain(path, tail);
    },

    /** Tries again whatever failed, and resolves once no write is in hand. */
    async flush(): Promise<void> {
      await Promise.all([...unwritten].map(([path, tail]) => (tail.writing ??= drain(path, tail))));
    },

    /** Hands over a file part by part, unwritten text included, letting other work run between. */
    async read(path: string, onPart: (entries: Entry[], readBytes: number) => unknown) {
      const { atBytes = Infinity, text = '' } = unwritten.get(path) ?? {};
      const partAt = async (offset: number) =>
        offset < atBytes
          ? readPartWithRetry(path, offset, Math.min(PART_BYTES, atBytes - offset))
          : text.slice(offset - atBytes, offset - atBytes + PART_BYTES);
      let sizeBytes = 0;
      let unended = '';

      for (let part = await partAt(0); part; part = await partAt(sizeBytes)) {
        const lines = (unended + part).split('\n');
        unended = lines.pop() ?? '';
        sizeBytes += part.length;
        await onPart(decodeValidLines(lines), sizeBytes);
        await clock.yieldToEventLoop();
      }
      await onPart(decodeValidLines([unended]), sizeBytes);
      return { sizeBytes, torn: unended !== '' };
    },

    async remove(path: string): Promise<void> {
      const tail = unwritten.get(path);
      unwritten.delete(path);
      showTrouble();
      await tail?.writing;
      await files.remove(path);
    },
  };
}

export type PointsFiles = ReturnType<typeof createPointsFiles>;
