import notifee, {
  AndroidCategory,
  AndroidVisibility,
  type Notification as NotifeeNotification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { soundFileName } from '../domain/anchor/alarmPatterns';
import { t } from '../i18n';
import type { Notification } from '../ports/notifications';
import { createNewsChannel, createSilentChannel, getAlarmChannelId } from './notificationChannels';
import { canSendCriticalAlerts } from './notificationSettings';

/** The drawable that plugins/withAlarmNotifications.ts adds. */
export const NOTIFICATION_ICON = 'notification_icon';

export const MOB_ACTION = 'mob';

const DEFAULT_SIREN = 'dragging';

const getSoundName = ({ siren = DEFAULT_SIREN }: Notification) => soundFileName(siren);

/** Returns the id of the notification's Android channel, which it creates if needed. */
async function prepareChannel(notification: Notification): Promise<string> {
  const { kind, isSilent, siren = DEFAULT_SIREN } = notification;
  if (kind === 'alarm') return getAlarmChannelId(siren);
  return kind === 'news' && !isSilent ? createNewsChannel() : createSilentChannel();
}

async function createAndroidOptions(notification: Notification): Promise<NotificationAndroid> {
  const { kind, withMob } = notification;
  const createLaunchAction = (id: string) => ({ id, launchActivity: 'default' });
  return {
    channelId: await prepareChannel(notification),
    smallIcon: NOTIFICATION_ICON,
    visibility: AndroidVisibility.PUBLIC,
    pressAction: createLaunchAction('default'),
    actions: withMob
      ? [{ title: t('common.backgroundTasks.mob'), pressAction: createLaunchAction(MOB_ACTION) }]
      : [],
    ...(kind === 'ongoing' && { ongoing: true, autoCancel: false, onlyAlertOnce: true }),
    ...(kind === 'alarm' && {
      category: AndroidCategory.ALARM,
      loopSound: true,
      // For Android 7, which has no channels.
      sound: getSoundName(notification),
    }),
  };
}

async function getIosAlertOptions(notification: Notification): Promise<NotificationIOS> {
  if (notification.kind === 'alarm') {
    const sound = `${getSoundName(notification)}.wav`;
    return (await canSendCriticalAlerts())
      ? { sound, interruptionLevel: 'critical', critical: true, criticalVolume: 1 }
      : { sound, interruptionLevel: 'timeSensitive' };
  }
  if (!notification.isSilent) return { sound: 'default', interruptionLevel: 'timeSensitive' };
  return {
    interruptionLevel: 'passive',
    foregroundPresentationOptions: { banner: false, sound: false, list: true },
  };
}

async function createIosOptions(notification: Notification): Promise<NotificationIOS> {
  const options = await getIosAlertOptions(notification);
  if (!notification.withMob) return options;
  // Without `foreground`, so that the press counts at once and not after unlocking.
  const actions = [{ id: MOB_ACTION, title: t('common.backgroundTasks.mob'), destructive: true }];
  await notifee.setNotificationCategories([{ id: MOB_ACTION, actions }]);
  return { ...options, categoryId: MOB_ACTION };
}

export async function createNotificationContent(
  notification: Notification,
): Promise<NotifeeNotification> {
  const { id, title, body } = notification;
  return Platform.OS === 'android'
    ? { id, title, body, android: await createAndroidOptions(notification) }
    : { id, title, body, ios: await createIosOptions(notification) };
}
