import '../support/viewLibraries';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';

import { AppProvider } from '../../src/components/AppProvider';
import { BearingMode } from '../../src/screens/compass/BearingMode';
import { SteeringMode } from '../../src/screens/compass/SteeringMode';
import { sampleOf } from '../support/motion';
import { startHarness } from '../support/harness';

async function show(view) {
  const harness = await startHarness();
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  render(<AppProvider app={harness.app}>{view}</AppProvider>);
  return (hdgMagDeg) =>
    act(() => {
      harness.clock.advance(50);
      harness.fakeDevice.sensors.emit(sampleOf({ hdgMagDeg }));
      jest.advanceTimersByTime(50);
    });
}

test('the ball turns on samples that cause no React render', async () => {
  const rendered = jest.fn();
  const sample = await show(
    <Profiler id="steering" onRender={rendered}>
      <SteeringMode foot={null} />
    </Profiler>,
  );
  const layout = { width: 360, height: 400 };
  fireEvent(screen.getByTestId('binnacle'), 'layout', { nativeEvent: { layout } });
  sample(9.6);
  const north = () =>
    screen
      .UNSAFE_getAllByProps({ testID: 'compass-north' })
      .find((each) => each.props.jestAnimatedProps).props.jestAnimatedProps.value.d;
  const before = north();

  rendered.mockClear();
  for (let i = 0; i < 40; i += 1) sample(10.4);
  expect(north()).not.toBe(before);
  expect(rendered).not.toHaveBeenCalled();
});

test('a screen reader deletes a bearing without a swipe', async () => {
  // Jest loads the swipeable's compiled build, whose worklets Babel cannot find. Metro loads its source.
  const { error } = console;
  jest.spyOn(console, 'error').mockImplementation((text, ...rest) => {
    if (!/are worklets and some are not/.test(text)) error(text, ...rest);
  });
  const sample = await show(<BearingMode foot={null} />);
  sample(214);
  fireEvent.press(screen.getByText('Take bearing'));
  const row = screen.getByTestId('bearing');
  expect(row).toHaveTextContent(/214°M.*No position/);
  fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(screen.getByText('No bearings yet')).toBeOnTheScreen();
});
