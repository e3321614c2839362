import { useMemo } from 'react';

import { getUtcOffsetMin, isTimeZoneOutdated } from '../domain/timeZone';
import { formatUtcOffset } from '../presentation/tides';
import { useMinuteMs } from './useMinuteMs';

/** The zone of the times on screen, such as `UTC+1`, if the phone has left it. Otherwise null. */
export function useOutdatedTimeZone(): string | null {
  const nowMs = useMinuteMs();
  return useMemo(
    () => (isTimeZoneOutdated(nowMs) ? formatUtcOffset(getUtcOffsetMin(nowMs)) : null),
    [nowMs],
  );
}
