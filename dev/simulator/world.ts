import * as z from 'zod/mini';

const createRangeSchema = (min: number, max: number) => z.number().check(z.gte(min), z.lte(max));

export const direction = createRangeSchema(0, 360);
export const speed = createRangeSchema(0, 60);
export const heel = createRangeSchema(-90, 90);
export const place = z.strictObject({
  lat: createRangeSchema(-90, 90),
  lon: createRangeSchema(-180, 180),
});

const helmSchema = z.discriminatedUnion('mode', [
  /** Holds a true heading and a speed. Without `heelDeg`, the wind heels the boat. */
  z.strictObject({
    mode: z.literal('steer'),
    headingDeg: direction,
    speedKn: speed,
    heelDeg: z.optional(heel),
  }),
  /** Sails round the marks for ever, tacking within `laneM` either side of an upwind leg. */
  z.strictObject({
    mode: z.literal('course'),
    marks: z.tuple([place, place], place),
    laneM: createRangeSchema(50, 5000),
  }),
  /** Lets go where the boat is, and lies to the wind. A dragging anchor moves downwind. */
  z.strictObject({
    mode: z.literal('anchor'),
    rodeM: createRangeSchema(5, 200),
    dragKn: createRangeSchema(0, 5),
  }),
]);

/** All that decides what the phone's receiver and sensors report. */
export const worldSchema = z.strictObject({
  helm: helmSchema,
  wind: z.strictObject({ fromDeg: direction, speedKn: speed }),
  tide: z.strictObject({ towardDeg: direction, speedKn: createRangeSchema(0, 10) }),
  /** How far the waves roll the boat. Pitch and yaw go with it. */
  rollDeg: createRangeSchema(0, 30),
  receiver: z.enum(['perfect', 'good', 'poor', 'lost']),
  compass: z.enum(['perfect', 'good', 'disturbed', 'none']),
  mount: z.enum(['flat', 'tilted', 'upright', 'askew']),
  screenDeg: z.literal([0, 90, 180, 270]),
  /** False once the app has been killed or the phone has died. */
  appRunning: z.boolean(),
});

export type World = z.infer<typeof worldSchema>;
export type Helm<Mode = World['helm']['mode']> = Extract<World['helm'], { mode: Mode }>;

/** What a scenario starts from. How the phone is mounted carries over from the one before. */
export const FLAT_CALM = {
  helm: { mode: 'steer', headingDeg: 0, speedKn: 0 },
  wind: { fromDeg: 270, speedKn: 0 },
  tide: { towardDeg: 0, speedKn: 0 },
  rollDeg: 0,
  receiver: 'good',
  compass: 'good',
  appRunning: true,
} satisfies Partial<World>;
