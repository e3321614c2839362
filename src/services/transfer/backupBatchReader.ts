import { v4 as uuid } from 'uuid';

import { parseAnchorage } from '../../domain/anchor/anchorageFile';
import { isWatching } from '../../domain/anchor/watch';
import { createBackupReader } from '../../domain/backup/reader';
import type { BackupRecord } from '../../domain/backup/records';
import { getSettingChanges } from '../../domain/backup/settingChanges';
import { BYTES_PER_MB, getPackTotals } from '../../domain/chartCache/cacheIndex';
import { getRouteContentKey } from '../../domain/navigation/route';
import { getWaypointContentKey } from '../../domain/navigation/waypoint';
import type { Settings } from '../../domain/settings';
import { decodeEntry } from '../../domain/track/pointsFile';
import { NO_TRIM } from '../../domain/track/track';
import type { ImportKind } from '../../store/importStore';
import { createDuplicateCheck, createEmptyBatch, type BatchReader } from './importBatch';
import type { ImportContext } from './importContext';
import {
  createStagedTrackWriter,
  listTrackFileIds,
  selectNewBackupTracks,
  type StagedTrack,
  type StagedTrackWriter,
} from './stagedTracks';
import { getStagedPath } from './stagingArea';

/** Stages the tracks of a backup. `fileIds` are those of this phone's points files. */
function createTrackCollector(context: ImportContext, fileIds: Set<string>) {
  const { getState } = context.stores.tracks;
  const usedIds = new Set([...fileIds, ...getState().tracks.map(({ id }) => id)]);
  const stagedTracks: StagedTrack[] = [];
  let trackCount = 0;
  let current: { writer: StagedTrackWriter; isIdUsed: boolean } | null = null;

  return {
    stagedTracks,
    getTrackCount: () => trackCount,

    /** A track whose id is in use gets a new one. */
    startTrack({ id, trim }: Extract<BackupRecord, { type: 'track' }>): void {
      const isIdUsed = usedIds.has(id);
      const writer = createStagedTrackWriter(context, isIdUsed ? uuid() : id, trim ?? NO_TRIM);
      current = { writer, isIdUsed };
      usedIds.add(id);
      trackCount += 1;
    },

    addEntries(values: unknown[]): void {
      if (!current) throw new Error('Entries record has no track');
      const entries = values.map(decodeEntry);
      if (entries.some((entry) => 'isInvalid' in entry)) throw new Error('Invalid track entry');
      current.writer.appendEntries(entries);
    },

    finishTrack(): void {
      if (current) {
        const staged = current.writer.finishTrack();
        // A track without points or marks can be recognised only by its id.
        const isEmpty = !staged.run && staged.markIds.length === 0;
        if (!isEmpty || !current.isIdUsed) stagedTracks.push(staged);
      }
      current = null;
    },
  };
}

export async function createBackupBatchReader(context: ImportContext): Promise<BatchReader> {
  const { stores, adapters, services, staging } = context;
  const batch = createEmptyBatch();
  const trackCollector = createTrackCollector(context, await listTrackFileIds(adapters.files));

  function createItemCollector<Item extends { id: string }>(
    kind: ImportKind,
    storedItems: Item[],
    newItems: Item[],
    getContentKey: (item: Item) => string,
  ) {
    const usedIds = new Set(storedItems.map(({ id }) => id));
    const hasContent = createDuplicateCheck(storedItems, getContentKey);
    return (item: Item): void => {
      if (usedIds.has(item.id) || hasContent(item)) batch.duplicateCounts[kind] += 1;
      else newItems.push(item);
      usedIds.add(item.id);
    };
  }

  const { waypoints, routes, bearings } = stores;
  const addWaypoint = createItemCollector(
    'waypoints',
    waypoints.getState().items,
    batch.waypoints,
    getWaypointContentKey,
  );
  const addRoute = createItemCollector(
    'routes',
    routes.getState().items,
    batch.routes,
    getRouteContentKey,
  );
  const addBearing = createItemCollector(
    'bearings',
    bearings.getState().taken,
    batch.bearings,
    ({ id }) => id,
  );

  const anchorageIds = new Set((await services.anchorHistory.listAnchorages()).map(({ id }) => id));

  function addAnchorage(text: string): void {
    const { id } = parseAnchorage(text, (error) => {
      throw error;
    });
    if (anchorageIds.has(id)) {
      batch.duplicateCounts.anchorages += 1;
      return;
    }
    anchorageIds.add(id);
    batch.anchorageIds.push(id);
    staging.appendText(getStagedPath('anchorage', id), text);
  }

  function setSettings(settings: Partial<Settings>): void {
    const savedChartsMb =
      getPackTotals(stores.chartCache.getState().packs).sizeBytes / BYTES_PER_MB;
    batch.settings = getSettingChanges(stores.settings.getState(), settings, savedChartsMb);
    // An armed watch must ring as it was set.
    if (isWatching(stores.anchor.getState().watch)) delete batch.settings.anchorConfirmS;
  }

  function addRecord(record: BackupRecord): void {
    if (record.type === 'entries') return trackCollector.addEntries(record.entries);
    trackCollector.finishTrack();
    if (record.type === 'track') trackCollector.startTrack(record);
    if (record.type === 'waypoint') addWaypoint(record.waypoint);
    if (record.type === 'route') addRoute(record.route);
    if (record.type === 'bearing') addBearing(record.bearing);
    if (record.type === 'anchorage') addAnchorage(record.text);
    if (record.type === 'settings') setSettings(record.settings);
  }

  const reader = createBackupReader(addRecord);

  return {
    readChunk: reader.readChunk,

    async finishReading() {
      batch.backupCreatedAt = reader.finishReading().createdAt;
      batch.tracks = await selectNewBackupTracks(context, trackCollector.stagedTracks);
      batch.duplicateCounts.tracks = trackCollector.getTrackCount() - batch.tracks.length;
      return batch;
    },
  };
}
