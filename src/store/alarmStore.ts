import { createStore } from 'zustand/vanilla';

import type { AlarmCause } from '../domain/anchor/rhythms';
import type { Role } from '../domain/anchor/watch';
import type { Restriction } from '../ports/alarm';
import type { Records } from './records';

export interface Ringing {
  source: Role;
  cause: AlarmCause;
  /** From the anchor to where the boat was last known to be. */
  distM: number | null;
  radiusM: number | null;
}

export interface SirenState {
  /** Oldest first. The first is the one that is heard and shown. */
  ringing: Ringing[];
  testing: boolean;
  /** The system volume as the user left it, from 0 to 1. */
  volume: number | null;
  restrictions: Restriction[];
}

/** Nothing is kept here: after a restart each source raises its alarm again. */
export const createAlarmStore = (_records: Records) =>
  createStore<SirenState>(() => ({ ringing: [], testing: false, volume: null, restrictions: [] }));
