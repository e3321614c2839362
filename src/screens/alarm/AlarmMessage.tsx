import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { AppIcon } from '../../components/atoms/AppIcon';
import { AppText } from '../../components/atoms/AppText';
import { CAUSE_ICONS } from '../../components/organisms/causeIcons';
import type { AnchorAlarm } from '../../domain/alert';
import { getReportedAlarmSubject } from '../../domain/relay/remoteAlarms';
import { useAppStore } from '../../hooks/useAppStore';
import { getAlarmCause } from '../../services/alarm/alarmText';
import { getAlertDefinition, getAlertText } from '../../services/alarm/alertTable';
import { makeStyles, space } from '../../theme';
import { useAlarmColors } from './useAlarmColors';

/** The alarm in words, with every other alert. It scrolls if the screen has no room for them all. */
export function AlarmMessage({ alarm }: { alarm: AnchorAlarm }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = useAlarmColors().foreground;
  const activeAlerts = useAppStore('alarm', (state) => state.activeAlerts);
  const reportedSubject = useAppStore(
    'watcher',
    ({ remoteWatch }) => remoteWatch && getReportedAlarmSubject(remoteWatch),
  );
  const { title, body } = getAlertText(alarm);
  const otherTitles = activeAlerts
    .filter(({ kind }) => kind !== alarm.kind && getAlertDefinition(kind).screen)
    .map((alert) => getAlertText(alert).title);
  const icon = alarm.isResolved ? 'bell-ring-outline' : CAUSE_ICONS[getAlarmCause(alarm)];
  const textProps = { color, center: true, maxFontSizeMultiplier: 1.3 };

  return (
    <ScrollView tabIndex={0} style={styles.scroll} contentContainerStyle={styles.message}>
      <View style={styles.heading}>
        <AppIcon name={icon} size={32} color={color} />
        <AppText
          kind="headline"
          role="heading"
          color={color}
          allowFontScaling={false}
          style={styles.title}
        >
          {title}
        </AppText>
      </View>
      <AppText {...textProps} kind="strong">
        {body}
      </AppText>
      {alarm.kind === 'link-lost' && reportedSubject && (
        <AppText {...textProps} kind="strong">
          {t('alarm.lastReport', { title: t(`alarm.title.${reportedSubject}`) })}
        </AppText>
      )}
      {otherTitles.map((otherTitle) => (
        <AppText key={otherTitle} {...textProps} kind="strong">
          {t('alarm.also', { title: otherTitle })}
        </AppText>
      ))}
    </ScrollView>
  );
}

const useStyles = makeStyles(({ tablet }) => ({
  scroll: { flexGrow: 0, flexShrink: 1 },
  message: { gap: tablet ? space.sm : 0 },
  heading: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: space.sm },
  title: { flexShrink: 1, fontSize: tablet ? 40 : 26, lineHeight: tablet ? 52 : 32 },
}));
