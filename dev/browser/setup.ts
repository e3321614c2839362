import type { Settings } from '../../src/domain/settings';
import type { Conditions } from '../headless/fakeDevice';
import type { Departure } from '../simulator';

/** How a device starts. The address gives the first three; a test may give any. */
export interface Setup extends Departure {
  /** Each name is a separate phone, with its own stored data. */
  device?: string;
  scenario?: string;
  /** `off` gives the app the whole window. */
  panel?: string;
  /** The text of a CSV log to play. */
  log?: string;
  grants?: Partial<Conditions['grants']>;
  settings?: Partial<Settings>;
  /** Stored texts by key, put there before the first launch. */
  records?: Record<string, string>;
  startMs?: number;
  speed?: number;
}

declare global {
  interface Window {
    simulatorSetup?: Setup;
  }
}

const QUERY_KEY = 'lubberline-query';

/** The app's router rewrites the address, so a window remembers the query that it was opened with. */
export function readSetup(): Setup {
  const [arrival] = performance.getEntriesByType('navigation') as PerformanceNavigationTiming[];
  if (arrival?.type === 'navigate') sessionStorage.setItem(QUERY_KEY, location.search);
  const query = new URLSearchParams(sessionStorage.getItem(QUERY_KEY) ?? location.search);
  const { device, scenario, panel } = Object.fromEntries(query);
  return { device, scenario, panel, ...window.simulatorSetup };
}
