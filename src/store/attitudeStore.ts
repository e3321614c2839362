import { createStore } from 'zustand/vanilla';

import type { Records } from './records';

export interface AttitudeState {
  hdgMagDeg: number | null;
  /** Positive to starboard. */
  heelDeg: number | null;
  /** The variation in force, manual or modelled; positive east. */
  variationDeg: number | null;
  /** The magnetic field is implausible, so the heading may be wrong. */
  interference: boolean;
}

export const createAttitudeStore = (_records: Records) =>
  createStore<AttitudeState>(() => ({
    hdgMagDeg: null,
    heelDeg: null,
    variationDeg: null,
    interference: false,
  }));
