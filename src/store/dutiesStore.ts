import { createStore } from 'zustand/vanilla';

/** What must go on with the screen off, most urgent first. */
export const DUTIES = ['mob', 'anchor', 'pairing', 'watcher', 'track'] as const;

export type Duty = (typeof DUTIES)[number];

/** The anchor watch's duties, which have deadlines to keep even when no fix comes. */
const WATCH_DUTIES: Duty[] = ['anchor', 'pairing', 'watcher'];

export const hasWatchDuty = (held: Duty[]): boolean =>
  held.some((duty) => WATCH_DUTIES.includes(duty));

interface DutiesState {
  held: Duty[];
  /** The phone refused to run them in the background. */
  screenOnOnly: boolean;
}

export const createDutiesStore = () =>
  createStore<DutiesState>(() => ({ held: [], screenOnOnly: false }));
