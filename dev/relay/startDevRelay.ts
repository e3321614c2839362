import cors from 'cors';
import express from 'express';

import { createLogger } from '../../server/logger';
import { createRelay } from '../../server/relay';
import { serve, type Serving } from '../../server/serve';
import { openForecastSource } from '../../server/weather/open';
import { createMadeUpForecast } from '../weather/madeUpForecast';
import { TEST_RELAY_KEY } from './testKey';

const LOCAL_PAGES = /^http:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

/** The real relay on loopback. Unlike a phone, a page on another port needs CORS headers. */
export function startDevRelay(port: number): Promise<Serving> {
  const { env } = process;
  const logger = createLogger();
  const forecasts = env.FORECAST_DIR ? openForecastSource(env, logger) : createMadeUpForecast();
  const relay = createRelay({ key: TEST_RELAY_KEY, forecasts, logger });
  const app = express().use(cors({ origin: LOCAL_PAGES, maxAge: 600 }), relay.app);
  return serve({ ...relay, app }, '127.0.0.1', port);
}
