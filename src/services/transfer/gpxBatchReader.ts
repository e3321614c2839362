import { v4 as uuid } from 'uuid';

import { createGpxReader } from '../../domain/gpx/reader';
import { ImportError, MAX_TRACKS } from '../../domain/importError';
import { collapseWhitespace, MAX_NAME_LENGTH, truncateText } from '../../domain/text';
import { FILE_VERSION, type Entry } from '../../domain/track/pointsFile';
import { roundPosition, type TrackPoint } from '../../domain/track/track';
import { t } from '../../i18n';
import { getDefaultName } from '../tracks/trackFile';
import { createGpxItemHandlers, createNameGenerator } from './gpxItems';
import { createEmptyBatch, type BatchReader } from './importBatch';
import type { ImportContext } from './importContext';
import {
  createStagedTrackWriter,
  selectNewGpxTracks,
  type StagedTrack,
  type StagedTrackWriter,
} from './stagedTracks';

export function createGpxBatchReader(context: ImportContext): BatchReader {
  const batch = createEmptyBatch();
  const importedAt = new Date(context.adapters.clock.nowMs()).toISOString();
  const stagedTracks: StagedTrack[] = [];
  const generateName = createNameGenerator(context.stores.tracks.getState().tracks, (number) =>
    t('transfer.defaultTrackName', { number }),
  );
  let writer: StagedTrackWriter | null = null;
  let pendingEntries: Entry[] = [];

  function writePendingEntries(): void {
    writer?.appendEntries(pendingEntries);
    pendingEntries = [];
  }

  function onTrackPoint(point: TrackPoint, isSegmentStart: boolean): void {
    if (!writer) {
      if (stagedTracks.length >= MAX_TRACKS) throw new ImportError({ code: 'tooManyTracks' });
      writer = createStagedTrackWriter(context, uuid());
      const startedAt = point.t ?? importedAt;
      pendingEntries.push({ version: FILE_VERSION, startedAt }, { segment: 'start' });
    } else if (isSegmentStart) {
      pendingEntries.push({ segment: 'gap' });
    }
    const { lat, lon } = roundPosition(point);
    pendingEntries.push({ t: point.t, lat, lon });
  }

  function onTrackEnd(givenName: string): void {
    if (!writer) return;
    writePendingEntries();
    const { firstTime, lastTime } = writer.fingerprint.getTimes();
    const [startedAt, endedAt] = [firstTime || importedAt, lastTime || importedAt].sort();
    const name =
      truncateText(collapseWhitespace(givenName), MAX_NAME_LENGTH) ||
      (firstTime ? getDefaultName(firstTime) : generateName());
    writer.appendEntries([
      { startedAt, name, importKey: writer.fingerprint.getKey() },
      { endedAt },
    ]);
    stagedTracks.push(writer.finishTrack());
    writer = null;
  }

  const reader = createGpxReader({
    ...createGpxItemHandlers(context.stores, batch, importedAt),
    onTrackPoint,
    onTrackEnd,
  });

  return {
    readChunk(chunk) {
      reader.readChunk(chunk);
      writePendingEntries();
    },

    async finishReading() {
      batch.skipped = reader.finishReading();
      batch.tracks = await selectNewGpxTracks(context, stagedTracks);
      batch.duplicateCounts.tracks = stagedTracks.length - batch.tracks.length;
      return batch;
    },
  };
}
