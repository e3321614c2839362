import type { MobEvent } from '../domain/mob';
import { formatElapsed } from '../presentation/time';
import { useAppStore } from './useAppStore';

/** The time since the press, which a change of the phone's clock does not affect. */
export const useMobElapsed = (event: MobEvent | null): string =>
  useAppStore('time', ({ nowMs }) => formatElapsed(event ? (nowMs - event.pressWallMs) / 1000 : 0));
