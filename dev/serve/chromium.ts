import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';

// The headless shell comes first because it opens a page with about half the CPU time.
const PROGRAMS = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  'google-chrome-stable',
];

/** The Chromium named by CHROMIUM_PATH, or else the first on PATH. */
export function findChromium(): string {
  const configuredPath = process.env.CHROMIUM_PATH;
  const directories: string[] = process.env.PATH?.split(delimiter) ?? [];
  const candidates = configuredPath
    ? [configuredPath]
    : PROGRAMS.flatMap((name) => directories.map((directory) => join(directory, name)));
  const found = candidates.find((path) => existsSync(path));
  if (found) return found;
  throw new Error(
    `Chromium is not ${configuredPath ? `at ${configuredPath}` : 'on PATH'}. ` +
      'Install it, or set CHROMIUM_PATH to Chromium or Chrome.',
  );
}
