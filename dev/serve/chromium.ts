import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

const PROGRAMS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];

/** The Chromium named by CHROMIUM_PATH, or else the first on PATH. */
export function findChromium(): string {
  const named = process.env.CHROMIUM_PATH;
  const folders: string[] = process.env.PATH?.split(delimiter) ?? [];
  const candidates = named
    ? [named]
    : PROGRAMS.flatMap((name) => folders.map((folder) => join(folder, name)));
  const found = candidates.find((path) => existsSync(path));
  if (found) return found;
  throw new Error(
    `Chromium is not ${named ? `at ${named}` : 'on PATH'}. ` +
      'Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
  );
}
