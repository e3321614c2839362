import { bootPhone } from './bootPhone';

import AsyncStorage from '@react-native-async-storage/async-storage';
import { playing } from 'expo-audio';
import { locationAt, receiver } from 'expo-location';
import { sendToTasks } from 'expo-task-manager';

import { createManualClock } from '../../dev/headless/clock';
import { anchored } from '../unit/anchor/anchored';

// No screen is ever drawn here.
jest.doMock('../../src/routes', () => ({}));

test('a process started with no screen for the third fix outside rings, and stores that', async () => {
  const killed = await anchored({ clock: createManualClock(Date.now() - 3000) });
  await killed.lie(30, 2);
  await AsyncStorage.setItem('anchor', killed.adapters.storage.records.get('anchor'));
  // The killed process had registered the task.
  receiver.taskOptions = {};

  await bootPhone('background');
  expect(playing()).toEqual([]);
  await sendToTasks([locationAt(killed.at)]);
  expect(playing()).toHaveLength(1);
  const { watch } = JSON.parse(await AsyncStorage.getItem('anchor')).data;
  expect(watch).toMatchObject({ state: 'alarm', cause: 'dragging' });
}, 300_000);
