import { renderApp } from '../support/renderApp';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { startHarness } from '../support/harness';

const pressControl = async (role, name) => fireEvent.press(await screen.findByRole(role, { name }));

test('a pasted position is shown before it is saved, and then listed by its distance', async () => {
  const harness = await startHarness();
  await harness.sail(3, { sogKn: 0 });
  await harness.services.waypoints.addItem({ name: 'Far', lat: 38, lon: -123 });
  await renderApp(harness);
  await pressControl('tab', /Tracks/);
  await pressControl('radio', 'Waypoints');
  await pressControl('button', /New waypoint/);
  expect(screen.getByTestId('position-preview')).toHaveTextContent(/At the boat/);

  fireEvent.changeText(screen.getByLabelText('Latitude'), '37.8168, -122.4365');
  expect(screen.getByTestId('position-preview')).toHaveTextContent(
    /37°\s49.008′\sN\s+122°\s26.190′\sW1500\sm from the boat/,
  );
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Save' })));

  const [first, second] = screen.getAllByTestId('waypoint-row');
  expect(first).toHaveTextContent(/^Waypoint 1/);
  expect(second).toHaveTextContent(/^Far/);
});
