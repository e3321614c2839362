import type { ServerResponse } from 'node:http';

import compression from 'compression';
import { Router, type RequestHandler } from 'express';
import * as z from 'zod/mini';

import { MAX_AREA_NODES } from '../../src/domain/weather/area';
import { WEATHER_RETRY_AFTER_S } from '../../src/domain/weather/wire';
import { sendError } from '../responses';
import { gridAnswer, createSampleResponse } from './answers';
import { createWeatherQueue, type WeatherQueue } from './requestQueue';
import type { Forecast, ForecastSource } from './source';

const NUMBER_FORMS = { number: /^[+-]?(\d+(\.\d*)?|\.\d+)(e[+-]?\d+)?$/i, 'whole number': /^\d+$/ };

function createRangeSchema(
  name: string,
  min: number,
  max: number,
  form: keyof typeof NUMBER_FORMS = 'number',
) {
  const rule = `${name} must be a ${form} from ${min} to ${max}.`;
  return z.pipe(
    z.string(rule).check(z.trim(), z.regex(NUMBER_FORMS[form], rule)),
    z.coerce.number<string>(rule).check(z.gte(min, rule), z.lte(max, rule)),
  );
}

const TIME_RULE = 'time must be an ISO 8601 time with its zone, such as 2026-06-20T18:00:00Z.';

const time = z.optional(
  z.pipe(
    z.pipe(
      z.string(TIME_RULE).check(
        z.trim(),
        // In a query, an unescaped plus sign arrives as a space.
        z.overwrite((text) => text.replace(/ (?=\d\d:\d\d$)/, '+')),
        z.overwrite((text) => text.replace(/T\d\d:\d\d(?=[Z+-])/, '$&:00')),
      ),
      z.iso.datetime({ offset: true, error: TIME_RULE }),
    ),
    z.transform((text: string) => Date.parse(text)),
  ),
);

const sampleQuery = z.object({
  lat: createRangeSchema('lat', -90, 90),
  lon: createRangeSchema('lon', -180, 180),
  time,
});

const gridQuery = z
  .object({
    south: createRangeSchema('south', -90, 90),
    west: createRangeSchema('west', -180, 180),
    stepDeg: createRangeSchema('stepDeg', 0.01, 30),
    rows: createRangeSchema('rows', 1, MAX_AREA_NODES, 'whole number'),
    cols: createRangeSchema('cols', 1, MAX_AREA_NODES, 'whole number'),
    time,
  })
  .check(
    z.refine(
      ({ rows, cols }) => rows * cols <= MAX_AREA_NODES,
      `rows times cols must be at most ${MAX_AREA_NODES}.`,
    ),
    z.refine(
      ({ south, rows, stepDeg }) => south + (rows - 1) * stepDeg <= 90,
      'The rows must end at or before 90 degrees north.',
    ),
  );

/** Answers 503 and returns true if `queue` has no room. */
export function rejectIfQueueFull(queue: WeatherQueue, res: ServerResponse): boolean {
  if (queue.admitRequest()) return false;
  res.setHeader('Retry-After', WEATHER_RETRY_AFTER_S);
  sendError(res, 503, 'weather-busy', 'Too many weather requests. Try again shortly.');
  return true;
}

/** Returns null where the forecast has no coverage. */
type BodyBuilder<Query> = (
  forecast: Forecast,
  query: Query,
  yieldToEventLoop: () => Promise<void>,
) => object | null | Promise<object | null>;

/** `GET /weather` and `GET /weather/grid`. */
export function createWeatherRoutes(
  source: ForecastSource,
  nowMs: () => number,
  queue: WeatherQueue = createWeatherQueue(),
): Router {
  const admitRequest: RequestHandler = (_req, res, next) => {
    // The phone keeps its own cache, and must be able to tell how old a response is.
    res.set('Cache-Control', 'no-store');
    if (!rejectIfQueueFull(queue, res)) next();
  };

  const createHandler =
    <Query>(schema: z.ZodMiniType<Query>, buildBody: BodyBuilder<Query>): RequestHandler =>
    async (req, res) => {
      const query = schema.safeParse(req.query);
      if (!query.success)
        return sendError(res, 400, 'bad-request', query.error.issues[0]?.message ?? '');

      const disconnection = new AbortController();
      res.on('close', () => {
        if (!res.writableEnded) disconnection.abort();
      });
      try {
        const body = await queue.runTask(
          (yieldToEventLoop) =>
            source.withForecast((forecast) => buildBody(forecast, query.data, yieldToEventLoop)),
          disconnection.signal,
        );
        if (body) res.json(body);
        else sendError(res, 404, 'no-coverage', 'No forecast covers that place and time.');
      } catch (error) {
        if (error !== disconnection.signal.reason) throw error;
      }
    };

  return Router()
    .get(
      '/weather',
      admitRequest,
      createHandler(sampleQuery, (forecast, { time = nowMs(), ...position }) =>
        createSampleResponse(forecast, position, time, nowMs()),
      ),
    )
    .get(
      '/weather/grid',
      admitRequest,
      compression({ level: 4 }),
      createHandler(gridQuery, (forecast, { time = nowMs(), ...area }, yieldToEventLoop) =>
        gridAnswer(forecast, area, time, yieldToEventLoop),
      ),
    );
}
