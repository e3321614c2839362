import { createStore } from 'zustand/vanilla';

/** What must go on with the screen off, most urgent first. */
export const DUTIES = ['mob', 'anchor', 'watcher', 'track'] as const;

export type Duty = (typeof DUTIES)[number];

interface DutiesState {
  held: Duty[];
  /** The phone refused to run them in the background. */
  screenOnOnly: boolean;
}

export const createDutiesStore = () =>
  createStore<DutiesState>(() => ({ held: [], screenOnOnly: false }));
