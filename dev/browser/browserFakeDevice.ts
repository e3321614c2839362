import type { FakeDevice } from '../headless/fakeDevice';

/** A fake device in a browser window. */
export interface BrowserFakeDevice extends FakeDevice {
  /** Keeps one window's stored data apart from another's. */
  deviceId: string;
  relayUrl: string;
  tilesUrl: string;
}
