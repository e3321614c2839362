import { bootPhone, setAppState } from './bootPhone';

import { act, render, screen } from '@testing-library/react-native';

import { awakeTags } from './libraries/expoKeepAwake';
import { locationAt, receiver, sendToWatches } from './libraries/expoLocation';
import { sendToTasks } from './libraries/expoTaskManager';
import { tray } from './libraries/notifee';

let app, Phone;
beforeAll(async () => ({ app, Phone } = await bootPhone()), 300_000);

test('a fix from expo-location reaches the tiles', async () => {
  render(<Phone />);
  await screen.findByTestId('lat');
  await act(async () =>
    sendToWatches(locationAt({ lat: 41.4807, lon: -81.6886 }, { speed: 4.7329 })),
  );

  expect(screen.getByTestId('lat')).toHaveTextContent('41° 28.842′ N');
  expect(screen.getByTestId('lon')).toHaveTextContent('081° 41.316′ W');
  expect(screen.getByTestId('sog')).toHaveTextContent('9.2');
  expect(awakeTags).toContain('instruments');
});

test('with no screen, the task feeds the same app and the notification’s MOB button marks the spot', async () => {
  app.services.mob.press();
  await jest.advanceTimersByTimeAsync(10_000);
  await setAppState('background');
  expect(receiver.watches.size).toBe(0);
  expect(receiver.taskOptions).not.toBeNull();

  await sendToTasks([locationAt({ lat: 41.4807, lon: -81.68803 })]);
  await tray.handlers.background({ type: 2, detail: { pressAction: { id: 'mob' } } });
  const stored = JSON.parse(await app.adapters.storage.get('mob'));
  expect(stored.data.offered).toMatchObject({ lon: -81.68803, approximate: false });
});
