import notifee, {
  AlarmType,
  AndroidCategory,
  AndroidImportance,
  AndroidNotificationSetting,
  AndroidVisibility,
  EventType,
  TriggerType,
  type AndroidChannel,
  type Event,
  type Notification as NotifeeNotification,
} from '@notifee/react-native';
import { Platform } from 'react-native';

import { ALARM_PATTERNS_MS, soundFileName } from '../domain/anchor/alarmPatterns';
import { t } from '../i18n';
import type { ClockPort } from '../ports/clock';
import type { Notification, NotificationsPort } from '../ports/notifications';

/** The drawable that plugins/withAlarmNotifications.ts adds. */
export const NOTIFICATION_ICON = 'notification_icon';

const MOB_ACTION = 'mob';

/** iOS never loops a sound, so there a scheduled alarm is a series of notifications. */
const IOS_SERIES = { length: 6, everyMs: 30_000 };

const seriesIds = (id: string): string[] =>
  Platform.OS === 'ios' ? Array.from(IOS_SERIES, (_, i) => (i === 0 ? id : `${id}.${i}`)) : [id];

/** A channel with no sound is silent. Android fixes the sound for good, so a new one needs a new id. */
function channelFor({ kind, siren = 'dragging' }: Notification): AndroidChannel {
  if (kind === 'ongoing') {
    const name = t('alarm.channel.ongoing');
    return {
      id: kind,
      name,
      importance: AndroidImportance.DEFAULT,
      vibration: false,
      badge: false,
    };
  }
  const importance = AndroidImportance.HIGH;
  if (kind === 'news')
    return { id: kind, name: t('alarm.channel.news'), importance, sound: 'default' };
  return {
    id: `alarm-${siren}`,
    name: t(`alarm.title.${siren}`),
    importance,
    bypassDnd: true,
    sound: soundFileName(siren),
    vibrationPattern: [...ALARM_PATTERNS_MS[siren]],
  };
}

async function forAndroid(notification: Notification): Promise<NotifeeNotification> {
  const { id, kind, title, body, withMob } = notification;
  const opensApp = (actionId: string) => ({ id: actionId, launchActivity: 'default' });
  const android = {
    channelId: await notifee.createChannel(channelFor(notification)),
    smallIcon: NOTIFICATION_ICON,
    visibility: AndroidVisibility.PUBLIC,
    pressAction: opensApp('default'),
    actions: withMob
      ? [{ title: t('common.backgroundTasks.mob'), pressAction: opensApp(MOB_ACTION) }]
      : [],
    ...(kind === 'ongoing' && { ongoing: true, autoCancel: false, onlyAlertOnce: true }),
    ...(kind === 'alarm' && { category: AndroidCategory.ALARM, loopSound: true }),
  };
  return { id, title, body, android };
}

async function forIos(notification: Notification): Promise<NotifeeNotification> {
  const { id, kind, title, body, withMob, siren = 'dragging' } = notification;
  if (withMob) {
    // Without `foreground`, so that the press counts at once and not after unlocking.
    const actions = [{ id: MOB_ACTION, title: t('common.backgroundTasks.mob'), destructive: true }];
    await notifee.setNotificationCategories([{ id: MOB_ACTION, actions }]);
  }
  const ios = {
    sound: kind === 'alarm' ? `${soundFileName(siren)}.wav` : 'default',
    interruptionLevel: 'timeSensitive' as const,
    ...(withMob && { categoryId: MOB_ACTION }),
  };
  return { id, title, body, ios };
}

const compose = Platform.OS === 'android' ? forAndroid : forIos;

/** Without this permission, Android drops an exact trigger and reports no error. */
export async function mayScheduleExactly(): Promise<boolean> {
  const { android } = await notifee.getNotificationSettings();
  return android.alarm !== AndroidNotificationSetting.DISABLED;
}

export const createNativeNotifications = (clock: ClockPort): NotificationsPort => ({
  async show(notification) {
    // iOS has no notification that stays; its location indicator shows that the app is running.
    if (notification.kind === 'ongoing' && Platform.OS === 'ios') return;
    await notifee.displayNotification(await compose(notification));
  },

  async schedule(notification, delayMs) {
    const [content, exact] = await Promise.all([compose(notification), mayScheduleExactly()]);
    const type = exact ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_AND_ALLOW_WHILE_IDLE;
    const ids = notification.kind === 'alarm' ? seriesIds(notification.id) : [notification.id];
    await Promise.all(
      ids.map((id, i) =>
        notifee.createTriggerNotification(
          { ...content, id },
          {
            type: TriggerType.TIMESTAMP,
            timestamp: clock.nowMs() + delayMs + i * IOS_SERIES.everyMs,
            alarmManager: { type },
          },
        ),
      ),
    );
  },

  cancel: (id) => notifee.cancelAllNotifications(seriesIds(id)),
});

/** For the entry file, since a press may start the app with no screen. */
export function onMobAction(press: () => Promise<void>): void {
  async function handle({ type, detail }: Event): Promise<void> {
    if (type === EventType.ACTION_PRESS && detail.pressAction?.id === MOB_ACTION) await press();
  }
  notifee.onForegroundEvent((event) => void handle(event));
  notifee.onBackgroundEvent(handle);
}
