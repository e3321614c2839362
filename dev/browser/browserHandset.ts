import type { Handset } from '../headless/handset';

/** A handset in a browser window. */
export interface BrowserHandset extends Handset {
  /** Keeps one window's stored data apart from another's. */
  deviceId: string;
  relayUrl: string;
  tilesUrl: string;
}
