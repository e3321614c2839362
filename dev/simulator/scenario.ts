import * as z from 'zod/mini';

import { direction, heel, place, speed, worldSchema } from './world';

const changesSchema = z.partial(
  z.extend(worldSchema, {
    connected: z.boolean(),
    battery: z.strictObject({ pct: z.int().check(z.gte(0), z.lte(100)), charging: z.boolean() }),
  }),
);

const scenarioSchema = z.strictObject({
  title: z.string(),
  about: z.string(),
  seed: z.int(),
  boat: z.extend(place, { headingDeg: direction, speedKn: speed, heelDeg: z.optional(heel) }),
  world: changesSchema,
  events: z.optional(z.array(z.extend(changesSchema, { atS: z.int().check(z.positive()) }))),
});

export type Scenario = z.infer<typeof scenarioSchema>;

export const DEFAULT_SCENARIO = 'bay';

/** Throws a message that names the file and each field at fault. */
export function checkScenario(name: string, content: unknown): Scenario {
  const { data, error } = scenarioSchema.safeParse(content, {
    // zod/mini has no messages of its own. Loading the locales only on failure keeps start-up fast.
    error: (issue) => z.locales.en().localeError(issue),
  });
  if (error) throw new Error(`${name}.yaml is not a scenario:\n${z.prettifyError(error)}`);
  return data;
}
