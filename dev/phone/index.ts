import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { DevSettings } from 'react-native';

import { createNativeAdapters } from '../../src/native';
import { onMobAction } from '../../src/native/notifications';
import { Root } from '../../src/Root';
import { createFakeDevice } from '../headless/fakeDevice';
import { launchApp } from '../headless/launch';
import { createSystemAdapters } from '../headless/system';
import { loadBundledScenario, SCENARIO_NAMES } from '../scenarios/bundled';
import { createSimulator } from '../simulator';
import { DEFAULT_SCENARIO } from '../simulator/scenario';

const real = createNativeAdapters();
const fakeDevice = createFakeDevice(real.clock);
const { position, motion } = createSystemAdapters(fakeDevice);
const simulator = createSimulator(fakeDevice, loadBundledScenario(DEFAULT_SCENARIO));

real.keepAlive.registerRedeliveredTasks();
// The real location task still runs, since it keeps the process awake, but its fixes are dropped.
real.position.defineTask(async () => {});
real.device.watchForeground((foreground) => simulator.set({ foreground }));

const app = launchApp(fakeDevice, {
  ...real,
  motion,
  position: {
    watch: position.watch,
    async setBackground(mode) {
      await Promise.all([position, real.position].map((port) => port.setBackground(mode)));
    },
  },
});

onMobAction(() => app.ready.then(app.services.mob.press));

for (const scenario of SCENARIO_NAMES.map(loadBundledScenario)) {
  DevSettings.addMenuItem(scenario.title, () => simulator.play(scenario));
}

registerRootComponent(() => createElement(Root, { app }));
