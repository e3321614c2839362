import type { ForecastSource } from '../source';
import type { DecodedFile } from './field';
import { createForecast } from './runs';

export interface ForecastStore extends ForecastSource {
  isServing(file: DecodedFile): boolean;
  /** Serves these files from now on, and closes the others once nothing reads them. */
  swap(files: DecodedFile[]): Promise<void>;
}

/** Holds the forecast in service; at first, an empty one. */
export function createForecastStore(): ForecastStore {
  const pendingReads = new Set<Promise<unknown>>();
  let servedFiles: DecodedFile[] = [];
  let forecast = createForecast([]);

  async function swap(files: DecodedFile[]): Promise<void> {
    const replacedFiles = servedFiles.filter((file) => !files.includes(file));
    servedFiles = files;
    forecast = createForecast(files.flatMap((file) => file.fields));
    await Promise.allSettled(pendingReads);
    await Promise.all(replacedFiles.map((file) => file.close()));
  }

  return {
    swap,
    isServing: (file) => servedFiles.includes(file),
    newestRunMs: () => forecast.newestRunMs,
    close: () => swap([]),
    async withForecast(work) {
      const result = Promise.resolve(work(forecast));
      pendingReads.add(result);
      return result.finally(() => pendingReads.delete(result));
    },
  };
}
