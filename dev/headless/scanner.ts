import type { ScannerPort, ViewfinderProps } from '../../src/ports/scanner';
import type { FakeDevice } from './fakeDevice';

export function createMemoryScanner(_fakeDevice: FakeDevice) {
  let viewfinder: ViewfinderProps | null = null;
  const port: ScannerPort = {
    Viewfinder(props) {
      viewfinder = props;
      return null;
    },
  };
  return {
    ...port,
    /** Holds a QR code up to the camera. */
    see: (text: string) => viewfinder?.onScan(text),
    fail: () => viewfinder?.onFail(),
  };
}
