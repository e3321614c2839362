import type { Alert } from '../../domain/alert';
import { LOW_VOLUME } from '../../domain/anchor/readinessIssues';
import type { LengthUnit } from '../../domain/settings';
import { t } from '../../i18n';
import { VOLUME_STREAMS, type VolumeStream } from '../../ports/alarm';
import type { Notification } from '../../ports/notifications';
import { formatDistance } from '../../presentation/quantities';
import type { FeatureContext } from '../featureContext';
import { createLatestCommandQueue } from '../latestCommandQueue';
import { getAlarmCause } from './alarmText';
import { getAlertDefinition, getAlertText, isAnchorAlarm } from './alertTable';

const NOTIFICATION_ID = 'alarm';
/** iOS plays a notification's sound once, and Android stops it when the tray is opened. */
const NOTIFICATION_PERIOD_MS = 10_000;

function createAlarmNotification(alert: Alert, lengthUnit: LengthUnit): Notification {
  const { title, body } = getAlertText(alert);
  const notification = { id: NOTIFICATION_ID, kind: 'alarm', title, body, withMob: true } as const;
  if (!isAnchorAlarm(alert)) return notification;

  const siren = getAlarmCause(alert);
  if (alert.distM === null) return { ...notification, siren };
  const distanceText = t(alert.positionAgeS === null ? 'alarm.distance' : 'alarm.lastDistance', {
    distance: formatDistance(alert.distM, lengthUnit).text,
  });
  return { ...notification, siren, body: `${body} ${distanceText}` };
}

/** Holds one stream at full volume during a sound, and restores the user's level afterwards. */
function createVolumeOverride(context: FeatureContext, stream: VolumeStream) {
  const { alarm } = context.adapters;
  const sendCommand = createLatestCommandQueue(context, `set ${stream} volume`);
  let userVolume: number | null = null;
  let isOverridden = false;

  async function saveVolume(): Promise<void> {
    userVolume ??= await alarm.getVolume(stream);
  }

  const raiseVolume = () => alarm.setVolume(stream, 1);

  /** Never below `LOW_VOLUME`: the system may refuse to raise it for the next alarm. */
  async function restoreVolume(): Promise<void> {
    if (userVolume !== null) await alarm.setVolume(stream, Math.max(LOW_VOLUME, userVolume));
    userVolume = null;
  }

  return (shouldOverride: boolean): void => {
    if (shouldOverride && !isOverridden) sendCommand(saveVolume);
    isOverridden = shouldOverride;
    sendCommand(shouldOverride ? raiseVolume : restoreVolume);
  };
}

/**
 * Drives sound, vibration, volume and the alarm notification for the alert that is heard. Each has
 * its own command queue, so that a failure of one cannot stop another.
 */
export function createAlarmOutputController(context: FeatureContext) {
  const { adapters, elapsedClock } = context;
  const { alarm, notifications } = adapters;
  const sendSoundCommand = createLatestCommandQueue(context, 'set sound');
  const sendVibrationCommand = createLatestCommandQueue(context, 'set vibration');
  const sendNotificationCommand = createLatestCommandQueue(context, 'update alarm notification');
  const volumeOverrides = VOLUME_STREAMS.map((stream) => createVolumeOverride(context, stream));
  let isSounding = false;
  let posted: { kind: Alert['kind']; atMs: number } | null = null;

  function cancelNotification(): void {
    posted = null;
    sendNotificationCommand(() => notifications.cancel(NOTIFICATION_ID));
  }

  function updateNotification(alert: Alert | null): void {
    if (!alert || getAlertDefinition(alert.kind).notification !== 'alarm') {
      if (posted) cancelNotification();
      return;
    }
    const elapsedMs = elapsedClock.getElapsedMs();
    if (posted?.kind === alert.kind && elapsedMs - posted.atMs < NOTIFICATION_PERIOD_MS) return;
    posted = { kind: alert.kind, atMs: elapsedMs };
    sendNotificationCommand(() =>
      notifications.show(
        createAlarmNotification(alert, context.stores.settings.getState().lengthUnit),
      ),
    );
  }

  return {
    isSounding: () => isSounding,

    /** Call on every tick: repeating the commands restarts an output that was interrupted. */
    setAudibleAlert(alert: Alert | null): void {
      if (!alert && !isSounding) return;
      const sound = alert && getAlertDefinition(alert.kind).sound;
      isSounding = alert !== null;
      sendSoundCommand(() => alarm.setSound(sound));
      sendVibrationCommand(() => alarm.setVibration(sound));
      for (const setOverridden of volumeOverrides) setOverridden(isSounding);
      updateNotification(alert);
    },

    /** Removes an alarm notification that an earlier process left looping. */
    cancelStaleNotification(): void {
      if (!posted) cancelNotification();
    },
  };
}
