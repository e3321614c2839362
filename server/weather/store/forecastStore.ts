import type { ForecastSource } from '../source';
import type { DecodedFile } from './field';
import { forecastFrom } from './runs';

export interface ForecastStore extends ForecastSource {
  holds(file: DecodedFile): boolean;
  /** Serves these files from now on, and closes the others once nothing reads them. */
  swap(files: DecodedFile[]): Promise<void>;
}

/** Holds the forecast in service; at first, an empty one. */
export function createForecastStore(): ForecastStore {
  const consultations = new Set<Promise<unknown>>();
  let served: DecodedFile[] = [];
  let forecast = forecastFrom([]);

  async function swap(files: DecodedFile[]): Promise<void> {
    const retired = served.filter((file) => !files.includes(file));
    served = files;
    forecast = forecastFrom(files.flatMap((file) => file.fields));
    await Promise.allSettled(consultations);
    await Promise.all(retired.map((file) => file.close()));
  }

  return {
    swap,
    holds: (file) => served.includes(file),
    newestRunMs: () => forecast.newestRunMs,
    close: () => swap([]),
    async consult(work) {
      const result = Promise.resolve(work(forecast));
      consultations.add(result);
      return result.finally(() => consultations.delete(result));
    },
  };
}
