import { render } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';

import { createNativeScanner } from '../../src/native/scanner';

jest.mock('expo-camera', () => jest.requireActual('./libraries/expoCamera'));

function openCamera() {
  const { Viewfinder } = createNativeScanner();
  const handlers = { onScan: jest.fn(), onFail: jest.fn() };
  render(<Viewfinder {...handlers} />);
  return { ...handlers, camera: CameraView.mock.lastCall[0] };
}

test('the back camera looks for QR codes only, and each is reported once', () => {
  const { camera, onScan } = openCamera();
  expect(camera).toMatchObject({
    facing: 'back',
    barcodeScannerSettings: { barcodeTypes: ['qr'] },
  });
  for (const data of ['menu', 'menu', '7KQ2MX', '7KQ2MX']) camera.onBarcodeScanned({ data });
  expect(onScan.mock.calls).toEqual([['menu'], ['7KQ2MX']]);
});

test('a camera that will not start is reported', () => {
  const { camera, onFail } = openCamera();
  camera.onMountError({ message: 'Camera is in use' });
  expect(onFail).toHaveBeenCalledTimes(1);
});
