import '../support/viewLibraries';

import { act, render, screen } from '@testing-library/react-native';

import { AppProvider } from '../../src/components/AppProvider';
import { TimeWidget } from '../../src/widgets/TimeWidget';
import { startHarness } from '../support/harness';
import { simulateOutdatedTimeZone } from '../support/timeZone';

async function renderTimeWidget() {
  const harness = await startHarness();
  render(
    <AppProvider app={harness.app}>
      <TimeWidget />
    </AppProvider>,
  );
  return harness;
}

afterEach(() => jest.restoreAllMocks());

test('labels the time in the phone’s zone as local', async () => {
  await renderTimeWidget();
  expect(screen.getByText('Local')).toBeOnTheScreen();
});

test('labels the time with its zone while the engine keeps a former one', async () => {
  const toLocaleTimeString = simulateOutdatedTimeZone();
  await renderTimeWidget();
  toLocaleTimeString.mockRestore();
  expect(screen.queryByText('Local')).toBeNull();
  expect(screen.getAllByText(/^UTC/)).toHaveLength(2);
});

test('labels the time as local within a second of the engine adopting the phone’s zone', async () => {
  const toLocaleTimeString = simulateOutdatedTimeZone();
  const harness = await renderTimeWidget();
  toLocaleTimeString.mockRestore();
  jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(-345);
  await act(() => harness.wait(1));
  expect(screen.getByText('Local')).toBeOnTheScreen();
});
