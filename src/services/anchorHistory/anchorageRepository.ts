import type { Anchorage, AnchorageSummary } from '../../domain/anchor/anchorage';
import {
  MAX_HEADER_BYTES,
  parseAnchorage,
  parseAnchorageSummary,
  serializeAnchorage,
} from '../../domain/anchor/anchorageFile';
import { createSerialQueue } from '../serialQueue';
import type { ServiceContext } from '../serviceContext';

const DIRECTORY = 'anchorages';
const EXTENSION = '.jsonl';

const getPath = (id: string) => `${DIRECTORY}/${id}${EXTENSION}`;

/** Ended anchorages, one file each. Every method rejects on a storage failure. */
export function createAnchorageRepository({ adapters: { files }, stores, logger }: ServiceContext) {
  const { getState, setState } = stores.anchorHistory;
  const queue = createSerialQueue();

  function setSummaries(summaries: AnchorageSummary[]): AnchorageSummary[] {
    setState({
      summaries: summaries.sort((first, second) => second.startedAtMs - first.startedAtMs),
    });
    return summaries;
  }

  async function listFileNames(): Promise<string[]> {
    const entries = await files.list(DIRECTORY);
    return entries.map(({ name }) => name).filter((name) => name.endsWith(EXTENSION));
  }

  /** A damaged file, or one from a later release, is left in place and is not listed. */
  async function readSummary(fileName: string): Promise<AnchorageSummary[]> {
    const text = await files.readPart(`${DIRECTORY}/${fileName}`, 0, MAX_HEADER_BYTES);
    try {
      return [parseAnchorageSummary(text)];
    } catch (error) {
      logger.logError('storage', 'parse anchorage header', error);
      return [];
    }
  }

  async function loadSummaries(): Promise<AnchorageSummary[]> {
    const { summaries } = getState();
    if (summaries) return summaries;
    const fileNames = await listFileNames();
    return setSummaries((await Promise.all(fileNames.map(readSummary))).flat());
  }

  return {
    /** Newest first. The `anchorHistory` store holds the same list from then on. */
    listAnchorages: (): Promise<AnchorageSummary[]> => queue.add(loadSummaries),

    /** Null if there is no anchorage with this `id`. */
    async readAnchorage(id: string): Promise<Anchorage | null> {
      const text = await queue.add(() => files.read(getPath(id)));
      if (text === null) return null;
      return parseAnchorage(text, logger.createErrorHandler('storage', 'parse anchorage line'));
    },

    /** Resolves to false if its `id` is already stored. It never replaces or removes a file. */
    addAnchorage: (anchorage: Anchorage): Promise<boolean> =>
      queue.add(async () => {
        const text = serializeAnchorage(anchorage);
        const summaries = await loadSummaries();
        if ((await listFileNames()).includes(anchorage.id + EXTENSION)) return false;
        await files.write(getPath(anchorage.id), text);
        setSummaries([...summaries, parseAnchorageSummary(text)]);
        return true;
      }),

    removeAnchorage: (id: string): Promise<void> =>
      queue.add(async () => {
        const summaries = await loadSummaries();
        await files.remove(getPath(id));
        setSummaries(summaries.filter((summary) => summary.id !== id));
      }),
  };
}

export type AnchorageRepository = ReturnType<typeof createAnchorageRepository>;
