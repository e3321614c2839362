import '../support/viewLibraries';

import { render, screen } from '@testing-library/react-native';

import { AppProvider } from '../../src/components/AppProvider';
import { TimeWidget } from '../../src/widgets/TimeWidget';
import { startHarness } from '../support/harness';
import { simulateOutdatedTimeZone } from '../support/timeZone';

async function renderTimeWidget() {
  const { app } = await startHarness();
  render(
    <AppProvider app={app}>
      <TimeWidget />
    </AppProvider>,
  );
}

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
