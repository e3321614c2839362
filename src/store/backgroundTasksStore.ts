import { createStore } from 'zustand/vanilla';

/** What must keep running with the screen off, in order of priority. */
export const BACKGROUND_TASKS = [
  'mob',
  'anchor',
  'pairing',
  'watcher',
  'track',
  'navigation',
] as const;

export type BackgroundTask = (typeof BACKGROUND_TASKS)[number];

/** The anchor watch's tasks, whose timers must run even when no fix arrives. */
const WATCH_TASKS: BackgroundTask[] = ['anchor', 'pairing', 'watcher'];

export const hasWatchTask = (tasks: BackgroundTask[]): boolean =>
  tasks.some((task) => WATCH_TASKS.includes(task));

interface BackgroundTasksState {
  activeTasks: BackgroundTask[];
  /** The system refused to start background GPS or the keep-alive service. */
  isRefused: boolean;
}

/** Whether this phone is responsible for an alarm: armed, or watching a boat. */
export const isOnWatch = ({ activeTasks }: BackgroundTasksState): boolean =>
  activeTasks.includes('anchor') || activeTasks.includes('watcher');

export const createBackgroundTasksStore = () =>
  createStore<BackgroundTasksState>(() => ({ activeTasks: [], isRefused: false }));
