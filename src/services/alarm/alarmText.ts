import type { AnchorAlarm } from '../../domain/alert';
import { t } from '../../i18n';
import { formatDuration } from '../../presentation/time';

const SUBJECTS = {
  dragging: 'dragging',
  'remote-dragging': 'dragging',
  'no-fix': 'no-fix',
  'remote-no-fix': 'no-fix',
  'link-lost': 'link-lost',
} as const;

/** What the alarm rang for, as a key of `alarm.title`. */
export const getAlarmSubject = (alarm: AnchorAlarm) =>
  'isSectorAlarm' in alarm && alarm.isSectorAlarm ? 'sector' : SUBJECTS[alarm.kind];

function describeCause(alarm: AnchorAlarm): string {
  switch (alarm.kind) {
    case 'link-lost':
      return t(`alarm.linkLost.${alarm.cause}`, { duration: formatDuration(alarm.messageAgeS) });
    case 'no-fix':
    case 'remote-no-fix':
      return t(`alarm.body.${alarm.kind}`);
    default: {
      const subject = alarm.isSectorAlarm ? 'sector' : 'dragging';
      return t(alarm.positionAgeS === null ? `alarm.body.${subject}` : `alarm.stale.${subject}`);
    }
  }
}

/** The words follow the facts for as long as the alarm rings. */
export function getAlarmText(alarm: AnchorAlarm): { title: string; body: string } {
  const subject = getAlarmSubject(alarm);
  return alarm.isResolved
    ? { title: t(`alarm.resolved.${subject}.title`), body: t(`alarm.resolved.${subject}.body`) }
    : { title: t(`alarm.title.${subject}`), body: describeCause(alarm) };
}
