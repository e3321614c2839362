import { HOUR_MS } from '../../../src/domain/weather/frame';
import type { Logger } from '../../logger';
import { getErrorReason } from '../source';
import { MirrorBlockedError, type Mirror } from './mirror';
import { PRODUCTS, type Product } from './products';
import { openRunDirectory, listStoredRuns } from './runDirectory';

/** Forecast hours: five days, three-hourly. */
const STEPS = Array.from({ length: 41 }, (_, step) => String(step * 3).padStart(3, '0'));
const RUN_INTERVAL_MS = 6 * HOUR_MS;
const RUNS_TO_TRY = 8;

const CHECK_INTERVAL_MS = 10 * 60_000;
const FIRST_RETRY_MS = 2000;

const getFileName = (step: string) => `f${step}.grib2`;

/** As YYYYMMDDHH, newest first. */
const listRecentRuns = (nowMs: number) =>
  Array.from({ length: RUNS_TO_TRY }, (_, index) =>
    new Date((Math.floor(nowMs / RUN_INTERVAL_MS) - index) * RUN_INTERVAL_MS)
      .toISOString()
      .replace(/\D/g, '')
      .slice(0, 10),
  );

interface DownloadSettings {
  directory: string;
  /** Each product's possible URLs, with `{date}`, `{hour}` and `{step}` to fill in. */
  templates: Record<Product, string[]>;
}

/** Keeps the newest whole runs of GFS and GFS-Wave in a directory. */
export function createDownloader(
  { directory, templates }: DownloadSettings,
  mirror: Mirror,
  logger: Logger,
) {
  let consecutiveFailureCount = 0;

  /** The template that last led to a file. It is tried first. */
  const preferredTemplates = new Map<Product, string>();

  async function fetchStep(product: Product, run: string, step: string): Promise<Buffer | null> {
    const preferred = preferredTemplates.get(product);
    const others = templates[product].filter((template) => template !== preferred);
    for (const template of preferred ? [preferred, ...others] : others) {
      const url = template
        .replaceAll('{date}', run.slice(0, 8))
        .replaceAll('{hour}', run.slice(8))
        .replaceAll('{step}', step);
      const bytes = await mirror.fetchFields(url, run, PRODUCTS[product].fields);
      if (!bytes) continue;
      preferredTemplates.set(product, template);
      return bytes;
    }
    return null;
  }

  /** Stops at the first step that the mirror lacks, and returns how many are on disk before it. */
  async function fetchSteps(product: Product, run: string, steps: string[]): Promise<number> {
    const files = openRunDirectory(directory, product, run);
    for (const [index, step] of steps.entries()) {
      if (files.has(getFileName(step))) continue;
      const bytes = await fetchStep(product, run, step);
      if (!bytes) return index;
      await files.add(getFileName(step), bytes);
      consecutiveFailureCount = 0;
    }
    return steps.length;
  }

  async function publishRun(product: Product, run: string, retainedRun?: string): Promise<void> {
    await openRunDirectory(directory, product, run).publish();
    for (const other of await listStoredRuns(directory, product))
      if (other < run && other !== retainedRun)
        await openRunDirectory(directory, product, other).remove();
  }

  async function updateProduct(product: Product, nowMs: number): Promise<void> {
    const completeRun = (await listStoredRuns(directory, product)).find((run) =>
      STEPS.map(getFileName).every(openRunDirectory(directory, product, run).isPublished),
    );
    const newerRuns = listRecentRuns(nowMs).filter((run) => run > (completeRun ?? ''));

    // Steps appear in order, so starting from the last costs an unfinished run one request a URL.
    for (const run of newerRuns) {
      if ((await fetchSteps(product, run, [...STEPS].reverse())) < STEPS.length) continue;
      await publishRun(product, run);
      return logger.info({ product, run }, `Downloaded the ${product} run ${run}.`);
    }
    if (mirror.hasOnlyForbidden())
      logger.warn(
        { product, status: 403 },
        'The mirror answers 403 to every request. It may be blocking this host.',
      );
    else if (newerRuns.length > 0 && completeRun)
      logger.info({ product }, `The ${product} run after ${completeRun} is not published yet.`);
    if (newerRuns.length < RUNS_TO_TRY) return;

    // No recent run is complete, so the first steps of an incomplete one are published.
    for (const run of newerRuns) {
      const stepCount = await fetchSteps(product, run, STEPS);
      if (stepCount === 0) continue;
      await publishRun(product, run, completeRun);
      return logger.warn(
        { product, run, stepCount },
        `The mirror has ${stepCount} of ${STEPS.length} steps of the ${product} run ${run}.`,
      );
    }
    if (!mirror.hasOnlyForbidden())
      logger.warn(
        { product },
        `The mirror has no ${product} run of the last two days. Check FORECAST_SOURCE_URL.`,
      );
  }

  return {
    /** Fetches whatever is new, and returns the delay in ms before the next call. */
    async refresh(nowMs: number): Promise<number> {
      let failed = false;
      for (const product of Object.keys(PRODUCTS) as Product[]) {
        try {
          await updateProduct(product, nowMs);
        } catch (error) {
          logger.warn(
            { product },
            `Could not download ${product}, and will try again: ${getErrorReason(error)}.`,
          );
          // More requests would prolong the block.
          if (error instanceof MirrorBlockedError) return CHECK_INTERVAL_MS;
          failed = true;
        }
      }
      consecutiveFailureCount = failed ? consecutiveFailureCount + 1 : 0;
      return Math.min(
        CHECK_INTERVAL_MS,
        failed ? FIRST_RETRY_MS * 2 ** (consecutiveFailureCount - 1) : Infinity,
      );
    },
  };
}
