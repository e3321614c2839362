/** Notifee's own JavaScript, so that its validators judge every call, over a native side in memory. */
import { NativeModules, Platform } from 'react-native';

import systemTexts from '../../../assets/systemTexts.json';

const HIGH_IMPORTANCE = 4;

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

/** The state of a new installation, once plugins/withAlarmChannels.ts has created its channels. */
function resetTray() {
  for (const collection of [tray.channels, tray.shown, tray.scheduled]) collection.clear();
  tray.settings.authorizationStatus = 1;
  for (const [id, name] of Object.entries(systemTexts.en.channels)) {
    const settings = { importance: HIGH_IMPORTANCE, bypassDnd: true, soundURI: id, usage: 'alarm' };
    tray.channels.set(id, { id, name, ...settings });
  }
}
resetTray();

/** Android changes only these of an existing channel, and never raises its importance. */
async function createChannel(channel) {
  const { id, name, bypassDnd, importance, sound } = channel;
  const existing = tray.channels.get(id);
  tray.channels.set(
    id,
    existing
      ? { ...existing, name, bypassDnd, importance: Math.min(importance, existing.importance) }
      : { ...channel, soundURI: sound, usage: 'notification' },
  );
}

/** The system drops a notification without an error if it is not allowed, or has no open channel. */
async function displayNotification(notification) {
  const hasChannel =
    Platform.OS === 'ios' || tray.channels.get(notification.android.channelId)?.importance > 0;
  const isAllowed = tray.settings.authorizationStatus === 1;
  if (isAllowed && hasChannel) tray.shown.set(notification.id, notification);
}

const native = {
  ANDROID_API_LEVEL: 36,
  addListener() {},
  removeListeners() {},
  createChannel,
  getChannels: async () => [...tray.channels.values()],
  setNotificationCategories: async (categories) => void (tray.categories = categories),
  displayNotification,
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

module.exports = { ...library, __esModule: true, tray, native, resetTray };
