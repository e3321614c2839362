import type { Anchorage } from '../../domain/anchor/anchorage';
import { t } from '../../i18n';
import type { FeatureContext } from '../featureContext';
import type { AnchorageJournal } from './anchorageJournal';
import type { AnchorageRepository } from './anchorageRepository';

const MAX_ANCHORAGE_COUNT = 30;
const RETRY_PERIOD_MS = 30_000;

interface EndedWatch {
  journal: AnchorageJournal;
  /** Null if nothing was recorded. It can hold parts that a full disk kept out of `journal`. */
  anchorage: Anchorage | null;
}

/** Moves ended watches from their journals to `repository`. It warns of a failure, and retries. */
export function createAnchorageArchiver(context: FeatureContext, repository: AnchorageRepository) {
  const { elapsedClock, logger, notify, withdrawNotice } = context;
  const failedWatches: EndedWatch[] = [];
  let retryAtMs = Infinity;

  /** A restore can exceed `MAX_ANCHORAGE_COUNT`, so a new anchorage replaces at most one. */
  async function removeOldestIfFull(newId: string): Promise<void> {
    // The new anchorage is kept even if a wrong clock makes it the oldest.
    const others = (await repository.listAnchorages()).filter(({ id }) => id !== newId);
    const oldest = others.at(-1);
    if (oldest && others.length >= MAX_ANCHORAGE_COUNT) await repository.removeAnchorage(oldest.id);
  }

  /**
   * Stores `anchorage`, and resolves to its id there. A restart resumes an archived watch whose
   * Disarm was not saved, so the rest of that watch needs an id of its own.
   */
  async function storeAnchorage(anchorage: Anchorage): Promise<string> {
    const stored = (await repository.listAnchorages()).find(({ id }) => id === anchorage.id);
    const isResumed = stored !== undefined && anchorage.endedAtMs > stored.endedAtMs;
    const id = isResumed ? `${anchorage.id}-${Math.round(anchorage.endedAtMs)}` : anchorage.id;
    await repository.addAnchorage({ ...anchorage, id });
    return id;
  }

  /** Resolves to whether it succeeded. If not, `endedWatch` waits for the next retry. */
  async function attemptArchive(endedWatch: EndedWatch): Promise<boolean> {
    const { journal, anchorage } = endedWatch;
    try {
      const storedId = anchorage && (await storeAnchorage(anchorage));
      await journal.removeFile();
      if (storedId) await removeOldestIfFull(storedId);
      return true;
    } catch (error) {
      logger.logError('storage', 'archive anchor journal', error);
      failedWatches.push(endedWatch);
      retryAtMs = elapsedClock.getElapsedMs() + RETRY_PERIOD_MS;
      return false;
    }
  }

  async function retryFailedWatches(): Promise<void> {
    retryAtMs = Infinity;
    for (const endedWatch of failedWatches.splice(0)) await attemptArchive(endedWatch);
    if (failedWatches.length === 0) withdrawNotice(t('anchorHistory.saveFailed'));
  }

  return {
    async archiveWatch(endedWatch: EndedWatch): Promise<void> {
      if (await attemptArchive(endedWatch)) return;
      notify({ text: t('anchorHistory.saveFailed'), tone: 'warning' });
    },

    handleTick(): void {
      if (elapsedClock.getElapsedMs() >= retryAtMs) void retryFailedWatches();
    },
  };
}
