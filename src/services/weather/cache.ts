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

/** The name holds every field that selects a forecast, so the cache needs no index file. */
const getFileName = ({ fetchedMs, endMs, area }: SavedForecast) =>
  `${fetchedMs}_${endMs}_${areaKey(area)}.json`;
const getPath = (saved: SavedForecast) => `${DIRECTORY}/${getFileName(saved)}`;

function parseFileEntry({ name, sizeBytes }: FileEntry): Entry[] {
  const [fetchedMs = 0, endMs = 0, south = 0, west = 0, stepDeg = 0, rows = 0, cols = 0] = name
    .split('_')
    .map(parseFloat);
  const entry = { fetchedMs, endMs, area: { south, west, stepDeg, rows, cols }, sizeBytes };
  return getFileName(entry) === name ? [entry] : [];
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

  async function listEntries(): Promise<void> {
    const found = await files.list(DIRECTORY).catch((error: unknown) => {
      logger.logError('weather', 'list forecasts', error);
      return [];
    });
    entries = found.flatMap(parseFileEntry).sort((a, b) => b.fetchedMs - a.fetchedMs);
    onLoaded();
  }

  function keepInMemory(path: string, forecast: AreaForecast | null): void {
    inMemory.delete(path);
    inMemory.set(path, forecast);
    for (const old of [...inMemory.keys()].slice(0, -MAX_IN_MEMORY)) inMemory.delete(old);
  }

  function removeEntry(saved: SavedForecast): void {
    entries &&= entries.filter((each) => each !== saved);
    inMemory.delete(getPath(saved));
    files.remove(getPath(saved)).catch(logger.createErrorHandler('weather', 'remove forecast'));
  }

  async function loadForecast(saved: SavedForecast): Promise<void> {
    try {
      const { grid } = fileSchema.parse(JSON.parse((await files.read(getPath(saved))) ?? ''));
      keepInMemory(getPath(saved), openForecast(grid, saved.fetchedMs));
    } catch (error) {
      logger.logError('weather', 'read forecast', error);
      removeEntry(saved);
    }
    onLoaded();
  }

  function evictEntries(newest: Entry): void {
    let totalBytes = 0;
    for (const entry of entries ?? []) {
      const isReplaced = entry !== newest && areaKey(entry.area) === areaKey(newest.area);
      const isObsolete = isReplaced || entry.endMs < newest.fetchedMs;
      if (!isObsolete) totalBytes += entry.sizeBytes;
      if (isObsolete || totalBytes > MAX_BYTES) removeEntry(entry);
    }
  }

  return {
    saved(): readonly SavedForecast[] | null {
      listing ??= listEntries();
      return entries;
    },

    open(saved: SavedForecast): AreaForecast | null {
      const forecast = inMemory.get(getPath(saved));
      keepInMemory(getPath(saved), forecast ?? null);
      if (forecast === undefined) void loadForecast(saved);
      return forecast ?? null;
    },

    /** It is usable at once. Rejects if it could not be written, and then the old ones stay. */
    async add(forecast: AreaForecast): Promise<void> {
      const { area, steps, fetchedMs, endMs } = forecast;
      const text = JSON.stringify({ version: 1, grid: { area, steps } });
      const entry = { area, fetchedMs, endMs, sizeBytes: text.length };
      entries = [entry, ...(entries ?? [])];
      keepInMemory(getPath(entry), forecast);
      await files.write(getPath(entry), text);
      evictEntries(entry);
    },
  };
}
