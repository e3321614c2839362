import notifee, { AndroidNotificationSetting, IOSNotificationSetting } from '@notifee/react-native';

/** Without this permission, Android drops an exact trigger and reports no error. */
export async function canScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

/** For iOS: true only if the build has the entitlement and the user has allowed them. */
export async function canSendCriticalAlerts(): Promise<boolean> {
  const { ios } = await notifee.getNotificationSettings();
  return ios.criticalAlert === IOSNotificationSetting.ENABLED;
}
