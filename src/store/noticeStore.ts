import { createStore } from 'zustand/vanilla';

/** A short message, shown as a toast. */
export interface Notice {
  text: string;
  tone?: 'good' | 'warning';
  action?: { label: string; run: () => void };
}

/** Notices wait here, oldest first, until there is a screen to show them on. */
export const createNoticeStore = () => createStore<{ waiting: Notice[] }>(() => ({ waiting: [] }));
