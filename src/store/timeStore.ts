import { createStore } from 'zustand/vanilla';

/** Both clocks as of the last tick, for whatever shows a time or an age. */
export const createTimeStore = () => createStore(() => ({ nowMs: 0, monoMs: 0 }));
