import type { Alert, AlertKind, AnchorAlarm } from '../../domain/alert';
import type { Sound } from '../../domain/anchor/alarmPatterns';
import { t } from '../../i18n';
import { getAlarmText } from './alarmText';

export interface AlertText {
  title: string;
  body: string;
}

interface AlertDefinition<Subject extends Alert> {
  /** Of the alerts that have a sound to play, the one with the highest priority is heard. */
  priority: number;
  sound: Sound | null;
  /** How long `sound` plays after the alert is raised. */
  soundDurationMs: number;
  /** `alarm` covers the app until it is acknowledged. `toast` shows once, unless cleared first. */
  screen: 'alarm' | 'toast' | null;
  /** `alarm` repeats with the siren while the alert is heard. `news` stays until it is cleared. */
  notification: 'alarm' | 'news' | null;
  /** The toast's tone, if it is not a warning. */
  tone?: 'good';
  getText(alert: Subject): AlertText;
}

const ALARM = { soundDurationMs: Infinity, screen: 'alarm', notification: 'alarm' } as const;
const WARNING = {
  sound: 'warning',
  soundDurationMs: 5000,
  screen: 'toast',
  notification: 'news',
} as const;

const ALERT_TABLE = {
  mob: {
    priority: 110,
    sound: 'mob',
    soundDurationMs: 2700,
    screen: null,
    notification: null,
    getText: () => ({ title: t('mob.title'), body: t('mob.refusal.advice') }),
  },
  dragging: { ...ALARM, priority: 100, sound: 'dragging', getText: getAlarmText },
  'remote-dragging': { ...ALARM, priority: 95, sound: 'dragging', getText: getAlarmText },
  'no-fix': { ...ALARM, priority: 90, sound: 'no-fix', getText: getAlarmText },
  'remote-no-fix': { ...ALARM, priority: 85, sound: 'no-fix', getText: getAlarmText },
  'link-lost': { ...ALARM, priority: 80, sound: 'link-lost', getText: getAlarmText },
  'start-failed': {
    ...ALARM,
    priority: 70,
    sound: 'no-fix',
    screen: null,
    getText: ({ features }) => ({
      title: t('diagnostics.startFailed.title', { features }),
      body: t('diagnostics.startFailed.body'),
    }),
  },
  'sound-test': {
    ...ALARM,
    priority: 60,
    sound: 'dragging',
    screen: null,
    getText: () => ({ title: t('alarm.test.title'), body: t('alarm.test.body') }),
  },
  'foreground-only': {
    ...WARNING,
    priority: 50,
    getText: ({ reason }) => ({
      title: t('pairing.screenOn.title'),
      body: t(
        reason === 'location'
          ? 'pairing.screenOn.body'
          : 'anchor.readinessIssue.backgroundRefused.body',
      ),
    }),
  },
  'not-saved': {
    ...WARNING,
    priority: 45,
    getText: () => ({
      title: t('anchor.readinessIssue.notSaved.title'),
      body: t('anchor.readinessIssue.notSaved.body'),
    }),
  },
  battery: {
    ...WARNING,
    priority: 40,
    getText: ({ pct }) => ({
      title: t('alarm.battery.title', { pct }),
      body: t('alarm.battery.body'),
    }),
  },
  'boat-battery': {
    ...WARNING,
    priority: 35,
    getText: ({ pct }) => ({
      title: t('pairing.boatBattery.title', { pct }),
      body: t('pairing.boatBattery.body'),
    }),
  },
  'not-armed': {
    ...WARNING,
    priority: 30,
    getText: ({ role }) => ({
      title: t('pairing.notArmed.title'),
      body: t(`pairing.notArmed.${role}`),
    }),
  },
  'watcher-gone': {
    ...WARNING,
    priority: 25,
    getText: () => ({ title: t('pairing.watcherGone.title'), body: t('pairing.watcherGone.body') }),
  },
  'watcher-not-told': {
    ...WARNING,
    priority: 22,
    sound: null,
    getText: () => ({ title: t('pairing.notTold.title'), body: t('pairing.notTold.body') }),
  },
  'not-ready': {
    ...WARNING,
    priority: 20,
    sound: null,
    getText: ({ issue }) => ({
      title: t(`anchor.readinessIssue.${issue}.title`),
      body: t(`anchor.readinessIssue.${issue}.body`),
    }),
  },
  'track-not-saved': {
    ...WARNING,
    priority: 15,
    sound: null,
    getText: () => ({ title: t('tracks.unsaved.alert'), body: t('tracks.unsaved.body') }),
  },
  arrival: {
    ...WARNING,
    priority: 5,
    sound: 'arrival',
    soundDurationMs: 1200,
    tone: 'good',
    getText: ({ arrivalKind, name, nextName }) => ({
      title: t(`navigation.arrival.${arrivalKind}`, { name }),
      body: nextName
        ? t('navigation.arrival.next', { name: nextName })
        : t('navigation.arrival.last'),
    }),
  },
} as const satisfies { [Kind in AlertKind]: AlertDefinition<Extract<Alert, { kind: Kind }>> };

export const ALERT_KINDS = Object.keys(ALERT_TABLE) as AlertKind[];

export const getAlertDefinition = (kind: AlertKind): AlertDefinition<Alert> => ALERT_TABLE[kind];

export const getAlertText = (alert: Alert): AlertText =>
  getAlertDefinition(alert.kind).getText(alert);

export const isAnchorAlarm = (alert: Alert): alert is AnchorAlarm =>
  ALERT_TABLE[alert.kind].screen === 'alarm';
