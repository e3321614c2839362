import type { LocationObject } from 'expo-location';
import { Platform } from 'react-native';

import type { Fix } from '../domain/fix/fix';
import { MPS_PER_KN } from '../domain/units';

/**
 * Reads the platforms' sentinels for "unknown": a negative value on iOS, and zero on Android. A
 * negative accuracy means that there is no position.
 */
export function toFixes(locations: LocationObject[]): Fix[] {
  const toKnownValue = (value: number | null) =>
    value === null || value < 0 || (value === 0 && Platform.OS === 'android') ? null : value;

  return locations
    .filter(({ coords }) => (coords.accuracy ?? 0) >= 0)
    .map(({ coords, timestamp }) => {
      const speedMps = toKnownValue(coords.speed);
      return {
        timeMs: Math.round(timestamp),
        lat: coords.latitude,
        lon: coords.longitude,
        accM: toKnownValue(coords.accuracy),
        sogKn: speedMps === null ? null : speedMps / MPS_PER_KN,
        cogDeg: toKnownValue(coords.heading),
      };
    });
}
