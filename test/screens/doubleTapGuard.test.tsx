import { act, render, screen } from '@testing-library/react-native';

import {
  DOUBLE_TAP_INTERVAL_MS,
  DoubleTapGuard,
} from '../../src/components/organisms/DoubleTapGuard';

beforeEach(() => jest.useFakeTimers());

test('closing an overlay blocks touches for one double-tap interval', () => {
  render(<DoubleTapGuard overlayCount={1} />);

  screen.rerender(<DoubleTapGuard overlayCount={0} />);
  expect(screen.toJSON()).toMatchObject({ type: 'View' });

  act(() => jest.advanceTimersByTime(DOUBLE_TAP_INTERVAL_MS));
  expect(screen.toJSON()).toBeNull();
});

test('opening an overlay blocks nothing', () => {
  render(<DoubleTapGuard overlayCount={0} />);
  screen.rerender(<DoubleTapGuard overlayCount={1} />);
  expect(screen.toJSON()).toBeNull();
});
