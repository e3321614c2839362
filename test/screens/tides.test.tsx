import '../support/viewLibraries';

import { PortalProvider } from '@gorhom/portal';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { AppProvider } from '../../src/components/AppProvider';
import { ChartTideSheet } from '../../src/screens/chart/tides/ChartTideSheet';
import { TideButton } from '../../src/screens/chart/tides/TideButton';
import { settle, startHarness } from '../support/harness';
import { simulateOutdatedTimeZone } from '../support/timeZone';

async function openTides({ hasFix = true, pannedTo = null, prepare = (_harness) => {} } = {}) {
  const harness = await startHarness();
  if (hasFix) await harness.sail(1);
  harness.app.stores.chart.setState({ pannedTo });
  prepare(harness);
  render(
    <AppProvider app={harness.app}>
      <SafeAreaInsetsContext value={{ top: 0, right: 0, bottom: 0, left: 0 }}>
        <PortalProvider>
          <TideButton />
          <ChartTideSheet />
        </PortalProvider>
      </SafeAreaInsetsContext>
    </AppProvider>,
  );
  fireEvent.press(screen.getByRole('button', { name: 'Tides' }));
  await act(settle);
  return harness;
}

test('shows seven days for the station nearest to the boat, with its datum and credit', async () => {
  await openTides();
  expect(screen.getByText('Alcatraz Island')).toBeOnTheScreen();
  expect(screen.getByText(/^1\.1\d nm from the boat$/)).toBeOnTheScreen();
  expect(screen.getAllByTestId('tide-day')).toHaveLength(7);
  expect(screen.getByText(/^Heights are above chart datum.*MLLW/)).toBeOnTheScreen();
  expect(screen.getByText(/National Oceanic.*Neaps/)).toBeOnTheScreen();
});

test('marks heights above a derived datum as estimates', async () => {
  await openTides({ pannedTo: { lat: 50.1, lon: -5.54 } });
  expect(screen.getByText('Heights are estimates')).toBeOnTheScreen();
  expect(screen.getByTestId('tide-height')).toHaveTextContent(/^≈\d\.\d$/);
});

test.each([
  ['Hardly any tide here', { pannedTo: { lat: 59.32, lon: 18.08 } }],
  ['No tide station within 30 nm', { pannedTo: { lat: 30, lon: -40 } }],
  ['No position yet', { hasFix: false }],
])('says "%s"', async (expected, options) => {
  await openTides(options);
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(screen.queryByText('High')).toBeNull();
});

test("a tap on a day shows that day's curve", async () => {
  await openTides();
  fireEvent.press(screen.getAllByRole('button', { name: /Sunrise/ })[3]);
  expect(screen.getAllByLabelText(/^Tide curve/)).toHaveLength(2);
});

test('an open sheet moves on to a new day', async () => {
  const harness = await openTides();
  act(() => harness.app.stores.time.setState({ nowMs: new Date(2026, 5, 23, 0, 1).getTime() }));
  expect(screen.getByText('Now, 00:01')).toBeOnTheScreen();
  expect(screen.getByText('Today, Tue 23 Jun')).toBeOnTheScreen();
});

describe('after a change of time zone', () => {
  afterEach(() => jest.restoreAllMocks());

  test('an open sheet names the new zone, although its days start at the same instants', async () => {
    const getTimezoneOffset = jest.spyOn(Date.prototype, 'getTimezoneOffset');
    getTimezoneOffset.mockReturnValue(-13 * 60);
    const harness = await openTides();
    getTimezoneOffset.mockReturnValue(11 * 60);
    await act(() => harness.wait(1));
    expect(screen.getByText('Times are in this phone’s zone, UTC−11')).toBeOnTheScreen();
  });

  test('warns while the engine keeps the former zone', async () => {
    simulateOutdatedTimeZone();
    await openTides();
    expect(screen.getByText(/^Times are still in UTC/)).toBeOnTheScreen();
    expect(screen.queryByText(/^Times are in this phone’s zone/)).toBeNull();
  });
});

test('says so when the predictor fails to load', async () => {
  await openTides({
    prepare: ({ services }) =>
      jest.spyOn(services.tides, 'loadPredictor').mockRejectedValue(new Error('Out of memory')),
  });
  expect(screen.getByText('The tides did not load')).toBeOnTheScreen();
});
