import '../support/viewLibraries';

import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Root } from '../../src/Root';
import { startPair } from '../support/pairedHarnesses';
import { settle } from '../support/harness';

const press = (text) =>
  act(async () => {
    fireEvent.press(screen.getByText(text));
    await settle();
  });

async function openWatcher(grants = {}) {
  const pair = await startPair({ joined: false, watcher: { grants } });
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  render(<Root app={pair.watcher.app} />);
  fireEvent.press(await screen.findByRole('tab', { name: 'Anchor' }));
  await screen.findByText('Start watching');
  return pair;
}

test('an invalid code is refused with its cause, and stays in the field', async () => {
  const { relay } = await openWatcher();
  async function expectRefusal(typed, message) {
    fireEvent.changeText(screen.getByLabelText('Pairing code'), typed);
    await press('Start watching');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('Pairing code')).toHaveDisplayValue(typed);
  }
  await expectRefusal('7kq-2m', 'A code has 6 characters; this has 5');
  await expectRefusal('7ku-2mx', /no code has “U”/);
  await expectRefusal('7kq-2mx', /^Code not valid/);
  relay.stop();
  await expectRefusal('7kq-2mx', /^Cannot reach the server/);
});

test('scanning asks for the camera, then shows the boat as it was reported', async () => {
  const { watcher, ticket, lieAt, pass } = await openWatcher({ camera: 'unasked' });
  await press('Scan QR code');
  await act(async () => {
    watcher.adapters.scanner.see(ticket().code);
    await lieAt(25);
    await pass(11);
  });
  expect(screen.getByTestId('remote-distance')).toHaveTextContent('25');
  expect(screen.getByTestId('remote-battery')).toHaveTextContent('86');
  expect(screen.getByText('Last update 4 s ago')).toBeOnTheScreen();
});

test('a denied camera leads to Settings', async () => {
  const { watcher } = await openWatcher({ camera: 'denied' });
  await press('Scan QR code');
  await press('Open Settings');
  expect(watcher.outputs.settingsOpened).toBe('camera');
});

test('a camera that fails to start shows an error', async () => {
  const { watcher } = await openWatcher();
  await press('Scan QR code');
  act(watcher.adapters.scanner.fail);
  expect(screen.getByText('Could not start the camera')).toBeOnTheScreen();
});
