import '../support/viewLibraries';

import { PortalProvider } from '@gorhom/portal';
import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppProvider } from '../../src/components/AppProvider';
import { OffsetSheet } from '../../src/screens/anchor/boat/OffsetSheet';
import { BAY, startHarness } from '../support/harness';
import { sense } from '../support/motion';

test.each([
  ['prefills a good heading', 47.5, '214', /^This is your heading/],
  ['does not prefill a disturbed heading', 120, '', /^Not filled in/],
])('the distance and bearing sheet %s', async (_, strengthUt, expectedValue, expectedHint) => {
  const harness = await startHarness();
  harness.fix();
  harness.services.attitude.hold('digits');
  await sense(harness, 1, { hdgMagDeg: 214, strengthUt });

  render(
    <AppProvider app={harness.app}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <PortalProvider>
          <OffsetSheet from={BAY} onClose={() => {}} />
        </PortalProvider>
      </SafeAreaInsetsContext>
    </AppProvider>,
  );

  expect(screen.getByLabelText(/^Bearing to the anchor/)).toHaveProp('value', expectedValue);
  expect(screen.getByText(expectedHint)).toBeOnTheScreen();
});
