import '../support/viewLibraries';

import { fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '../../src/Root';
import { startHarness } from '../support/harness';

let mockBroken;
jest.mock('../../src/widgets/SogWidget', () => ({
  SogWidget() {
    if (mockBroken) throw new Error('a broken instrument');
    return null;
  },
}));

async function renderCrashedScreen() {
  mockBroken = true;
  const harness = await startHarness();
  await harness.sail(1);
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.spyOn(console, 'error').mockImplementation(() => {});
  render(<Root app={harness.app} />);
  await screen.findByText('This screen stopped working');
  return harness;
}

test('logs a screen crash with the view name and the cause', async () => {
  const { adapters } = await renderCrashedScreen();

  await adapters.logger.flush();

  expect(await adapters.logger.readLog()).toMatch(/render InstrumentsScreen.*a broken instrument/);
});

test('a crash in one screen leaves MOB working, and the screen can be tried again', async () => {
  await renderCrashedScreen();

  fireEvent.press(screen.getByTestId('mob-button'));
  expect(screen.getByTestId('mob-position')).toHaveTextContent(/37° 49.800′ N/);

  mockBroken = false;
  fireEvent.press(screen.getByLabelText(/^Back to the app/));
  fireEvent.press(screen.getByText('Try again'));
  expect(screen.getByTestId('lat')).toHaveTextContent('37° 49.800′ N');
});
