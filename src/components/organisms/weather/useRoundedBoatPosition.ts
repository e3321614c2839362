import { useMemo } from 'react';

import type { LatLon } from '../../../domain/geodesy';
import { useAppStore } from '../../../hooks/useAppStore';

const STEPS_PER_DEG = 500;

function useRoundedCoordinate(axis: keyof LatLon): number | null {
  return useAppStore('position', ({ fix, lastKnown }) => {
    const boat = fix ?? lastKnown;
    return boat && Math.round(boat[axis] * STEPS_PER_DEG) / STEPS_PER_DEG;
  });
}

/** The boat's last position to about 200 m, so that a forecast is not recomputed at every fix. */
export function useRoundedBoatPosition(): LatLon | null {
  const lat = useRoundedCoordinate('lat');
  const lon = useRoundedCoordinate('lon');
  return useMemo(() => (lat === null || lon === null ? null : { lat, lon }), [lat, lon]);
}
