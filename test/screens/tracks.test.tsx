import { renderApp } from '../support/renderApp';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { settle } from '../support/harness';
import { startRecording } from '../support/tracks';

async function openTracksTab(harness) {
  await renderApp(harness);
  fireEvent.press(await screen.findByRole('tab', { name: /Tracks/ }));
  await act(settle);
}

test('a recording reads "Under way" before its departure is confirmed', async () => {
  const harness = await startRecording();
  await harness.sail(60, { sogKn: 0 });
  await harness.sail(5);
  await openTracksTab(harness);
  expect(harness.state('tracks').underWay).toBe(false);
  expect(await screen.findByTestId('recording')).toHaveTextContent(/Under way/);
});

test('the recording chip reads "Paused" while location is approximate', async () => {
  const harness = await startRecording({ grants: { preciseLocation: 'denied' } });
  await renderApp(harness);
  expect(await screen.findByRole('button', { name: /REC Paused/ })).toBeOnTheScreen();
});

test("a track does not show another track's export as its own", async () => {
  const harness = await startRecording();
  await harness.sail(11);
  await harness.stop();
  await openTracksTab(harness);
  const row = await screen.findByTestId('track-row');
  act(() => harness.app.stores.tracks.setState({ exporting: { id: 'other', progress: 0.5 } }));
  fireEvent.press(row);
  await act(settle);
  expect(await screen.findByRole('button', { name: /Export GPX/ })).toBeOnTheScreen();
});
