import * as z from 'zod/mini';

/** Parses settings from the environment, where a blank one counts as unset. */
export function readSettings<Settings>(
  schema: z.ZodMiniType<Settings>,
  env: Record<string, string | undefined>,
): Settings {
  const trimmed = Object.entries(env).map(([name, value]) => [name, value?.trim()]);
  const parsed = schema.safeParse(Object.fromEntries(trimmed.filter(([, value]) => value)));
  if (parsed.success) return parsed.data;
  const problems = parsed.error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`);
  throw new Error(problems.join('; '));
}

const createIntegerSchema = (max: number, error: string) =>
  z.pipe(
    z.string().check(z.regex(/^\d+$/, error)),
    z.coerce.number<string>(error).check(z.lte(max, error)),
  );

const KEY_ERROR = 'set it to 32 characters or more, for example from `openssl rand -hex 32`';

export const relaySettingsSchema = z.object({
  RELAY_KEY: z.string(KEY_ERROR).check(z.minLength(32, KEY_ERROR)),
  HOST: z._default(z.string(), '127.0.0.1'),
  PORT: z._default(createIntegerSchema(65_535, 'must be a whole number from 0 to 65535'), 8787),
  TRUST_PROXY: z._default(
    createIntegerSchema(9, 'must be the number of proxies in front, from 0 to 9'),
    0,
  ),
});
