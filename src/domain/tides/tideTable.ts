import { addDays } from 'date-fns/addDays';
import { startOfDay } from 'date-fns/startOfDay';
import { getTimes } from 'suncalc';

import type { LatLon } from '../geodesy';
import { getUtcOffsetMin } from '../timeZone';
import type { StationPredictor, TideExtreme } from './predictor';

const TABLE_DAY_COUNT = 7;

interface TimeSpan {
  startMs: number;
  endMs: number;
}

/** A calendar day in the phone's time zone. */
export interface TideDay extends TimeSpan {
  /** Minutes ahead of UTC. The two differ on the day that the clocks change. */
  utcOffsetsMin: { start: number; end: number };
  extremes: TideExtreme[];
  /** Null if the sun does not rise, or does not set, that day. */
  sunriseMs: number | null;
  sunsetMs: number | null;
  nightSpans: TimeSpan[];
}

function getSunTimes({ lat, lon }: LatLon, { startMs, endMs }: TimeSpan) {
  const middayMs = (startMs + endMs) / 2;
  const times = getTimes(new Date(middayMs), lat, lon, 0, getUtcOffsetMin(middayMs));
  const sunriseMs = times.sunrise?.getTime() ?? null;
  const sunsetMs = times.sunset?.getTime() ?? null;

  const nightSpans: TimeSpan[] = [];
  if (times.alwaysDown) {
    nightSpans.push({ startMs, endMs });
  } else if (sunriseMs !== null && sunsetMs !== null && sunsetMs < sunriseMs) {
    nightSpans.push({ startMs: sunsetMs, endMs: sunriseMs });
  } else {
    if (sunriseMs !== null) nightSpans.push({ startMs, endMs: sunriseMs });
    if (sunsetMs !== null) nightSpans.push({ startMs: sunsetMs, endMs });
  }
  return { sunriseMs, sunsetMs, nightSpans };
}

/** Seven days, from the one that contains `timeMs`. */
export function buildTideTable(predictor: StationPredictor, timeMs: number): TideDay[] {
  const getDayStartMs = (dayIndex: number) => startOfDay(addDays(timeMs, dayIndex)).getTime();
  const extremes = predictor.getExtremes(getDayStartMs(0), getDayStartMs(TABLE_DAY_COUNT));
  return Array.from({ length: TABLE_DAY_COUNT }, (_, dayIndex) => {
    const startMs = getDayStartMs(dayIndex);
    const endMs = getDayStartMs(dayIndex + 1);
    return {
      startMs,
      endMs,
      utcOffsetsMin: { start: getUtcOffsetMin(startMs), end: getUtcOffsetMin(endMs - 1) },
      extremes: extremes.filter((extreme) => extreme.timeMs >= startMs && extreme.timeMs < endMs),
      ...getSunTimes(predictor.station, { startMs, endMs }),
    };
  });
}
