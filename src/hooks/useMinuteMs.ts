import { useAppStore } from './useAppStore';

const MINUTE_MS = 60_000;

/** The current time, rounded down to the minute. */
export const useMinuteMs = () => useAppStore('time', ({ nowMs }) => nowMs - (nowMs % MINUTE_MS));
