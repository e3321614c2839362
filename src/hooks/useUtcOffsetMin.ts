import { getUtcOffsetMin } from '../domain/timeZone';
import { useAppStore } from './useAppStore';

/** The current offset of the times on screen. A memoized view of local times must depend on it. */
export const useUtcOffsetMin = () => useAppStore('time', ({ nowMs }) => getUtcOffsetMin(nowMs));
