import { serializeAnchorage } from '../../domain/anchor/anchorageFile';
import { createBackupWriter } from '../../domain/backup/writer';
import { FILE_VERSION, type Metadata } from '../../domain/track/pointsFile';
import { getMinFilePointCount, isSameTrim, NO_TRIM, type Track } from '../../domain/track/track';
import { createTrackAggregator } from '../../domain/track/trackAggregator';
import { listCurrentTracks } from '../../store/tracksStore';
import type { ServiceContext } from '../serviceContext';
import type { DataServices } from './dataServices';
import type { ExportOutput } from './fileExport';
import { createTrackReader } from './trackReader';

/** With this trim an aggregator only counts the points and detects damage. */
const SKIP_ALL_POINTS = { fromIndex: Infinity, toIndex: null };

/** The lines that make a file with `metadata` a finished track that agrees with its index entry. */
function listClosingEntries(track: Track, metadata: Metadata, backedUpAt: string): Metadata[] {
  const { startedAt, name, hasLostPoints, trim = NO_TRIM } = track;
  const entries: Metadata[] = [];
  if (!metadata.startedAt) entries.push({ version: FILE_VERSION, startedAt });
  if (metadata.name !== name) entries.push({ name });
  if (!isSameTrim(metadata.trim, trim)) entries.push({ trim });
  if (hasLostPoints) entries.push({ hasLostPoints });
  if (!metadata.endedAt) entries.push({ endedAt: track.endedAt ?? backedUpAt });
  return entries;
}

/** Writes the user's own data. Pairings, the running watch, MOB points and charts are left out. */
export async function writeBackup(
  output: ExportOutput,
  { stores, adapters }: ServiceContext,
  services: DataServices,
): Promise<void> {
  const getIsoTime = () => new Date(adapters.clock.nowMs()).toISOString();
  const { writeRecord } = createBackupWriter(getIsoTime(), output.writeBytes);
  const tracks = listCurrentTracks(stores.tracks.getState());
  const readTrack = createTrackReader(services.tracks.readEntries, tracks, output);

  async function writeTrack(track: Track): Promise<void> {
    const { addEntries, metadata, getFilePointCount } = createTrackAggregator(SKIP_ALL_POINTS);
    await writeRecord({ type: 'track', id: track.id, pointCount: track.points, trim: track.trim });
    await readTrack(track, (allEntries) => {
      addEntries(allEntries);
      const entries = allEntries.filter((entry) => !('isInvalid' in entry));
      return writeRecord({ type: 'entries', entries });
    });
    const hasShrunk = getFilePointCount() < getMinFilePointCount(track);
    const hasLostPoints = track.hasLostPoints || metadata.hasLostPoints || hasShrunk;
    const entries = listClosingEntries({ ...track, hasLostPoints }, metadata, getIsoTime());
    await writeRecord({ type: 'entries', entries });
  }

  const { brightness: _brightness, ...settings } = stores.settings.getState();
  await writeRecord({ type: 'settings', settings });
  for (const waypoint of stores.waypoints.getState().items) {
    await writeRecord({ type: 'waypoint', waypoint });
  }
  for (const route of stores.routes.getState().items) await writeRecord({ type: 'route', route });
  for (const bearing of stores.bearings.getState().taken) {
    await writeRecord({ type: 'bearing', bearing });
  }
  for (const { id } of await services.anchorHistory.listAnchorages()) {
    const anchorage = await services.anchorHistory.readAnchorage(id);
    if (anchorage) await writeRecord({ type: 'anchorage', text: serializeAnchorage(anchorage) });
  }
  for (const track of tracks) await writeTrack(track);
  await writeRecord({ type: 'end' });
}
