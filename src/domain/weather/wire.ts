import * as z from 'zod/mini';

import { byQuantity, QUANTITIES, type Frame, type Quantity } from './frame';

/** The `Retry-After` of a relay that answers 503 because its weather queue is full. */
export const WEATHER_RETRY_AFTER_S = 5;

/** Packed values count in these parts of their unit. */
const PARTS: Record<Quantity, number> = {
  eastwardKn: 10,
  northwardKn: 10,
  gustKn: 10,
  waveM: 20,
  tempC: 10,
  pressureHpa: 10,
};

/** Each number is the change from the last known node, which compresses well; null is unknown. */
type Packed = (number | null)[];

const packed = z.custom<Packed>(
  (list) => Array.isArray(list) && list.every((each) => each === null || typeof each === 'number'),
);
const count = z.int().check(z.positive());

/** The answer to `GET /weather/grid`. */
export const weatherGridSchema = z
  .object({
    area: z.object({
      south: z.number(),
      west: z.number(),
      stepDeg: z.number().check(z.positive()),
      rows: count,
      cols: count,
    }),
    steps: z
      .array(
        z.object({
          validTime: z.iso.datetime(),
          /** When the model run began. */
          issuedAt: z.iso.datetime(),
          ...byQuantity(() => packed),
        }),
      )
      .check(z.minLength(1)),
  })
  .check(
    z.refine(({ area, steps }) =>
      steps.every((step) =>
        QUANTITIES.every((each) => step[each].length === area.rows * area.cols),
      ),
    ),
  );

export type WeatherGrid = z.infer<typeof weatherGridSchema>;

export const packFrame = (frame: Frame): Record<Quantity, Packed> =>
  byQuantity((quantity) => {
    const changes: Packed = [];
    let last = 0;
    for (const value of frame[quantity]) {
      const change = Number.isNaN(value) ? null : Math.round(value * PARTS[quantity]) - last;
      changes.push(change);
      last += change ?? 0;
    }
    return changes;
  });

export function unpack(changes: Packed, quantity: Quantity): Float32Array {
  const values = new Float32Array(changes.length);
  const parts = PARTS[quantity];
  let total = 0;
  for (let index = 0; index < changes.length; index += 1) {
    const change = changes[index] ?? null;
    total += change ?? 0;
    values[index] = change === null ? NaN : total / parts;
  }
  return values;
}
