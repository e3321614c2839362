import {
  AndroidConfig,
  CodeGenerator,
  withMainApplication,
  withPlugins,
  withStringsXml,
  type ConfigPlugin,
} from 'expo/config-plugins';

import systemTexts from '../assets/systemTexts.json';

/**
 * One channel for each siren; `id` also names its string resource. Android fixes a channel's sound
 * and vibration when it is created, so changing either takes a new id. A config plugin cannot import
 * the app's TypeScript, so a test compares `patternMs` with `ALARM_PATTERNS_MS`.
 */
const ALARM_CHANNELS = [
  {
    id: 'siren_dragging',
    sound: 'dragging',
    patternMs: [280, 70, 280, 70, 280, 70, 280, 70, 280, 320],
  },
  { id: 'siren_no_fix', sound: 'no_fix', patternMs: [1500, 500] },
  {
    id: 'siren_link_lost',
    sound: 'link_lost',
    patternMs: [600, 130, 200, 130, 600, 340],
  },
];

/** Version 1.0's channels, which a muted ringer silences. */
const OBSOLETE_CHANNEL_IDS = ['alarm-dragging', 'alarm-no-fix', 'alarm-link-lost'];

const channelStatements = [
  ...ALARM_CHANNELS.map(
    ({ id, sound, patternMs }) =>
      `createAlarmChannel("${id}", R.string.${id}, "${sound}", longArrayOf(0, ${patternMs.join(', ')}))`,
  ),
  ...OBSOLETE_CHANNEL_IDS.map((id) => `manager.deleteNotificationChannel("${id}")`),
];

/**
 * Runs in `Application.onCreate`, so the channels exist in a process that starts with no screen. An
 * existing channel keeps its name, which the app sets in its own language.
 */
export const CHANNELS_KOTLIN = `    if (android.os.Build.VERSION.SDK_INT >= android.os.Build.VERSION_CODES.O) {
      val manager = getSystemService(android.app.NotificationManager::class.java)
      val attributes = android.media.AudioAttributes.Builder()
        .setUsage(android.media.AudioAttributes.USAGE_ALARM)
        .setContentType(android.media.AudioAttributes.CONTENT_TYPE_SONIFICATION)
        .build()
      fun createAlarmChannel(id: String, nameId: Int, sound: String, pattern: LongArray) {
        val importance = android.app.NotificationManager.IMPORTANCE_HIGH
        val name = manager.getNotificationChannel(id)?.name ?: getString(nameId)
        val channel = android.app.NotificationChannel(id, name, importance)
        channel.setSound(android.net.Uri.parse("android.resource://$packageName/raw/$sound"), attributes)
        channel.setVibrationPattern(pattern)
        channel.setBypassDnd(true)
        manager.createNotificationChannel(channel)
      }
      ${channelStatements.join('\n      ')}
    }`;

/** The default resources. `locales` in app.config.ts adds their translations. */
const withChannelNames: ConfigPlugin = (config) =>
  withStringsXml(config, (mod) => {
    const items = Object.entries(systemTexts.en.channels).map(([id, name]) =>
      AndroidConfig.Resources.buildResourceItem({ name: id, value: name }),
    );
    mod.modResults = AndroidConfig.Strings.setStringItem(items, mod.modResults);
    return mod;
  });

const withChannelCreation: ConfigPlugin = (config) =>
  withMainApplication(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: CHANNELS_KOTLIN,
      tag: 'alarm-channels',
      anchor: /super\.onCreate\(\)/,
      offset: 1,
      comment: '    //',
    }).contents;
    return mod;
  });

/** Creates Android channels with `USAGE_ALARM`, which sound on a muted phone. Notifee cannot. */
const withAlarmChannels: ConfigPlugin = (config) =>
  withPlugins(config, [withChannelNames, withChannelCreation]);

export default withAlarmChannels;
