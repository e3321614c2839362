import notifee, { AuthorizationStatus, IOSNotificationSetting } from '@notifee/react-native';
import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';

import type { Grant, PermissionKind, PermissionsPort } from '../ports/permissions';

const FIRST_ANDROID_THAT_ASKS = 33;

const grantOf = ({ status }: { status: string }): Grant =>
  status === 'granted' ? 'granted' : status === 'undetermined' ? 'unasked' : 'denied';

/** An approximate permission also reports "granted". */
async function checkPrecision(): Promise<Grant> {
  const { granted, android, ios } = await Location.getForegroundPermissionsAsync();
  if (!granted) return 'unasked';
  return android?.accuracy === 'fine' || ios?.accuracy === 'full' ? 'granted' : 'denied';
}

/** `usesCriticalAlerts` tells whether the iOS build has the entitlement. */
export function createNativePermissions(usesCriticalAlerts: boolean): PermissionsPort {
  const hasAndroidPrompt = Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_THAT_ASKS;
  let hasRequestedNotifications = false;

  async function checkNotifications(): Promise<Grant> {
    const { authorizationStatus, ios } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.AUTHORIZED) {
      // After an update that adds the entitlement, iOS has a second prompt to show.
      const hasCriticalPrompt =
        usesCriticalAlerts && ios.criticalAlert === IOSNotificationSetting.NOT_SUPPORTED;
      return hasCriticalPrompt && !hasRequestedNotifications ? 'unasked' : 'granted';
    }
    if (authorizationStatus !== AuthorizationStatus.DENIED) return 'unasked';
    // Android reports a permission that was never requested as denied.
    return hasAndroidPrompt && !hasRequestedNotifications ? 'unasked' : 'denied';
  }

  const kinds: Record<PermissionKind, { check(): Promise<Grant>; ask?(): Promise<unknown> }> = {
    location: {
      check: () => Location.getForegroundPermissionsAsync().then(grantOf),
      ask: () => Location.requestForegroundPermissionsAsync(),
    },
    locationServices: {
      check: async () => ((await Location.hasServicesEnabledAsync()) ? 'granted' : 'denied'),
    },
    preciseLocation: {
      check: checkPrecision,
      ask: () => Location.requestForegroundPermissionsAsync(),
    },
    backgroundLocation: {
      check: () => Location.getBackgroundPermissionsAsync().then(grantOf),
      ask: () => Location.requestBackgroundPermissionsAsync(),
    },
    notifications: {
      check: checkNotifications,
      ask() {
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
      check: () => Camera.getCameraPermissionsAsync().then(grantOf),
      ask: () => Camera.requestCameraPermissionsAsync(),
    },
  };

  return {
    check: (kind) => kinds[kind].check(),
    request: async (kind) => void (await kinds[kind].ask?.()),
    openSettings(kind) {
      if (Platform.OS !== 'android') return Linking.openSettings();
      if (kind === 'locationServices')
        return Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS');
      return kind === 'notifications' ? notifee.openNotificationSettings() : Linking.openSettings();
    },
  };
}
