import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createApp } from './src/createApp';
import { createNativeAdapters } from './src/native';
import { onMobAction } from './src/native/notifications';
import { logUncaughtErrors } from './src/native/uncaughtErrors';
import { Root } from './src/Root';

const adapters = createNativeAdapters();
logUncaughtErrors(adapters.clock, adapters.logger);

export const app = createApp(adapters);

/** The system may start the process just for this, with no screen, and end it right afterwards. */
async function runHeadless(task: () => void): Promise<void> {
  await app.ready;
  task();
  await app.flush();
}

adapters.keepAlive.registerRedeliveredTasks();
adapters.position.defineTask((fixes) => runHeadless(() => app.services.feed.deliver(fixes)));
onMobAction(() => runHeadless(app.services.mob.press));

registerRootComponent(() => createElement(Root, { app }));
