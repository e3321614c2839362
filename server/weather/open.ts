import { resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import * as z from 'zod/mini';

import type { Logger } from '../logger';
import { readSettings } from '../settings';
import { createDownloader } from './download/downloader';
import { createMirror } from './download/mirror';
import { createUrlTemplates } from './download/products';
import { decodeGrib } from './grib/decode';
import { hasEcCodes } from './grib/ecCodes';
import { getErrorReason, type ForecastSource } from './source';
import { watchForecastDirectory } from './store/directoryWatcher';
import { createForecastStore } from './store/forecastStore';

const SCAN_INTERVAL_MS = 1000;
const MIRROR_TIMEOUT_MS = 30_000;
/** 100 requests a minute. NOMADS blocks a client that exceeds 120. */
const MIRROR_REQUEST_INTERVAL_MS = 600;

const templateSchema = z
  .string()
  .check(
    z.refine(
      (text) => ['{date}', '{hour}', '{step}'].every((placeholder) => text.includes(placeholder)),
      'must hold {date}, {hour} and {step}',
    ),
  );

const settingsSchema = z
  .object({
    FORECAST_DIR: z.optional(z.string()),
    FORECAST_SOURCE_URL: z.optional(
      z.url({ protocol: /^https?$/, error: 'must be an http or https address' }),
    ),
    FORECAST_GFS_TEMPLATE: z.optional(templateSchema),
    FORECAST_WAVE_TEMPLATE: z.optional(templateSchema),
  })
  .check(
    z.refine((settings) => settings.FORECAST_DIR || !settings.FORECAST_SOURCE_URL, {
      path: ['FORECAST_DIR'],
      error: 'set it to the directory that FORECAST_SOURCE_URL is to fill',
    }),
  );

/** The forecasts in `FORECAST_DIR`. It returns at once, and they load in the background. */
export function openForecastSource(
  env: Record<string, string | undefined>,
  relayLogger: Logger,
): ForecastSource {
  const settings = readSettings(settingsSchema, env);
  const store = createForecastStore();
  const closing = new AbortController();
  const { signal } = closing;
  const logger = relayLogger.child({ module: 'weather' });

  /** `task` returns the delay in ms before its next call. No failure here may stop the relay. */
  async function repeatUntilClosed(task: () => Promise<number | void>): Promise<void> {
    while (!signal.aborted) {
      const waitMs = await task().catch((error: unknown) => {
        logger.error(`Weather failed: ${getErrorReason(error)}.`);
      });
      await setTimeout(waitMs ?? SCAN_INTERVAL_MS, null, { signal }).catch(() => {});
    }
  }

  async function runDownloader(directory: string, baseUrl: string): Promise<void> {
    const { username, password } = new URL(baseUrl);
    // `fetch` rejects such an address with a message that would put the password in the log.
    if (username || password)
      return logger.error(
        'Downloads are off: FORECAST_SOURCE_URL must not contain a user name or password.',
      );
    const templates = createUrlTemplates(baseUrl, {
      gfs: settings.FORECAST_GFS_TEMPLATE,
      gfswave: settings.FORECAST_WAVE_TEMPLATE,
    });
    const mirror = createMirror({
      timeoutMs: MIRROR_TIMEOUT_MS,
      requestIntervalMs: MIRROR_REQUEST_INTERVAL_MS,
      signal,
    });
    const downloader = createDownloader({ directory, templates }, mirror, logger);
    await repeatUntilClosed(() => downloader.refresh(Date.now()));
  }

  async function loadForecasts({ FORECAST_DIR, FORECAST_SOURCE_URL } = settings): Promise<void> {
    if (!FORECAST_DIR) return logger.info('Weather is off: FORECAST_DIR is not set.');
    if (!(await hasEcCodes(signal)))
      return logger.error(
        'Weather is off: ecCodes is not installed (on Debian, libeccodes-tools).',
      );
    const directory = resolve(FORECAST_DIR);
    const files = watchForecastDirectory(
      directory,
      store,
      (path) => decodeGrib(path, signal),
      logger,
    );
    await Promise.all([
      FORECAST_SOURCE_URL && runDownloader(directory, FORECAST_SOURCE_URL),
      repeatUntilClosed(files.scan),
    ]);
    await files.close();
  }

  const running = loadForecasts();
  return {
    withForecast: store.withForecast,
    newestRunMs: store.newestRunMs,
    async close() {
      // Work that the abort interrupts would otherwise be logged as failed.
      logger.level = 'silent';
      closing.abort();
      await running;
      await store.close();
    },
  };
}
