import { createStore } from 'zustand/vanilla';

import type { ReadinessIssue } from '../domain/anchor/readinessIssues';

interface ReadinessState {
  /** For this phone's role, in order of severity. */
  issues: ReadinessIssue[];
}

export const createReadinessStore = () => createStore<ReadinessState>(() => ({ issues: [] }));
