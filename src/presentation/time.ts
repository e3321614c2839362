import { secondsInDay, secondsInHour } from 'date-fns/constants';
import { lightFormat } from 'date-fns/lightFormat';

const two = (value: number) => String(value).padStart(2, '0');

/** Local time: `18:05:09`. */
export const formatClock = (timeMs: number): string => lightFormat(timeMs, 'HH:mm:ss');

export const formatUtcClock = (timeMs: number): string =>
  new Date(timeMs).toISOString().slice(11, 19);

/** A running timer: `04:09`, then `1:04:09`. */
export function formatElapsed(elapsedS: number): string {
  const s = Math.max(0, Math.floor(elapsedS));
  const minutes = `${two(Math.floor(s / 60) % 60)}:${two(s % 60)}`;
  return s < secondsInHour ? minutes : `${Math.floor(s / secondsInHour)}:${minutes}`;
}

/** A duration or an age: `45 s`, `12 min`, `3 h 05 min`, `2 d 4 h`. */
export function formatDuration(durationS: number): string {
  const s = Math.max(0, Math.floor(durationS));
  const minutes = Math.floor(s / 60) % 60;
  const hours = Math.floor(s / secondsInHour) % 24;
  if (s < 60) return `${s} s`;
  if (s < secondsInHour) return `${minutes} min`;
  if (s < secondsInDay) return `${hours} h ${two(minutes)} min`;
  return `${Math.floor(s / secondsInDay)} d ${hours} h`;
}
