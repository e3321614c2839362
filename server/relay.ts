import express, { type ErrorRequestHandler, type RequestHandler } from 'express';

import { createCredentials } from './credentials';
import { createPairings, type Caps, type RelayClock } from './pairings';
import { createPairRoutes } from './pairRoutes';
import { refuse } from './refuse';
import { weatherRoutes } from './weather/routes';
import { forecastAgeS, type ForecastSource, type Log } from './weather/source';

interface RelayOptions {
  key: string;
  /** How many proxies stand in front. */
  trustProxy?: number;
  forecasts: ForecastSource;
  log: Log;
  clock?: RelayClock;
  caps?: Caps;
}

const processClock: RelayClock = {
  monoMs: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

const noStore: RequestHandler = (_req, res, next) => {
  res.set('Cache-Control', 'no-store');
  next();
};

/** Where it was thrown. Its message is left out, since that may quote the request. */
function traceOf({ name, stack = '', message }: Error): string {
  return name + stack.slice(stack.indexOf(message) + message.length);
}

export function createRelay(options: RelayOptions) {
  const { key, trustProxy = 0, forecasts, log, clock = processClock, caps } = options;
  const pairings = createPairings(clock, caps);

  const answerError: ErrorRequestHandler = (
    error: Error & { status?: number },
    _req,
    res,
    _next,
  ) => {
    const { status = 500 } = error;
    if (status < 500) return refuse(res, status, 'bad-request', 'The request could not be read.');
    log(`A request failed: ${traceOf(error)}`);
    if (res.headersSent) res.destroy();
    else refuse(res, 500, 'relay-fault', 'The relay could not answer.');
  };

  const app = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', trustProxy)
    .use('/pair', noStore, createPairRoutes(pairings, createCredentials(key)))
    .get('/health', noStore, (_req, res) => {
      res.json({ status: 'ok', forecastAgeS: forecastAgeS(forecasts, Date.now()) });
    })
    .use(weatherRoutes(forecasts, Date.now))
    .use((_req, res) => refuse(res, 404, 'not-found', 'The relay has no such call.'))
    .use(answerError);

  return {
    app,
    /** Answers every held request and stops all work in the background. */
    async close(): Promise<void> {
      pairings.close();
      await forecasts.close();
    },
  };
}

export type Relay = ReturnType<typeof createRelay>;
