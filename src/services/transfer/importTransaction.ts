import * as z from 'zod/mini';

import { parseAnchorage } from '../../domain/anchor/anchorageFile';
import type { Bearing } from '../../domain/bearing';
import { ImportError } from '../../domain/importError';
import { settingsSchema, type Settings } from '../../domain/settings';
import type { ServiceContext } from '../serviceContext';
import type { DataServices } from './dataServices';
import type { ImportBatch } from './importBatch';
import { getStagedPath } from './stagingArea';

const JOURNAL_PATH = 'import-journal/journal.json';

const idsSchema = z.array(z.string());

/** How to undo an import. It is written before the first change, and its removal is the commit. */
const journalSchema = z.object({
  version: z.literal(1),
  trackIds: idsSchema,
  waypointIds: idsSchema,
  routeIds: idsSchema,
  bearingIds: idsSchema,
  anchorageIds: idsSchema,
  previousSettings: z.partial(settingsSchema),
});

type Journal = z.infer<typeof journalSchema>;

const listIds = (items: { id: string }[]) => items.map(({ id }) => id);

function selectByIds<Item extends { id: string }>(items: Item[], ids: string[]): Item[] {
  const idSet = new Set(ids);
  return items.filter(({ id }) => idSet.has(id));
}

/** Adds all of a batch or none of it. Run its methods one at a time. */
export function createImportTransaction(context: ServiceContext, services: DataServices) {
  const { adapters, stores, persistence, logger, isStopped } = context;
  const { files, clock } = adapters;
  /** An import that is undone in memory, but not yet on the disk. */
  let unsavedRollback: Journal | null = null;

  const createJournal = (batch: ImportBatch): Journal => ({
    version: 1,
    trackIds: listIds(batch.tracks),
    waypointIds: listIds(batch.waypoints),
    routeIds: listIds(batch.routes),
    bearingIds: listIds(batch.bearings),
    anchorageIds: batch.anchorageIds,
    previousSettings: Object.fromEntries(
      Object.entries(stores.settings.getState()).filter(([key]) => key in batch.settings),
    ),
  });

  async function saveRecord(key: string): Promise<void> {
    if (!(await persistence.rewriteRecord(key))) throw new Error(`Write failed for key=${key}`);
  }

  function checkAdded({ status }: { status: string }): void {
    if (status !== 'added') throw new Error(`Write failed with status=${status}`);
  }

  async function addBearings(bearings: Bearing[]): Promise<void> {
    if (bearings.length === 0) return;
    stores.bearings.setState(({ taken }) => ({
      taken: [...taken, ...bearings].sort((a, b) => Date.parse(b.takenAt) - Date.parse(a.takenAt)),
    }));
    await saveRecord('bearings');
  }

  async function addAnchorage(id: string): Promise<void> {
    const text = (await files.read(getStagedPath('anchorage', id))) ?? '';
    const onDamagedLine = logger.createErrorHandler('storage', 'parse anchorage line');
    await services.anchorHistory.addAnchorage(parseAnchorage(text, onDamagedLine));
  }

  async function removeAnchorages(ids: string[]): Promise<void> {
    const { listAnchorages, removeAnchorage } = services.anchorHistory;
    for (const { id } of selectByIds(await listAnchorages(), ids)) await removeAnchorage(id);
  }

  async function applySettings(settings: Partial<Settings>): Promise<void> {
    if (Object.keys(settings).length === 0) return;
    stores.settings.setState(settings);
    await saveRecord('settings');
  }

  function revertStores(journal: Journal): void {
    const { waypoints, routes, bearings, settings } = stores;
    services.waypoints.discardItems(selectByIds(waypoints.getState().items, journal.waypointIds));
    services.routes.discardItems(selectByIds(routes.getState().items, journal.routeIds));
    const bearingIds = new Set(journal.bearingIds);
    bearings.setState(({ taken }) => ({ taken: taken.filter(({ id }) => !bearingIds.has(id)) }));
    settings.setState(journal.previousSettings);
  }

  /** Rejects, and keeps the journal, while the disk refuses the reverted stores. */
  async function saveRollback(): Promise<void> {
    if (!unsavedRollback) return;
    await services.tracks.discardTracks(unsavedRollback.trackIds);
    await removeAnchorages(unsavedRollback.anchorageIds);
    if (!(await persistence.flush())) throw new ImportError({ code: 'writeFailed' });
    await files.remove(JOURNAL_PATH);
    unsavedRollback = null;
  }

  async function rollBackImport(journal: Journal): Promise<void> {
    unsavedRollback = journal;
    await services.waypoints.waitUntilLoaded();
    await services.routes.waitUntilLoaded();
    revertStores(journal);
    await saveRollback().catch(logger.createErrorHandler('storage', 'roll back import'));
  }

  return {
    saveRollback,
    hasUnsavedRollback: () => unsavedRollback !== null,

    async commitBatch(batch: ImportBatch, throwIfCancelled: () => void): Promise<void> {
      const journal = createJournal(batch);
      const steps = [
        () => services.tracks.adoptTracks(batch.tracks, (id) => getStagedPath('track', id)),
        () => services.waypoints.addItems(batch.waypoints).then(checkAdded),
        () => services.routes.addItems(batch.routes).then(checkAdded),
        () => addBearings(batch.bearings),
        ...batch.anchorageIds.map((id) => () => addAnchorage(id)),
        () => applySettings(batch.settings),
        () => files.remove(JOURNAL_PATH),
      ];
      await files.write(JOURNAL_PATH, JSON.stringify(journal));
      try {
        for (const runStep of steps) {
          await clock.yieldToEventLoop();
          throwIfCancelled();
          await runStep();
        }
      } catch (error) {
        if (!isStopped()) await rollBackImport(journal);
        throw error;
      }
    },

    /** Call it at start. Resolves to whether a kill had interrupted an import. */
    async rollBackInterruptedImport(): Promise<boolean> {
      const text = await files.read(JOURNAL_PATH);
      if (text !== null) await rollBackImport(journalSchema.parse(JSON.parse(text)));
      return text !== null;
    },
  };
}
