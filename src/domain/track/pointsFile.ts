import * as z from 'zod/mini';

import { TRACKS_FOLDER, waypointSchema, type TrackPoint } from './track';

export const FILE_VERSION = 1;
const EXTENSION = '.jsonl';

export const pointsFileOf = (id: string): string => `${TRACKS_FOLDER}/${id}${EXTENSION}`;

export const trackIdOf = (fileName: string): string | null =>
  fileName.endsWith(EXTENSION) ? fileName.slice(0, -EXTENSION.length) : null;

/** Checked by hand, since a schema would take most of the time that a long track needs to open. */
function isSoundPoint(value: unknown): value is TrackPoint {
  const { t, lat, lon, sogKn } = (value ?? {}) as Record<string, unknown>;
  return (
    typeof t === 'string' &&
    typeof lat === 'number' &&
    typeof lon === 'number' &&
    (sogKn === null || typeof sogKn === 'number') &&
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    !Number.isNaN(Date.parse(t))
  );
}

const segmentCauseSchema = z.enum(['start', 'restart', 'gap', 'baseline']);

const noteSchema = z.partial(
  z.object({
    version: z.number(),
    startedAt: z.iso.datetime(),
    /** A later name replaces an earlier one. */
    name: z.string(),
    /** The next point begins a segment. */
    segment: segmentCauseSchema,
    /** Not part of the track, but kept in case no point follows. */
    held: z.custom<TrackPoint>(isSoundPoint),
    /** Replaces an earlier one with the same id. */
    mob: waypointSchema,
    endedAt: z.iso.datetime(),
  }),
);

export type SegmentCause = z.infer<typeof segmentCauseSchema>;
export type Note = z.infer<typeof noteSchema>;

/** One line of a points file. */
export type Entry = TrackPoint | Note;

export const isPoint = (entry: Entry): entry is TrackPoint => 't' in entry;

const escapeUnit = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** One JSON object a line, in ASCII, so that a file can be read in parts cut at any byte. */
export const encodeEntries = (entries: Entry[]): string =>
  entries
    .map((entry) => `${JSON.stringify(entry)}\n`)
    .join('')
    .replace(/[\u007f-\uffff]/g, escapeUnit);

function parseLine(line: string): { version?: unknown } | null {
  try {
    return line ? (JSON.parse(line) as object | null) : null;
  } catch {
    return null;
  }
}

/** Skips torn and damaged lines. Throws on a file that a later release wrote. */
export function decodeLines(lines: string[]): Entry[] {
  const entries: Entry[] = [];
  for (const line of lines) {
    const value = parseLine(line);
    if (!value) continue;
    if ((value.version ?? FILE_VERSION) !== FILE_VERSION) {
      throw new Error(`A points file has the unknown version ${value.version}`);
    }
    const entry = isSoundPoint(value) ? value : noteSchema.safeParse(value).data;
    if (entry) entries.push(entry);
  }
  return entries;
}
