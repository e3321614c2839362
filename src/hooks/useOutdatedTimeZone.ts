import { useMemo } from 'react';

import { isTimeZoneOutdated } from '../domain/timeZone';
import { formatUtcOffset } from '../presentation/tides';
import { useMinuteMs } from './useMinuteMs';
import { useUtcOffsetMin } from './useUtcOffsetMin';

/** The zone of the times on screen, such as `UTC+1`, if the phone has left it. Otherwise null. */
export function useOutdatedTimeZone(): string | null {
  const minuteMs = useMinuteMs();
  // Hermes can adopt the phone's zone within a minute, and the times on screen change with it.
  const utcOffsetMin = useUtcOffsetMin();
  return useMemo(
    () => (isTimeZoneOutdated(minuteMs) ? formatUtcOffset(utcOffsetMin) : null),
    [minuteMs, utcOffsetMin],
  );
}
