import { readdir, stat } from 'node:fs/promises';
import { join } from 'node:path';

/** Hidden files, files that a copying tool has not finished, and what is often kept beside GRIB. */
const NOT_A_FORECAST =
  /(^|[\\/])\.|\.(part|partial|filepart|crdownload|tmp|idx|inv|txt|md|csv|json|log)$/i;

/** Changes whenever a file's content does. Null for anything but a file. */
export async function readFileStamp(path: string): Promise<string | null> {
  const found = await stat(path).catch(() => null);
  return found?.isFile() ? [found.ino, found.size, found.ctimeMs].join() : null;
}

/** The stamps of the files that may be forecasts, by their path within `directory`. */
export async function listForecastFiles(directory: string): Promise<Map<string, string>> {
  const stamps = new Map<string, string>();
  for (const name of (await readdir(directory, { recursive: true })).sort()) {
    const stamp = !NOT_A_FORECAST.test(name) && (await readFileStamp(join(directory, name)));
    if (stamp) stamps.set(name, stamp);
  }
  return stamps;
}
