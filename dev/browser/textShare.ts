import type { TextSharePort } from '../../src/ports/textShare';
import { startDownload } from './download';

/** Uses the real clipboard. A download stands in for the share sheet. */
export const createBrowserTextShare = (): TextSharePort => ({
  copyText: (text) => navigator.clipboard.writeText(text),
  async shareText(text) {
    const href = `data:text/plain;charset=utf-8,${encodeURIComponent(text)}`;
    startDownload(href, 'position.txt');
  },
});
