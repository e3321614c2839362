import { HOUR_MS } from '../../../src/domain/weather/frame';
import { reasonOf, type Log } from '../source';
import type { WantedFields } from './inventory';
import type { Mirror } from './mirror';
import { runFolder, runsOnDisk } from './runFolder';

const PRODUCTS = {
  gfs: {
    required: ['UGRD:10 m above ground', 'VGRD:10 m above ground', 'TMP:2 m above ground'],
    optional: ['PRMSL:mean sea level', 'GUST:surface'],
  },
  gfswave: { required: ['HTSGW:surface'], optional: [] },
} satisfies Record<string, WantedFields>;

type Product = keyof typeof PRODUCTS;

/** Forecast hours: five days, three-hourly. */
const STEPS = Array.from({ length: 41 }, (_, step) => String(step * 3).padStart(3, '0'));
const RUN_EVERY_MS = 6 * HOUR_MS;
const RUNS_TO_TRY = 8;

const CHECK_EVERY_MS = 10 * 60_000;
const FIRST_RETRY_MS = 2000;

const fileOf = (step: string) => `f${step}.grib2`;

/** As YYYYMMDDHH, newest first. */
const recentRuns = (nowMs: number) =>
  Array.from({ length: RUNS_TO_TRY }, (_, back) =>
    new Date((Math.floor(nowMs / RUN_EVERY_MS) - back) * RUN_EVERY_MS)
      .toISOString()
      .replace(/\D/g, '')
      .slice(0, 10),
  );

interface DownloadSettings {
  folder: string;
  /** Each product's address, with `{date}`, `{hour}` and `{step}` to fill in. */
  templates: Record<Product, string>;
}

/** Keeps the newest whole runs of GFS and GFS-Wave in a folder. */
export function createDownloader(
  { folder, templates }: DownloadSettings,
  mirror: Mirror,
  log: Log,
) {
  let failuresInARow = 0;

  /** Stops at the first step that the mirror lacks, and tells how many are on disk before it. */
  async function fetchSteps(product: Product, run: string, steps: string[]): Promise<number> {
    const files = runFolder(folder, product, run);
    for (const [done, step] of steps.entries()) {
      if (files.has(fileOf(step))) continue;
      const url = templates[product]
        .replaceAll('{date}', run.slice(0, 8))
        .replaceAll('{hour}', run.slice(8))
        .replaceAll('{step}', step);
      const bytes = await mirror.fetchFields(url, run, PRODUCTS[product]);
      if (!bytes) return done;
      await files.add(fileOf(step), bytes);
      failuresInARow = 0;
    }
    return steps.length;
  }

  async function publish(product: Product, run: string, kept?: string): Promise<void> {
    await runFolder(folder, product, run).publish();
    for (const other of await runsOnDisk(folder, product))
      if (other < run && other !== kept) await runFolder(folder, product, other).remove();
  }

  async function update(product: Product, nowMs: number): Promise<void> {
    const held = (await runsOnDisk(folder, product)).find((run) =>
      STEPS.map(fileOf).every(runFolder(folder, product, run).shows),
    );
    const newer = recentRuns(nowMs).filter((run) => run > (held ?? ''));

    // Steps appear in order, so starting from the last costs an unfinished run one request.
    for (const run of newer) {
      if ((await fetchSteps(product, run, [...STEPS].reverse())) < STEPS.length) continue;
      await publish(product, run);
      return log(`Downloaded the ${product} run ${run}.`);
    }
    if (newer.length < RUNS_TO_TRY) return;

    // With no recent whole run to be had, the first days of one are better than nothing.
    for (const run of newer) {
      const steps = await fetchSteps(product, run, STEPS);
      if (steps === 0) continue;
      await publish(product, run, held);
      return log(`The mirror has ${steps} of ${STEPS.length} steps of the ${product} run ${run}.`);
    }
    log(`The mirror has no ${product} run of the last two days. Check FORECAST_SOURCE_URL.`);
  }

  return {
    /** Fetches whatever is new, and tells how many milliseconds to wait before the next call. */
    async refresh(nowMs: number): Promise<number> {
      let failed = false;
      for (const product of Object.keys(PRODUCTS) as Product[]) {
        await update(product, nowMs).catch((error: unknown) => {
          log(`Could not download ${product}, and will try again: ${reasonOf(error)}.`);
          failed = true;
        });
      }
      failuresInARow = failed ? failuresInARow + 1 : 0;
      return Math.min(
        CHECK_EVERY_MS,
        failed ? FIRST_RETRY_MS * 2 ** (failuresInARow - 1) : Infinity,
      );
    },
  };
}
