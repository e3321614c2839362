import { formatISO } from 'date-fns/formatISO';

import { removeLoneSurrogates } from './surrogates';
import type { Track } from './track';

/** At four bytes each, with the date and the extension, this stays within a file system's 255. */
const MAX_NAME_LENGTH = 55;

/** Signs that a file system or a URL reserves, and those that are invisible or reorder text. */
const UNSAFE =
  /[\u0000-\u001f\u007f-\u009f/\\:*?"<>|#%\u200e\u200f\u202a-\u202e\u2066-\u2069]|\.{2,}/g;

/** Such as `2026-06-20 Evening sail.gpx`. The date keeps it from being empty, hidden or reserved. */
export function getExportFileName(
  { name, startedAt }: Pick<Track, 'name' | 'startedAt'>,
  extension: string,
): string {
  const safeName = removeLoneSurrogates(name)
    .normalize()
    .replace(UNSAFE, ' ')
    .replace(/\s+/g, ' ')
    .trim();
  const date = formatISO(new Date(startedAt), { representation: 'date' });
  const stem = `${date} ${[...safeName].slice(0, MAX_NAME_LENGTH).join('')}`;
  return `${stem.replace(/[. ]+$/, '')}.${extension}`;
}
