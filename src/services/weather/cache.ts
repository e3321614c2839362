import * as z from 'zod/mini';

import { areaKey } from '../../domain/weather/area';
import { openForecast, type AreaForecast } from '../../domain/weather/forecast';
import type { SavedForecast } from '../../domain/weather/saved';
import { weatherGridSchema } from '../../domain/weather/wire';
import type { Adapters } from '../../ports';
import type { FileEntry } from '../../ports/files';

const DIRECTORY = 'weather';
const MAX_BYTES = 16 * 2 ** 20;
const MAX_IN_MEMORY = 4;

const fileSchema = z.object({ version: z.literal(1), grid: weatherGridSchema });

interface Entry extends SavedForecast {
  sizeBytes: number;
}

/** A file's name says all that choosing one needs, so there is no index to fall out of step. */
const nameOf = ({ fetchedMs, endMs, area }: SavedForecast) =>
  `${fetchedMs}_${endMs}_${areaKey(area)}.json`;
const pathOf = (saved: SavedForecast) => `${DIRECTORY}/${nameOf(saved)}`;

function entryOf({ name, sizeBytes }: FileEntry): Entry[] {
  const [fetchedMs = 0, endMs = 0, south = 0, west = 0, stepDeg = 0, rows = 0, cols = 0] = name
    .split('_')
    .map(parseFloat);
  const entry = { fetchedMs, endMs, area: { south, west, stepDeg, rows, cols }, sizeBytes };
  return nameOf(entry) === name ? [entry] : [];
}

/** The forecasts on the phone. What needs the disk answers null at first, then calls `onLoaded`. */
export function createForecastCache(
  { files, logger }: Pick<Adapters, 'files' | 'logger'>,
  onLoaded: () => void,
) {
  /** Newest first. */
  let entries: Entry[] | null = null;
  let listing: Promise<void> | undefined;
  /** By path, least recently used first. Null while it is being read. */
  const inMemory = new Map<string, AreaForecast | null>();

  async function list(): Promise<void> {
    const found = await files.list(DIRECTORY).catch((error: unknown) => {
      logger.logError('weather', 'list forecasts', error);
      return [];
    });
    entries = found.flatMap(entryOf).sort((a, b) => b.fetchedMs - a.fetchedMs);
    onLoaded();
  }

  function hold(path: string, forecast: AreaForecast | null): void {
    inMemory.delete(path);
    inMemory.set(path, forecast);
    for (const old of [...inMemory.keys()].slice(0, -MAX_IN_MEMORY)) inMemory.delete(old);
  }

  function drop(saved: SavedForecast): void {
    entries &&= entries.filter((each) => each !== saved);
    inMemory.delete(pathOf(saved));
    files.remove(pathOf(saved)).catch(logger.createErrorHandler('weather', 'remove forecast'));
  }

  async function read(saved: SavedForecast): Promise<void> {
    try {
      const { grid } = fileSchema.parse(JSON.parse((await files.read(pathOf(saved))) ?? ''));
      hold(pathOf(saved), openForecast(grid, saved.fetchedMs));
    } catch (error) {
      logger.logError('weather', 'read forecast', error);
      drop(saved);
    }
    onLoaded();
  }

  function trim(newest: Entry): void {
    let totalBytes = 0;
    for (const entry of entries ?? []) {
      const replaced = entry !== newest && areaKey(entry.area) === areaKey(newest.area);
      const ended = entry.endMs < newest.fetchedMs;
      if (replaced || ended || (totalBytes += entry.sizeBytes) > MAX_BYTES) drop(entry);
    }
  }

  return {
    saved(): readonly SavedForecast[] | null {
      listing ??= list();
      return entries;
    },

    open(saved: SavedForecast): AreaForecast | null {
      const forecast = inMemory.get(pathOf(saved));
      hold(pathOf(saved), forecast ?? null);
      if (forecast === undefined) void read(saved);
      return forecast ?? null;
    },

    /** It is usable at once. Rejects if it could not be written, and then the old ones stay. */
    async add(forecast: AreaForecast): Promise<void> {
      const { area, steps, fetchedMs, endMs } = forecast;
      const text = JSON.stringify({ version: 1, grid: { area, steps } });
      const entry = { area, fetchedMs, endMs, sizeBytes: text.length };
      entries = [entry, ...(entries ?? [])];
      hold(pathOf(entry), forecast);
      await files.write(pathOf(entry), text);
      trim(entry);
    },
  };
}
