import type { Anchorage } from '../../domain/anchor/anchorage';
import {
  parseAnchorage,
  serializeAnchorage,
  serializeClockSetBack,
  serializeSamples,
} from '../../domain/anchor/anchorageFile';
import { createSerialQueue } from '../serialQueue';
import type { ServiceContext } from '../serviceContext';

const DIRECTORY = 'anchor-journal';
const EXTENSION = '.jsonl';
const RETRY_PERIOD_MS = 10_000;

export async function listJournalIds({ adapters }: ServiceContext): Promise<string[]> {
  const entries = await adapters.files.list(DIRECTORY);
  return entries.flatMap(({ name }) =>
    name.endsWith(EXTENSION) ? name.slice(0, -EXTENSION.length) : [],
  );
}

/** The append-only file of a running watch. What cannot be written waits in memory. */
export function createAnchorageJournal(
  { adapters: { clock, files }, logger }: ServiceContext,
  id: string,
) {
  const path = `${DIRECTORY}/${id}${EXTENSION}`;
  const queue = createSerialQueue();
  let unwrittenText = '';
  let retryAtMs = 0;

  async function writeText(): Promise<void> {
    const text = unwrittenText;
    if (text === '') return;
    // The line break ends a line that an earlier append left cut short.
    await files.append(path, `\n${text}`);
    unwrittenText = unwrittenText.slice(text.length);
  }

  function enqueueWrite(): void {
    retryAtMs = clock.monoMs() + RETRY_PERIOD_MS;
    queue.add(writeText).catch(logger.createErrorHandler('storage', 'append anchor journal'));
  }

  function appendText(text: string): void {
    unwrittenText += text;
    enqueueWrite();
  }

  return {
    /** `part` has the current header, and the samples and events since the previous part. */
    appendPart(part: Anchorage): void {
      // Repeating the header with every batch of samples would double the file's size.
      const hasOnlySamples = part.samples.length > 0 && part.events.length === 0;
      appendText(hasOnlySamples ? serializeSamples(part.samples) : serializeAnchorage(part));
    },

    /** Moves all parts so far `setBackMs` earlier. */
    appendClockSetBack: (setBackMs: number, wallMs: number): void =>
      appendText(serializeClockSetBack(setBackMs, wallMs)),

    /** Repeats a failed append, at most once in `RETRY_PERIOD_MS`. */
    retryFailedWrite(): void {
      if (unwrittenText !== '' && clock.monoMs() >= retryAtMs) enqueueWrite();
    },

    /** Joins all parts so far and `lastPart`, which is not stored. Null if there are none. */
    readParts(lastPart?: Anchorage): Promise<Anchorage | null> {
      // Taken before the file is read, so that parts appended meanwhile are left out.
      const pendingTexts = [unwrittenText, lastPart && serializeAnchorage(lastPart)];
      return queue.add(async () => {
        const text = [await files.read(path), ...pendingTexts].filter(Boolean).join('\n');
        if (text === '') return null;
        return parseAnchorage(text, logger.createErrorHandler('storage', 'parse anchorage line'));
      });
    },

    removeFile: (): Promise<void> => queue.add(() => files.remove(path)),
  };
}

export type AnchorageJournal = ReturnType<typeof createAnchorageJournal>;
