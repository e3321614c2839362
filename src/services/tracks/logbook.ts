import { createDigest } from '../../domain/track/digest';
import { outlineOf } from '../../domain/track/outline';
import {
  encodeEntries,
  FILE_VERSION,
  pointsFileOf,
  type Entry,
} from '../../domain/track/pointsFile';
import type { Track } from '../../domain/track/track';
import { t } from '../../i18n';
import type { PointsFiles } from './pointsFiles';

export type Cover = Pick<Track, 'name' | 'startedAt'>;

/** A name such as "Morning sail", by local time. */
export function coverFor(startedAt: string): Cover {
  const hour = new Date(startedAt).getHours();
  const time =
    hour < 4 || hour >= 22 ? 'night' : hour < 12 ? 'morning' : hour < 17 ? 'afternoon' : 'evening';
  return { name: t(`tracks.defaultName.${time}`), startedAt };
}

/** One track's points file together with its digest. Keep only one open for a track at a time. */
export function createLogbook(pointsFiles: PointsFiles, id: string) {
  const pointsFile = pointsFileOf(id);
  const digest = createDigest();
  const { notes } = digest;
  let sizeBytes = 0;
  let torn = false;

  function write(entries: Entry[]): void {
    if (entries.length === 0) return;
    const text = (torn ? '\n' : '') + encodeEntries(entries);
    pointsFiles.append(pointsFile, sizeBytes, text);
    sizeBytes += text.length;
    torn = false;
    digest.add(entries);
  }

  /** Makes the newest held point the last of its segment. */
  const writeHeld = () => write(notes.held ? [notes.held] : []);

  function track(): Track {
    const { name = '', startedAt = '', endedAt = null } = notes;
    const figures = digest.figures();
    const byClockS = endedAt ? (Date.parse(endedAt) - Date.parse(startedAt)) / 1000 : 0;
    return {
      id,
      name,
      startedAt,
      endedAt,
      state: endedAt ? 'done' : 'recording',
      ...figures,
      // The receiver's clock stands in if the phone's was set back on the way.
      durationS: byClockS >= figures.movingS ? byClockS : figures.durationS,
      outline: endedAt ? outlineOf(digest.line()) : '',
      pointsFile,
      sizeBytes,
    };
  }

  return {
    digest,
    write,
    writeHeld,
    /** Its entry for the index. The cover has to be written first. */
    track,

    async load(): Promise<void> {
      ({ sizeBytes, torn } = await pointsFiles.read(pointsFile, digest.add));
    },

    /** Writes what the file lacks of its first line, or a new name. */
    cover({ name, startedAt }: Cover): void {
      if (!notes.startedAt) write([{ version: FILE_VERSION, startedAt, name }]);
      else if (notes.name !== name) write([{ name }]);
    },

    end(endedAt: string): void {
      if (notes.endedAt) return;
      writeHeld();
      write([{ endedAt }]);
    },
  };
}

export type Logbook = ReturnType<typeof createLogbook>;
