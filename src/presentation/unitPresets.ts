import type { Units } from '../domain/settings';

export const UNIT_REGIONS = ['europe', 'uk', 'us'] as const;

type UnitRegion = (typeof UNIT_REGIONS)[number];

export const UNIT_PRESETS: Record<UnitRegion, Units> = {
  europe: { speedUnit: 'kn', lengthUnit: 'm', temperatureUnit: 'celsius' },
  uk: { speedUnit: 'kn', lengthUnit: 'ft', temperatureUnit: 'celsius' },
  us: { speedUnit: 'kn', lengthUnit: 'ft', temperatureUnit: 'fahrenheit' },
};

/** The region whose preset equals `units`, or null for any other combination. */
export const findUnitRegion = (units: Units): UnitRegion | null =>
  UNIT_REGIONS.find((region) => {
    const preset = UNIT_PRESETS[region];
    return (
      preset.speedUnit === units.speedUnit &&
      preset.lengthUnit === units.lengthUnit &&
      preset.temperatureUnit === units.temperatureUnit
    );
  }) ?? null;
