import 'react-native-get-random-values';

import { registerRootComponent } from 'expo';
import { createElement } from 'react';

import { createApp } from './src/createApp';
import { createNativeAdapters } from './src/native';
import { onMobAction } from './src/native/notifications';
import { Root } from './src/Root';

const adapters = createNativeAdapters();

export const app = createApp(adapters);

/** The system may start the process just for this, with no screen, and end it right afterwards. */
async function withoutScreen(work: () => void): Promise<void> {
  await app.ready;
  work();
  await app.flush();
}

adapters.position.defineTask((fixes) => withoutScreen(() => app.services.feed.deliver(fixes)));
onMobAction(() => withoutScreen(app.services.mob.press));

registerRootComponent(() => createElement(Root, { app }));
