import * as z from 'zod/mini';

export const CALL_SIGN_PATTERN = /^[A-Z0-9]{3,10}$/;
/** Text, since an MMSI may start with 0. */
export const MMSI_PATTERN = /^\d{9}$/;
export const PEOPLE_RANGE = { min: 1, max: 999 };

/** What the Mayday card says about the boat. Every field is optional. */
export const boatDetailsSchema = z.object({
  name: z.nullable(z.string()),
  callSign: z.nullable(z.string().check(z.regex(CALL_SIGN_PATTERN))),
  mmsi: z.nullable(z.string().check(z.regex(MMSI_PATTERN))),
  peopleAboard: z.nullable(z.int().check(z.gte(PEOPLE_RANGE.min), z.lte(PEOPLE_RANGE.max))),
});

export type BoatDetails = z.infer<typeof boatDetailsSchema>;

export const EMPTY_BOAT_DETAILS: BoatDetails = {
  name: null,
  callSign: null,
  mmsi: null,
  peopleAboard: null,
};
