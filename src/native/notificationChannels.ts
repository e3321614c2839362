import notifee, { AndroidImportance } from '@notifee/react-native';

import systemTexts from '../../assets/systemTexts.json';
import { soundFileName, type AlarmCause } from '../domain/anchor/alarmPatterns';
import { getLanguage, onLanguageChange, t } from '../i18n';
import type { LoggerPort } from '../ports/logger';
import { createSerialQueue } from '../services/serialQueue';

const ALARM_CHANNEL_PREFIX = 'siren_';

/** plugins/withAlarmChannels.ts creates these. A channel from Notifee would obey a muted ringer. */
export const getAlarmChannelId = (siren: AlarmCause): string =>
  ALARM_CHANNEL_PREFIX + soundFileName(siren);

export const createNewsChannel = (): Promise<string> =>
  notifee.createChannel({
    id: 'news',
    name: t('alarm.channel.news'),
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });

/** A channel with no sound is silent. `onlyAlertOnce` would sound again after a dismissal. */
export const createSilentChannel = (): Promise<string> =>
  notifee.createChannel({
    id: 'ongoing',
    name: t('alarm.channel.ongoing'),
    importance: AndroidImportance.DEFAULT,
    vibration: false,
    badge: false,
  });

/** Whether the user has blocked or muted one of the alarm channels. Only Android has channels. */
export async function hasMutedAlarmChannel(): Promise<boolean> {
  const channels = await notifee.getChannels();
  return channels
    .filter(({ id }) => id.startsWith(ALARM_CHANNEL_PREFIX))
    .some(({ importance = 0, soundURI }) => importance < AndroidImportance.DEFAULT || !soundURI);
}

const getChannelNames = (): Record<string, string> => ({
  ...systemTexts[getLanguage()].channels,
  news: t('alarm.channel.news'),
  ongoing: t('alarm.channel.ongoing'),
  // react-native-background-actions names its channel only when its service starts.
  RN_BACKGROUND_ACTIONS_CHANNEL: t('common.backgroundTasks.anchor'),
});

/**
 * Creating a channel that exists changes its name and keeps its sound and vibration. It can also lower
 * `importance` and clear `bypassDnd`, so those are passed back unchanged.
 */
async function renameChannels(): Promise<void> {
  const channels = await notifee.getChannels();
  const namesById = getChannelNames();
  for (const { id, name: oldName, importance, bypassDnd } of channels) {
    const name = namesById[id];
    if (name && name !== oldName) await notifee.createChannel({ id, name, importance, bypassDnd });
  }
}

/** Keeps the channels' names in the app's language, which may differ from the phone's. */
export function watchChannelNames(logger: LoggerPort): void {
  const queue = createSerialQueue();

  function enqueueRename(): void {
    queue.add(renameChannels).catch(logger.createErrorHandler('alarm', 'rename channels'));
  }

  onLanguageChange(enqueueRename);
  enqueueRename();
}
