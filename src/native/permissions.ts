import notifee, { AuthorizationStatus } from '@notifee/react-native';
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

export function createNativePermissions(): PermissionsPort {
  // Android reports a question that was never put as a refusal.
  let mayAskToNotify = Platform.OS === 'android' && Platform.Version >= FIRST_ANDROID_THAT_ASKS;

  async function checkNotifications(): Promise<Grant> {
    const { authorizationStatus } = await notifee.getNotificationSettings();
    if (authorizationStatus === AuthorizationStatus.AUTHORIZED) return 'granted';
    return authorizationStatus === AuthorizationStatus.DENIED && !mayAskToNotify
      ? 'denied'
      : 'unasked';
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
        mayAskToNotify = false;
        return notifee.requestPermission({
          alert: true,
          sound: true,
          badge: false,
          carPlay: false,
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
