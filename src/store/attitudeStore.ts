import * as z from 'zod/mini';
import { createStore } from 'zustand/vanilla';

import { mountSchema } from '../domain/attitude/frame';
import type { HeadingQuality } from '../domain/attitude/headingQuality';
import type { EarthField } from '../domain/variation';
import type { Persistence } from './persistence';

const schema = z.object({
  /** How the phone sat in the boat at "Set level". */
  mount: z.nullable(mountSchema),
});

/** What the sensors say, for digits: damped, in whole degrees, and null once samples stop. */
export interface SensedState {
  hdgMagDeg: number | null;
  headingQuality: HeadingQuality;
  /** Positive to starboard. */
  heelDeg: number | null;
  /** The phone no longer lies as it was levelled, so readings are those of an unlevelled one. */
  offMount: boolean;
}

export interface AttitudeState extends SensedState, z.infer<typeof schema> {
  /** The variation in force, manual or modelled; positive east. */
  variationDeg: number | null;
  /** The modelled field at the current or last known position. */
  earth: EarthField | null;
}

export const NOTHING_SENSED: SensedState = {
  hdgMagDeg: null,
  headingQuality: 'waiting',
  heelDeg: null,
  offMount: false,
};

export const createAttitudeStore = (persistence: Persistence) =>
  persistence.persistStore(
    createStore<AttitudeState>(() => ({
      ...NOTHING_SENSED,
      variationDeg: null,
      earth: null,
      mount: null,
    })),
    { key: 'attitude', version: 1, schema },
  );
