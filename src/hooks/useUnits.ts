import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatConvertedDirection,
  formatDistance,
  formatLength,
  formatSpeed,
  type OptionalNumber,
} from '../presentation/quantities';
import { useAppStore } from './useAppStore';

/** The user's units, and formatters bound to them. The result changes with a unit or the language. */
export function useUnits() {
  const { language } = useTranslation().i18n;
  const speedUnit = useAppStore('settings', (settings) => settings.speedUnit);
  const lengthUnit = useAppStore('settings', (settings) => settings.lengthUnit);
  const temperatureUnit = useAppStore('settings', (settings) => settings.temperatureUnit);
  const headingRef = useAppStore('settings', (settings) => settings.headingRef);
  const variationDeg = useAppStore('attitude', (attitude) => attitude.variationDeg);
  return useMemo(
    () => ({
      language,
      speedUnit,
      lengthUnit,
      temperatureUnit,
      formatSpeed: (speedKn: OptionalNumber, decimals?: number) =>
        formatSpeed(speedKn, speedUnit, decimals),
      formatDistance: (distanceM: OptionalNumber) => formatDistance(distanceM, lengthUnit),
      formatLength: (lengthM: OptionalNumber, decimals?: number) =>
        formatLength(lengthM, lengthUnit, decimals),
      formatTrueDirection: (trueDeg: OptionalNumber) =>
        formatConvertedDirection(trueDeg, 'true', headingRef, variationDeg),
      formatMagneticDirection: (magneticDeg: OptionalNumber) =>
        formatConvertedDirection(magneticDeg, 'magnetic', headingRef, variationDeg),
    }),
    [language, speedUnit, lengthUnit, temperatureUnit, headingRef, variationDeg],
  );
}
