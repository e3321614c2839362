import type { Entry } from '../../domain/track/pointsFile';
import type { Track } from '../../domain/track/track';
import type { PointsFiles } from '../tracks/pointsFiles';
import type { ExportOutput } from './fileExport';

/** Returns a function that reads one of `tracks` in parts, and reports the progress through all. */
export function createTrackReader(
  readEntries: PointsFiles['readEntries'],
  tracks: Track[],
  output: ExportOutput,
) {
  const totalBytes = tracks.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
  let finishedBytes = 0;

  return async (track: Track, onPart: (entries: Entry[]) => Promise<void>): Promise<void> => {
    await readEntries(track.pointsFile, (entries, readBytes) => {
      output.setProgress((finishedBytes + readBytes) / Math.max(1, totalBytes));
      return onPart(entries);
    });
    finishedBytes += track.sizeBytes;
  };
}
