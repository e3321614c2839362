import type { SharePort } from '../../src/ports/share';
import { refuseIfFull, type Handset } from './handset';

/** Notes what the share sheet was opened with. */
export function createMemoryShare(handset: Handset) {
  const offered: { path: string; mimeType: string }[] = [];
  const port: SharePort = {
    offerFile: async (path, mimeType) => void offered.push({ path, mimeType }),
    async capture() {
      refuseIfFull(handset);
      return 'memory:capture.png';
    },
    offerPicture: async (_uri, path) => void offered.push({ path, mimeType: 'image/png' }),
  };
  return { ...port, offered };
}
