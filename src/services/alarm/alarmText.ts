import type { AnchorAlarm } from '../../domain/alert';
import { getAlarmSubject } from '../../domain/anchor/watch';
import { t } from '../../i18n';
import { formatDuration } from '../../presentation/time';

const CAUSES = {
  dragging: 'dragging',
  'remote-dragging': 'dragging',
  'no-fix': 'no-fix',
  'remote-no-fix': 'no-fix',
  'link-lost': 'link-lost',
} as const;

export const getAlarmCause = (alarm: AnchorAlarm) => CAUSES[alarm.kind];

function describeCause(alarm: AnchorAlarm): string {
  switch (alarm.kind) {
    case 'link-lost':
      return t(`alarm.linkLost.${alarm.cause}`, { duration: formatDuration(alarm.messageAgeS) });
    case 'no-fix':
    case 'remote-no-fix':
      return t(`alarm.body.${alarm.kind}`);
    default: {
      const subject = getAlarmSubject('dragging', alarm.isSectorAlarm);
      return t(alarm.positionAgeS === null ? `alarm.body.${subject}` : `alarm.stale.${subject}`);
    }
  }
}

/** The words follow the facts for as long as the alarm rings. */
export function getAlarmText(alarm: AnchorAlarm): { title: string; body: string } {
  const subject = getAlarmSubject(
    getAlarmCause(alarm),
    'isSectorAlarm' in alarm && alarm.isSectorAlarm,
  );
  return alarm.isResolved
    ? { title: t(`alarm.resolved.${subject}.title`), body: t(`alarm.resolved.${subject}.body`) }
    : { title: t(`alarm.title.${subject}`), body: describeCause(alarm) };
}
