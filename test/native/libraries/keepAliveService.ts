/** The Android service of react-native-background-actions, which extends HeadlessJsTaskService. */
import { AppRegistry } from 'react-native';

const activeTaskIds = new Set();
let lastTaskId = 0;

export const keepAliveService = {
  /** The options of the last start, which Android redelivers after a kill. Null once stopped. */
  intent: null,
  /** The options of the last `updateNotification`. */
  updatedOptions: null,
  holdsWakeLock: false,
  /** False makes `startForeground` fail, after the library's `start` has resolved. */
  canStartForeground: true,
  startCount: 0,

  handleStartCommand(intent) {
    if (!keepAliveService.canStartForeground) return keepAliveService.stopService();
    Object.assign(keepAliveService, { intent, holdsWakeLock: true });
    keepAliveService.startCount += 1;
    lastTaskId += 1;
    activeTaskIds.add(lastTaskId);
    AppRegistry.startHeadlessTask(lastTaskId, intent.taskName, intent);
  },

  notifyTaskFinished(taskId) {
    activeTaskIds.delete(taskId);
    if (activeTaskIds.size === 0) keepAliveService.stopService();
  },

  handleProcessDeath() {
    activeTaskIds.clear();
    keepAliveService.holdsWakeLock = false;
  },

  stopService() {
    keepAliveService.handleProcessDeath();
    keepAliveService.intent = null;
  },
};
