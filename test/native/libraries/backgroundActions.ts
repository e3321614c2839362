/** The library's own JavaScript, which names the tasks, over a fake of its Android module. */
import { NativeModules } from 'react-native';

import { keepAliveService } from './keepAliveService';

/** The module stops only a service that it started in this process. */
let hasOwnIntent = false;

function stopOwnService() {
  if (hasOwnIntent) keepAliveService.stopService();
  hasOwnIntent = false;
}

NativeModules.HeadlessJsTaskSupport = { notifyTaskFinished: keepAliveService.notifyTaskFinished };
NativeModules.RNBackgroundActions = {
  addListener() {},
  removeListeners() {},
  stop: async () => stopOwnService(),
  updateNotification: async (options) => void (keepAliveService.updatedOptions = options),
  async start(options) {
    stopOwnService();
    hasOwnIntent = true;
    setTimeout(() => keepAliveService.handleStartCommand(options));
  },
};

// The library registers its task name again on each start, at which React Native warns.
const { warn } = console;
console.warn = (message, ...details) => {
  if (!String(message).includes('multiple times for same key')) warn(message, ...details);
};

module.exports = jest.requireActual('react-native-background-actions');
