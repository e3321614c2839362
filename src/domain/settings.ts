import * as z from 'zod/mini';

import { boatDetailsSchema, EMPTY_BOAT_DETAILS } from './boatDetails';
import { LANGUAGES } from './language';

export const SPEED_UNITS = ['kn', 'km/h', 'm/s'] as const;
export const LENGTH_UNITS = ['m', 'ft'] as const;
export const TEMPERATURE_UNITS = ['celsius', 'fahrenheit'] as const;
export const NORTH_REFS = ['magnetic', 'true'] as const;
export const THEME_CHOICES = ['day', 'night', 'red', 'auto'] as const;

export interface Range {
  min: number;
  max: number;
}

export const SETTING_RANGES = {
  variationDeg: { min: -180, max: 180 },
  trackIntervalS: { min: 1, max: 60 },
  minMoveM: { min: 1, max: 100 },
  cacheLimitMb: { min: 1, max: 10_000 },
  anchorConfirmS: { min: 0, max: 30 },
  brightness: { min: 0.05, max: 1 },
} satisfies Record<string, Range>;

const createRangeSchema = ({ min, max }: Range) => z.number().check(z.gte(min), z.lte(max));

export const settingsSchema = z.object({
  /** Null follows the phone. */
  language: z.nullable(z.enum(LANGUAGES)),
  speedUnit: z.enum(SPEED_UNITS),
  lengthUnit: z.enum(LENGTH_UNITS),
  temperatureUnit: z.enum(TEMPERATURE_UNITS),
  headingRef: z.enum(NORTH_REFS),
  /** Positive east; null takes it from the World Magnetic Model. */
  variationDeg: z.nullable(createRangeSchema(SETTING_RANGES.variationDeg)),
  /** The manual `variationDeg` from before the last switch to automatic. */
  lastManualVariationDeg: z.nullable(createRangeSchema(SETTING_RANGES.variationDeg)),
  trackIntervalS: createRangeSchema(SETTING_RANGES.trackIntervalS),
  minMoveM: createRangeSchema(SETTING_RANGES.minMoveM),
  cacheLimitMb: createRangeSchema(SETTING_RANGES.cacheLimitMb),
  anchorConfirmS: createRangeSchema(SETTING_RANGES.anchorConfirmS),
  theme: z.enum(THEME_CHOICES),
  /** Null leaves it to the phone. */
  brightness: z.nullable(createRangeSchema(SETTING_RANGES.brightness)),
  gloveMode: z.boolean(),
  boat: boatDetailsSchema,
});

export type Settings = z.infer<typeof settingsSchema>;
export type SpeedUnit = Settings['speedUnit'];
export type LengthUnit = Settings['lengthUnit'];
export type TemperatureUnit = Settings['temperatureUnit'];
export type Units = Pick<Settings, 'speedUnit' | 'lengthUnit' | 'temperatureUnit'>;

export const DEFAULT_SETTINGS: Settings = {
  language: null,
  speedUnit: 'kn',
  lengthUnit: 'm',
  temperatureUnit: 'celsius',
  headingRef: 'magnetic',
  variationDeg: null,
  lastManualVariationDeg: null,
  trackIntervalS: 5,
  minMoveM: 5,
  cacheLimitMb: 500,
  anchorConfirmS: 0,
  theme: 'day',
  brightness: null,
  gloveMode: false,
  boat: EMPTY_BOAT_DETAILS,
};
