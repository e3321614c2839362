import * as z from 'zod/mini';

import { CALL_SIGN_PATTERN, MMSI_PATTERN, PEOPLE_RANGE } from '../domain/boatDetails';
import { t } from '../i18n';
import { createNumberSchema, createTextSchema } from './typedInput';

/** A blank field is null. Anything else must satisfy `schema`. */
const allowBlank = <Value>(schema: z.ZodMiniType<Value, string>) =>
  z.pipe(
    z.pipe(
      z.string(),
      z.transform((input) => input.trim() || null),
    ),
    z.nullable(schema),
  );

/** Accepts any case, full-width characters, separators, and a pasted "MMSI" label. */
const normalizeCode = (input: string) =>
  input
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\p{P}\p{Cf}]/gu, '')
    .replace(/^MMSI(?=\d{9})/, '');

const createCodeSchema = (pattern: RegExp, getMessage: () => string) =>
  z.string().check(z.overwrite(normalizeCode), z.regex(pattern, { error: getMessage }));

/** Converts typed text to `BoatDetails`. */
export const boatDetailsFormSchema = z.object({
  name: allowBlank(createTextSchema()),
  callSign: allowBlank(createCodeSchema(CALL_SIGN_PATTERN, () => t('mayday.boat.badCallSign'))),
  mmsi: allowBlank(createCodeSchema(MMSI_PATTERN, () => t('mayday.boat.badMmsi'))),
  peopleAboard: allowBlank(createNumberSchema(PEOPLE_RANGE, { whole: true })),
});
