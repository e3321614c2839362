import { resolve } from 'node:path';
import { setTimeout } from 'node:timers/promises';

import * as z from 'zod/mini';

import { readSettings } from '../settings';
import { createDownloader } from './download/downloader';
import { createMirror } from './download/mirror';
import { decodeGrib } from './grib/decode';
import { hasEcCodes } from './grib/ecCodes';
import { reasonOf, type ForecastSource, type Log } from './source';
import { watchForecastFolder } from './store/folder';
import { createShelf } from './store/shelf';

const SCAN_EVERY_MS = 1000;
const MIRROR_TIMEOUT_MS = 30_000;

const template = (fallback: string) =>
  z._default(
    z
      .string()
      .check(
        z.refine(
          (text) => ['{date}', '{hour}', '{step}'].every((blank) => text.includes(blank)),
          'must hold {date}, {hour} and {step}',
        ),
      ),
    fallback,
  );

const settingsSchema = z
  .object({
    FORECAST_DIR: z.optional(z.string()),
    FORECAST_SOURCE_URL: z.optional(
      z.url({ protocol: /^https?$/, error: 'must be an http or https address' }),
    ),
    FORECAST_GFS_TEMPLATE: template('gfs.{date}/{hour}/atmos/gfs.t{hour}z.pgrb2.0p25.f{step}'),
    FORECAST_WAVE_TEMPLATE: template(
      'gfs.{date}/{hour}/wave/gridded/gfswave.t{hour}z.global.0p25.f{step}.grib2',
    ),
  })
  .check(
    z.refine((settings) => settings.FORECAST_DIR || !settings.FORECAST_SOURCE_URL, {
      path: ['FORECAST_DIR'],
      error: 'set it to the folder that FORECAST_SOURCE_URL is to fill',
    }),
  );

/** The forecasts in `FORECAST_DIR`. It returns at once, and they load in the background. */
export function openForecastSource(
  env: Record<string, string | undefined>,
  relayLog: Log,
): ForecastSource {
  const settings = readSettings(settingsSchema, env);
  const shelf = createShelf();
  const closing = new AbortController();
  const { signal } = closing;
  const log: Log = (line) => signal.aborted || relayLog(line);

  /** Runs until closed, waiting as long as each round says. No failure here may stop the relay. */
  async function repeat(round: () => Promise<number | void>): Promise<void> {
    while (!signal.aborted) {
      const waitMs = await round().catch((error: unknown) => {
        log(`Weather failed: ${reasonOf(error)}.`);
      });
      await setTimeout(waitMs ?? SCAN_EVERY_MS, null, { signal }).catch(() => {});
    }
  }

  async function download(folder: string, baseUrl: string): Promise<void> {
    const under = (path: string) => `${baseUrl.replace(/\/+$/, '')}/${path.replace(/^\/+/, '')}`;
    const templates = {
      gfs: under(settings.FORECAST_GFS_TEMPLATE),
      gfswave: under(settings.FORECAST_WAVE_TEMPLATE),
    };
    const mirror = createMirror(MIRROR_TIMEOUT_MS, signal);
    const downloader = createDownloader({ folder, templates }, mirror, log);
    await repeat(() => downloader.refresh(Date.now()));
  }

  async function run({ FORECAST_DIR, FORECAST_SOURCE_URL } = settings): Promise<void> {
    if (!FORECAST_DIR) return log('Weather is off: FORECAST_DIR is not set.');
    if (!(await hasEcCodes(signal)))
      return log('Weather is off: ecCodes is not installed (on Debian, libeccodes-tools).');
    const folder = resolve(FORECAST_DIR);
    const files = watchForecastFolder(folder, shelf, (path) => decodeGrib(path, signal), log);
    await Promise.all([
      FORECAST_SOURCE_URL && download(folder, FORECAST_SOURCE_URL),
      repeat(files.scan),
    ]);
    await files.close();
  }

  const running = run();
  return {
    consult: shelf.consult,
    newestRunMs: shelf.newestRunMs,
    async close() {
      closing.abort();
      await running;
      await shelf.close();
    },
  };
}
