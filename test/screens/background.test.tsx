import '../support/viewLibraries';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { Root } from '../../src/Root';
import { startPair } from '../support/pairedHarnesses';

/** Renders the whole app on an armed and paired boat phone, and records each React commit. */
async function renderBoatApp(tabName = 'Instruments') {
  const pair = await startPair();
  const { boat } = pair;
  const onCommit = jest.fn();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  render(
    <Profiler id="root" onRender={onCommit}>
      <Root app={boat.app} />
    </Profiler>,
  );
  fireEvent.press(await screen.findByRole('tab', { name: new RegExp(`^${tabName}`) }));

  const advanceSeconds = (seconds) =>
    act(async () => {
      await pair.pass(seconds);
      jest.advanceTimersByTime(seconds * 1000);
    });
  const setForeground = (foreground) => act(() => boat.set({ foreground }));

  /** Returns the test IDs and texts in the first commit after the app enters the foreground. */
  async function captureFirstForegroundFrame() {
    let frame = [];
    onCommit.mockImplementationOnce(() => {
      frame = screen.UNSAFE_root.findAll((node) => typeof node.type === 'string')
        .flatMap(({ props }) => [props.testID, props.children])
        .filter((value) => typeof value === 'string');
    });
    await setForeground(true);
    return frame;
  }

  await advanceSeconds(10);
  return { pair, boat, onCommit, advanceSeconds, setForeground, captureFirstForegroundFrame };
}

test.each(['Instruments', 'Compass', 'Chart', 'Tracks', 'Anchor'])(
  'renders nothing in the background with the %s tab open',
  async (tabName) => {
    const { pair, boat, onCommit, advanceSeconds, setForeground } = await renderBoatApp(tabName);
    await act(async () => boat.services.tracks.startRecording());
    await advanceSeconds(1);
    onCommit.mockClear();

    await setForeground(false);
    await advanceSeconds(60);
    await act(() => pair.lieAt(60));
    await act(async () => boat.services.mob.press());
    await advanceSeconds(10);

    expect(boat.outputs.sound).not.toBeNull();
    expect(onCommit).not.toHaveBeenCalled();
  },
);

test('renders nothing in the background with the MOB screen open', async () => {
  const { onCommit, advanceSeconds, setForeground } = await renderBoatApp();
  fireEvent.press(screen.getByTestId('mob-button'));
  await advanceSeconds(1);
  onCommit.mockClear();

  await setForeground(false);
  await advanceSeconds(10);

  expect(onCommit).not.toHaveBeenCalled();
});

test('shows an alarm raised in the background in the first frame', async () => {
  const { pair, setForeground, captureFirstForegroundFrame } = await renderBoatApp();
  await setForeground(false);
  await act(() => pair.lieAt(60));

  expect(await captureFirstForegroundFrame()).toEqual(
    expect.arrayContaining(['Anchor dragging', 'Acknowledge', expect.stringMatching(/^60\sm$/)]),
  );
});

test('shows a MOB marked in the background in the first frame', async () => {
  const { boat, setForeground, captureFirstForegroundFrame } = await renderBoatApp();
  await setForeground(false);
  await act(async () => boat.services.mob.press());

  expect(await captureFirstForegroundFrame()).toContain('mob-position');
});

test('restarts the duration of a warning toast that the background interrupted', async () => {
  const { boat, advanceSeconds, setForeground } = await renderBoatApp();
  act(() => boat.services.notify({ text: 'Test warning', tone: 'warning' }));
  await setForeground(false);
  await advanceSeconds(30);
  await setForeground(true);

  await advanceSeconds(5);
  expect(screen.getByText('Test warning')).toBeOnTheScreen();
  await advanceSeconds(1);
  expect(screen.queryByText('Test warning')).toBeNull();
});

test('does not repeat a confirmation toast that the background interrupted', async () => {
  const { boat, setForeground } = await renderBoatApp();
  act(() => boat.services.notify({ text: 'Test confirmation', tone: 'good' }));
  expect(screen.getByText('Test confirmation')).toBeOnTheScreen();
  await setForeground(false);
  await setForeground(true);

  expect(screen.queryByText('Test confirmation')).toBeNull();
});
