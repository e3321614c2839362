import notifee, {
  AuthorizationStatus,
  IOSNotificationSetting,
  type IOSNotificationSettings,
} from '@notifee/react-native';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Grant, PermissionKind, PermissionsPort } from '../ports/permissions';
import { hasMutedAlarmChannel } from './notificationChannels';

/** Older Android versions have no prompt for notifications. */
const MIN_PROMPT_API_LEVEL = 33;

const toGrant = ({ status }: { status: string }): Grant =>
  status === 'granted' ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied';

/** An approximate permission also reports "granted". */
async function checkPrecision(): Promise<Grant> {
  const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'unasked';
  return android?.accuracy === 'fine' || ios?.accuracy === 'full' ? 'granted' : 'denied';
}

/** The user can allow notifications and still take their sound away, which silences the watchdog. */
async function areAlarmsMuted({ sound, criticalAlert }: IOSNotificationSettings): Promise<boolean> {
  if (Platform.OS === 'android') return hasMutedAlarmChannel();
  const { DISABLED, ENABLED } = IOSNotificationSetting;
  return sound === DISABLED && criticalAlert !== ENABLED;
}

/** `usesCriticalAlerts` tells whether the iOS build has the entitlement. */
export function createNativePermissions(usesCriticalAlerts: boolean): PermissionsPort {
  const hasAndroidPrompt = Platform.OS === 'android' && Platform.Version >= MIN_PROMPT_API_LEVEL;
  let hasRequestedNotifications = false;

  async function checkNotifications(): Promise<Grant> {
    const { authorizationStatus, ios } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
      if (await areAlarmsMuted(ios)) return 'denied';
      // After an update that adds the entitlement, iOS has a second prompt to show.
      const hasCriticalPrompt =
        usesCriticalAlerts && ios.criticalAlert === IOSNotificationSetting.NOT_SUPPORTED;
      return hasCriticalPrompt && !hasRequestedNotifications ? 'unasked' : 'granted';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'unasked';
    // Android reports a permission that was never requested as denied.
    return hasAndroidPrompt && !hasRequestedNotifications ? 'unasked' : 'denied';
  }

  const handlers: Record<
    PermissionKind,
    { check(): Promise<Grant>; request?(): Promise<unknown> }
  > = {
    location: {
      check: () => Location.getForegroundPermissionsAsync().then(toGrant),
      request: () => Location.requestForegroundPermissionsAsync(),
    },
    locationServices: {
      check: async () => ((await Location.hasServicesEnabledAsync()) ? 'granted' : 'denied'),
    },
    preciseLocation: {
      check: checkPrecision,
      request: () => Location.requestForegroundPermissionsAsync(),
    },
    backgroundLocation: {
      check: () => Location.getBackgroundPermissionsAsync().then(toGrant),
      request: () => Location.requestBackgroundPermissionsAsync(),
    },
    notifications: {
      check: checkNotifications,
      request() {
        hasRequestedNotifications = true;
        return notifee.requestPermission({
          alert: true,
          sound: true,
          badge: false,
          carPlay: false,
          criticalAlert: usesCriticalAlerts,
        });
      },
    },
    camera: {
      check: () => Camera.getCameraPermissionsAsync().then(toGrant),
      request: () => Camera.requestCameraPermissionsAsync(),
    },
  };

  return {
    check: (kind) => handlers[kind].check(),
    request: async (kind) => void (await handlers[kind].request?.()),
    openSettings(kind) {
      if (Platform.OS !== 'android') return Linking.openSettings();
      if (kind === 'locationServices')
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      return kind === 'notifications' ? notifee.openNotificationSettings() : Linking.openSettings();
    },
  };
}
