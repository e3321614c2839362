import { useMemo } from 'react';

import { formatTrueDirection, formatSpeed } from '../presentation/quantities';
import { useAppStore } from './useAppStore';

type Maybe = number | null | undefined;

/** The formats that depend on the user's choice of units. */
export function useUnits() {
  const speedUnit = useAppStore('settings', (settings) => settings.speedUnit);
  const headingRef = useAppStore('settings', (settings) => settings.headingRef);
  const variationDeg = useAppStore('attitude', (attitude) => attitude.variationDeg);
  return useMemo(
    () => ({
      speedUnit,
      speed: (kn: Maybe, decimals?: number) => formatSpeed(kn, speedUnit, decimals),
      fromTrue: (deg: Maybe) => formatTrueDirection(deg, 'true', headingRef, variationDeg),
      fromMagnetic: (deg: Maybe) => formatTrueDirection(deg, 'magnetic', headingRef, variationDeg),
    }),
    [speedUnit, headingRef, variationDeg],
  );
}
