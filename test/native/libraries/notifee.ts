/** Notifee's own JavaScript, so that its validators judge every call, over a native side in memory. */
import { NativeModules } from 'react-native';

const tray = {
  channels: new Map(),
  categories: [],
  shown: new Map(),
  scheduled: new Map(),
  settings: { authorizationStatus: 1, android: { alarm: 1 }, ios: {} },
  batteryOptimised: false,
  /** The app's handlers, by `foreground` and `background`. */
  handlers: {},
};

const native = {
  ANDROID_API_LEVEL: 36,
  addListener() {},
  removeListeners() {},
  createChannel: async (channel) => void tray.channels.set(channel.id, channel),
  setNotificationCategories: async (categories) => void (tray.categories = categories),
  displayNotification: async (notification) => void tray.shown.set(notification.id, notification),
  createTriggerNotification: jest.fn(
    async (notification, trigger) =>
      void tray.scheduled.set(notification.id, { notification, trigger }),
  ),
  getTriggerNotifications: async () => [...tray.scheduled.values()],
  cancelTriggerNotificationsWithIds: async (ids) => ids.forEach((id) => tray.scheduled.delete(id)),
  async cancelAllNotificationsWithIds(ids) {
    for (const id of ids) {
      tray.shown.delete(id);
      tray.scheduled.delete(id);
    }
  },
  getNotificationSettings: async () => tray.settings,
  isBatteryOptimizationEnabled: async () => tray.batteryOptimised,
  requestPermission: jest.fn(async () => tray.settings),
  openNotificationSettings: jest.fn(async () => {}),
  openAlarmPermissionSettings: jest.fn(async () => {}),
  openBatteryOptimizationSettings: jest.fn(async () => {}),
};
NativeModules.NotifeeApiModule = native;

const library = jest.requireActual('@notifee/react-native');
library.default.onForegroundEvent = (handler) => void (tray.handlers.foreground = handler);
library.default.onBackgroundEvent = (handler) => void (tray.handlers.background = handler);

module.exports = { ...library, __esModule: true, tray, native };
