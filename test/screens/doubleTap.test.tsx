import '../support/viewLibraries';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { createManualClock } from '../../dev/headless/clock';
import { AppPressable } from '../../src/components/atoms/AppPressable';
import {
  createDoubleTapGuard,
  DOUBLE_TAP_INTERVAL_MS,
  DoubleTapGuardContext,
} from '../../src/components/doubleTapGuard';
import { DoubleTapShield } from '../../src/components/organisms/DoubleTapShield';

function renderControls() {
  const clock = createManualClock(0);
  const guard = createDoubleTapGuard(clock);
  const pressedIds = [];
  render(
    <GestureHandlerRootView>
      <DoubleTapGuardContext value={guard}>
        {['first', 'other', 'repeatable'].map((id) => (
          <AppPressable
            key={id}
            testID={id}
            repeatable={id === 'repeatable'}
            onPress={() => pressedIds.push(id)}
          />
        ))}
        <DoubleTapShield guard={guard} />
      </DoubleTapGuardContext>
    </GestureHandlerRootView>,
  );
  return { clock, pressedIds };
}

const tapControl = (id, pageX) =>
  fireEvent.press(screen.getByTestId(id), { nativeEvent: { pageX, pageY: 100 } });

test.each([
  ['the same control, however far away', 'first', 300],
  ['another control under the finger', 'other', 120],
])('a second tap on %s is ignored', (_description, id, pageX) => {
  const { pressedIds } = renderControls();
  tapControl('first', 100);
  tapControl(id, pageX);
  expect(pressedIds).toEqual(['first']);
});

test.each([
  ['the neighbouring control', 'other', 144],
  ['a repeatable control', 'repeatable', 100],
  ['a control by screen reader', 'first', undefined],
])('a quick press of %s counts', (_description, id, pageX) => {
  const { pressedIds } = renderControls();
  tapControl('first', 100);
  tapControl(id, pageX);
  expect(pressedIds).toEqual(['first', id]);
});

test('an ignored tap does not extend the interval', () => {
  const { clock, pressedIds } = renderControls();
  tapControl('first', 100);
  act(() => clock.advance(DOUBLE_TAP_INTERVAL_MS - 1));
  tapControl('first', 100);
  act(() => clock.advance(1));
  tapControl('first', 100);
  expect(pressedIds).toEqual(['first', 'first']);
});
