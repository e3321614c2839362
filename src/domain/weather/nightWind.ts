import { addDays } from 'date-fns/addDays';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';

import { turnDeg } from '../angles';
import { HOUR_MS } from './frame';
import { getConditions, listTimesAfter, type PointForecast } from './pointForecast';

const MORNING_HOUR = 8;
const MIN_SPAN_MS = 6 * HOUR_MS;

const MIN_SPEED_CHANGE_KN = 5;
const MIN_SHIFT_DEG = 45;
/** A lighter wind does not swing a boat, so its direction is ignored. */
const MIN_SHIFT_SPEED_KN = 5;

export interface WindSample {
  timeMs: number;
  windKn: number;
  windFromDeg: number;
}

export interface WindSummary {
  current: WindSample;
  /** At most two, in time order. Empty for a steady wind. */
  changes: WindSample[];
  /** The last hour with a forecast, if that is before the end of the span. */
  endsEarlyMs: number | null;
}

/** The next 08:00 in the phone's time zone, but at least six hours after `nowMs`. */
export function getNightEndMs(nowMs: number): number {
  const todayMorning = setHours(startOfDay(nowMs), MORNING_HOUR);
  const nextMorning = todayMorning.getTime() > nowMs ? todayMorning : addDays(todayMorning, 1);
  return Math.max(nextMorning.getTime(), nowMs + MIN_SPAN_MS);
}

/** The peak of a rising wind and the strongest wind from a new side; failing both, the lull. */
function findWindChanges(current: WindSample, samples: WindSample[]): WindSample[] {
  const strongestFirst = [...samples].sort((a, b) => Math.round(b.windKn) - Math.round(a.windKn));
  const peak = strongestFirst.find(({ windKn }) => windKn - current.windKn >= MIN_SPEED_CHANGE_KN);
  const shift = strongestFirst.find(
    ({ windKn, windFromDeg }) =>
      windKn >= MIN_SHIFT_SPEED_KN &&
      Math.abs(turnDeg(current.windFromDeg, windFromDeg)) >= MIN_SHIFT_DEG,
  );
  if (peak || shift) return samples.filter((sample) => sample === peak || sample === shift);
  return samples
    .filter(({ windKn }) => current.windKn - windKn >= MIN_SPEED_CHANGE_KN)
    .sort((a, b) => Math.round(a.windKn) - Math.round(b.windKn))
    .slice(0, 1);
}

/** What the wind does from `startMs` to `endMs`. Null if it is unknown at `startMs`. */
export function summarizeWind(
  forecast: PointForecast,
  startMs: number,
  endMs: number,
): WindSummary | null {
  const timesMs = [startMs, ...listTimesAfter(startMs, endMs, HOUR_MS)];
  const samples: WindSample[] = [];
  for (const timeMs of timesMs) {
    const conditions = getConditions(forecast, timeMs);
    if (!conditions) break;
    samples.push({ timeMs, windKn: conditions.windKn, windFromDeg: conditions.windFromDeg });
  }
  const [current, ...laterSamples] = samples;
  if (!current) return null;
  const lastSample = laterSamples.at(-1) ?? current;
  return {
    current,
    changes: findWindChanges(current, laterSamples),
    endsEarlyMs: samples.length < timesMs.length ? lastSample.timeMs : null,
  };
}
