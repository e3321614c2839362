import { renderApp } from '../support/renderApp';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { settle } from '../support/harness';
import { anchored } from '../unit/anchor/anchored';

const pressControl = (role, name) =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
    await settle();
  });

async function acknowledgeAlarmWhileTyping() {
  const harness = await anchored({ radiusM: 20 });
  await harness.lie(1, 3);
  await renderApp(harness);
  await pressControl('tab', /Tracks/);
  await pressControl('radio', 'Waypoints');
  await pressControl('button', /New waypoint/);
  await act(async () => fireEvent.changeText(screen.getByLabelText('Note'), 'Soft mud'));
  await act(() => harness.lie(25, 3));
  await pressControl('button', 'Acknowledge');
}

test('a sheet with typed text does not cover the Anchor tab after an alarm', async () => {
  await acknowledgeAlarmWhileTyping();
  expect(screen.queryByLabelText('Note')).toBeNull();
});

test('text typed before an alarm is there on return to its tab', async () => {
  await acknowledgeAlarmWhileTyping();
  await pressControl('tab', /Tracks/);
  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Soft mud');
});
