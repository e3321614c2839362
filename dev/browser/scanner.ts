import { useEffect } from 'react';

import type { ScannerPort, ViewfinderProps } from '../../src/ports/scanner';
import type { BrowserFakeDevice } from './browserFakeDevice';

/** One window cannot see another, so text pasted while it is open counts as a QR code. */
function Viewfinder({ onScan }: ViewfinderProps) {
  useEffect(() => {
    const onPaste = (event: ClipboardEvent) => onScan(event.clipboardData?.getData('text') ?? '');
    document.addEventListener('paste', onPaste);
    return () => document.removeEventListener('paste', onPaste);
  }, [onScan]);
  return null;
}

export const createBrowserScanner = (_fakeDevice: BrowserFakeDevice): ScannerPort => ({
  Viewfinder,
});
