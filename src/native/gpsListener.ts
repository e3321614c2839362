import type { GeolocationResponse } from '@react-native-community/geolocation';

import { isCoarseFix, type Fix } from '../domain/fix/fix';
import type { ClockPort } from '../ports/clock';
import type { Dispose } from '../ports/dispose';
import type { LoggerPort } from '../ports/logger';
import { toFixes } from './locationFix';

const REOPEN_TIMEOUT_MS = 20_000;
/** The default distance filter is 100 m, which would silence a boat at anchor. */
const WATCH_OPTIONS = { enableHighAccuracy: true, distanceFilter: 0 };

/**
 * Listens to Android's GPS provider directly, which costs no JobScheduler job. Opened while GPS is
 * off, the library fails or settles for the network provider and never retries, so the listener is
 * reopened whenever `REOPEN_TIMEOUT_MS` passes without an accurate fix.
 */
export async function startGpsListener(
  clock: ClockPort,
  logger: LoggerPort,
  onFixes: (fixes: Fix[]) => void,
): Promise<Dispose> {
  // Loaded here because react-native.config.js leaves its native module out of the iOS build.
  const { default: Geolocation } = await import('@react-native-community/geolocation');
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });
  let reopenCount = 0;
  let watchId = openWatch();
  let cancelReopening = clock.every(REOPEN_TIMEOUT_MS, reopenWatch);

  function openWatch(): number {
    return Geolocation.watchPosition(
      handleLocation,
      ({ message }) => logger.logError('position', 'listen to GPS', new Error(message)),
      WATCH_OPTIONS,
    );
  }

  function reopenWatch(): void {
    reopenCount += 1;
    if (reopenCount === 1) logger.logEvent('position', 'listener reopened');
    Geolocation.clearWatch(watchId);
    watchId = openWatch();
  }

  function handleLocation(location: GeolocationResponse): void {
    const fixes = toFixes([location]);
    if (!fixes.every(isCoarseFix)) {
      if (reopenCount > 0) logger.logEvent('position', 'listener recovered', { reopenCount });
      reopenCount = 0;
      cancelReopening();
      cancelReopening = clock.every(REOPEN_TIMEOUT_MS, reopenWatch);
    }
    onFixes(fixes);
  }

  return () => {
    cancelReopening();
    Geolocation.clearWatch(watchId);
  };
}
