import type { RequestListener } from 'node:http';

import express, {
  Router,
  type ErrorRequestHandler,
  type Request,
  type RequestHandler,
  type Response,
} from 'express';

import { createCredentials } from './credentials';
import { createHealthReport } from './health';
import { createLimitLogger, DEFAULT_LIMITS, type Limits } from './limits';
import type { Logger } from './logger';
import { createPairings, type RelayClock } from './pairings';
import { createPairRoutes } from './pairRoutes';
import { sendError } from './responses';
import { createWeatherQueue } from './weather/requestQueue';
import { createWeatherRoutes, rejectIfQueueFull } from './weather/routes';
import { getForecastAgeS, type ForecastSource } from './weather/source';

interface RelayOptions {
  key: string;
  /** How many proxies stand in front. */
  trustProxy?: number;
  forecasts: ForecastSource;
  logger: Logger;
  clock?: RelayClock;
  limits?: Partial<Limits>;
}

const processClock: RelayClock = {
  monoMs: () => performance.now(),
  after(delayMs, run) {
    const timer = setTimeout(run, delayMs);
    return () => clearTimeout(timer);
  },
};

const disableCaching: RequestHandler = (_req, res, next) => {
  res.setHeader('Cache-Control', 'no-store');
  next();
};

/** The stack without the error's message, which may quote the request. */
function getStackFrames({ stack = '', message }: Error): string[] {
  return stack
    .replace(message, '')
    .split('\n')
    .slice(1)
    .map((line) => line.trim())
    .filter((line) => line.startsWith('at '));
}

export function createRelay(options: RelayOptions) {
  const { key, trustProxy = 0, forecasts, logger, clock = processClock } = options;
  const limits = { ...DEFAULT_LIMITS, ...options.limits };
  const logExceededLimit = createLimitLogger(logger, () => clock.monoMs());
  const pairings = createPairings(clock, limits, logExceededLimit);
  const weatherQueue = createWeatherQueue(limits, logExceededLimit);

  const handleError: ErrorRequestHandler = (
    error: Error & { status?: number },
    _req,
    res,
    _next,
  ) => {
    const { status = 500 } = error;
    if (status < 500)
      return sendError(res, status, 'bad-request', 'The request could not be read.');
    logger.error({ errorName: error.name, stack: getStackFrames(error) }, 'Request failed');
    if (res.headersSent) res.destroy();
    else sendError(res, 500, 'relay-fault', 'The relay could not answer.');
  };

  const { authenticatedRoutes, publicRoutes } = createPairRoutes(pairings, createCredentials(key));
  // An Express app replaces the prototype of every request and response, which slows Node's HTTP
  // code. Paired phones make nearly all requests, so their router runs ahead of the app.
  const pairedRouter = Router().use('/pair', disableCaching, authenticatedRoutes);

  const expressApp = express()
    .disable('x-powered-by')
    .disable('etag')
    .set('trust proxy', trustProxy)
    .use('/pair', publicRoutes)
    .get('/health', disableCaching, (_req, res) => {
      const usage = { ...pairings.getUsage(), weatherRequests: weatherQueue.getRequestCount() };
      res.json(createHealthReport(usage, limits, getForecastAgeS(forecasts, Date.now())));
    })
    .use(createWeatherRoutes(forecasts, Date.now, weatherQueue))
    .use((_req, res) => sendError(res, 404, 'not-found', 'The relay has no such call.'))
    .use(handleError);

  // An alarm waits for every connection ahead of its own, so excess weather is shed before routing.
  const app: RequestListener = (req, res) => {
    if (req.url?.startsWith('/weather') && rejectIfQueueFull(weatherQueue, res)) return;
    const [request, response] = [req as Request, res as Response];
    pairedRouter(request, response, (error?: unknown) => {
      if (error) handleError(error, request, response, () => {});
      else expressApp(request, response);
    });
  };

  return {
    app,
    /** Responds to every held request and stops all background work. */
    async close(): Promise<void> {
      pairings.close();
      await forecasts.close();
    },
  };
}

export type Relay = ReturnType<typeof createRelay>;
