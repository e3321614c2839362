import '@expo/metro-runtime';

import { RobotoCondensed_700Bold } from '@expo-google-fonts/roboto-condensed/700Bold';
import { registerRootComponent } from 'expo';
import { loadAsync } from 'expo-font';
import { enableScreens } from 'react-native-screens';

import { createControls } from './browser/controls';
import { readSetup } from './browser/setup';
import { Stage } from './panel/Stage';

function start(log?: string): void {
  const setup = { log, ...readSetup() };
  const controls = createControls(setup);
  window.simulator = controls;
  registerRootComponent(() => <Stage controls={controls} withPanel={setup.panel !== 'off'} />);
}

// Detaches inactive tabs, which is the default on a phone.
enableScreens();

// A phone build embeds these.
void loadAsync({
  'RobotoCondensed-Bold': RobotoCondensed_700Bold,
  MaterialDesignIcons: require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf'),
});

// Only Metro has a log to offer: the one named on its command line.
if (__DEV__) void fetch('/simulator/log').then(async (answer) => start(await answer.text()));
else start();
