import type { SharePort } from '../../src/ports/share';
import { throwIfDiskFull, type FakeDevice } from './fakeDevice';

/** Notes what the share sheet was opened with. */
export function createMemoryShare(fakeDevice: FakeDevice) {
  const offered: { path: string; mimeType: string }[] = [];
  const port: SharePort = {
    offerFile: async (path, mimeType) => void offered.push({ path, mimeType }),
    async capture() {
      throwIfDiskFull(fakeDevice);
      return 'memory:capture.png';
    },
    offerPicture: async (_uri, path) => void offered.push({ path, mimeType: 'image/png' }),
    removePictures: async () => {},
  };
  return { ...port, offered };
}
