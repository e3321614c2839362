import '../support/viewLibraries';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { AppProvider } from '../../src/components/AppProvider';
import { ChartControls } from '../../src/screens/chart/ChartControls';
import { CONTROL_COUNT, splitControlsIntoPages } from '../../src/screens/chart/controlPages';
import { startHarness } from '../support/harness';

const MORE = 'More chart buttons';

async function renderControls(height) {
  const harness = await startHarness();
  render(
    <AppProvider app={harness.app}>
      <ChartControls />
    </AppProvider>,
  );
  fireEvent(screen.root, 'layout', { nativeEvent: { layout: { width: 304, height } } });
}

test.each([1, 2, 3, 4, 5, 6])('pages of %d hold every control once', (pageSize) => {
  const names = splitControlsIntoPages(pageSize).flat();
  expect(names).toHaveLength(CONTROL_COUNT);
  expect(new Set(names).size).toBe(CONTROL_COUNT);
});

test.each([1, 2, 3, 4, 5, 6])('Weather is on the first page of %d', (pageSize) => {
  expect(splitControlsIntoPages(pageSize)[0]).toContain('weather');
});

test('a control that does not fit is on the next page', async () => {
  await renderControls(130);
  expect(screen.queryByRole('button', { name: 'Tides' })).toBeNull();
  fireEvent.press(screen.getByRole('button', { name: MORE }));
  expect(screen.getByRole('button', { name: 'Tides' })).toBeOnTheScreen();
});

test('there are no pages where every control fits', async () => {
  await renderControls(200);
  expect(screen.queryByRole('button', { name: MORE })).toBeNull();
});
